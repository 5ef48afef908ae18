import { z } from 'zod';

import {
  getUserStorageKey,
  readStoredValue,
  type StoredValue,
  writeStoredValue,
} from './localStorage.service';

const unlockPreferenceSchema = z.enum(['undecided', 'enabled', 'disabled']);
export type UnlockPreference = z.infer<typeof unlockPreferenceSchema>;

function getStoredPreference(employeeId: string): StoredValue<UnlockPreference> {
  const key = getUserStorageKey(employeeId, 'biometricUnlock');
  return { key, version: 1, schema: unlockPreferenceSchema };
}

export function saveUnlockPreference(
  employeeId: string,
  preference: UnlockPreference,
): Promise<void> {
  return writeStoredValue(getStoredPreference(employeeId), preference);
}

/**
 * Every sign-in stores a preference. A restored session without a readable one therefore has
 * damaged storage, and fails closed.
 */
export async function loadUnlockPreference(
  employeeId: string,
  isSessionRestored: boolean,
): Promise<UnlockPreference> {
  const preference = await readStoredValue(getStoredPreference(employeeId));
  if (preference) return preference;
  if (isSessionRestored) return 'enabled';
  await saveUnlockPreference(employeeId, 'undecided').catch((error: unknown) =>
    console.warn('Saving the unlock preference failed', error),
  );
  return 'undecided';
}
