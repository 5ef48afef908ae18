import { isNightShift } from '@larkshift/domain/shifts/isNightShift';
import type { ScheduleDay } from '@larkshift/domain/shifts/scheduleDay';
import { getShiftDetails } from '@larkshift/domain/shifts/shiftDetails';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_APPEARANCE } from '@/components/screens/requests/categoryAppearance';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface ScheduleCellProps {
  day: ScheduleDay;
  /** A shift at any other center gets a location pin. */
  groupCenterId: string | null;
  /** Shows the day's number and omits end times. */
  isInMonth: boolean;
  isToday: boolean;
}

function CellText({ tone, children }: { tone: Tone | 'text'; children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color={tone}
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
    >
      {children}
    </Text>
  );
}

/** "10:00 PM" is wider than a seventh of the screen. */
function abbreviateTime(text: string): string {
  return text.replace(' AM', 'a').replace(' PM', 'p');
}

export function ScheduleCell({
  day: { date, shifts, leave, holiday },
  groupCenterId,
  isInMonth,
  isToday,
}: ScheduleCellProps): ReactNode {
  const colors = useColors();
  const { timezone } = useSession().company;
  const { formatDate, formatTimeOfDay } = useFormatters();
  const shownShifts = (leave && !leave.halfDay ? [] : shifts).map((shift) =>
    getShiftDetails(shift, timezone),
  );
  const times = shownShifts.flatMap(({ startTime, endTime }) =>
    isInMonth ? [startTime] : [startTime, endTime],
  );

  let tone: Tone | null = holiday && 'muted';
  if (times.length > 0) tone = shownShifts.some(isNightShift) ? 'info' : 'primary';
  if (leave) tone = 'success';
  const iconSize = isInMonth || times.length > 0 ? 13 : 18;

  return (
    <View
      style={[
        styles.cell,
        tone && { backgroundColor: colors[`${tone}Soft`] },
        isToday && isInMonth && { borderColor: colors.primary },
      ]}
    >
      {isInMonth && <CellText tone={tone ? 'text' : 'muted'}>{formatDate(date, 'day')}</CellText>}
      {times.map((time, index) => (
        <CellText key={index} tone={tone ?? 'primary'}>
          {abbreviateTime(formatTimeOfDay(time))}
        </CellText>
      ))}
      {leave && (
        <Icon name={CATEGORY_APPEARANCE[leave.category].icon} size={iconSize} color="success" />
      )}
      {tone === 'muted' && <Icon name="flag-outline" size={iconSize} />}
      {!tone && <CellText tone="muted">–</CellText>}
      {tone && shownShifts.some(({ centerId }) => centerId !== groupCenterId) && (
        <View style={styles.pin}>
          <Icon name="location" size={13} color={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.cell,
  },
  pin: { position: 'absolute', top: -7, right: -4 },
});
