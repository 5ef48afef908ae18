import { recordFirstSignInContract } from '@larkshift/domain/auth/contracts';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { hasErrorCode } from '@/services/auth.service';
import { callFunction } from '@/services/callFunction';
import { subscribeToRecord } from '@/services/subscribeToRecord';

import { useDependencies } from '../useDependencies';
import { useSession, useSessionStore } from './useSession';

/** Keeps the stored profile current, and ends the session when the server withdraws access. */
export function useSessionSync(): void {
  const { backend } = useDependencies();
  const { id: employeeId, companyId, firstSignInAt } = useSession().employee;
  const updateSession = useSessionStore((state) => state.updateSession);
  const endSession = useSessionStore((state) => state.endSession);

  useEffect(() => {
    const handleError = (error: unknown): void => {
      if (!hasErrorCode(error, 'permission-denied'))
        return console.warn('Profile sync failed', error);
      void endSession(backend.auth.currentUser ? 'account_inactive' : 'session_expired');
    };
    const unsubscribers = [
      onAuthStateChanged(backend.auth, (user) => {
        if (user?.uid !== employeeId) void endSession('session_expired');
      }),
      subscribeToRecord(
        backend.db,
        { collectionName: 'employees', id: employeeId },
        (employee) =>
          employee.active ? updateSession({ employee }) : endSession('account_inactive'),
        handleError,
      ),
      subscribeToRecord(
        backend.db,
        { collectionName: 'companies', id: companyId },
        (company) => updateSession({ company }),
        handleError,
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [backend, employeeId, companyId, updateSession, endSession]);

  useEffect(() => {
    if (firstSignInAt !== null) return;
    // A failure leaves firstSignInAt null, so the next launch repeats the call.
    callFunction(backend, recordFirstSignInContract, {}).catch(() => undefined);
  }, [backend, firstSignInAt]);
}
