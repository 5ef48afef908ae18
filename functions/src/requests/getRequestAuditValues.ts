import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { type EmployeeRequest, isLeaveCategory } from '@larkshift/domain/requests/employeeRequest';

export function getRequestAuditValues(request: EmployeeRequest): AuditValues {
  const { category, status, startDate, endDate } = request;
  return isLeaveCategory(category)
    ? { category, status, startDate, endDate }
    : { category, status, date: startDate };
}
