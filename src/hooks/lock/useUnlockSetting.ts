import { createContext } from 'react';

import { showError } from '../feedback/outcomeFeedback';
import { useRequiredContext } from '../useRequiredContext';
import type { UnlockSetting } from './useAppLock';
import { useBiometrics } from './useBiometrics';

export const UnlockSettingContext = createContext<UnlockSetting | null>(null);

interface UnlockSettingState extends Pick<UnlockSetting, 'preference'> {
  /** Enabling takes effect only after one successful biometric check. */
  setEnabled: (isEnabled: boolean) => void;
}

export function useUnlockSetting(): UnlockSettingState {
  const setting = useRequiredContext(UnlockSettingContext, 'UnlockSettingContext');
  const { authenticate } = useBiometrics();

  async function applySetting(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await authenticate())) return;
    await setting.savePreference(isEnabled ? 'enabled' : 'disabled');
  }

  return {
    preference: setting.preference,
    setEnabled: (isEnabled) => void applySetting(isEnabled).catch(showError),
  };
}
