import type * as en from '../en/company';

export const company: typeof en.company = {};

export const companyViolations: typeof en.companyViolations = {};
