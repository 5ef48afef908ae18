export const ACCOUNT_VIOLATION_CODES = [] as const;
