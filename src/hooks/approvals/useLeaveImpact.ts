import {
  calculateLeaveBalance,
  type LeaveBalanceSummary,
} from '@larkshift/domain/requests/calculateLeaveBalance';
import { listYears } from '@larkshift/domain/requests/dateRanges';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { listOverlappingAbsences } from '@larkshift/domain/requests/listOverlappingAbsences';

import { buildTeamRequestsInRangeQuery } from '@/services/approvals.service';

import { useEmployee } from '../employees/useEmployee';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useLeaveBalances } from '../requests/useLeaveBalances';

interface LeaveImpact {
  /** One per year that a vacation uses. Pending days already count against availableDays. */
  balances: LeaveBalanceSummary[];
  /** Among the people with the same manager, or in the whole company without one. */
  absences: ReturnType<typeof listOverlappingAbsences>;
}

/** What approving pending leave would mean. Each list is empty until its records have loaded. */
export function useLeaveImpact(request: EmployeeRequest): LeaveImpact {
  const { companyId, employeeId } = request;
  const employee = useEmployee(employeeId).data;
  const manager = useEmployee(employee?.managerId).data;
  const balances = useLeaveBalances({ id: employeeId, companyId }).data;
  const teamIds = employee?.managerId ? manager?.reportIds : undefined;
  const teamRequests = useLiveQuery(
    employee && manager ? buildTeamRequestsInRangeQuery(companyId, teamIds, request) : null,
  ).data;

  const years = request.category === 'vacation' ? listYears(request.countedDates) : [];
  return {
    balances:
      employee && balances
        ? years.map((year) => calculateLeaveBalance({ employee, balances, year }))
        : [],
    absences: listOverlappingAbsences(request, teamRequests ?? []),
  };
}
