import { createTestContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestCenter,
  createTestEmployee,
  createTestHoliday,
  saveRecord,
} from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { updateEmployee } from '../../../functions/src/employees';
import { adjustLeaveBalance, revokeLeave } from '../../../functions/src/requests';
import { prepareLeaveRecount } from '../../../functions/src/requests/prepareLeaveRecount';
import { createTestTeam } from '../../support/createTestTeam';
import { listNotificationTypes, readBalance, submitDecision } from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { readRecord, runCallable } from '../../support/serverRecords';

const JULY_VACATION = { startDate: '2027-07-05', endDate: '2027-07-16' };
const JULY_SICK_LEAVE = { category: 'sick', startDate: '2027-07-08', endDate: '2027-07-13' };
const MARCH_VACATION = { startDate: '2027-03-15', endDate: '2027-03-19' };

let company, hr, manager, employee;

beforeEach(async () => {
  ({ company, hr, manager, employee } = await createTestTeam());
});

const approveLeave = (draft) => createApprovedTestRequest(employee, manager, draft);

function recountLeave(recount) {
  const context = createTestContext();
  return context.db.runTransaction(async (transaction) => {
    const writeRecount = await prepareLeaveRecount(context, transaction, recount);
    writeRecount();
  });
}

test('charges each day to its own year', async () => {
  await createTestHoliday(company, { date: '2027-01-01' });
  await createTestHoliday(company, { date: '2027-01-06' });
  const adjustment = {
    adjustmentId: createRandomId(),
    year: 2026,
    days: -18,
    reason: 'Late start',
  };
  await runCallable(adjustLeaveBalance, hr, { ...adjustment, employeeId: employee.id });

  await approveLeave({ startDate: '2026-12-28', endDate: '2027-01-08' });

  expect(await readBalance(employee, 2026)).toMatchObject({ takenDays: 4, availableDays: 0 });
  expect(await readBalance(employee, 2027)).toMatchObject({ takenDays: 4, availableDays: 18 });
});

test("excludes a center's holiday only for that center's people", async () => {
  const [centerA, centerB] = [await createTestCenter(company), await createTestCenter(company)];
  await createTestHoliday(company, { date: '2026-11-09', centerId: centerA.id });
  const days = [];
  for (const center of [centerA, centerB]) {
    const worker = await createTestEmployee(company, { defaultCenterId: center.id });
    const draft = { startDate: '2026-11-09', endDate: '2026-11-13' };
    days.push((await submitTestRequest(worker, draft)).days);
  }
  expect(days).toEqual([4, 5]);
});

test.each(['absence', 'sick', 'training'])('%s leaves the balance untouched', async (category) => {
  await approveLeave({ ...MARCH_VACATION, category });
  expect(await readBalance(employee)).toEqual({ availableDays: 22, takenDays: 0, pendingDays: 0 });
});

test('a documentation request does not overlap a vacation on the date that it is sent', async () => {
  await approveLeave(MARCH_VACATION);
  const draft = { category: 'documentation', startDate: '2027-03-16', note: 'Certificate' };
  expect(await submitTestRequest(employee, draft, Date.parse('2027-03-16T10:00Z'))).toMatchObject({
    status: 'pending',
    days: 0,
  });
});

describe('sick leave during a vacation', () => {
  test('gives back the days that it covers', async () => {
    await approveLeave(JULY_VACATION);
    await approveLeave(JULY_SICK_LEAVE);
    expect(await readBalance(employee)).toMatchObject({ takenDays: 6, availableDays: 16 });
  });

  test('gives back nothing until it is approved', async () => {
    await approveLeave(JULY_VACATION);
    await submitTestRequest(employee, JULY_SICK_LEAVE);
    expect((await readBalance(employee)).takenDays).toBe(10);
  });

  test('keeps the count of earlier weekdays while it is pending', async () => {
    await approveLeave(JULY_VACATION);
    await saveRecord('employees', { ...employee, workWeekdays: [1] });
    await submitTestRequest(employee, JULY_SICK_LEAVE);
    expect((await readBalance(employee)).takenDays).toBe(10);
  });

  test('gives back half a day for a half day', async () => {
    await approveLeave(JULY_VACATION);
    await approveLeave({ category: 'sick', startDate: '2027-07-08', halfDay: true });
    expect((await readBalance(employee)).takenDays).toBe(9.5);
  });

  test('gives back a date once when two sick leaves cover it', async () => {
    await approveLeave(JULY_VACATION);
    await approveLeave(JULY_SICK_LEAVE);
    await approveLeave({ category: 'sick', startDate: '2027-07-13', endDate: '2027-07-14' });
    expect((await readBalance(employee)).takenDays).toBe(5);
  });

  test('charges the days again when it is revoked', async () => {
    await approveLeave(JULY_VACATION);
    const { id: requestId } = await approveLeave(JULY_SICK_LEAVE);
    await runCallable(revokeLeave, hr, { requestId, reason: 'Wrong person' });
    expect((await readBalance(employee)).takenDays).toBe(10);
  });
});

describe('a recount for new weekdays', () => {
  test('keeps the count of the dates before its start', async () => {
    const request = await approveLeave(JULY_VACATION);
    await recountLeave({ employee: { ...employee, workWeekdays: [1] }, startDate: '2027-07-12' });
    expect((await readRecord('requests', request.id)).days).toBe(6);
  });

  test('keeps the count of the dates in a closed month', async () => {
    await approveLeave({ startDate: '2027-06-28', endDate: '2027-07-09' });
    await markMonthClosed(company, '2027-06');
    await recountLeave({ employee: { ...employee, workWeekdays: [1] }, startDate: '2027-01-01' });
    expect((await readBalance(employee)).takenDays).toBe(4);
  });

  test('notifies once when it runs twice', async () => {
    await submitTestRequest(employee, JULY_VACATION);
    const recount = { employee: { ...employee, workWeekdays: [1] }, startDate: '2027-01-01' };
    await recountLeave(recount);
    await recountLeave(recount);
    expect(await listNotificationTypes(employee)).toEqual(['leave_recounted']);
  });
});

describe('a new allowance', () => {
  const changeAllowance = (annualLeaveDays) =>
    runCallable(updateEmployee, hr, { employeeId: employee.id, changes: { annualLeaveDays } });

  test('leaves past years unchanged', async () => {
    await changeAllowance(25);
    expect((await readBalance(employee, 2025)).availableDays).toBe(22);
    expect((await readBalance(employee, 2090)).availableDays).toBe(25);
  });

  test('below two pending vacations lets only the first be approved', async () => {
    const first = await submitTestRequest(employee, {
      startDate: '2090-03-06',
      endDate: '2090-03-12',
    });
    const second = await submitTestRequest(employee, {
      startDate: '2090-04-03',
      endDate: '2090-04-09',
    });
    await changeAllowance(7);

    await submitDecision(manager, first);

    await expect(submitDecision(manager, second)).rejects.toMatchObject({
      details: { code: 'insufficient_balance', params: { days: 5, availableDays: 2 } },
    });
  });
});
