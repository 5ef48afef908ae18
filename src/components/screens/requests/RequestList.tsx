import type { Employee } from '@larkshift/domain/employees/employee';
import {
  REQUEST_CATEGORIES,
  type RequestCategory,
} from '@larkshift/domain/requests/employeeRequest';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useRequests } from '@/hooks/requests/useRequests';
import { useSession } from '@/hooks/session/useSession';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { RequestRow } from './RequestRow';

interface RequestListProps {
  employee: Employee;
  /** Shown above the category filter. */
  header: ReactNode;
  /** Shown when the employee has no request of any category. */
  empty: ReactNode;
}

export function RequestList({ employee, header, empty }: RequestListProps): ReactNode {
  const { t } = useTranslation();
  const isOwn = useSession().employee.id === employee.id;
  const [category, setCategory] = useState<RequestCategory | null>(null);
  const result = useRequests(employee, category);
  const hasNoRequests = category === null && result.data?.length === 0;
  const awaitsDecision = isOwn && result.data?.some(({ status }) => status === 'pending');
  const options = [
    { value: null, label: t('common.all') },
    ...REQUEST_CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) })),
  ];

  return (
    <GroupedList
      result={mapQueryResult(result, (items) => [{ key: 'requests', items }])}
      getKey={({ id }) => id}
      renderRow={(request) => <RequestRow request={request} />}
      onEndReached={result.loadMore}
      header={
        <>
          {header}
          {!hasNoRequests && (
            <ChipGroup options={options} value={category} onChange={setCategory} />
          )}
          {awaitsDecision && <NotificationPrompt topic="requests" />}
        </>
      }
      empty={
        category === null ? (
          empty
        ) : (
          <EmptyState
            {...CATEGORY_APPEARANCE[category]}
            title={t('requests.empty.filteredTitle')}
            message={t('requests.empty.filteredMessage')}
          />
        )
      }
    />
  );
}
