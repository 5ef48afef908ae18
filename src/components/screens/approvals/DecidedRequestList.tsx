import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { useDecidedRequests } from '@/hooks/approvals/useDecidedRequests';
import { mapQueryResult } from '@/hooks/queries/queryResult';

import { DecidedRequestRow } from './DecidedRequestRow';

export function DecidedRequestList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const result = useDecidedRequests();
  return (
    <GroupedList
      result={mapQueryResult(result, (items) => [{ key: 'decided', items }])}
      getKey={({ id }) => id}
      renderRow={(request) => <DecidedRequestRow request={request} />}
      onEndReached={result.loadMore}
      header={header}
      empty={
        <EmptyState
          icon="file-tray-outline"
          title={t('approvals.empty.decidedTitle')}
          message={t('approvals.empty.decidedMessage')}
        />
      }
    />
  );
}
