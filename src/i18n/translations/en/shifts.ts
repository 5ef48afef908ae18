export const shifts = {};

export const shiftsViolations = {};
