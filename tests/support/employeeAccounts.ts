import { DEFAULT_EMPLOYEE_DETAILS } from '@larkshift/domain/employees/employeeDetails';

import { createTestContext } from '../../dev/fixtures/context';
import { createRandomId } from '../../dev/fixtures/records';

/** A valid input of inviteEmployee, with an unused address and employee number. */
export function buildInvite(overrides = {}) {
  const id = createRandomId();
  const identity = { fullName: 'Aitana Roig', email: `${id}@example.com`, employeeNo: id };
  return { ...DEFAULT_EMPLOYEE_DETAILS, ...identity, inviteId: id, ...overrides };
}

export async function findAccount(email) {
  return (await createTestContext().auth.getUsers([{ email }])).users[0];
}

/** Returns the set-password mails that the Auth emulator would have sent to `email`. */
export async function listPasswordMails(email) {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const projectId = process.env.GCLOUD_PROJECT;
  const response = await fetch(`http://${host}/emulator/v1/projects/${projectId}/oobCodes`);
  return (await response.json()).oobCodes.filter((oobCode) => oobCode.email === email);
}

/** Opens the link of the latest such mail and chooses a password. */
export async function setPasswordFromMail(email, password) {
  const { oobLink } = (await listPasswordMails(email)).at(-1);
  const response = await fetch(`${oobLink}&newPassword=${password}`);
  if (!response.ok) throw new Error(`The link for ${email} gave HTTP status ${response.status}`);
}
