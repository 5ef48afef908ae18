import { getWeekRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

import { Badge } from './Badge';
import {
  type CalendarMark,
  type CalendarSelection,
  CalendarSelectionContext,
  MonthCalendarDay,
} from './MonthCalendarDay';
import { MonthStepper } from './PeriodStepper';
import { Text } from './Text';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthCalendarProps extends Omit<CalendarSelection, 'today'> {
  month: string;
  onChangeMonth: (month: string) => void;
  legend: CalendarMark[];
}

function WeekdayHeader(): ReactNode {
  const { firstWeekday, formatDate } = useFormatters();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(getWeekRange(useToday(), firstWeekday)).map((date) => (
        <Text
          key={date}
          variant="detail"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.weekday}
        >
          {formatDate(date, 'weekdayInitial').toUpperCase()}
        </Text>
      ))}
    </View>
  );
}

/** A month stepper, the days with their marks, and a legend. Render it inside a Card. */
export function MonthCalendar({
  month,
  onChangeMonth,
  legend,
  ...selection
}: MonthCalendarProps): ReactNode {
  const { firstWeekday } = useFormatters();
  const today = useToday();
  return (
    <>
      <MonthStepper month={month} onChange={onChangeMonth} />
      <CalendarSelectionContext value={{ ...selection, today }}>
        {/* Calendar reads `current` only when it mounts. */}
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={firstWeekday % 7}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={MonthCalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarSelectionContext>
      <View style={styles.legend}>
        {legend.map((mark) => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Seven 44 pt days need more than a Card's inner width on a 360 pt screen.
  calendar: { marginHorizontal: -spacing.sm, paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
