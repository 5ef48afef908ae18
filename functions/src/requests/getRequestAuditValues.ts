import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import { listCorrectionEvents } from '@larkshift/domain/corrections/listCorrectionEvents';
import { summarizeEvents } from '@larkshift/domain/corrections/summarizeEvents';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';

export function getRequestAuditValues(request: EmployeeRequest): AuditValues {
  const { category, status, startDate, endDate, correction } = request;
  if (category === 'documentation') return { category, status };
  if (category !== 'correction') return { category, status, startDate, endDate };
  const { workedMinutes } = summarizeEvents(correction ? listCorrectionEvents(correction) : []);
  return { category, status, date: startDate, workedMinutes };
}
