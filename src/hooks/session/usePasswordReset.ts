import { sendPasswordReset } from '@/services/auth.service';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';

export function usePasswordReset(): ServerMutation<string, void> {
  return useServerMutation(sendPasswordReset);
}
