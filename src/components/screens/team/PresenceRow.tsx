import type { PresenceEntry } from '@larkshift/domain/shifts/groupByPresence';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLeave } from '@/components/screens/shifts/describeLeave';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useLiveRecord } from '@/hooks/queries/useLiveQuery';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';
import { useFormatters } from '@/hooks/time/useFormatters';

/** Reads its own employee, so that a virtualized list reads only the rows near the screen. */
export function PresenceRow({ employeeId, presence }: PresenceEntry): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const getCenterName = useCenterNames();
  const { data: employee, status } = useLiveRecord('employees', employeeId);
  const fullName =
    employee?.fullName ?? t(status === 'loading' ? 'common.loading' : 'team.nameUnavailable');

  const listDetails = (): string[] => {
    switch (presence.status) {
      case 'working':
      case 'on_break':
        return [
          t('team.clockedInAt', { time: formatTime(presence.clockInAt) }),
          getCenterName(presence.centerId),
        ];
      case 'on_leave':
        return [describeLeave(presence.leave), t('team.until', { date: presence.leave.endDate })];
      case 'not_in':
        return [formatTimeRange(presence.shift), getCenterName(presence.shift.centerId)];
      default:
        return [];
    }
  };

  return (
    <ListRow
      leading={<Avatar fullName={employee?.fullName ?? ''} />}
      title={fullName}
      titleColor={employee ? 'text' : 'muted'}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      onPress={() => router.push({ pathname: '/history', params: { employeeId } })}
    />
  );
}
