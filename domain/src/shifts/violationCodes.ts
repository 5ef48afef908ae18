export const SHIFT_VIOLATION_CODES = [
  'shift_copy_same_week',
  'shift_employee_inactive',
  'shift_overlap',
  'shift_repeat_empty',
  'shift_repeat_too_long',
  'shift_theoretical_time',
  'shift_zero_length',
] as const;
