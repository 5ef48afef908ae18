import type { Employee } from '@larkshift/domain/employees/employee';

import { buildScopeFilters } from './buildScopeFilters';
import type { RecordQuery } from './recordQuery';

export function buildPayrollPeriodQuery(
  companyId: string,
  month: string,
): RecordQuery<'payrollPeriods'> {
  return {
    collectionName: 'payrollPeriods',
    filters: [
      ['companyId', '==', companyId],
      ['month', '==', month],
    ],
  };
}

export function buildTimesheetQuery(
  employee: Pick<Employee, 'id' | 'companyId'>,
  closeId: string,
): RecordQuery<'timesheets'> {
  return {
    collectionName: 'timesheets',
    filters: [...buildScopeFilters(employee), ['closeId', '==', closeId]],
  };
}
