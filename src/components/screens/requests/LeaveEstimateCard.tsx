import type { LeaveEstimate } from '@larkshift/domain/requests/estimateLeave';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { QueryResult } from '@/hooks/queries/queryResult';
import type { LeavePreview } from '@/hooks/requests/useLeaveCheck';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

import { LeaveDayStrip } from './LeaveDayStrip';

const MAX_NAMED_HOLIDAY_COUNT = 3;

function RemainingDays({ charges }: Pick<LeaveEstimate, 'charges'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentYear = getDateYear(useToday());
  const namesYear = charges.some(({ year }) => year !== currentYear);
  return charges.map(({ year, days, availableDays }) => {
    const outcome = days > availableDays ? 'short' : 'left';
    return (
      <Figure
        key={year}
        align="right"
        color={outcome === 'short' ? 'danger' : 'primary'}
        value={formatNumber(Math.abs(availableDays - days))}
        caption={
          namesYear
            ? t(`requests.estimate.${outcome}InYear`, { year })
            : t(`requests.estimate.${outcome}`)
        }
      />
    );
  });
}

function ExcludedDays({ preview }: { preview: LeavePreview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { excludedHolidays, hasSickDates } = preview;
  const unnamedCount = excludedHolidays.length - MAX_NAMED_HOLIDAY_COUNT;
  const sentences = excludedHolidays
    .slice(0, MAX_NAMED_HOLIDAY_COUNT)
    .map(({ date, name }) =>
      t('requests.estimate.holiday', { date: formatDate(date, 'long'), name }),
    );
  if (unnamedCount > 0) {
    sentences.push(t('requests.estimate.moreHolidays', { count: unnamedCount }));
  }
  if (hasSickDates) sentences.push(t('requests.estimate.sickDates'));
  if (sentences.length === 0) return null;
  return (
    <Text variant="detail" color="muted">
      {sentences.join('\n')}
    </Text>
  );
}

export function LeaveEstimateCard({ result }: { result: QueryResult<LeavePreview> }): ReactNode {
  const { t } = useTranslation();
  const { data: preview, status } = result;
  if (!preview) {
    return (
      <Card>
        {status === 'loading' ? (
          <SkeletonBlock height={50} />
        ) : (
          <Text color="muted">{t('requests.estimate.unavailable')}</Text>
        )}
      </Card>
    );
  }
  const isVacation = preview.category === 'vacation';
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          value={t('common.dayCount', { count: preview.days })}
          caption={t(isVacation ? 'requests.estimate.uses' : 'requests.estimate.covers')}
        />
        <RemainingDays charges={preview.charges} />
      </View>
      <LeaveDayStrip leave={preview} />
      <ExcludedDays preview={preview} />
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', gap: spacing.md } });
