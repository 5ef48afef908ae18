import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';

import { i18n } from '@/i18n/i18n';

type LeaveDetails = Pick<EmployeeRequest, 'category' | 'halfDay' | 'status'>;

export function describeLeave({ category, halfDay, status }: LeaveDetails): string {
  return [
    i18n.t(`common.categories.${category}`),
    halfDay && i18n.t('shifts.halfDay'),
    status === 'pending' && i18n.t('shifts.pendingLeave'),
  ]
    .filter(Boolean)
    .join(' · ');
}
