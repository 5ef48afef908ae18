export const timesheets = {
  title: 'Timesheets',
  search: 'Search by name or employee ID',
  endSearch: 'End search',
  toFix: 'To fix before closing',
  firstBlockers: 'First {{listedCount}} of {{blockerCount, number}}',
  people: 'Hours by person',
  closed: 'This month is closed. Its totals are final.',
  closing: 'This month is being closed. If this message stays, HR can close it again or reopen it.',
  empty: {
    title: 'No timesheets this month',
    message: 'People appear here from the month they join. Try a later month.',
  },
  totals: {
    worked: 'worked',
    scheduled: 'scheduled this month',
    difference: 'against schedule',
    ready_one: '{{readyCount, number}} of 1 person is ready for payroll',
    ready_other: '{{readyCount, number}} of {{count, number}} people are ready for payroll',
  },
  blockers: {
    missing_clock_out: 'No clock-out',
    open_session: 'Still clocked in',
    pending_correction: 'Correction pending',
    pending_leave: 'Leave pending',
  },
  row: {
    figures: '{{workedText}} worked, {{differenceText}} against schedule',
    scheduled: '{{minutes, duration}} scheduled',
    blocked: 'To fix',
    flagged_one: '1 day to check',
    flagged_other: '{{count}} days to check',
    leaver: 'Left',
  },
  export: {
    action: 'Export',
    title: 'Export {{month, month}}',
    draft: 'This month is still open, so its figures can change. The file is marked as a draft.',
    share: 'Share file',
    formats: {
      xlsx: { title: 'Excel workbook', description: 'Totals per person, and each day in detail' },
      csv_summary: { title: 'CSV summary', description: 'One row per person, for payroll systems' },
      csv_detail: { title: 'CSV by day', description: 'Each day, with its center and activity' },
    },
  },
  close: {
    action: 'Close month',
    notEnded: 'You can close this month once it has ended.',
    title: 'Close {{month, month}}?',
    message:
      'Everyone’s totals are saved as they are now. Clock entries, corrections, leave, shifts and holidays in this month can’t change unless you reopen it.',
    confirm: 'Close and save totals',
    done: 'Payroll for {{month, month}} is closed.',
  },
  reopen: {
    action: 'Reopen',
    title: 'Reopen {{month, month}}?',
    message:
      'Totals can change again, and may no longer match what you exported. Your reason goes in the activity log.',
    reason: 'Reason',
    confirm: 'Reopen month',
    done: 'Payroll for {{month, month}} is open again.',
  },
};

export const timesheetsViolations = {
  month_close_superseded:
    'Someone else has just closed or reopened {{month, month}}. Check its status before trying again.',
  month_has_blockers:
    'Payroll for {{month, month}} can’t be closed yet. Settle everything under “To fix before closing” first.',
  month_not_ended: 'You can close {{month, month}} once it has ended.',
};
