import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { formatDuration, formatSignedDuration } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

type WorkedFiguresProps = Pick<DaySummary, 'workedMinutes' | 'scheduledToDateMinutes'>;

export function WorkedFigures({
  workedMinutes,
  scheduledToDateMinutes,
}: WorkedFiguresProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const differenceMinutes = workedMinutes - scheduledToDateMinutes;
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {/* The View stops the total from shrinking, so the longer caption beside it wraps. */}
      <View>
        <Figure value={formatDuration(workedMinutes)} caption={t('history.worked')} />
      </View>
      {scheduledToDateMinutes > 0 && (
        <Figure
          align="right"
          color={differenceMinutes < 0 ? 'warning' : 'success'}
          value={formatSignedDuration(differenceMinutes)}
          caption={t('history.againstScheduled', { minutes: scheduledToDateMinutes })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', columnGap: spacing.sm },
});
