export const shifts = {
  list: 'List',
  calendar: 'Calendar',
  hoursThisWeek: '{{minutes, duration}} this week',
  noneThisWeek: 'No hours this week',
  todayAndNext: 'Today and next',
  endsNextDay: 'ends the next day',
  noShift: 'No shift',
  pendingLeave: 'Pending',
  halfDay: 'Half day',
  empty: {
    title: 'No shifts assigned yet.',
    message: 'When HR plans your shifts, they appear here and you get a notification.',
  },
  marks: { day: 'Day', night: 'Night', leave: 'Leave', holiday: 'Holiday' },
};

export const shiftsViolations = {
  shift_copy_same_week: 'Choose a different week to copy to.',
  shift_employee_inactive: '{{name}} is deactivated and can’t be given shifts.',
  shift_overlap: 'This overlaps another shift on {{date, date}}.',
  shift_repeat_empty: 'None of the chosen weekdays falls between these dates.',
  shift_repeat_too_long: 'Shifts can repeat for up to a year, until {{date, date}} {{year}}.',
  shift_theoretical_time: 'The break must be shorter than the shift.',
  shift_zero_length: 'The shift can’t end at the time it starts.',
};
