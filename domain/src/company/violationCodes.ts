export const COMPANY_VIOLATION_CODES = [] as const;
