import type * as en from '../en/requests';

export const requests: typeof en.requests = {};

export const requestsViolations: typeof en.requestsViolations = {};
