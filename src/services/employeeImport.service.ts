import {
  IMPORT_BATCH_SIZE,
  markInvitesSentContract,
} from '@larkshift/domain/employeeImport/contracts';

import type { Backend } from '@/ports/backend';

import { sendPasswordReset } from './auth.service';
import { callFunction } from './callFunction';
import { fetchEmployees } from './employees.service';
import type { RecordQuery } from './recordQuery';

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export function buildUnsentInvitesQuery(companyId: string): RecordQuery<'employees'> {
  return {
    collectionName: 'employees',
    filters: [
      ['companyId', '==', companyId],
      ['active', '==', true],
      ['firstSignInAt', '==', null],
      ['hasUnsentInvite', '==', true],
    ],
  };
}

/**
 * Sends the set-password mail to each imported person who has not had it, and stops at the first
 * failure. The server records who has, so that a later run does not spend the mail quota on them.
 */
export async function sendUnsentInvites(
  backend: Backend,
  companyId: string,
  onProgress: (progress: Progress) => void,
): Promise<number> {
  const invitees = await fetchEmployees(backend, buildUnsentInvitesQuery(companyId));
  const totalCount = invitees.length;
  for (let firstIndex = 0; firstIndex < totalCount; firstIndex += IMPORT_BATCH_SIZE) {
    const employeeIds: string[] = [];
    try {
      for (const { id, email } of invitees.slice(firstIndex, firstIndex + IMPORT_BATCH_SIZE)) {
        onProgress({ doneCount: firstIndex + employeeIds.length, totalCount });
        await sendPasswordReset(backend, email);
        employeeIds.push(id);
      }
    } finally {
      if (employeeIds.length > 0) {
        await callFunction(backend, markInvitesSentContract, { employeeIds });
      }
    }
  }
  return totalCount;
}
