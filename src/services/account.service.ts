import type { PasswordChange } from '@larkshift/domain/account/passwordChange';
import { ViolationError } from '@larkshift/domain/violations/violation';
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
  type User,
} from 'firebase/auth';

import type { Language } from '@/i18n/language';
import type { Backend } from '@/ports/backend';

import { AUTH_TIMEOUT_MS, hasErrorCode } from './auth.service';
import { applyDeadline } from './networkErrors';

const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];
const WEAK_PASSWORD_CODES = ['auth/weak-password', 'auth/password-does-not-meet-requirements'];

/** Checks the signed-in user's password with the server. */
export async function verifyPassword({ auth }: Backend, password: string): Promise<User> {
  await applyDeadline(auth.authStateReady(), AUTH_TIMEOUT_MS);
  const user = auth.currentUser;
  if (!user?.email) throw new ViolationError('session_expired');
  try {
    const credential = EmailAuthProvider.credential(user.email, password);
    await applyDeadline(reauthenticateWithCredential(user, credential), AUTH_TIMEOUT_MS);
    return user;
  } catch (error) {
    const isWrong = WRONG_PASSWORD_CODES.some((code) => hasErrorCode(error, code));
    throw isWrong ? new ViolationError('wrong_password') : error;
  }
}

export async function changePassword(
  backend: Backend,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await verifyPassword(backend, currentPassword);
  try {
    await applyDeadline(updatePassword(user, newPassword), AUTH_TIMEOUT_MS);
  } catch (error) {
    const isWeak = WEAK_PASSWORD_CODES.some((code) => hasErrorCode(error, code));
    throw isWeak ? new ViolationError('password_too_weak') : error;
  }
}

/** Sets the language of the mails that Firebase Authentication sends. */
export function setAuthLanguage({ auth }: Backend, language: Language): void {
  auth.languageCode = language;
}
