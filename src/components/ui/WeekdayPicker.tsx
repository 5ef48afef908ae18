import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';
import { formatWeekday } from '@/i18n/formatWeekdays';
import { createStyles } from '@/styles/theme';
import { ICON_TILE_SIZE, MIN_TARGET_SIZE, radius, spacing } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface WeekdayPickerProps {
  /** 1 is Monday and 7 is Sunday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** A Section row with one checkbox per weekday, starting on the phone's first weekday. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { language, firstWeekday } = useFormatters();
  const weekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday + index - 1) % 7) + 1);
  return (
    <View style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        const otherWeekdays = value.filter((selectedWeekday) => selectedWeekday !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={capitalizeText(formatWeekday(language, weekday, 'weekdayName'))}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherWeekdays : [...value, weekday].sort())}
            style={styles.target}
          >
            <View style={[styles.disc, isSelected && styles.selected]}>
              <Text
                variant="detailStrong"
                color={isSelected ? 'onFill' : 'muted'}
                maxFontSizeMultiplier={1.2}
              >
                {capitalizeText(formatWeekday(language, weekday, 'weekday').slice(0, 2))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', padding: spacing.sm },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSoft,
  },
  selected: { backgroundColor: colors.primary },
}));
