import { getPresence } from '@larkshift/domain/presence/getPresence';
import type { Presence } from '@larkshift/domain/presence/presence';
import { groupByEmployee } from '@larkshift/domain/records/groupByEmployee';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';

import { buildRunningShiftsQuery } from '@/services/shifts.service';
import { buildApprovedRequestsQuery, buildClockStatesQuery } from '@/services/team.service';

import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';
import { useNow, useToday } from '../time/useCurrentTime';

/** Live presence by employee id. An employee with no clock state, shift or leave has no entry. */
export function usePresence(employeeIds: string[]): QueryResult<Map<string, Presence>> {
  const { company } = useSession();
  const now = useNow();
  const today = useToday();
  const range = { startDate: addDaysToDate(today, -1), endDate: today };
  const result = combineQueryResults({
    clockStates: useLiveQuery(buildClockStatesQuery(company.id, employeeIds)),
    shifts: useLiveQuery(buildRunningShiftsQuery(company, today, employeeIds)),
    requests: useLiveQuery(buildApprovedRequestsQuery(company.id, range, employeeIds)),
  });

  return mapQueryResult(result, (records) => {
    const clockStates = groupByEmployee(records.clockStates);
    const shifts = groupByEmployee(records.shifts);
    const requests = groupByEmployee(records.requests);
    const ids = new Set([...clockStates.keys(), ...shifts.keys(), ...requests.keys()]);
    return new Map(
      [...ids].map((id) => [
        id,
        getPresence({
          clockState: clockStates.get(id)?.[0] ?? null,
          shifts: shifts.get(id) ?? [],
          requests: requests.get(id) ?? [],
          now,
          today,
        }),
      ]),
    );
  });
}
