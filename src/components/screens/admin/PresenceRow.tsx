import type { PresenceRecord } from '@larkshift/domain/presence/presenceRecord';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeLeave } from '@/components/screens/shifts/describeLeave';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/time/useFormatters';

interface PresenceRowProps {
  record: PresenceRecord;
  getCenterName: (centerId: string | null) => string;
}

export function PresenceRow({ record, getCenterName }: PresenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const { employeeId, employeeName, presence } = record;

  const listDetails = (): string[] => {
    switch (presence?.status) {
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
      leading={<Avatar fullName={employeeName} />}
      title={employeeName}
      subtitle={listDetails().filter(Boolean).join(' · ')}
      onPress={() => router.push({ pathname: '/history', params: { employeeId } })}
    />
  );
}
