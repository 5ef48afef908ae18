import { isNightShift } from '@larkshift/domain/shifts/isNightShift';
import type { ScheduleDay } from '@larkshift/domain/shifts/scheduleDay';
import { getShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import { getDateMonth, getMonthRange } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import type { CalendarMark } from '@/components/ui/MonthCalendarDay';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSession } from '@/hooks/session/useSession';
import { useRangeSchedule } from '@/hooks/shifts/useRangeSchedule';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { NoShifts } from './NoShifts';
import { ScheduleDayRows } from './ScheduleDayRows';

const MARK_TONES = { day: 'primary', night: 'info', leave: 'success', holiday: 'muted' } as const;
type MarkKind = keyof typeof MARK_TONES;

const LEGEND_KINDS: MarkKind[] = ['day', 'night', 'leave', 'holiday'];
const NEXT_DAY_COUNT = 2;

/** Approved leave of a whole day replaces the marks of that day's shifts. */
function listMarkKinds({ shifts, leave, holiday }: ScheduleDay, timezone: string): MarkKind[] {
  const isAway = leave?.status === 'approved' && !leave.halfDay;
  const kinds = (isAway ? [] : shifts).map((shift): MarkKind =>
    isNightShift(getShiftDetails(shift, timezone)) ? 'night' : 'day',
  );
  if (leave) kinds.push('leave');
  if (holiday) kinds.push('holiday');
  return kinds;
}

interface ShiftCalendarProps {
  initialDate: string;
  viewToggle: ReactNode;
  upcomingDays: ScheduleDay[] | undefined;
}

export function ShiftCalendar({
  initialDate,
  viewToggle,
  upcomingDays,
}: ShiftCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { employee, company } = useSession();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const month = getDateMonth(selectedDate);
  const result = useRangeSchedule(employee, getMonthRange(month));

  const buildMark = (kind: MarkKind): CalendarMark => ({
    tone: MARK_TONES[kind],
    label: t(`shifts.marks.${kind}`),
  });
  const marksByDate = Object.fromEntries(
    (result.data ?? []).map((day) => [
      day.date,
      listMarkKinds(day, company.timezone).map(buildMark),
    ]),
  );

  const renderSelection = (days: ScheduleDay[]): ReactNode => {
    const isToday = selectedDate === today;
    const hasShifts = days.some(({ shifts }) => shifts.length > 0);
    if (isToday && !hasShifts && upcomingDays?.length === 0) return <NoShifts />;
    const nextDays = isToday ? (upcomingDays ?? []).filter(({ date }) => date > today) : [];
    const selectedDays = days.filter(({ date }) => date === selectedDate);
    return (
      <Section
        title={
          isToday ? t('shifts.todayAndNext') : capitalizeText(formatDate(selectedDate, 'full'))
        }
      >
        {[...selectedDays, ...nextDays.slice(0, NEXT_DAY_COUNT)].map((day) => (
          <ScheduleDayRows key={day.date} day={day} />
        ))}
      </Section>
    );
  };

  return (
    <ScrollContent>
      <Card>
        {viewToggle}
        <MonthCalendar
          month={month}
          onChangeMonth={(nextMonth) =>
            setSelectedDate(nextMonth === getDateMonth(today) ? today : `${nextMonth}-01`)
          }
          marksByDate={marksByDate}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
          legend={LEGEND_KINDS.map(buildMark)}
        />
      </Card>
      <QueryView result={result} skeleton={<Skeleton rowCount={2} />}>
        {renderSelection}
      </QueryView>
    </ScrollContent>
  );
}
