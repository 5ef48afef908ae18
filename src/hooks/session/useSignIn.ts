import type { Credentials } from '@larkshift/domain/auth/credentials';

import { signIn } from '@/services/auth.service';

import { type ServerMutation, useServerMutation } from '../queries/useServerMutation';
import { useSessionStore } from './useSession';

export function useSignIn(): ServerMutation<Credentials, void> {
  const startSession = useSessionStore((state) => state.startSession);
  return useServerMutation(async (backend, credentials) => {
    await startSession(await signIn(backend, credentials));
  });
}
