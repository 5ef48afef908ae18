import { countRecords } from '@/services/recordQuery';
import { buildShiftsOnDateQuery } from '@/services/shifts.service';

import type { QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';
import { useSession } from '../session/useSession';

/** For HR: the number of shifts that start on `date`. A null `centerId` counts every center. */
export function useShiftCount(date: string, centerId: string | null): QueryResult<number> {
  const shiftsQuery = buildShiftsOnDateQuery(useSession().company.id, date, centerId);
  return useFetchedQuery(['shiftCount', date, centerId], ({ db }) => countRecords(db, shiftsQuery));
}
