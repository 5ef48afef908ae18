import type * as en from '../en/history';

export const history: typeof en.history = {};
