import type * as en from '../en/account';

export const account: typeof en.account = {};

export const accountViolations: typeof en.accountViolations = {};
