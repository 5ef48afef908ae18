export const EMPLOYEE_IMPORT_VIOLATION_CODES = [
  'import_header_missing',
  'import_multiple_sheets',
  'import_no_rows',
  'import_not_utf8',
  'import_too_large',
  'import_too_many_rows',
  'import_unclosed_quote',
  'import_unreadable_workbook',
  'import_workbook_too_large',
] as const;
