export const timesheets = {};

export const timesheetsViolations = {};
