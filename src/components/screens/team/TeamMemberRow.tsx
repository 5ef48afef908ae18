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
import { Pressable, View } from 'react-native';

import { describeLeave } from '@/components/screens/shifts/describeLeave';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useCenterNames } from '@/hooks/shifts/useCenterNames';
import type { SchedulePeriod } from '@/hooks/team/useSchedulePeriod';
import type { TeamMember } from '@/hooks/team/useTeamSchedule';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { ScheduleCell } from './ScheduleCell';

export const CELL_GAP = 3;

export interface MemberStatus {
  label: string;
  tone: Tone;
}

interface TeamMemberRowProps {
  member: TeamMember;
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
  const styles = useStyles();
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
    <Pressable
      role="button"
      aria-label={[fullName, status?.label, ...dayTexts].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.person}>
        <Avatar fullName={fullName} />
        <Text variant="title" style={styles.name}>
          {fullName}
        </Text>
        {status && <Badge {...status} />}
      </View>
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
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: CELL_GAP, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.mutedSoft },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: 5 },
  name: { flex: 1 },
  week: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1, flexDirection: 'row' },
}));
