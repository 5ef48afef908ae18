import type { CloseBlockerList } from '@larkshift/domain/timesheets/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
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
      accessibilityLabel={`${fullName}, ${dateText}, ${label}`}
      onPress={() => router.push(path)}
    >
      <BadgeRow>
        <Text variant="detail" color="muted">
          {dateText}
        </Text>
        <Badge label={label} tone={type === 'missing_clock_out' ? 'danger' : 'warning'} />
      </BadgeRow>
    </ListRow>
  );
}
