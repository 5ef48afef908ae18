import { createCallerContext } from '../../../dev/fixtures/context';
import { createTestCenter, createTestHoliday, saveRecord } from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { handleUpdateEmployee } from '../../../functions/src/employees/handleUpdateEmployee';
import { addHolidays, removeHoliday } from '../../../functions/src/holidays';
import { revokeLeave } from '../../../functions/src/requests';
import { createTestTeam } from '../../support/createTestTeam';
import { readBalance, submitDecision } from '../../support/leaveScenario';
import { runCallable } from '../../support/serverRecords';

/** Monday to Friday. */
const WEEK = { startDate: '2026-10-05', endDate: '2026-10-09' };
const FRIDAY = '2026-10-09';
const CHANGED_AT = Date.parse('2026-11-02T10:00Z');

let company, hr, employee, oldCenter, newCenter;

beforeEach(async () => {
  ({ company, hr, employee } = await createTestTeam());
  [oldCenter, newCenter] = await Promise.all([1, 2].map(() => createTestCenter(company)));
  employee = await saveRecord('employees', { ...employee, defaultCenterId: oldCenter.id });
});

function approveLeave(draft) {
  return createApprovedTestRequest(employee, hr, draft);
}

function revokeRequest({ id }) {
  return runCallable(revokeLeave, hr, { requestId: id, reason: 'Wrong person' });
}

function addHoliday(centerId) {
  const holidays = [{ date: FRIDAY, name: 'Harbour Day' }];
  return runCallable(addHolidays, hr, { centerId, holidays, removeShifts: false });
}

function updateEmployee(changes) {
  const input = { employeeId: employee.id, changes };
  return handleUpdateEmployee(createCallerContext(hr, CHANGED_AT), input);
}

async function readTakenDays() {
  return (await readBalance(employee, 2026)).takenDays;
}

describe.each([
  ['HR changes them', updateEmployee],
  [
    'version 1.0.0 changed them and kept no history',
    (changes) => saveRecord('employees', { ...employee, ...changes }),
  ],
])('with new weekdays, when %s', (_description, changeEmployee) => {
  test('sick leave on a former day off charges no vacation day when it is revoked', async () => {
    await approveLeave({ startDate: '2026-10-05', endDate: '2026-10-11' });
    await changeEmployee({ workWeekdays: [1, 2, 3, 4, 5, 6] });
    await revokeRequest(await approveLeave({ category: 'sick', startDate: '2026-10-10' }));
    expect(await readTakenDays()).toBe(5);
  });

  test('revoked sick leave charges a former working day again', async () => {
    await approveLeave(WEEK);
    const sickLeave = await approveLeave({ category: 'sick', startDate: FRIDAY });
    await changeEmployee({ workWeekdays: [1, 2, 3] });
    await revokeRequest(sickLeave);
    expect(await readTakenDays()).toBe(5);
  });

  test('sick leave counts the vacation days that it gives back', async () => {
    await approveLeave(WEEK);
    await changeEmployee({ workWeekdays: [1, 2, 3] });
    expect((await approveLeave({ ...WEEK, category: 'sick' })).days).toBe(5);
  });

  test('half a sick day gives back half of a former working day', async () => {
    await approveLeave(WEEK);
    await changeEmployee({ workWeekdays: [1, 2, 3] });
    await approveLeave({ category: 'sick', startDate: FRIDAY, halfDay: true });
    expect(await readTakenDays()).toBe(4.5);
  });

  test('a past vacation that is approved late keeps its count', async () => {
    const request = await submitTestRequest(employee, WEEK);
    await changeEmployee({ workWeekdays: [1, 2, 3] });
    await submitDecision(hr, request);
    expect(await readTakenDays()).toBe(5);
  });
});

describe('after a change of weekdays', () => {
  test('leave filed for earlier dates counts the weekdays of that time', async () => {
    await updateEmployee({ workWeekdays: [1, 2, 3] });
    await approveLeave(WEEK);
    expect(await readTakenDays()).toBe(5);
  });

  test('a removed holiday charges a former working day', async () => {
    const holiday = await createTestHoliday(company, { date: FRIDAY });
    await approveLeave(WEEK);
    await updateEmployee({ workWeekdays: [1, 2, 3] });
    await runCallable(removeHoliday, hr, { holidayId: holiday.id });
    expect(await readTakenDays()).toBe(5);
  });
});

describe('after a change of center', () => {
  test("revoked sick leave does not charge the former center's holiday", async () => {
    await addHoliday(oldCenter.id);
    await approveLeave(WEEK);
    const sickLeave = await approveLeave({ ...WEEK, category: 'sick' });
    await updateEmployee({ defaultCenterId: newCenter.id });
    await revokeRequest(sickLeave);
    expect(await readTakenDays()).toBe(4);
  });

  test('an earlier holiday added at the former center gives back its day', async () => {
    await approveLeave(WEEK);
    await updateEmployee({ defaultCenterId: newCenter.id });
    await addHoliday(oldCenter.id);
    expect(await readTakenDays()).toBe(4);
  });

  test('an earlier holiday added at the new center gives back nothing', async () => {
    await approveLeave(WEEK);
    await updateEmployee({ defaultCenterId: newCenter.id });
    await addHoliday(newCenter.id);
    expect(await readTakenDays()).toBe(5);
  });
});
