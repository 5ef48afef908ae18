export const FILE_VIOLATION_CODES = [] as const;
