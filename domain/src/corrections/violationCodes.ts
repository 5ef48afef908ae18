export const CORRECTION_VIOLATION_CODES = [] as const;
