import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/hooks/queries/queryResult';

import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { OfflineState } from './OfflineState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  result: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline or error state of a query, or else its data. */
export function QueryView<Data>({
  result: { status, data, isDenied, retry },
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (status === 'error') {
    return (
      <Card>
        <EmptyState
          icon={isDenied ? 'lock-closed-outline' : 'alert-circle-outline'}
          tone={isDenied ? 'muted' : 'danger'}
          title={t(isDenied ? 'common.errors.deniedTitle' : 'common.errors.loadTitle')}
          message={t(isDenied ? 'common.errors.deniedMessage' : 'common.errors.loadMessage')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Card>
    );
  }
  if (status === 'offline') {
    return (
      <Card>
        <OfflineState />
      </Card>
    );
  }
  return data === undefined ? skeleton : children(data);
}
