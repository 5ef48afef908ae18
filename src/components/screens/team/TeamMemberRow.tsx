import {
  buildScheduleDay,
  hasScheduleEntry,
  type ScheduleDay,
} from '@larkshift/domain/shifts/scheduleDay';
import {
  addDaysToDate,
  type DateRange,
  getWeekRange,
  isDateInRange,
  listDates,
} from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLeave } from '@/components/screens/shifts/describeLeave';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { CardHeading } from '@/components/ui/CardHeading';
import { PressableRow } from '@/components/ui/PressableRow';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';
import type { SchedulePeriod } from '@/hooks/team/useSchedulePeriod';
import type { MemberSchedule } from '@/hooks/team/useTeamSchedule';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';

import { ScheduleCell } from './ScheduleCell';

export const CELL_GAP = 3;

export interface MemberStatus {
  label: string;
  tone: Tone;
}

interface TeamMemberRowProps {
  member: MemberSchedule;
  groupCenterId: string | null;
  period: SchedulePeriod;
  today: string;
  status: MemberStatus | null;
  onPress: () => void;
}

function listWeeks({ startDate, endDate }: DateRange, firstWeekday: number): DateRange[] {
  const weeks: DateRange[] = [];
  let week = getWeekRange(startDate, firstWeekday);
  while (week.startDate <= endDate) {
    weeks.push(week);
    week = getWeekRange(addDaysToDate(week.endDate, 1), firstWeekday);
  }
  return weeks;
}

export function TeamMemberRow({
  member,
  groupCenterId,
  period: { range, unit },
  today,
  status,
  onPress,
}: TeamMemberRowProps): ReactNode {
  const { firstWeekday, formatDate, formatTimeRange } = useFormatters();
  const getCenterName = useCenterNames();
  const { fullName } = member.employee;
  const weeks = listWeeks(range, firstWeekday).map((week) =>
    listDates(week).map((date) => buildScheduleDay(date, member)),
  );

  const describeDay = ({ date, shifts, leave, holiday }: ScheduleDay): string => {
    const shiftTexts = shifts.flatMap((shift) => [
      formatTimeRange(shift),
      shift.centerId !== groupCenterId && getCenterName(shift.centerId),
    ]);
    const texts = [formatDate(date, 'medium'), ...shiftTexts, leave && describeLeave(leave)];
    return [...texts, holiday?.name].filter(Boolean).join(' ');
  };
  const dayTexts = weeks
    .flat()
    .filter((day) => isDateInRange(day.date, range) && hasScheduleEntry(day))
    .map(describeDay);

  return (
    <PressableRow
      label={[fullName, status?.label, ...dayTexts].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <CardHeading
        leading={<Avatar fullName={fullName} />}
        title={fullName}
        badge={status && <Badge {...status} />}
      />
      <View style={styles.weeks}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.column}>
                {isDateInRange(day.date, range) && (
                  <ScheduleCell
                    day={day}
                    groupCenterId={groupCenterId}
                    isInMonth={unit === 'month'}
                    isToday={day.date === today}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: CELL_GAP },
  week: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1, flexDirection: 'row' },
});
