import { buildAnyRecordQuery } from '@/services/admin.service';
import { buildEmployeeSearchQuery } from '@/services/employees.service';
import { countRecords } from '@/services/recordQuery';

import { useCenters } from '../company/useCompanyRecords';
import { combineQueryResults, mapQueryResult, type QueryResult } from '../queries/queryResult';
import { useFetchedQuery } from '../queries/useFetchedQuery';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useSession } from '../session/useSession';

/** In the order that the checklist proposes them. */
export const SETUP_STEPS = ['center', 'employees', 'holidays', 'shifts'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface CompanyOverview {
  employeeCount: number;
  centerCount: number;
  remainingSteps: SetupStep[];
}

export function useCompanyOverview(): QueryResult<CompanyOverview> {
  const companyId = useSession().company.id;
  const result = combineQueryResults({
    centers: useCenters(),
    holidays: useLiveQuery(buildAnyRecordQuery('holidays', companyId)),
    shifts: useLiveQuery(buildAnyRecordQuery('shifts', companyId)),
    employeeCount: useFetchedQuery(['activeEmployeeCount'], ({ db }) =>
      countRecords(db, buildEmployeeSearchQuery(companyId, { searchText: '', group: 'active' })),
    ),
  });

  return mapQueryResult(result, ({ centers, holidays, shifts, employeeCount }) => {
    const centerCount = centers.filter(({ archived }) => !archived).length;
    const isDone: Record<SetupStep, boolean> = {
      center: centerCount > 0,
      employees: employeeCount > 1,
      holidays: holidays.length > 0,
      shifts: shifts.length > 0,
    };
    const remainingSteps = SETUP_STEPS.filter((step) => !isDone[step]);
    return { employeeCount, centerCount, remainingSteps };
  });
}
