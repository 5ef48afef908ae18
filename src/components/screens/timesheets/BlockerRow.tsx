import type { CloseBlockerList } from '@larkshift/domain/timesheets/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/time/useFormatters';

export type NamedBlocker = CloseBlockerList['blockers'][number];

export function BlockerRow({ blocker }: { blocker: NamedBlocker }): ReactNode {
  const { t } = useTranslation();
  const { type, employeeId, fullName, date, requestId } = blocker;
  const dateText = useFormatters().formatDate(date);
  const label = t(`timesheets.blockers.${type}`);
  const path =
    type === 'pending_leave'
      ? `/requests/${requestId}`
      : `/history/${date}?employeeId=${employeeId}`;
  return (
    <ListRow
      leading={<Avatar fullName={fullName} />}
      title={fullName}
      subtitle={dateText}
      trailing={
        <View style={styles.badge}>
          <Badge label={label} tone={type === 'missing_clock_out' ? 'danger' : 'warning'} />
        </View>
      }
      accessibilityLabel={`${fullName}, ${dateText}, ${label}`}
      onPress={() => router.push(path)}
    />
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '44%' } });
