export const ACCOUNT_VIOLATION_CODES = [
  'password_mismatch',
  'password_unchanged',
  'password_too_weak',
  'wrong_password',
] as const;
