import { getDateMonth, getWeekRange, listDates } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { PeriodUnit, SchedulePeriod } from '@/hooks/team/useSchedulePeriod';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { CELL_GAP } from './TeamMemberRow';

interface PeriodCardProps {
  period: SchedulePeriod;
  /** Adds the headings of a team schedule's seven columns. */
  showsColumns?: boolean;
}

export function PeriodCard({ period, showsColumns = false }: PeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, formatDateRange, formatMonth } = useFormatters();
  const today = useToday();
  const { unit, range } = period;
  const isWeek = unit === 'week';
  const isOneMonth = getDateMonth(range.startDate) === getDateMonth(range.endDate);

  return (
    <Card>
      <SegmentedControl<PeriodUnit>
        options={[
          { value: 'week', label: t('team.week') },
          { value: 'month', label: t('team.month') },
        ]}
        value={unit}
        onChange={period.setUnit}
      />
      <PeriodStepper
        title={
          isWeek
            ? formatDateRange(range, isOneMonth ? 'long' : 'short')
            : capitalizeText(formatMonth(getDateMonth(range.startDate)))
        }
        previousLabel={t(isWeek ? 'team.previousWeek' : 'common.previousMonth')}
        nextLabel={t(isWeek ? 'team.nextWeek' : 'common.nextMonth')}
        onStep={period.stepPeriod}
      />
      {showsColumns && (
        <View aria-hidden style={styles.columns}>
          {listDates(getWeekRange(range.startDate, firstWeekday)).map((date) => (
            <Text
              key={date}
              variant="badge"
              color={isWeek && date === today ? 'primary' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.column}
            >
              {formatDate(date, 'weekdayInitial').toUpperCase()}
              {isWeek && ` ${formatDate(date, 'day')}`}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1 },
});
