import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenRequest } from '@/hooks/requests/useOpenRequest';
import { useRequestSummary } from '@/hooks/requests/useRequestSummary';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { RequestStatusBadge } from './RequestStatusBadge';

interface RequestRowProps {
  request: EmployeeRequest;
  /** For a list of several people's requests. */
  showsEmployee?: boolean;
}

export function RequestRow({ request, showsEmployee = false }: RequestRowProps): ReactNode {
  const { t } = useTranslation();
  const openRequest = useOpenRequest();
  const summary = useRequestSummary(request, 'short');
  const category = t(`common.categories.${request.category}`);
  const title = showsEmployee ? request.employeeName : category;
  const description = showsEmployee ? `${category} · ${summary}` : summary;
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_APPEARANCE[request.category]} />}
      title={title}
      subtitle={showsEmployee ? `${category}\n${summary}` : summary}
      trailing={<RequestStatusBadge status={request.status} />}
      showsChevron={false}
      accessibilityLabel={[title, description, t(`requests.status.${request.status}`)].join(', ')}
      onPress={() => openRequest(request)}
    />
  );
}
