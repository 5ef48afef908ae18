import * as LocalAuthentication from 'expo-local-authentication';

import { biometrics } from '../biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(async () => [2]),
  authenticateAsync: jest.fn(),
}));

test.each([
  [true, 'face_id'],
  [false, null],
])(
  'on an iPhone with a face sensor and isEnrolled %s, the type is %s',
  async (isEnrolled, expectedType) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
    expect(await biometrics.getEnrolledType()).toBe(expectedType);
  },
);

test('treats a failure that resolves as not authenticated', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'lockout' });
  expect(await biometrics.authenticate({ prompt: 'Unlock', cancel: 'Cancel' })).toBe(false);
});
