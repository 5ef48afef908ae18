export const clock = {
  greeting: 'Hi, {{name}}',
  statuses: { off: 'Off', working: 'Working', on_break: 'On break', unknown: 'Not up to date' },
  workedToday: 'worked today',
  timerLabel: '{{minutes, duration}} worked today',
  progress: {
    noShift: 'No shift today',
    notLoaded: 'Your shifts haven’t loaded',
    onLeave: 'You are on leave today',
    startsIn: 'Starts in {{minutes, duration}}',
    remaining: '{{minutes, duration}} left',
    complete: 'Hours complete',
    overtime: '{{minutes, duration}} overtime',
  },
  company: 'Company',
  center: 'Work center',
  activity: 'Activity',
  needsLocation: 'Checks your location',
  actions: {
    in: 'Clock in',
    break_start: 'Start break',
    break_end: 'Resume work',
    out: 'Clock out',
  },
  events: {
    in: 'Clocked in',
    break_start: 'Break started',
    break_end: 'Work resumed',
    out: 'Clocked out',
  },
  break: 'Break',
  today: 'Today',
  dayTotal: '{{day}} · {{minutes, duration}}',
  history: 'History',
  empty: {
    title: 'Not clocked in yet',
    unknownTitle: 'No entries on this phone',
    withLocation: 'We check your location when you clock in',
    withoutLocation: 'Your entries for today will appear here',
  },
  notLoaded: 'Today’s entries didn’t load. You can still clock in or out.',
  saveFailed: 'This phone couldn’t save your entry, so nothing was recorded. Try again.',
  unreadable:
    'Some entries saved on this phone couldn’t be read. Check your History and correct any that are missing.',
  offline: 'You are offline. You can still clock, and we’ll send it when you reconnect.',
  offlineUnsent_one:
    'You are offline. {{count}} entry is saved on this phone and will be sent when you reconnect.',
  offlineUnsent_other:
    'You are offline. {{count}} entries are saved on this phone and will be sent when you reconnect.',
  unreachable_one: 'We can’t reach the server. {{count}} entry is saved on this phone.',
  unreachable_other: 'We can’t reach the server. {{count}} entries are saved on this phone.',
  waitingToSend: 'Waiting to send',
  recordedOffline: 'Recorded offline',
  notAccepted: 'Not accepted',
  rejectionAnnouncement: 'A clock entry was not accepted.',
  notClockedIn: 'You are not clocked in.',
  refusalTitle: 'This wasn’t recorded',
  refusalAdvice: 'Check your status and try again. If hours are missing, correct them in History.',
  acknowledge: 'OK',
  problems: {
    missingClockOut: 'Missing clock-out',
    missingClockOutDetail: 'You clocked in at {{time}}. Add when you left so that it counts.',
    correct: 'Request correction',
    correctLabel: 'Request correction for {{date, date}}',
    pending: 'Correction waiting for approval',
  },
  location: {
    checking: 'Checking location…',
    inside: 'At workplace',
    outside: 'Outside ({{distanceM, number}}\u00a0m away)',
    outsideMessage:
      'You need to be within {{radiusM, number}}\u00a0m of {{centerName}} to clock in. Nothing was recorded.',
    missing: 'Location not available',
    meters: '{{distanceM, number}}\u00a0m',
    you: 'You',
    chooseCenter: 'Choose another center',
    openSettings: 'Open Settings',
    failures: {
      denied: {
        title: 'Location access is off',
        message:
          'Your company checks your location when you clock in. Allow Larkshift to use it in Settings. Nothing was recorded.',
      },
      approximate: {
        title: 'Precise location is off',
        message:
          'An approximate location can’t show that you are at work. Turn on precise location for Larkshift in Settings. Nothing was recorded.',
      },
      services_off: {
        title: 'Location services are off',
        message: 'Turn on location in your phone’s Settings to clock in. Nothing was recorded.',
      },
      timeout: {
        title: 'We couldn’t find your location',
        message: 'Move near a window or step outside, then try again. Nothing was recorded.',
      },
      mocked: {
        title: 'Your location is simulated',
        message: 'Turn off the app that simulates it, then try again. Nothing was recorded.',
      },
    },
  },
};

export const clockViolations = {
  clock_after_rejected_clock_out: 'An earlier clock-out was not accepted.',
  clock_already_clocked_in: 'You were already clocked in, perhaps from another phone.',
  clock_already_on_break: 'You were already on a break.',
  clock_event_in_future: 'The phone’s clock was changed before this entry was sent.',
  clock_event_out_of_order: 'A later entry was already recorded.',
  clock_event_too_old: 'It reached us more than 12 hours late.',
  clock_inside_correction: 'An approved correction already covers this time.',
  clock_location_required: 'Your company needs your location to clock in.',
  clock_not_clocked_in: 'No clock-in was recorded before it.',
  clock_not_on_break: 'You were not on a break.',
  clock_outside_geofence:
    'You were {{distanceM, number}}\u00a0m from {{centerName}}. The limit is {{radiusM, number}}\u00a0m.',
  clock_unknown_selection: 'The work center or the activity no longer exists.',
};
