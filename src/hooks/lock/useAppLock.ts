import { isUnlockRequired } from '@larkshift/domain/lock/isUnlockRequired';
import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import {
  loadUnlockPreference,
  saveUnlockPreference,
  type UnlockPreference,
} from '@/services/unlockPreference.service';

import { useSession, useSessionStore } from '../session/useSession';
import { useDependencies } from '../useDependencies';
import type { LockStatus } from './useLockStatus';

export interface UnlockSetting {
  /** Null until it is read from storage. */
  preference: UnlockPreference | null;
  savePreference: (preference: UnlockPreference) => Promise<void>;
}

interface AppLock extends UnlockSetting {
  status: LockStatus;
  /** False from launch until the first unlock. */
  hasBeenUnlocked: boolean;
  unlock: () => void;
}

/** The state of BiometricGate. */
export function useAppLock(): AppLock {
  const { getDeviceTime } = useDependencies();
  const employeeId = useSession().employee.id;
  const isRestored = useSessionStore((state) => state.isRestored);
  const [preference, setPreference] = useState<UnlockPreference | null>(null);
  const [status, setStatus] = useState<LockStatus>('concealed');
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (status === 'unlocked' && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    void loadUnlockPreference(employeeId, isRestored).then((storedPreference) => {
      setPreference(storedPreference);
      setStatus(storedPreference === 'enabled' ? 'locked' : 'unlocked');
    });
  }, [employeeId, isRestored]);

  useEffect(() => {
    if (preference !== 'enabled') return;
    let backgroundedAt: number | null = null;
    // "inactive" is ignored, because iOS also reports it during the biometric prompt.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        backgroundedAt ??= getDeviceTime();
        setStatus((current) => (current === 'unlocked' ? 'concealed' : current));
      } else if (appState === 'active' && backgroundedAt !== null) {
        const nextStatus = isUnlockRequired(backgroundedAt, getDeviceTime())
          ? 'locked'
          : 'unlocked';
        backgroundedAt = null;
        setStatus((current) => (current === 'concealed' ? nextStatus : current));
      }
    });
    return () => subscription.remove();
  }, [preference, getDeviceTime]);

  // A field behind the lock screen would otherwise keep receiving input.
  useEffect(() => {
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  return {
    preference,
    status,
    hasBeenUnlocked,
    unlock: () => setStatus('unlocked'),
    savePreference: async (nextPreference) => {
      await saveUnlockPreference(employeeId, nextPreference);
      setPreference(nextPreference);
    },
  };
}
