export const EMPLOYEE_VIOLATION_CODES = [] as const;
