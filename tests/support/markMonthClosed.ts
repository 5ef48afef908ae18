import { getPayrollPeriodId } from '@larkshift/domain/timesheets/payrollPeriod';

import { saveRecord } from '../../dev/fixtures/records';

/** Stores the status only, and no timesheets. */
export function markMonthClosed({ id: companyId }, month) {
  const id = getPayrollPeriodId(companyId, month);
  return saveRecord('payrollPeriods', { id, companyId, month, status: 'closed' });
}
