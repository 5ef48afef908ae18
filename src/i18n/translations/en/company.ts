export const company = {};

export const companyViolations = {};
