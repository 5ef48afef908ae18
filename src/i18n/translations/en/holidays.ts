export const holidays = {
  title: 'Holidays',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  wholeCompany: 'Whole company',
  name: 'Name',
  namePlaceholder: 'Such as “New Year’s Day”',
  date: 'Date',
  scope: 'Applies to',
  recountNotice:
    'Any leave that includes a holiday is recalculated, and the people affected are notified.',
  empty: {
    title: 'No holidays in {{year}}',
    message: 'Holidays aren’t taken from anyone’s vacation. Add them, or import a calendar file.',
  },
  add: {
    action: 'Add a holiday',
    title: 'New holiday',
    submit: 'Add holiday',
    success: 'Holiday added',
    removeShifts_one: 'Remove that day’s shift',
    removeShifts_other: 'Remove that day’s {{count, number}} shifts',
    removeShiftsHint: 'The people affected are notified.',
  },
  edit: {
    title: 'Holiday',
    success: 'Holiday saved',
    remove: 'Remove holiday',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      '{{date, date}} becomes an ordinary day. Any leave that includes it is recalculated, and the people affected are notified.',
    removeConfirm: 'Remove',
    removed: 'Holiday removed',
  },
  import: {
    action: 'Import',
    title: 'Import holidays',
    chooseFile: 'Choose a calendar file',
    fileHint: 'An .ics file of up to 1 MB',
    chooseAnother: 'Choose another file',
    days: 'Untick what isn’t a day off',
    alreadyAdded: 'Already added',
    monthClosed: 'Month closed',
    removeShifts: 'Remove those days’ shifts',
    submitEmpty: 'Add holidays',
    submit_one: 'Add {{count}} holiday',
    submit_other: 'Add {{count}} holidays',
    success_one: '{{count}} holiday added',
    success_other: '{{count}} holidays added',
  },
};

export const holidaysViolations = {
  calendar_empty: 'This calendar has no events in {{year}}. Choose another year or another file.',
  calendar_invalid:
    'This isn’t a calendar file that can be read. Download or export it again as an .ics file.',
  calendar_not_utf8: 'This file isn’t UTF-8 text. Export it again as an .ics file in UTF-8.',
  calendar_too_complex:
    'An event in this calendar repeats too often, or on a date that never comes. Remove it and try again.',
  calendar_too_large: 'This file is larger than 1 MB. Export a calendar with only the holidays.',
  holiday_exists: '{{date, date}} is already a holiday.',
};
