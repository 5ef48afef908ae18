import { calculateWorkedTime } from '@larkshift/domain/clock/calculateWorkedTime';
import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useLiveValue } from '@/hooks/clock/useLiveValue';

/** Sampling once a second would skip a digit whenever the interval drifts across a boundary. */
const SAMPLE_INTERVAL_MS = 250;

function formatSeconds(totalSeconds: number): string {
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}

/** The label omits the seconds, so that a screen reader focused on it does not speak each tick. */
export function WorkTimer({ events }: { events: ClockEvent[] }): ReactNode {
  const { t } = useTranslation();
  const workedSeconds = useLiveValue(
    (now) => Math.floor(calculateWorkedTime({ events, now }).workedMs / SECOND_MS),
    SAMPLE_INTERVAL_MS,
  );
  return (
    <Text
      role="timer"
      aria-label={t('clock.timerLabel', { minutes: Math.floor(workedSeconds / 60) })}
      variant="timer"
      align="center"
      tabular
      maxFontSizeMultiplier={1.15}
    >
      {formatSeconds(workedSeconds)}
    </Text>
  );
}
