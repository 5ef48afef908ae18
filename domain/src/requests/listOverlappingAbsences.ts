import type { DateRange } from '../time/calendarDates';
import { haveCommonDate } from './dateRanges';
import { type EmployeeRequest, isActiveLeave } from './employeeRequest';

interface OverlappingAbsence extends DateRange {
  requestId: string;
  employeeName: string;
  isApproved: boolean;
}

/** Returns the other people's leave within the dates of `request`, approved leave first. */
export function listOverlappingAbsences(
  request: EmployeeRequest,
  teamRequests: EmployeeRequest[],
): OverlappingAbsence[] {
  return teamRequests
    .filter((other) => other.employeeId !== request.employeeId)
    .filter((other) => isActiveLeave(other) && haveCommonDate(other, request))
    .map((other) => ({
      requestId: other.id,
      employeeName: other.employeeName,
      isApproved: other.status === 'approved',
      startDate: other.startDate > request.startDate ? other.startDate : request.startDate,
      endDate: other.endDate < request.endDate ? other.endDate : request.endDate,
    }))
    .sort((first, second) => Number(second.isApproved) - Number(first.isApproved));
}
