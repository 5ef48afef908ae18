import { calculateWorkedTime } from '@larkshift/domain/clock/calculateWorkedTime';
import { MINUTE_MS, roundToMinutes } from '@larkshift/domain/time/durations';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PROGRESS_BAR_HEIGHT, ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import { useLiveValue } from '@/hooks/clock/useLiveValue';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import { spacing, typography } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

const CAPTION_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 };

/** A running total agrees with the timer above it; a finished one is rounded as History rounds it. */
function countWorkedMinutes({ events, status }: ClockDay, now: number): number {
  const { workedMs } = calculateWorkedTime({ events, now });
  return status === 'off' ? roundToMinutes(workedMs) : Math.floor(workedMs / MINUTE_MS);
}

function describeProgress(t: TFunction, day: ClockDay, remainingMinutes: number): string {
  const minutesToStart = Math.ceil(((day.shifts[0]?.start ?? 0) - day.now) / MINUTE_MS);
  if (day.events.length === 0 && minutesToStart > 0) {
    return t('clock.progress.startsIn', { minutes: minutesToStart });
  }
  if (remainingMinutes === 0) return t('clock.progress.complete');
  return remainingMinutes > 0
    ? t('clock.progress.remaining', { minutes: remainingMinutes })
    : t('clock.progress.overtime', { minutes: -remainingMinutes });
}

function describeUnscheduledDay(t: TFunction, { hasLoadedShifts, shifts }: ClockDay): string {
  if (!hasLoadedShifts) return t('clock.progress.notLoaded');
  const isOnLeave = shifts.some((shift) => shift.theoreticalMinutes > 0);
  return t(isOnLeave ? 'clock.progress.onLeave' : 'clock.progress.noShift');
}

export function ShiftProgress({ day }: { day: ClockDay }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const workedMinutes = useLiveValue((now) => countWorkedMinutes(day, now));
  const { shifts, scheduledMinutes } = day;
  // The captions never wrap by their length, which changes each minute and would move the buttons.
  const isStacked = useIsLargeText() || shifts.length > 1;
  const fontScale = Math.min(useWindowDimensions().fontScale, CAPTION_PROPS.maxFontSizeMultiplier);

  if (scheduledMinutes === 0) {
    const captionsHeight = typography.detail.lineHeight * fontScale * (isStacked ? 2 : 1);
    const scheduledDayHeight = PROGRESS_BAR_HEIGHT + spacing.sm + captionsHeight;
    return (
      <View style={[styles.container, { height: scheduledDayHeight }]}>
        <Text variant="detailStrong" color="muted" align="center" {...CAPTION_PROPS}>
          {describeUnscheduledDay(t, day)}
        </Text>
      </View>
    );
  }
  const remainingMinutes = scheduledMinutes - workedMinutes;
  return (
    <View style={styles.container}>
      <ProgressBar
        total={scheduledMinutes}
        segments={[
          { value: Math.min(workedMinutes, scheduledMinutes), color: 'primary' },
          { value: -remainingMinutes, color: 'warningFill' },
        ]}
      />
      <View style={isStacked ? styles.stackedCaptions : styles.captions}>
        <Text variant="detail" color="muted" tabular {...CAPTION_PROPS} style={styles.schedule}>
          {shifts.map(formatTimeRange).join(', ')} · {formatDuration(scheduledMinutes)}
        </Text>
        <Text
          variant="detailStrong"
          color={remainingMinutes < 0 ? 'warning' : 'text'}
          tabular
          {...CAPTION_PROPS}
        >
          {describeProgress(t, day, remainingMinutes)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedCaptions: { alignItems: 'center' },
  schedule: { flexShrink: 1 },
});
