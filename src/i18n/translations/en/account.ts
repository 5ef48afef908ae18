export const account = {
  employeeId: 'Employee ID',
  department: 'Department',
  center: 'Work center',
  manager: 'Manager',
  manageCompany: 'Manage company',
  timesheets: 'Timesheets',
  language: 'Language',
  languages: { en: 'English', es: 'Español' },
  signedInAs: 'Signed in to {{company}} as {{email}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Saved documents and reminders will be removed from this phone.',
    unsentTitle_one: '{{count}} clock entry is not sent yet',
    unsentTitle_other: '{{count}} clock entries are not sent yet',
    unsentMessage:
      'Unsent entries stay on this phone until you sign in here again. After 12 hours they will need a correction.',
    confirm: 'Yes, sign out',
    confirmUnsent: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
  password: {
    title: 'Change password',
    formTitle: 'Change password',
    current: 'Current password',
    new: 'New password',
    confirmation: 'Confirm new password',
    submit: 'Save new password',
    changed: 'Password changed',
    requirements: {
      length: 'At least 8 characters',
      letter: 'One letter',
      digit: 'One digit',
    },
    met: '{{requirement}}, done',
    unmet: '{{requirement}}, missing',
  },
  lock: {
    prompt: 'Unlock Larkshift',
    greeting: 'Locked for {{name}}',
    footnote: 'You need a connection to use your password.',
    notRecognized: 'That didn’t unlock the app. Try again, or use your password.',
    unlockWithPassword: 'Unlock with password',
    unlockWith: {
      face_id: 'Unlock with Face ID',
      touch_id: 'Unlock with Touch ID',
      fingerprint: 'Unlock with fingerprint',
      face: 'Unlock with your face',
      unknown: 'Biometric unlock',
    },
    offer: {
      message:
        'Keep your payslips and messages private. Larkshift will ask when it opens, and after 5 minutes away. You can change this in Profile.',
      accept: 'Turn on',
      decline: 'Not now',
    },
  },
  reminders: {
    title: 'Reminders',
    footer:
      'They arrive even when the app is closed, and skip your approved leave. Changes to your shifts apply the next time you open the app.',
    settings: {
      shift_start: {
        label: 'Before a shift starts',
        description: '{{minutes}} minutes before, unless you have already clocked in',
      },
      shift_end: {
        label: 'After a shift ends',
        description: '{{minutes}} minutes after, if you are still clocked in',
      },
    },
    notifications: {
      shift_start: { title: 'Your shift starts at {{time}}', body: 'Remember to clock in.' },
      shift_end: {
        title: 'Your shift ended at {{time}}',
        body: 'You’re still clocked in. Clock out if you’ve finished.',
      },
    },
  },
};

export const accountViolations = {
  password_mismatch: 'The two passwords don’t match.',
  password_unchanged: 'Choose a password that differs from your current one.',
  password_too_weak: 'Use at least 8 characters, with a letter and a digit.',
  wrong_password: 'That is not your current password.',
};
