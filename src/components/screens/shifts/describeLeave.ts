import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';

import { i18n } from '@/i18n/i18n';

export function describeLeave({ category, halfDay, status }: EmployeeRequest): string {
  return [
    i18n.t(`common.categories.${category}`),
    halfDay && i18n.t('shifts.halfDay'),
    status === 'pending' && i18n.t('shifts.pendingLeave'),
  ]
    .filter(Boolean)
    .join(' · ');
}
