import { FieldValue } from 'firebase-admin/firestore';

import { createCallerContext } from '../../../dev/fixtures/context';
import { countOperations } from '../../../dev/fixtures/countOperations';
import { buildTestEmployee, saveRecord } from '../../../dev/fixtures/records';
import { submitTestRequest } from '../../../dev/fixtures/requests';
import { handleListCloseBlockers } from '../../../functions/src/timesheets/handleListCloseBlockers';
import {
  createPayrollCompany,
  MONTH,
  MONTH_END_RUN_AT,
  recordSession,
  toMadridInstant,
} from '../../support/payrollMonth';

let payroll;

beforeEach(async () => {
  payroll = await createPayrollCompany();
});

async function listMidMonthBlockers(caller) {
  const context = createCallerContext(caller, toMadridInstant('2026-10-20', '12:00'));
  const { blockers } = await handleListCloseBlockers(context, { month: MONTH });
  return blockers.map(({ type, date }) => `${type} ${date}`);
}

test('does not list a session in progress as a blocker before the month ends', async () => {
  await recordSession(payroll.employee, '2026-10-20', ['09:00']);
  const context = createCallerContext(payroll.hr, toMadridInstant('2026-10-20', '12:00'));
  expect((await handleListCloseBlockers(context, { month: MONTH })).blockerCount).toBe(0);
});

test("lists a manager only their reports' blockers", async () => {
  const { employee, hr, manager } = payroll;
  await recordSession(employee, '2026-10-20', ['09:00']);
  await submitTestRequest(hr, { startDate: '2026-10-21' }, MONTH_END_RUN_AT);
  const context = createCallerContext(manager, MONTH_END_RUN_AT);
  expect((await handleListCloseBlockers(context, { month: MONTH })).blockers).toEqual([
    {
      type: 'missing_clock_out',
      employeeId: employee.id,
      fullName: 'Lucía Moreno',
      date: '2026-10-20',
      requestId: null,
    },
  ]);
});

test.each(['hr', 'manager'])(
  'lists a missing clock-out to %s before the month ends',
  async (role) => {
    await recordSession(payroll.employee, '2026-10-19', ['09:00']);
    await recordSession(payroll.employee, '2026-10-20', ['09:00']);
    expect(await listMidMonthBlockers(payroll[role])).toEqual(['missing_clock_out 2026-10-19']);
  },
);

test('lists a missing clock-out that version 1.1.0 stored', async () => {
  await recordSession(payroll.employee, '2026-10-19', ['09:00']);
  await recordSession(payroll.employee, '2026-10-20', ['09:00']);
  const workDay = payroll.hrContext.db.doc(`workDays/${payroll.employee.id}_2026-10-19`);
  await workDay.update({ unclosedExpiresAt: FieldValue.delete() });
  expect(await listMidMonthBlockers(payroll.hr)).toEqual(['missing_clock_out 2026-10-19']);
});

test.each([1, 10])('costs the same while %i people are working', async (personCount) => {
  for (let index = 0; index < personCount; index += 1) {
    const person = await saveRecord('employees', buildTestEmployee(payroll.company));
    await recordSession(person, '2026-10-20', ['09:00']);
  }
  expect((await countOperations(() => listMidMonthBlockers(payroll.hr))).readCount).toBe(5);
});
