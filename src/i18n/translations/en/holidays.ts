export const holidays = {};

export const holidaysViolations = {};
