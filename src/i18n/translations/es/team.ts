import type * as en from '../en/team';

export const team: typeof en.team = {};
