import { companySchema } from '@larkshift/domain/company/company';
import { employeeSchema } from '@larkshift/domain/employees/employee';
import type { ViolationCode } from '@larkshift/domain/violations/violation';
import { QueryClient } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Dependencies } from '@/ports/dependencies';
import type { Profile } from '@/services/auth.service';
import {
  deleteStoredValue,
  deleteUserStorage,
  readStoredValue,
  writeStoredValue,
} from '@/services/localStorage.service';
import { COMPANY_CODE_PREFERENCE } from '@/services/preferences.service';
import { restoreQueryClient, startSavingQueries } from '@/services/queryCache.service';

const sessionSchema = z.object({
  employee: employeeSchema,
  company: companySchema,
  /** Server time minus the phone's time, as last measured. */
  serverOffsetMs: z.number(),
});
export type Session = z.infer<typeof sessionSchema>;

const STORED_SESSION = { key: 'larkshift.session', version: 1, schema: sessionSchema };

export interface SessionState {
  session: Session | null;
  /** Replaced whenever the user changes, so that no cached record reaches the next user. */
  queryClient: QueryClient;
  /** True when the session came from storage, so nobody has entered a password since launch. */
  isRestored: boolean;
  rememberedCompanyCode: string;
  /** Why the previous session ended, unless the user signed out. */
  endReason: ViolationCode | null;
  restoreSession: () => Promise<void>;
  startSession: (profile: Profile) => Promise<void>;
  updateSession: (changes: Partial<Session>) => void;
  endSession: (reason?: ViolationCode) => Promise<void>;
}

/** Deletes all that a user left on the phone except their clock event queue. */
async function deleteUserData({
  backend,
  localFiles,
  localNotifications,
}: Dependencies): Promise<void> {
  const results = await Promise.allSettled([
    deleteStoredValue(STORED_SESSION),
    deleteUserStorage(),
    localFiles.deleteAllFiles(),
    localNotifications.clearAll(),
    signOut(backend.auth),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') console.warn('Deleting user data failed', result.reason);
  }
}

export function createSessionStore(dependencies: Dependencies): StoreApi<SessionState> {
  let stopSavingQueries: (() => void) | undefined;

  return createStore<SessionState>((set, get) => {
    async function openSession(session: Session, isRestored: boolean): Promise<void> {
      const queryClient = await restoreQueryClient(session.employee.id);
      stopSavingQueries = startSavingQueries(queryClient, session.employee.id);
      const rememberedCompanyCode = session.company.code;
      set({ session, queryClient, isRestored, rememberedCompanyCode, endReason: null });
    }

    return {
      session: null,
      queryClient: new QueryClient(),
      isRestored: false,
      rememberedCompanyCode: '',
      endReason: null,

      // Reads local storage only, because Firebase Auth can block for 60 s on a stalled network.
      async restoreSession() {
        const session = await readStoredValue(STORED_SESSION);
        if (session) return openSession(session, true);
        // The iOS keychain outlives a reinstall, and a sign-out may have been interrupted.
        void deleteUserData(dependencies);
        set({ rememberedCompanyCode: (await readStoredValue(COMPANY_CODE_PREFERENCE)) ?? '' });
      },

      async startSession(profile) {
        const session = { ...profile, serverOffsetMs: 0 };
        await writeStoredValue(COMPANY_CODE_PREFERENCE, profile.company.code);
        await writeStoredValue(STORED_SESSION, session);
        await openSession(session, false);
      },

      updateSession(changes) {
        const previousSession = get().session;
        if (!previousSession) return;
        const session = { ...previousSession, ...changes };
        if (JSON.stringify(session) === JSON.stringify(previousSession)) return;
        set({ session });
        writeStoredValue(STORED_SESSION, session).catch((error: unknown) =>
          console.warn('Saving the session failed', error),
        );
      },

      async endSession(reason) {
        if (!get().session) return;
        stopSavingQueries?.();
        set({ session: null, queryClient: new QueryClient(), endReason: reason ?? null });
        await deleteUserData(dependencies);
      },
    };
  });
}
