import type { Employee } from '@larkshift/domain/employees/employee';
import type { DateRange } from '@larkshift/domain/time/calendarDates';

import type { RecordFilter, RecordQuery } from './recordQuery';
import { buildRequestRangeFilters } from './requests.service';

const MAX_TEAM_LEAVE_COUNT = 200;

/** HR reads the whole company, a manager their reports, and an employee nothing. */
function buildApproverQuery(
  { role, companyId, reportIds }: Employee,
  filters: RecordFilter<'requests'>[],
): RecordQuery<'requests'> {
  const employeeIdsByRole = { hr: undefined, manager: reportIds, employee: [] };
  return {
    collectionName: 'requests',
    filters: [['companyId', '==', companyId], ['verified', '==', true], ...filters],
    employeeIds: employeeIdsByRole[role],
  };
}

export function buildPendingApprovalsQuery(approver: Employee): RecordQuery<'requests'> {
  return {
    ...buildApproverQuery(approver, [['status', '==', 'pending']]),
    order: ['createdAt', 'asc'],
  };
}

export function buildDecidedRequestsQuery(approver: Employee): RecordQuery<'requests'> {
  return {
    // A range filter on a Timestamp excludes the requests whose decidedAt is null.
    ...buildApproverQuery(approver, [['decidedAt', '>', new Date(0)]]),
    order: ['decidedAt', 'desc'],
  };
}

/** Without `employeeIds` it reads the whole company, which only HR may. */
export function buildTeamRequestsInRangeQuery(
  companyId: string,
  employeeIds: string[] | undefined,
  range: DateRange,
): RecordQuery<'requests'> {
  return {
    collectionName: 'requests',
    filters: [['companyId', '==', companyId], ...buildRequestRangeFilters(range)],
    employeeIds,
    limit: MAX_TEAM_LEAVE_COUNT,
  };
}

/** Two records are enough to tell whether an HR administrator is the only one. */
export function buildHrAdministratorsQuery(companyId: string): RecordQuery<'employees'> {
  return {
    collectionName: 'employees',
    filters: [
      ['companyId', '==', companyId],
      ['role', '==', 'hr'],
      ['active', '==', true],
    ],
    limit: 2,
  };
}
