import type { Biometrics, BiometricType } from '@/ports/biometrics';

export interface FakeBiometrics extends Biometrics {
  enrolledType: BiometricType | null;
  isRecognized: boolean;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    enrolledType: null,
    isRecognized: true,
    getEnrolledType: async () => biometrics.enrolledType,
    authenticate: async () => biometrics.isRecognized,
  };
  return biometrics;
}
