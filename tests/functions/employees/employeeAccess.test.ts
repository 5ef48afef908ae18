import { HOUR_MS } from '@larkshift/domain/time/durations';

import { createRandomId, createTestCenter, createTestShift } from '../../../dev/fixtures/records';
import { recordFirstSignIn } from '../../../functions/src/auth';
import {
  changeEmployeeEmail,
  deactivateEmployee,
  reactivateEmployee,
} from '../../../functions/src/employees';
import { createTestTeam } from '../../support/createTestTeam';
import { findAccount } from '../../support/employeeAccounts';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

function deactivatePerson({ id }, removesUpcomingShifts = true) {
  return runCallable(deactivateEmployee, hr, { employeeId: id, removesUpcomingShifts });
}

async function createShiftsStartingIn(hourOffsets) {
  const center = await createTestCenter(company);
  for (const hourOffset of hourOffsets) {
    const start = Date.now() + hourOffset * HOUR_MS;
    const fields = { employeeId: employee.id, centerId: center.id, note: String(hourOffset) };
    await createTestShift(company, { ...fields, start, end: start + 4 * HOUR_MS });
  }
}

async function listShiftNotes() {
  return (await findRecords('shifts', { employeeId: employee.id })).map(({ note }) => note).sort();
}

describe('deactivation', () => {
  test('refuses the next call of someone who still holds a valid token', async () => {
    await deactivatePerson(employee);
    await expect(runCallable(recordFirstSignIn, employee, {})).rejects.toThrow('account_inactive');
  });

  test('disables the account', async () => {
    await deactivatePerson(employee);
    expect((await findAccount(employee.email)).disabled).toBe(true);
  });

  test("keeps the person in their manager's history", async () => {
    await deactivatePerson(employee);
    expect((await readRecord('employees', manager.id)).reportIds).toEqual([employee.id]);
  });

  test('removes the shifts that have not started', async () => {
    await createShiftsStartingIn([-48, -1, 5, 48]);
    await deactivatePerson(employee);
    expect(await listShiftNotes()).toEqual(['-1', '-48']);
  });

  test('keeps the upcoming shifts when HR chooses to', async () => {
    await createShiftsStartingIn([48]);
    await deactivatePerson(employee, false);
    expect(await listShiftNotes()).toEqual(['48']);
  });

  test("of a manager sends their reports' requests to HR", async () => {
    await deactivatePerson(manager);
    expect((await readRecord('employees', employee.id)).managerId).toBeNull();
  });

  test('is logged once when it is repeated', async () => {
    await deactivatePerson(employee);
    await deactivatePerson(employee);
    expect(await findRecords('auditLog', { companyId: company.id })).toMatchObject([
      { action: 'employee_deactivated' },
    ]);
  });

  test('is refused for the last active HR administrator', async () => {
    await expect(deactivatePerson(hr)).rejects.toThrow('last_hr_administrator');
    expect((await findAccount(hr.email)).disabled).toBe(false);
  });

  test('is undone by reactivation', async () => {
    await deactivatePerson(employee);
    await runCallable(reactivateEmployee, hr, { employeeId: employee.id });
    expect((await findAccount(employee.email)).disabled).toBe(false);
    expect(await readRecord('employees', employee.id)).toEqual(employee);
  });
});

describe('a change of e-mail', () => {
  test('updates the account and the record', async () => {
    const email = `${createRandomId()}@example.com`;
    await runCallable(changeEmployeeEmail, hr, { employeeId: employee.id, email });
    expect((await findAccount(email)).uid).toBe(employee.id);
    expect((await readRecord('employees', employee.id)).email).toBe(email);
  });

  test('refuses an address that has an account', async () => {
    const input = { employeeId: employee.id, email: manager.email };
    await expect(runCallable(changeEmployeeEmail, hr, input)).rejects.toThrow('email_in_use');
    expect(await readRecord('employees', employee.id)).toEqual(employee);
  });
});
