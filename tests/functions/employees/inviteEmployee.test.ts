import { HOUR_MS } from '@larkshift/domain/time/durations';

import { createCallerContext, createTestContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
} from '../../../dev/fixtures/records';
import { inviteEmployee } from '../../../functions/src/employees';
import { handleInviteEmployee } from '../../../functions/src/employees/handleInviteEmployee';
import { buildInvite, findAccount } from '../../support/employeeAccounts';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

let company;
let hr;

beforeEach(async () => {
  company = await createTestCompany();
  hr = await createTestEmployee(company, { fullName: 'Elena Ruiz', role: 'hr', employeeNo: 'E-1' });
});

function listCompanyRecords(collectionName) {
  return findRecords(collectionName, { companyId: company.id });
}

test('creates an account and a record with one id, for someone who has not signed in', async () => {
  const invite = buildInvite();
  const input = { ...invite, email: ` ${invite.email.toUpperCase()} ` };
  const { employeeId } = await runCallable(inviteEmployee, hr, input);

  expect((await findAccount(invite.email)).uid).toBe(employeeId);
  expect(await readRecord('employees', employeeId)).toMatchObject({
    companyId: company.id,
    email: invite.email,
    active: true,
    firstSignInAt: null,
    sortName: 'aitana roig',
  });
});

test('links the person and their manager both ways', async () => {
  const { employeeId } = await runCallable(inviteEmployee, hr, buildInvite({ managerId: hr.id }));
  expect((await readRecord('employees', employeeId)).managerName).toBe('Elena Ruiz');
  expect((await readRecord('employees', hr.id)).reportIds).toEqual([employeeId]);
});

test('a retry returns the same person and logs one invite', async () => {
  const invite = buildInvite();
  const firstResult = await runCallable(inviteEmployee, hr, invite);
  expect(await runCallable(inviteEmployee, hr, invite)).toEqual(firstResult);
  expect(await listCompanyRecords('auditLog')).toMatchObject([
    { action: 'employee_invited', actorName: 'Elena Ruiz', subjectName: 'Aitana Roig' },
  ]);
});

test('refuses an employee number that differs only in letter case, and leaves no account', async () => {
  const invite = buildInvite({ employeeNo: 'e-1' });
  await expect(runCallable(inviteEmployee, hr, invite)).rejects.toThrow('employee_no_in_use');
  expect(await findAccount(invite.email)).toBeUndefined();
});

test("accepts another company's employee number", async () => {
  await createTestEmployee(await createTestCompany(), { employeeNo: 'E-2' });
  await runCallable(inviteEmployee, hr, buildInvite({ employeeNo: 'E-2' }));
  expect(await listCompanyRecords('employees')).toHaveLength(2);
});

test('never adopts or replaces an account that someone else registered', async () => {
  const invite = buildInvite();
  const { uid } = await createTestContext().auth.createUser({ email: invite.email });
  const laterContext = createCallerContext(hr, Date.now() + HOUR_MS);

  await expect(handleInviteEmployee(laterContext, invite)).rejects.toThrow('email_in_use');
  expect((await findAccount(invite.email)).uid).toBe(uid);
  expect(await listCompanyRecords('employees')).toHaveLength(1);
});

test('refuses the address of a person who was invited earlier', async () => {
  const { email, ...invite } = buildInvite();
  const { employeeId } = await runCallable(inviteEmployee, hr, { ...invite, email });
  const laterContext = createCallerContext(hr, Date.now() + HOUR_MS);

  await expect(handleInviteEmployee(laterContext, buildInvite({ email }))).rejects.toThrow(
    'email_in_use',
  );
  expect((await findAccount(email)).uid).toBe(employeeId);
});

test('replaces the account that an interrupted invite left without a record', async () => {
  const invite = buildInvite();
  const orphan = { uid: `invite-${createRandomId()}`, email: invite.email };
  await createTestContext().auth.createUser(orphan);

  const laterContext = createCallerContext(hr, Date.now() + HOUR_MS);
  const { employeeId } = await handleInviteEmployee(laterContext, invite);
  expect((await findAccount(invite.email)).uid).toBe(employeeId);
});

test.each([
  ['has the role "employee"', { role: 'employee' }],
  ['is deactivated', { role: 'manager', active: false }],
])('refuses a manager who %s', async (_description, fields) => {
  const manager = await createTestEmployee(company, fields);
  await expect(
    runCallable(inviteEmployee, hr, buildInvite({ managerId: manager.id })),
  ).rejects.toThrow('manager_not_eligible');
});

test('refuses an archived default center', async () => {
  const center = await createTestCenter(company, { archived: true });
  await expect(
    runCallable(inviteEmployee, hr, buildInvite({ defaultCenterId: center.id })),
  ).rejects.toThrow('archived_center_chosen');
});
