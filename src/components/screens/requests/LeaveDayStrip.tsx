import type { LeaveCount } from '@larkshift/domain/requests/countLeaveDays';
import type { LeaveDraft } from '@larkshift/domain/requests/recountLeave';
import { listDates } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { CATEGORY_APPEARANCE } from './categoryAppearance';

const WEEK_DAY_COUNT = 7;
const MAX_DISPLAYED_DAY_COUNT = 3 * WEEK_DAY_COUNT;

/** Decorative: the total and the excluded holidays are also present as text. */
export function LeaveDayStrip({ leave }: { leave: LeaveDraft & LeaveCount }): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatters();
  const dates = listDates(leave);
  if (dates.length < 2 || dates.length > MAX_DISPLAYED_DAY_COUNT) return null;

  const width = `${Math.floor(1000 / Math.min(dates.length, WEEK_DAY_COUNT)) / 10}%` as const;
  return (
    <View aria-hidden style={styles.strip}>
      {dates.map((date) => {
        const isCounted = leave.countedDates.includes(date);
        const tone = isCounted ? CATEGORY_APPEARANCE[leave.category].tone : 'muted';
        return (
          <View key={date} style={[styles.cell, { width }]}>
            <View style={[styles.day, { backgroundColor: colors[`${tone}Soft`] }]}>
              <Text
                variant="badge"
                color={tone}
                align="center"
                maxFontSizeMultiplier={1.2}
                style={!isCounted && styles.excluded}
              >
                {`${capitalizeText(formatDate(date, 'weekday'))}\n${formatDate(date, 'day')}`}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2 },
  day: { paddingVertical: spacing.xs, borderRadius: radius.cell },
  excluded: { fontWeight: '400' },
});
