import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenRequest } from '@/hooks/requests/useOpenRequest';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { RequestStatusBadge } from './RequestStatusBadge';

export function RequestRow({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const openRequest = useOpenRequest();
  const summary = useRequestSummary(request, 'short');
  const category = t(`common.categories.${request.category}`);
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_APPEARANCE[request.category]} />}
      title={category}
      subtitle={summary}
      trailing={<RequestStatusBadge status={request.status} />}
      showsChevron={false}
      accessibilityLabel={[category, summary, t(`requests.status.${request.status}`)].join(', ')}
      onPress={() => openRequest(request)}
    />
  );
}
