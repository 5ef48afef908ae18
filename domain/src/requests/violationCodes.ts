export const REQUEST_VIOLATION_CODES = [] as const;
