export const HOLIDAY_VIOLATION_CODES = [
  'calendar_empty',
  'calendar_invalid',
  'calendar_not_utf8',
  'calendar_too_complex',
  'calendar_too_large',
  'holiday_exists',
] as const;
