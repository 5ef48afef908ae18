import type { Presence } from '@larkshift/domain/presence/presence';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/TabScreen';
import { combineQueryResults, mapQueryResult } from '@/hooks/queries/queryResult';
import { usePresence } from '@/hooks/team/usePresence';
import { type MemberSchedule, useTeamSchedule } from '@/hooks/team/useTeamSchedule';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';

import type { MemberStatus } from './TeamMemberRow';
import { TeamScheduleList } from './TeamScheduleList';

const PRESENCE_TONES: Record<Exclude<Presence['status'], 'off' | 'starts_later'>, Tone> = {
  working: 'success',
  on_break: 'warning',
  not_in: 'danger',
  on_leave: 'info',
  clocked_out: 'muted',
};

export function TeamSchedules({ teamSwitch }: { teamSwitch: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const today = useToday();
  const schedule = useTeamSchedule();
  const result = combineQueryResults({
    groups: schedule.groups,
    presenceById: usePresence(schedule.employeeIds),
  });
  const findPresence = ({ employee }: MemberSchedule): Presence | undefined =>
    result.data?.presenceById.get(employee.id);

  const getStatus = (member: MemberSchedule): MemberStatus | null => {
    const presence = findPresence(member);
    if (!presence || presence.status === 'off') return null;
    if (presence.status === 'starts_later') {
      return {
        label: t('team.startsAt', { time: formatTime(presence.shift.start) }),
        tone: 'muted',
      };
    }
    return { label: t(`team.presence.${presence.status}`), tone: PRESENCE_TONES[presence.status] };
  };

  const members = result.data?.groups.flatMap((group) => group.members) ?? [];
  const isPartial = Boolean(schedule.page.showNextPage ?? schedule.page.showPreviousPage);
  const summary = t(isPartial ? 'team.workingOnPage' : 'team.workingNow', {
    workingCount: members.filter((member) => findPresence(member)?.status === 'working').length,
    memberCount: members.length,
  });

  const { anchorDate } = schedule.period;
  const month = getDateMonth(anchorDate < today ? anchorDate : today);
  return (
    <TabScreen
      title={t('common.tabs.shifts')}
      eyebrow={members.length > 0 ? summary : undefined}
      actions={teamSwitch}
    >
      <TeamScheduleList
        schedule={{ ...schedule, groups: mapQueryResult(result, ({ groups }) => groups) }}
        getStatus={getStatus}
        onPressMember={(employeeId) =>
          router.push({ pathname: '/history', params: { employeeId, month } })
        }
      />
    </TabScreen>
  );
}
