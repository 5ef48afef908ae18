import type { Employee } from '@larkshift/domain/employees/employee';

/** The line under a person's name. The number tells namesakes apart. */
export function describeEmployee({ employeeNo, position }: Employee): string {
  return [employeeNo, position].filter(Boolean).join(' · ');
}
