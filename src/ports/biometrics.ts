export type BiometricType = 'face_id' | 'touch_id' | 'fingerprint' | 'face';

export interface Biometrics {
  /** Returns null when the phone has no enrolled biometrics. */
  getEnrolledType(): Promise<BiometricType | null>;
  authenticate(labels: { prompt: string; cancel: string }): Promise<boolean>;
}
