import { createContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useFormatters } from '@/hooks/time/useFormatters';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Tone } from '@/styles/colors';
import { createStyles, useColors } from '@/styles/theme';
import { MIN_TARGET_SIZE, radius } from '@/styles/tokens';

import { Text } from './Text';

const MAX_VISIBLE_MARK_COUNT = 3;

export interface CalendarMark {
  tone: Tone;
  /** Read by screen readers after the date. */
  label: string;
}

export interface CalendarSelection {
  today: string;
  marksByDate: Record<string, CalendarMark[]>;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
}

/** react-native-calendars memoizes its days and passes them only its own props. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(null);

export function MonthCalendarDay({ date }: { date?: { dateString: string } }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const { today, marksByDate, selectedDate, onSelectDate } = useRequiredContext(
    CalendarSelectionContext,
    'CalendarSelectionContext',
  );
  if (!date) return null;

  const { dateString } = date;
  const marks = marksByDate[dateString] ?? [];
  const isSelected = dateString === selectedDate;
  const isToday = dateString === today;
  const restingColor = isToday ? 'primary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={[formatDate(dateString, 'full'), ...marks.map(({ label }) => label)].join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelectDate(dateString)}
      style={({ pressed }) => [
        styles.day,
        (isToday || pressed) && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isSelected || isToday ? 'title' : 'label'}
        color={isSelected ? 'onFill' : restingColor}
        tabular
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(dateString, 'day')}
      </Text>
      <View style={styles.marks}>
        {marks.slice(0, MAX_VISIBLE_MARK_COUNT).map(({ tone }, index) => (
          <View
            key={index}
            style={[styles.mark, { backgroundColor: colors[isSelected ? 'onFill' : tone] }]}
          />
        ))}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  day: {
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.tile,
  },
  highlighted: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
  marks: { width: 28, height: 4, flexDirection: 'row', justifyContent: 'center', gap: 2 },
  mark: { flex: 1, maxWidth: 16, borderRadius: radius.pill },
}));
