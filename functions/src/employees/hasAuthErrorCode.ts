import { FirebaseAuthError } from 'firebase-admin/auth';

export function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}
