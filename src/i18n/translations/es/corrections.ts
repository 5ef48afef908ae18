import type * as en from '../en/corrections';

export const corrections: typeof en.corrections = {};

export const correctionsViolations: typeof en.correctionsViolations = {};
