import type { Employee } from '@larkshift/domain/employees/employee';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { sortShifts } from '@larkshift/domain/shifts/sortShifts';
import type { DateRange } from '@larkshift/domain/time/calendarDates';
import { useMemo } from 'react';

import { buildShiftsQuery } from '@/services/shifts.service';

import type { QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** One employee's shifts that start in `range`, earliest first. The user's own are saved. */
export function useShifts(
  employee: Pick<Employee, 'id' | 'companyId'>,
  range: DateRange,
): QueryResult<Shift[]> {
  const isOwn = useSession().employee.id === employee.id;
  const { data, ...result } = useLiveQuery({
    ...buildShiftsQuery(employee, range),
    savedAs: isOwn ? `${range.startDate}/${range.endDate}` : undefined,
  });
  return { ...result, data: useMemo(() => data && sortShifts(data), [data]) };
}
