export const history = {
  flags: {
    missing_clock_out: 'No clock-out',
    pending_correction: 'Correction pending',
    rejected_events: 'Not accepted',
    no_entries: 'No entries',
    long_day: 'Over 12 h',
    short_rest: 'Under 11 h of rest',
    corrected: 'Corrected',
    clocks_changed: 'Clocks changed',
    offline: 'Sent offline',
    device_clock_skew: 'Phone clock wrong',
    outside_geofence: 'Outside workplace',
    no_location: 'No location',
    mock_location: 'Simulated location',
  },
};
