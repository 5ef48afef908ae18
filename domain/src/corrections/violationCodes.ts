export const CORRECTION_VIOLATION_CODES = [
  'correction_already_pending',
  'correction_break_outside',
  'correction_breaks_overlap',
  'correction_end_before_start',
  'correction_in_future',
  'correction_nothing_to_void',
  'correction_open_session',
  'correction_overlap',
  'correction_reason_required',
  'correction_too_long',
  'correction_unsent_events',
  'correction_wrong_date',
] as const;
