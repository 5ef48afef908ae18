import { SECOND_MS } from '@larkshift/domain/time/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import type { StoreApi } from 'zustand';

import { i18n } from '@/i18n/i18n';
import type { Dependencies } from '@/ports/dependencies';
import { sendClockTaps } from '@/services/clock.service';
import { type ClockQueueState, createClockQueueStore } from '@/store/clockQueueStore';
import type { SessionState } from '@/store/sessionStore';

import { playOutcomeHaptic } from '../feedback/outcomeFeedback';
import { SessionStoreContext, useSession } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import { useRequiredContext } from '../useRequiredContext';

/** Each measurement includes network latency, and storing one renders every screen. */
const MIN_OFFSET_CHANGE_MS = SECOND_MS;

function storeServerOffset({ session, updateSession }: SessionState, serverOffsetMs: number): void {
  const changeMs = Math.abs(serverOffsetMs - (session?.serverOffsetMs ?? 0));
  if (changeMs >= MIN_OFFSET_CHANGE_MS) updateSession({ serverOffsetMs });
}

function createPhoneQueueStore(
  dependencies: Dependencies,
  sessionStore: StoreApi<SessionState>,
  employeeId: string,
): StoreApi<ClockQueueState> {
  return createClockQueueStore({
    employeeId,
    storage: AsyncStorage,
    isOnline: dependencies.connectivity.isOnline,
    async sendTaps(taps) {
      const { results, serverOffsetMs } = await sendClockTaps(dependencies, employeeId, taps);
      storeServerOffset(sessionStore.getState(), serverOffsetMs);
      if (results.some((result) => result.status === 'rejected')) {
        playOutcomeHaptic('failure');
        AccessibilityInfo.announceForAccessibility(i18n.t('clock.rejectionAnnouncement'));
      }
      return results;
    },
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  });
}

/** Runs the signed-in user's queue, and sends it on reconnect and on return to the foreground. */
export function useClockQueueSync(): StoreApi<ClockQueueState> {
  const dependencies = useDependencies();
  const sessionStore = useRequiredContext(SessionStoreContext, 'SessionStoreContext');
  const { employee } = useSession();
  const [store] = useState(() => createPhoneQueueStore(dependencies, sessionStore, employee.id));

  useEffect(() => {
    const { start, flushQueue } = store.getState();
    const stop = start();
    const unsubscribe = dependencies.connectivity.subscribe(() => void flushQueue());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void flushQueue();
    });
    return () => {
      stop();
      unsubscribe();
      subscription.remove();
    };
  }, [store, dependencies.connectivity]);

  return store;
}
