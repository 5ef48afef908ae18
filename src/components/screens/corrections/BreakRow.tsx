import type { CorrectionTimes } from '@larkshift/domain/corrections/correctionTimes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/styles/tokens';

type BreakTimes = CorrectionTimes['breaks'][number];

interface BreakRowProps {
  breakNumber: number;
  value: BreakTimes;
  onChange: (value: BreakTimes) => void;
  onRemove: () => void;
}

export function BreakRow({ breakNumber, value, onChange, onRemove }: BreakRowProps): ReactNode {
  const { t } = useTranslation();
  const { start, end } = value;
  return (
    <View style={styles.row}>
      <View style={styles.group}>
        <Text variant="label">{t('corrections.break')}</Text>
        <IconButton
          icon="remove-circle-outline"
          color="danger"
          label={t('corrections.removeBreak', { number: breakNumber })}
          onPress={onRemove}
        />
      </View>
      <View style={[styles.group, styles.times]}>
        <DateTimeButton
          mode="time"
          label={t('corrections.breakStart', { number: breakNumber })}
          value={start.time}
          onChange={(time) => onChange({ start: { ...start, time }, end })}
        />
        <Text color="muted" aria-hidden>
          –
        </Text>
        <DateTimeButton
          mode="time"
          label={t('corrections.breakEnd', { number: breakNumber })}
          value={end.time}
          onChange={(time) => onChange({ start, end: { ...end, time } })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  times: {
    flexGrow: 1,
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
