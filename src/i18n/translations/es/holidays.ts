import type * as en from '../en/holidays';

export const holidays: typeof en.holidays = {};

export const holidaysViolations: typeof en.holidaysViolations = {};
