import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from '@/components/screens/requests/categoryAppearance';
import { RequestStatusBadge } from '@/components/screens/requests/RequestStatusBadge';
import { CardHeading } from '@/components/ui/CardHeading';
import { IconTile } from '@/components/ui/IconTile';
import { PressableRow } from '@/components/ui/PressableRow';
import { useOpenRequest } from '@/hooks/requests/useOpenRequest';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';

export function DecidedRequestRow({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const openRequest = useOpenRequest();
  const summary = useRequestSummary(request, 'short');
  const { employeeName, status } = request;
  const category = t(`common.categories.${request.category}`);
  return (
    <PressableRow
      label={[employeeName, category, summary, t(`requests.status.${status}`)].join(', ')}
      onPress={() => openRequest(request)}
    >
      <CardHeading
        leading={<IconTile {...CATEGORY_APPEARANCE[request.category]} />}
        title={employeeName}
        subtitle={`${category}\n${summary}`}
        badge={<RequestStatusBadge status={status} />}
      />
    </PressableRow>
  );
}
