export const requests = {};

export const requestsViolations = {};
