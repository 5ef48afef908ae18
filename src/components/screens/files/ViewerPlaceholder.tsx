import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineState } from '@/components/ui/OfflineState';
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

/** What the viewer shows without a file: why it is missing, or that it is loading. */
export function ViewerPlaceholder({ result }: { result: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();

  function renderState(): ReactNode {
    if (result.status === 'offline') {
      return (
        <Card>
          <OfflineState message={t('files.viewer.offlineMessage')} />
        </Card>
      );
    }
    if (result.isDenied) {
      return (
        <Card>
          <EmptyState
            icon="document-outline"
            tone="muted"
            title={t('files.viewer.unavailableTitle')}
            message={t('files.viewer.unavailableMessage')}
            action={{ label: t('files.viewer.goBack'), onPress: () => router.back() }}
          />
        </Card>
      );
    }
    return (
      <QueryView result={result} skeleton={<PageSkeleton />}>
        {() => null}
      </QueryView>
    );
  }

  return <ScrollContent>{renderState()}</ScrollContent>;
}
