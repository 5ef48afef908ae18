import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import type { QueryResult } from '@/hooks/queries/queryResult';

function PageSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <SkeletonBlock height={64} />
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={220} />
        <SkeletonBlock width="40%" />
      </Card>
    </View>
  );
}

/** What the viewer shows without a file. A "ready" result means that the file is unavailable. */
export function ViewerPlaceholder({ result }: { result: QueryResult<null> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {result.status === 'offline' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.offline.title')}
          message={t('files.viewer.offlineMessage')}
        />
      ) : (
        <QueryView result={result} skeleton={<PageSkeleton />}>
          {() => (
            <EmptyState
              icon="document-outline"
              tone="muted"
              title={t('files.viewer.unavailableTitle')}
              message={t('files.viewer.unavailableMessage')}
              action={{ label: t('common.retry'), onPress: result.retry }}
            />
          )}
        </QueryView>
      )}
    </ScrollContent>
  );
}
