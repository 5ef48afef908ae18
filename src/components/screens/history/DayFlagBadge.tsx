import type { DayFlag } from '@larkshift/domain/history/monthSummary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/styles/colors';

const FLAG_TONES: Record<DayFlag, Tone> = {
  missing_clock_out: 'danger',
  pending_correction: 'warning',
  rejected_events: 'danger',
  no_entries: 'warning',
  long_day: 'warning',
  short_rest: 'warning',
  corrected: 'info',
  clocks_changed: 'muted',
  offline: 'warning',
  device_clock_skew: 'warning',
  outside_geofence: 'warning',
  no_location: 'muted',
  mock_location: 'danger',
};

export function DayFlagBadge({ flag }: { flag: DayFlag }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`history.flags.${flag}`)} tone={FLAG_TONES[flag]} />;
}
