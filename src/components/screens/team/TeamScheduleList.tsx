import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoResults } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import type { MemberSchedule, TeamSchedule } from '@/hooks/team/useTeamSchedule';
import { useToday } from '@/hooks/time/useCurrentTime';

import { PeriodCard } from './PeriodCard';
import { TeamFilters } from './TeamFilters';
import { type MemberStatus, TeamMemberRow } from './TeamMemberRow';

interface TeamScheduleListProps {
  schedule: TeamSchedule;
  getStatus: (member: MemberSchedule) => MemberStatus | null;
  onPressMember: (employeeId: string) => void;
}

function EmptyTeam({ schedule }: { schedule: TeamSchedule }): ReactNode {
  const { t } = useTranslation();
  if (schedule.searchText !== '') return <NoResults />;
  const cause = schedule.centerId ? 'center' : 'team';
  return (
    <EmptyState
      icon="people-outline"
      title={t(`team.empty.${cause}.title`)}
      message={t(`team.empty.${cause}.message`)}
    />
  );
}

export function TeamScheduleList({
  schedule,
  getStatus,
  onPressMember,
}: TeamScheduleListProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const sections = mapQueryResult(schedule.groups, (groups) =>
    groups.map(({ center, members }) => ({
      key: center?.id ?? 'none',
      title: center?.name ?? t('team.noCenter'),
      detail: t('common.personCount', { count: members.length }),
      items: members.map((member) => ({ member, groupCenterId: center?.id ?? null })),
    })),
  );

  return (
    <GroupedList
      result={sections}
      getKey={({ member }) => member.employee.id}
      header={
        <>
          <PeriodCard period={schedule.period} showsColumns />
          <TeamFilters schedule={schedule} />
        </>
      }
      empty={<EmptyTeam schedule={schedule} />}
      renderRow={({ member, groupCenterId }) => (
        <TeamMemberRow
          member={member}
          groupCenterId={groupCenterId}
          period={schedule.period}
          today={today}
          status={getStatus(member)}
          onPress={() => onPressMember(member.employee.id)}
        />
      )}
    />
  );
}
