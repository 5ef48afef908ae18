export const account = {};

export const accountViolations = {};
