import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Session, SessionState } from '@/store/sessionStore';

import { useRequiredContext } from '../useRequiredContext';

export const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionStore<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'), select);
}

/** The signed-in employee and their company. Available in every route under (app). */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
