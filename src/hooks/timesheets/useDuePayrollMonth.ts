import { addMonthsToMonth, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

import { mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useSession } from '../session/useSession';
import { useToday } from '../time/useCurrentTime';
import { usePayrollPeriod } from './usePayrollPeriod';

/** Last month until it is closed, and then this month. Someone new this month gets this month. */
export function useDuePayrollMonth(): QueryResult<string> {
  const { employee, company } = useSession();
  const currentMonth = getDateMonth(useToday());
  const lastMonth = addMonthsToMonth(currentMonth, -1);
  const isNew = getDateMonth(getLocalDate(employee.invitedAt, company.timezone)) > lastMonth;
  return mapQueryResult(usePayrollPeriod(lastMonth), ({ status }) =>
    isNew || status === 'closed' ? currentMonth : lastMonth,
  );
}
