export const HOLIDAY_VIOLATION_CODES = [] as const;
