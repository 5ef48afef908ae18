export const corrections = {};

export const correctionsViolations = {};
