import type * as en from '../en/employeeImport';

export const employeeImport: typeof en.employeeImport = {};
