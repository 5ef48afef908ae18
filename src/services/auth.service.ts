import { checkCompanyCodeContract } from '@larkshift/domain/auth/contracts';
import type { Credentials } from '@larkshift/domain/auth/credentials';
import type { Company } from '@larkshift/domain/company/company';
import type { Employee } from '@larkshift/domain/employees/employee';
import { parseStoredRecord } from '@larkshift/domain/records/collectionSchemas';
import { SECOND_MS } from '@larkshift/domain/time/durations';
import { ViolationError } from '@larkshift/domain/violations/violation';
import { FirebaseError } from 'firebase/app';
import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import type { Backend } from '@/ports/backend';

import { callFunction } from './callFunction';
import { applyDeadline } from './networkErrors';

export const AUTH_TIMEOUT_MS = 20 * SECOND_MS;

export interface Profile {
  employee: Employee;
  company: Company;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseError && error.code === code;
}

async function loadProfile({ db }: Backend, employeeId: string): Promise<Profile> {
  const employeeSnapshot = await getDocFromServer(doc(db, 'employees', employeeId));
  const employee = parseStoredRecord('employees', employeeId, employeeSnapshot.data() ?? {});
  const companySnapshot = await getDocFromServer(doc(db, 'companies', employee.companyId));
  const company = parseStoredRecord('companies', employee.companyId, companySnapshot.data() ?? {});
  return { employee, company };
}

export async function signIn(backend: Backend, credentials: Credentials): Promise<Profile> {
  const { companyCode, email, password } = credentials;
  const { exists } = await callFunction(backend, checkCompanyCodeContract, { code: companyCode });
  if (!exists) throw new ViolationError('unknown_company_code');

  const { user } = await applyDeadline(
    signInWithEmailAndPassword(backend.auth, email, password),
    AUTH_TIMEOUT_MS,
  );
  try {
    const profile = await applyDeadline(loadProfile(backend, user.uid), AUTH_TIMEOUT_MS);
    if (profile.company.code !== companyCode) throw new ViolationError('company_mismatch');
    return profile;
  } catch (error) {
    await signOut(backend.auth);
    // The rules deny the read when the employee record is inactive or missing.
    throw hasErrorCode(error, 'permission-denied') ? new ViolationError('account_inactive') : error;
  }
}

/** Resolves for an unknown address too, so the result does not reveal who has an account. */
export async function sendPasswordReset({ auth }: Backend, email: string): Promise<void> {
  try {
    await applyDeadline(sendPasswordResetEmail(auth, email), AUTH_TIMEOUT_MS);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}
