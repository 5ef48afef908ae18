import type { PasswordChange } from '@larkshift/domain/account/passwordChange';

import { changePassword, verifyPassword } from '@/services/account.service';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';

export function usePasswordChange(): ServerMutation<PasswordChange, void> {
  return useServerMutation(changePassword);
}

export function usePasswordVerification(): ServerMutation<string, unknown> {
  return useServerMutation(verifyPassword);
}
