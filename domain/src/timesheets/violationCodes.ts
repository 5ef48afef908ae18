export const TIMESHEET_VIOLATION_CODES = [
  'month_close_superseded',
  'month_has_blockers',
  'month_not_ended',
] as const;
