import { getPayrollPeriodId, type PayrollPeriod } from '@larkshift/domain/timesheets/payrollPeriod';

import { buildPayrollPeriodQuery } from '@/services/timesheets.service';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** A month that has no record is reported as open. */
export function usePayrollPeriod(month: string): QueryResult<PayrollPeriod> {
  const companyId = useSession().company.id;
  return mapQueryResult(
    useLiveQuery(buildPayrollPeriodQuery(companyId, month)),
    ([period]) =>
      period ?? { id: getPayrollPeriodId(companyId, month), companyId, month, status: 'open' },
  );
}
