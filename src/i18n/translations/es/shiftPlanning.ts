import type * as en from '../en/shiftPlanning';

export const shiftPlanning: typeof en.shiftPlanning = {};
