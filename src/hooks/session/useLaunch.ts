import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import { getDeviceLanguage, i18n } from '@/i18n/i18n';
import type { Backend } from '@/ports/backend';
import { setAuthLanguage } from '@/services/account.service';
import { readStoredValue } from '@/services/localStorage.service';
import { LANGUAGE_PREFERENCE } from '@/services/preferences.service';
import { createSessionStore, type SessionState } from '@/store/sessionStore';

import { useDependencies } from '../useDependencies';

async function restoreLanguage(backend: Backend): Promise<void> {
  const language = (await readStoredValue(LANGUAGE_PREFERENCE)) ?? getDeviceLanguage();
  setAuthLanguage(backend, language);
  await i18n.changeLanguage(language);
}

/** Returns the session store once the phone's stored state is loaded, and null until then. */
export function useLaunch(): StoreApi<SessionState> | null {
  const dependencies = useDependencies();
  const [sessionStore, setSessionStore] = useState<StoreApi<SessionState> | null>(null);

  useEffect(() => {
    const store = createSessionStore(dependencies);
    void Promise.all([
      store.getState().restoreSession(),
      restoreLanguage(dependencies.backend),
    ]).then(() => setSessionStore(store));
  }, [dependencies]);

  return sessionStore;
}
