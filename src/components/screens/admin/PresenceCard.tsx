import {
  LISTED_PRESENCE_STATUSES,
  type ListedPresenceStatus,
} from '@larkshift/domain/presence/presence';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePresenceSummary } from '@/hooks/admin/usePresenceSummary';
import type { ColorName } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

const STATUS_COLORS: Record<ListedPresenceStatus, ColorName> = {
  working: 'success',
  on_break: 'warning',
  not_in: 'danger',
  on_leave: 'text',
};

function PresenceCount({
  status,
  count,
}: {
  status: ListedPresenceStatus;
  count: number;
}): ReactNode {
  const caption = useTranslation().t(`admin.presence.${status}`);
  return (
    <Touchable
      label={`${count} ${caption}`}
      onPress={() => router.push(`/admin/presence?status=${status}`)}
      style={styles.count}
    >
      <Text
        variant="figure"
        color={count > 0 ? STATUS_COLORS[status] : 'muted'}
        tabular
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </Text>
      <Text variant="detail" color="muted" maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function PresenceCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView
      result={usePresenceSummary()}
      skeleton={
        <Card accessible role="progressbar" aria-label={t('common.loading')}>
          <SkeletonBlock height={50} />
        </Card>
      }
    >
      {({ counts }) => (
        <Card>
          <View style={styles.counts}>
            {LISTED_PRESENCE_STATUSES.map((status) => (
              <PresenceCount key={status} status={status} count={counts[status]} />
            ))}
          </View>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.sm },
  count: { flexGrow: 1, flexShrink: 1 },
});
