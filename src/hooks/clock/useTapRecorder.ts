import { buildQueuedTap } from '@larkshift/domain/clock/buildQueuedTap';
import type { ClockEventType } from '@larkshift/domain/clock/clockEvent';
import { isLocationRequired } from '@larkshift/domain/clock/evaluateGeofence';
import type { QueuedTap } from '@larkshift/domain/clock/queuedTap';
import type { Center } from '@larkshift/domain/company/center';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type { LocationFailure, LocationResult } from '@/ports/location';

import { playOutcomeHaptic } from '../feedback/outcomeFeedback';
import { useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { describeLocation } from './describeLocation';
import type { ClockDay } from './useClockDay';
import { useClockQueue } from './useClockQueue';
import type { ClockSelection } from './useClockSelection';

const DOUBLE_TAP_WINDOW_MS = 3 * SECOND_MS;

export type LocationRefusal =
  { cause: 'outside'; distanceM: number; center: Center } | { cause: LocationFailure | 'mocked' };

export interface TapRecorder {
  recordTap: (type: ClockEventType, centerId?: string) => void;
  isCheckingLocation: boolean;
  hasSaveFailed: boolean;
  refusal: LocationRefusal | null;
  dismissRefusal: () => void;
}

function buildRefusal(
  { location: { distanceM }, session }: QueuedTap,
  locationResult: LocationResult | null,
  centers: Center[],
): LocationRefusal {
  const center = centers.find(({ id }) => id === session.centerId);
  if (center && distanceM !== null) return { cause: 'outside', distanceM, center };
  if (locationResult?.status !== 'fixed') return { cause: locationResult?.status ?? 'timeout' };
  return { cause: locationResult.fix.isMocked ? 'mocked' : 'timeout' };
}

function announceFailure(message: string): void {
  playOutcomeHaptic('failure');
  AccessibilityInfo.announceForAccessibility(message);
}

function announceRecordedTap({ tap, location, flags }: QueuedTap): void {
  const texts = [i18n.t(`clock.events.${tap.type}`), describeLocation({ ...location, flags })];
  playOutcomeHaptic('success');
  AccessibilityInfo.announceForAccessibility(texts.filter(Boolean).join('. '));
}

export function useTapRecorder(
  { settings, state }: ClockDay,
  selection: ClockSelection,
): TapRecorder {
  const { location, connectivity, getDeviceTime } = useDependencies();
  const { serverOffsetMs } = useSession();
  const enqueueTap = useClockQueue((queue) => queue.enqueueTap);
  const guard = useRef({ isBusy: false, lastTappedAt: -Infinity });
  const [isCheckingLocation, setIsCheckingLocation] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [refusal, setRefusal] = useState<LocationRefusal | null>(null);

  async function queueTap(type: ClockEventType, centerId: string | null): Promise<void> {
    const isClockIn = type === 'in';
    const needsLocation = isClockIn && isLocationRequired(settings.company, selection.activity);
    setIsCheckingLocation(needsLocation);
    const locationResult = needsLocation ? await location.readLocation() : null;

    const { queuedTap, violation } = buildQueuedTap(settings, state, {
      id: randomUUID(),
      type,
      // Taken after the fix, or an open permission dialog would backdate the clock-in.
      tappedAt: getDeviceTime(),
      wasOffline: !connectivity.isOnline(),
      knownOffsetMs: serverOffsetMs,
      centerId: isClockIn ? centerId : null,
      activityId: (isClockIn && selection.activity?.id) || null,
      fix: locationResult?.status === 'fixed' ? locationResult.fix : null,
    });
    setRefusal(violation && buildRefusal(queuedTap, locationResult, settings.centers));
    if (violation) return announceFailure(i18n.t('clock.notClockedIn'));

    await enqueueTap(queuedTap);
    guard.current.lastTappedAt = queuedTap.tap.tappedAt;
    announceRecordedTap(queuedTap);
  }

  function recordTap(type: ClockEventType, centerId = selection.center?.id): void {
    const sinceLastTapMs = Math.abs(getDeviceTime() - guard.current.lastTappedAt);
    if (guard.current.isBusy || sinceLastTapMs < DOUBLE_TAP_WINDOW_MS) return;
    guard.current.isBusy = true;
    setHasSaveFailed(false);
    queueTap(type, centerId ?? null)
      .catch(() => {
        setHasSaveFailed(true);
        announceFailure(i18n.t('clock.saveFailed'));
      })
      .finally(() => {
        guard.current.isBusy = false;
        setIsCheckingLocation(false);
      });
  }

  const dismissRefusal = (): void => setRefusal(null);
  return { recordTap, isCheckingLocation, hasSaveFailed, refusal, dismissRefusal };
}
