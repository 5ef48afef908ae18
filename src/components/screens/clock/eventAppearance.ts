import type { ClockEventType } from '@larkshift/domain/clock/clockEvent';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/styles/colors';

export const EVENT_APPEARANCE: Record<ClockEventType, { icon: IconName; tone: Tone }> = {
  in: { icon: 'log-in-outline', tone: 'success' },
  break_start: { icon: 'cafe-outline', tone: 'warning' },
  break_end: { icon: 'play-outline', tone: 'success' },
  out: { icon: 'log-out-outline', tone: 'danger' },
};
