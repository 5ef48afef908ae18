import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics } from '@/ports/biometrics';

export const biometrics: Biometrics = {
  async getEnrolledType() {
    if (!(await LocalAuthentication.isEnrolledAsync())) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
    if (Platform.OS === 'ios') return hasFingerprint ? 'touch_id' : 'face_id';
    return hasFingerprint ? 'fingerprint' : 'face';
  },

  async authenticate({ prompt, cancel }) {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // The fallback is the account's password, not a phone passcode that others may know.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
