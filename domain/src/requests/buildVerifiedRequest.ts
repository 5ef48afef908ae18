import type { Employee } from '../employees/employee';
import { getLocalDate } from '../time/wallClock';
import { type EmployeeRequest, isLeaveCategory } from './employeeRequest';

/** Also overwrites the fields that the category does not use, whatever the author sent. */
export function buildVerifiedRequest(
  request: EmployeeRequest,
  owner: Employee,
  timezone: string,
): EmployeeRequest {
  const verifiedRequest = { ...request, verified: true, employeeName: owner.fullName };
  if (isLeaveCategory(request.category)) return verifiedRequest;
  const date =
    request.category === 'correction'
      ? request.startDate
      : getLocalDate(request.createdAt, timezone);
  return { ...verifiedRequest, startDate: date, endDate: date, halfDay: false };
}
