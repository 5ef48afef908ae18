import type { DaySummary, MonthSummary } from '@larkshift/domain/history/monthSummary';
import { getMonthRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 3;

/** Keeps a month of short days from filling the chart. */
const MIN_SCALE_MINUTES = 8 * 60;

/** One bar per date: the worked time, in front of the time that was scheduled. */
export function WorkedBarChart({ summary }: { summary: MonthSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = listDates(getMonthRange(summary.month));
  const daysByDate = new Map(summary.days.map((day) => [day.date, day]));
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...summary.days.flatMap((day) => [day.workedMinutes, day.scheduledToDateMinutes]),
  );
  const getBarSize = (minutes = 0): { height: number } => ({
    height: Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * CHART_HEIGHT),
  });
  const isWorked = (day: DaySummary | undefined): boolean => (day?.workedMinutes ?? 0) > 0;
  const label = t('history.chartLabel', { count: summary.days.filter(isWorked).length });

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.bars}>
        {dates.map((date) => {
          const day = daysByDate.get(date);
          return (
            <View key={date} style={styles.column}>
              <View style={[styles.bar, getBarSize(day?.scheduledToDateMinutes)]} />
              {isWorked(day) && (
                <View style={[styles.bar, styles.workedBar, getBarSize(day?.workedMinutes)]} />
              )}
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {[1, Math.ceil(dates.length / 2), dates.length].map((dayOfMonth) => (
          <Text key={dayOfMonth} variant="detail" color="muted" tabular maxFontSizeMultiplier={1.3}>
            {dayOfMonth}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', gap: 3 },
  column: { flex: 1 },
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  workedBar: { backgroundColor: colors.primary },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
