export const clock = {};

export const clockViolations = {};
