import type { LeaveBalance } from '@larkshift/domain/requests/leaveBalance';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/time/useCurrentTime';
import { MIN_TARGET_SIZE, spacing } from '@/styles/tokens';

interface LeaveYearButtonProps {
  year: number;
  balances: LeaveBalance[];
  onChange: (year: number) => void;
}

/** Offers the current year, its two neighbours and every year that has a stored balance. */
export function LeaveYearButton({ year, balances, onChange }: LeaveYearButtonProps): ReactNode {
  const { t } = useTranslation();
  const currentYear = getDateYear(useToday());
  const [isOpen, setIsOpen] = useState(false);
  const storedYears = balances.map((balance) => balance.year);
  const options = [...new Set([currentYear - 1, currentYear, currentYear + 1, ...storedYears])]
    .sort((first, second) => second - first)
    .map((value) => ({ value, label: String(value) }));
  return (
    <>
      <Touchable
        label={t('requests.balance.yearLabel', { year })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="detailStrong" color="primary" tabular>
          {year}
        </Text>
        <Icon name="chevron-down" size={14} color="primary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('requests.balance.year')}
          options={options}
          value={year}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
});
