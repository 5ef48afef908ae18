export const EMPLOYEE_VIOLATION_CODES = [
  'email_in_use',
  'employee_no_in_use',
  'last_hr_administrator',
  'manager_not_eligible',
  'reporting_cycle',
] as const;
