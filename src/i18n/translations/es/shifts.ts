import type * as en from '../en/shifts';

export const shifts: typeof en.shifts = {};

export const shiftsViolations: typeof en.shiftsViolations = {};
