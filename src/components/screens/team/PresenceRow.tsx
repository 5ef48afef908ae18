import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLeave } from '@/components/screens/shifts/describeLeave';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';
import type { PresenceEntry } from '@/hooks/team/usePresenceList';
import { useFormatters } from '@/hooks/time/useFormatters';

export function PresenceRow({ employee, presence }: PresenceEntry): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const getCenterName = useCenterNames();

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
      leading={<Avatar fullName={employee.fullName} />}
      title={employee.fullName}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      onPress={() => router.push({ pathname: '/history', params: { employeeId: employee.id } })}
    />
  );
}
