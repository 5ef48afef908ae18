import type * as en from '../en/messages';

export const messages: typeof en.messages = {};
