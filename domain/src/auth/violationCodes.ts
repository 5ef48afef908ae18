export const AUTH_VIOLATION_CODES = [
  'company_mismatch',
  'invalid_credentials',
  'session_expired',
  'unknown_company_code',
] as const;
