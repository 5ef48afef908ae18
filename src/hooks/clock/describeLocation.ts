import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';

import { i18n } from '@/i18n/i18n';

/** Returns undefined for an event that needed no location. */
export function describeLocation({
  locationStatus,
  distanceM,
  flags,
}: Pick<ClockEvent, 'locationStatus' | 'distanceM' | 'flags'>): string | undefined {
  if (locationStatus === 'inside') return i18n.t('clock.location.inside');
  if (locationStatus === 'outside') return i18n.t('clock.location.outside', { distanceM });
  const isMissing = flags.includes('no_location') || flags.includes('mock_location');
  return isMissing ? i18n.t('clock.location.missing') : undefined;
}
