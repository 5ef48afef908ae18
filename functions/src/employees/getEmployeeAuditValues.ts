import type { AuditValues } from '@larkshift/domain/audit/auditEntry';
import type { Center } from '@larkshift/domain/company/center';
import type { Employee } from '@larkshift/domain/employees/employee';

export function getEmployeeAuditValues(employee: Employee, center: Center | null): AuditValues {
  return {
    name: employee.fullName,
    email: employee.email,
    employeeNo: employee.employeeNo,
    position: employee.position,
    department: employee.department,
    role: employee.role,
    managerName: employee.managerName,
    centerName: center?.name ?? null,
    workWeekdays: employee.workWeekdays,
    annualLeaveDays: employee.annualLeaveDays,
  };
}
