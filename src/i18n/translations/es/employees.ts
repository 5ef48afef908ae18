import type * as en from '../en/employees';

export const employees: typeof en.employees = {};

export const employeesViolations: typeof en.employeesViolations = {};
