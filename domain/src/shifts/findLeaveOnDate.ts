import { type EmployeeRequest, isActiveLeave } from '../requests/employeeRequest';
import { isDateInRange } from '../time/calendarDates';

/**
 * Returns the approved leave that covers `date`, else the pending one. Where sick leave overlaps a
 * vacation, the request that counts the date takes precedence.
 */
export function findLeaveOnDate(requests: EmployeeRequest[], date: string): EmployeeRequest | null {
  const coveringRequests = requests.filter(
    (request) => isActiveLeave(request) && isDateInRange(date, request),
  );
  const approvedRequests = coveringRequests.filter(({ status }) => status === 'approved');
  return (
    approvedRequests.find(({ countedDates }) => countedDates.includes(date)) ??
    approvedRequests[0] ??
    coveringRequests[0] ??
    null
  );
}
