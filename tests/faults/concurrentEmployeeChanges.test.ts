import { createCallerContext } from '../../dev/fixtures/context';
import { createTestCompany, createTestEmployee } from '../../dev/fixtures/records';
import { handleDeactivateEmployee } from '../../functions/src/employees/handleDeactivateEmployee';
import { handleInviteEmployee } from '../../functions/src/employees/handleInviteEmployee';
import { handleUpdateEmployee } from '../../functions/src/employees/handleUpdateEmployee';
import { buildInvite, findAccount } from '../support/employeeAccounts';
import { findRecords } from '../support/serverRecords';

let company;
let firstHr;
let secondHr;

beforeEach(async () => {
  company = await createTestCompany();
  firstHr = await createTestEmployee(company, { role: 'hr' });
  secondHr = await createTestEmployee(company, { role: 'hr' });
});

/** Runs a handler as both administrators at once, and returns the violation codes, if any. */
async function runConcurrently(handler, firstInput, secondInput) {
  const results = await Promise.allSettled([
    handler(createCallerContext(firstHr), firstInput),
    handler(createCallerContext(secondHr), secondInput),
  ]);
  return results.flatMap(({ reason }) => (reason ? (reason.violation?.code ?? reason) : []));
}

function findEmployees(fields) {
  return findRecords('employees', { companyId: company.id, ...fields });
}

test('two invites with one employee number create one person and one account', async () => {
  const invites = [buildInvite({ employeeNo: 'E-7' }), buildInvite({ employeeNo: 'E-7' })];
  expect(await runConcurrently(handleInviteEmployee, ...invites)).toEqual(['employee_no_in_use']);

  const accounts = await Promise.all(invites.map(({ email }) => findAccount(email)));
  const [employee] = await findEmployees({ employeeNo: 'E-7' });
  expect(accounts.filter(Boolean)).toMatchObject([{ uid: employee.id }]);
});

test('two invites with one e-mail address create one person, who keeps the account', async () => {
  const invite = buildInvite();
  const { email } = invite;
  expect(await runConcurrently(handleInviteEmployee, invite, buildInvite({ email }))).toEqual([
    'email_in_use',
  ]);
  expect(await findEmployees({ email })).toMatchObject([{ id: (await findAccount(email)).uid }]);
});

test('a retry that overlaps its first attempt succeeds and creates one person', async () => {
  const invite = buildInvite();
  expect(await runConcurrently(handleInviteEmployee, invite, invite)).toEqual([]);
  expect(await findEmployees({ email: invite.email })).toHaveLength(1);
});

test('one HR administrator remains when two demote each other', async () => {
  const violationCodes = await runConcurrently(
    handleUpdateEmployee,
    { employeeId: secondHr.id, changes: { role: 'employee' } },
    { employeeId: firstHr.id, changes: { role: 'employee' } },
  );
  expect(violationCodes).toEqual(['last_hr_administrator']);
  expect(await findEmployees({ role: 'hr' })).toHaveLength(1);
});

test('one HR administrator remains when two deactivate each other', async () => {
  const violationCodes = await runConcurrently(
    handleDeactivateEmployee,
    { employeeId: secondHr.id, removesUpcomingShifts: false },
    { employeeId: firstHr.id, removesUpcomingShifts: false },
  );
  expect(violationCodes).toEqual(['last_hr_administrator']);
  expect(await findEmployees({ active: true })).toHaveLength(1);
});

test("two people cannot become each other's manager", async () => {
  const violationCodes = await runConcurrently(
    handleUpdateEmployee,
    { employeeId: secondHr.id, changes: { managerId: firstHr.id } },
    { employeeId: firstHr.id, changes: { managerId: secondHr.id } },
  );
  expect(violationCodes).toEqual(['reporting_cycle']);
});

test('edits to different fields of one person are both kept', async () => {
  await runConcurrently(
    handleUpdateEmployee,
    { employeeId: firstHr.id, changes: { position: 'Director' } },
    { employeeId: firstHr.id, changes: { department: 'People' } },
  );
  expect(await findEmployees({ position: 'Director', department: 'People' })).toHaveLength(1);
});
