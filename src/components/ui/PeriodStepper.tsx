import { addMonthsToMonth } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  isLastPeriod?: boolean;
}

export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  onStep,
  isLastPeriod,
}: PeriodStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <Text
        variant="button"
        align="center"
        role="heading"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        disabled={isLastPeriod}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface MonthStepperProps {
  month: string;
  lastMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, lastMonth, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <PeriodStepper
      title={capitalizeText(formatMonth(month))}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      isLastPeriod={lastMonth !== undefined && month >= lastMonth}
      onStep={(direction) => onChange(addMonthsToMonth(month, direction))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
