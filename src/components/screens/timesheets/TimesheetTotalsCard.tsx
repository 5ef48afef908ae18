import type { TimesheetTotals } from '@larkshift/domain/timesheets/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { MonthStepper } from '@/components/ui/PeriodStepper';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';

/** From here on a figure with minutes no longer fits beside another. */
const MIN_ROUNDED_MINUTES = 100 * 60;

interface TotalsProps {
  totals: TimesheetTotals;
  blockedCount: number;
}

function TotalFigures({ totals }: Pick<TotalsProps, 'totals'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { workedMinutes, scheduledMinutes, differenceMinutes } = totals;
  const formatTotal = (minutes: number): string =>
    minutes < MIN_ROUNDED_MINUTES
      ? formatDuration(minutes)
      : `${formatNumber(Math.round(minutes / 60))} h`;

  return (
    <View style={styles.figures}>
      <Figure value={formatTotal(workedMinutes)} caption={t('timesheets.totals.worked')} />
      {differenceMinutes === null ? (
        <Figure
          value={formatTotal(scheduledMinutes)}
          caption={t('timesheets.totals.scheduled')}
          color="muted"
          align="right"
        />
      ) : (
        <Figure
          value={`${differenceMinutes < 0 ? '−' : '+'}${formatTotal(Math.abs(differenceMinutes))}`}
          caption={t('timesheets.totals.difference')}
          color={differenceMinutes < 0 ? 'warning' : 'success'}
          align="right"
        />
      )}
    </View>
  );
}

function Readiness({ totals, blockedCount }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  const count = Math.max(totals.personCount, blockedCount);
  const readyCount = count - blockedCount;
  if (count === 0) return null;
  return (
    <View style={styles.readiness}>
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
  );
}

interface TimesheetTotalsCardProps {
  month: string;
  lastMonth: string;
  onChangeMonth: (month: string) => void;
  isLoading: boolean;
  overview: TotalsProps | undefined;
}

export function TimesheetTotalsCard({
  month,
  lastMonth,
  onChangeMonth,
  isLoading,
  overview,
}: TimesheetTotalsCardProps): ReactNode {
  return (
    <Card>
      <MonthStepper month={month} lastMonth={lastMonth} onChange={onChangeMonth} />
      {isLoading && <SkeletonBlock height={98} />}
      {overview && overview.totals.personCount > 0 && <TotalFigures totals={overview.totals} />}
      {overview && <Readiness {...overview} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.md },
  readiness: { gap: spacing.sm },
});
