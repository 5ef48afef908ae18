import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import type { Tone } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

import { ShiftProgress } from './ShiftProgress';
import { WorkTimer } from './WorkTimer';

const STATUS_TONES: Record<ClockDay['status'], Tone> = {
  off: 'muted',
  working: 'success',
  on_break: 'warning',
  unknown: 'muted',
};

export function TimerCard({ day }: { day: ClockDay }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <View style={styles.status}>
          <Badge
            icon="ellipse"
            tone={STATUS_TONES[day.status]}
            label={t(`clock.statuses.${day.status}`)}
          />
        </View>
        <WorkTimer events={day.events} />
        <Text variant="detail" color="muted" align="center" maxFontSizeMultiplier={1.4} aria-hidden>
          {t('clock.workedToday')}
        </Text>
      </View>
      <ShiftProgress day={day} />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', marginBottom: spacing.xs },
});
