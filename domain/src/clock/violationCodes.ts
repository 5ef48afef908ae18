export const CLOCK_VIOLATION_CODES = [
  // Occurs only in the rejected events that version 1.0 stored.
  'clock_after_rejected_clock_out',
  'clock_already_clocked_in',
  'clock_already_on_break',
  'clock_event_in_future',
  'clock_event_out_of_order',
  'clock_event_too_old',
  'clock_inside_correction',
  'clock_location_required',
  'clock_not_clocked_in',
  'clock_not_on_break',
  'clock_outside_geofence',
  'clock_unknown_selection',
] as const;
