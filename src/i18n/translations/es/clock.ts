import type * as en from '../en/clock';

export const clock: typeof en.clock = {};

export const clockViolations: typeof en.clockViolations = {};
