import type { TimesheetTotals } from '@larkshift/domain/timesheets/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

/** From this value on, a figure with minutes does not fit beside another. */
const MIN_ROUNDED_MINUTES = 100 * 60;

function TimeFigures({ totals }: { totals: TimesheetTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const align = isLargeText ? undefined : 'right';
  const { workedMinutes, scheduledMinutes, differenceMinutes } = totals;
  const formatTotal = (minutes: number): string =>
    minutes < MIN_ROUNDED_MINUTES
      ? formatDuration(minutes)
      : `${formatNumber(Math.round(minutes / 60))}\u00a0h`;
  const formatDifference = (minutes: number): string =>
    minutes === 0 ? formatTotal(0) : `${minutes < 0 ? '−' : '+'}${formatTotal(Math.abs(minutes))}`;

  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <Figure value={formatTotal(workedMinutes)} caption={t('timesheets.totals.worked')} />
      {differenceMinutes === null ? (
        <Figure
          value={formatTotal(scheduledMinutes)}
          caption={t('timesheets.totals.scheduled')}
          color="muted"
          align={align}
        />
      ) : (
        <Figure
          value={formatDifference(differenceMinutes)}
          caption={t('timesheets.totals.difference')}
          color={differenceMinutes < 0 ? 'warning' : 'success'}
          align={align}
        />
      )}
    </View>
  );
}

interface TimesheetFiguresProps {
  totals: TimesheetTotals;
  /** The number of people who have a close blocker. */
  blockedCount: number;
}

export function TimesheetFigures({ totals, blockedCount }: TimesheetFiguresProps): ReactNode {
  const { t } = useTranslation();
  const count = Math.max(totals.personCount, blockedCount);
  const readyCount = count - blockedCount;
  if (count === 0) return null;
  return (
    <>
      <TimeFigures totals={totals} />
      <View style={styles.stack}>
        <ProgressBar
          total={count}
          segments={[
            { value: readyCount, color: 'successFill' },
            { value: blockedCount, color: 'alertFill' },
          ]}
        />
        <Text variant="detail" color="muted">
          {t('timesheets.totals.ready', { readyCount, count })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.sm },
});
