export const CLOCK_VIOLATION_CODES = [] as const;
