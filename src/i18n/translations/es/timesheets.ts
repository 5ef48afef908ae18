import type * as en from '../en/timesheets';

export const timesheets: typeof en.timesheets = {};

export const timesheetsViolations: typeof en.timesheetsViolations = {};
