export const TIMESHEET_VIOLATION_CODES = [] as const;
