import { buildScheduleDay, sumScheduledMinutes } from '@larkshift/domain/shifts/scheduleDay';
import { listDates } from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberStatus } from '@/components/screens/team/TeamMemberRow';
import { TeamScheduleList } from '@/components/screens/team/TeamScheduleList';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCenters } from '@/hooks/company/useCompanyRecords';
import { type MemberSchedule, useTeamSchedule } from '@/hooks/team/useTeamSchedule';
import { formatDuration } from '@/i18n/formatters';

import { NoCenters } from './NoCenters';

/** Everyone's shifts and scheduled time for a week or a month. */
export function CompanyPlanner(): ReactNode {
  const { t } = useTranslation();
  const schedule = useTeamSchedule();
  const { range, anchorDate: date } = schedule.period;
  if (useCenters().data?.length === 0) {
    return (
      <Screen title={t('shiftPlanning.title')}>
        <ScrollContent>
          <NoCenters />
        </ScrollContent>
      </Screen>
    );
  }

  const getStatus = (member: MemberSchedule): MemberStatus | null => {
    const minutes = sumScheduledMinutes(
      listDates(range).map((day) => buildScheduleDay(day, member)),
    );
    return minutes > 0 ? { label: formatDuration(minutes), tone: 'muted' } : null;
  };

  return (
    <Screen
      title={t('shiftPlanning.title')}
      footer={
        <ButtonRow>
          <Button
            label={t('shiftPlanning.copy.title')}
            variant="tinted"
            onPress={() => router.push({ pathname: '/admin/shifts/copy', params: { date } })}
          />
          <Button
            label={t('shiftPlanning.assign')}
            onPress={() => router.push({ pathname: '/admin/shifts/new', params: { date } })}
          />
        </ButtonRow>
      }
    >
      <TeamScheduleList
        schedule={schedule}
        getStatus={getStatus}
        onPressMember={(employeeId) =>
          router.push({ pathname: '/admin/shifts', params: { employeeId, date } })
        }
      />
    </Screen>
  );
}
