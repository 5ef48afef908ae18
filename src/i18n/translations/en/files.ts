export const files = {};

export const filesViolations = {};
