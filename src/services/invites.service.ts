import {
  changeEmployeeEmailContract,
  inviteEmployeeContract,
} from '@larkshift/domain/employees/contracts';
import type { Invitee } from '@larkshift/domain/employees/employeeDetails';

import type { Backend } from '@/ports/backend';

import { sendPasswordReset } from './auth.service';
import { callFunction } from './callFunction';

interface MailOutcome {
  isMailSent: boolean;
}

/** The Admin SDK sends no mail. A failure here must not report the saved account as unsaved. */
function sendSetPasswordMail(backend: Backend, email: string): Promise<MailOutcome> {
  return sendPasswordReset(backend, email).then(
    () => ({ isMailSent: true }),
    () => ({ isMailSent: false }),
  );
}

export async function inviteEmployee(
  backend: Backend,
  input: Invitee & { inviteId: string },
): Promise<MailOutcome> {
  await callFunction(backend, inviteEmployeeContract, input);
  return sendSetPasswordMail(backend, input.email);
}

export async function changeEmployeeEmail(
  backend: Backend,
  input: { employeeId: string; email: string },
): Promise<MailOutcome> {
  await callFunction(backend, changeEmployeeEmailContract, input);
  return sendSetPasswordMail(backend, input.email);
}
