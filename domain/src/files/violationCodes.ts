export const FILE_VIOLATION_CODES = [
  'file_empty',
  'file_too_large',
  'file_type_unsupported',
  'file_unreadable',
  'too_many_files',
] as const;
