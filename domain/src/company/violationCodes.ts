export const COMPANY_VIOLATION_CODES = [
  'archived_center_chosen',
  'company_code_in_use',
  'invalid_coordinates',
  'name_in_use',
  'too_many_settings',
  'too_many_shifts_to_move',
] as const;
