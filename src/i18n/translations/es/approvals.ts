import type * as en from '../en/approvals';

export const approvals: typeof en.approvals = {};
