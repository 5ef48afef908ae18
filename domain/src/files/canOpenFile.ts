import type { Employee } from '../employees/employee';
import type { RequestCategory } from '../requests/employeeRequest';

/** A document, a message, or a request. Only a request has a `category`. */
interface ReferringRecord {
  companyId: string;
  employeeId: string;
  category?: RequestCategory;
}

/** The owner and HR open every file. A manager opens request attachments, except sick notes. */
export function canOpenFile(
  viewer: Pick<Employee, 'id' | 'companyId' | 'role' | 'reportIds'>,
  { companyId, employeeId, category }: ReferringRecord,
): boolean {
  if (viewer.companyId !== companyId) return false;
  if (viewer.id === employeeId || viewer.role === 'hr') return true;
  const isManager = viewer.role === 'manager' && viewer.reportIds.includes(employeeId);
  return isManager && category !== undefined && category !== 'sick';
}
