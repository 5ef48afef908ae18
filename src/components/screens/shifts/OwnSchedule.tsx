import { sumScheduledMinutes } from '@larkshift/domain/shifts/scheduleDay';
import { getWeekRange } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPrompt } from '@/components/screens/notifications/NotificationPrompt';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/hooks/session/useSession';
import { useRangeSchedule } from '@/hooks/shifts/useRangeSchedule';
import { useUpcomingSchedule } from '@/hooks/shifts/useUpcomingSchedule';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';

import { NoShifts } from './NoShifts';
import { ScheduleDayList } from './ScheduleDayList';
import { ShiftCalendar } from './ShiftCalendar';

interface OwnScheduleProps {
  /** Opens the calendar on this date instead of the list. */
  linkedDate: string | undefined;
  teamSwitch: ReactNode;
}

function useWeekSummary(): string | undefined {
  const { t } = useTranslation();
  const week = getWeekRange(useToday(), useFormatters().firstWeekday);
  const days = useRangeSchedule(useSession().employee, week).data;
  if (!days) return undefined;
  const minutes = sumScheduledMinutes(days);
  return minutes > 0 ? t('shifts.hoursThisWeek', { minutes }) : t('shifts.noneThisWeek');
}

export function OwnSchedule({ linkedDate, teamSwitch }: OwnScheduleProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const upcoming = useUpcomingSchedule();
  const [view, setView] = useState(linkedDate ? 'calendar' : 'list');
  const viewToggle = (
    <SegmentedControl
      options={[
        { value: 'list', label: t('shifts.list') },
        { value: 'calendar', label: t('shifts.calendar') },
      ]}
      value={view}
      onChange={setView}
    />
  );

  return (
    <TabScreen title={t('common.tabs.shifts')} eyebrow={useWeekSummary()} actions={teamSwitch}>
      {view === 'list' ? (
        <ScheduleDayList
          result={upcoming}
          firstDate={today}
          header={
            <>
              <Card>{viewToggle}</Card>
              {Boolean(upcoming.data?.length) && <NotificationPrompt topic="reminders" />}
            </>
          }
          empty={<NoShifts />}
          onEndReached={upcoming.loadMore}
        />
      ) : (
        <ShiftCalendar
          initialDate={linkedDate ?? today}
          viewToggle={viewToggle}
          upcomingDays={upcoming.data}
        />
      )}
    </TabScreen>
  );
}
