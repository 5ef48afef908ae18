export const SHIFT_VIOLATION_CODES = [] as const;
