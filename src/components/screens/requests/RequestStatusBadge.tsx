import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  cancelled: 'muted',
} as const;

export function RequestStatusBadge({ status }: Pick<EmployeeRequest, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`requests.status.${status}`)} tone={STATUS_TONES[status]} />;
}
