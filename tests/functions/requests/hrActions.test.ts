import { createRandomId } from '../../../dev/fixtures/records';
import { buildTestDraft, submitTestRequest } from '../../../dev/fixtures/requests';
import { adjustLeaveBalance, fileRequest } from '../../../functions/src/requests';
import { createTestTeam } from '../../support/createTestTeam';
import {
  expectRefusal,
  listNotificationTypes,
  readBalance,
  readRequestRecords,
} from '../../support/leaveScenario';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const VACATION = { startDate: '2027-03-15', endDate: '2027-03-16' };
const NO_RECORDS = [[], [], [], []];

let company, hr, employee, id;

beforeEach(async () => {
  ({ company, hr, employee } = await createTestTeam());
  id = createRandomId();
});

describe("filing on an employee's behalf", () => {
  const submitFiling = (draft = VACATION, overrides = {}) =>
    runCallable(fileRequest, hr, {
      requestId: id,
      employeeId: employee.id,
      draft: buildTestDraft(draft),
      ...overrides,
    });

  test('stores approved leave that names who filed it', async () => {
    await submitFiling();
    expect(await readRecord('requests', id)).toMatchObject({
      status: 'approved',
      days: 2,
      filedByName: 'Elena Ruiz',
    });
    expect((await readBalance(employee)).takenDays).toBe(2);
  });

  test('applies a correction to the work day', async () => {
    const correction = {
      start: Date.UTC(2026, 2, 16, 8),
      end: Date.UTC(2026, 2, 16, 16),
      breaks: [],
    };
    await submitFiling({
      category: 'correction',
      startDate: '2026-03-16',
      note: 'No phone',
      correction,
    });
    expect(await findRecords('workDays', { employeeId: employee.id })).toMatchObject([
      { date: '2026-03-16', workedMinutes: 480 },
    ]);
  });

  test('notifies and logs once when it is retried', async () => {
    await submitFiling();
    await submitFiling();
    expect(await listNotificationTypes(employee)).toEqual(['request_filed']);
    expect(await findRecords('auditLog', { companyId: company.id })).toMatchObject([
      { action: 'request_filed' },
    ]);
  });

  test('is refused over a pending vacation', async () => {
    await submitTestRequest(employee, VACATION);
    await expectRefusal(submitFiling(), 'leave_overlap');
  });

  test('is refused in a closed month, and writes nothing', async () => {
    await markMonthClosed(company, '2027-03');
    await expectRefusal(submitFiling({ ...VACATION, category: 'sick' }), 'month_closed');
    expect(await readRequestRecords(company)).toEqual(NO_RECORDS);
  });

  test("is refused for HR's own leave", async () => {
    await expectRefusal(submitFiling(VACATION, { employeeId: hr.id }), 'own_request');
  });

  test("is refused for another company's employee, and writes nothing", async () => {
    const foreign = await createTestTeam();
    await expectRefusal(submitFiling(VACATION, { employeeId: foreign.employee.id }), 'not_found');
    expect(await readRequestRecords(foreign.company)).toEqual(NO_RECORDS);
  });

  test("does not overwrite another company's request through its id", async () => {
    const foreign = await createTestTeam();
    const foreignRequest = await submitTestRequest(foreign.employee, VACATION);
    await expectRefusal(submitFiling(VACATION, { requestId: foreignRequest.id }), 'invalid_input');
    expect(await readRecord('requests', foreignRequest.id)).toEqual(foreignRequest);
  });
});

describe('an adjustment', () => {
  const submitAdjustment = (overrides = {}) =>
    runCallable(adjustLeaveBalance, hr, {
      adjustmentId: id,
      employeeId: employee.id,
      year: 2027,
      days: 2.5,
      reason: 'Carry-over',
      ...overrides,
    });

  test('changes its own year only', async () => {
    await submitAdjustment();
    expect((await readBalance(employee, 2027)).availableDays).toBe(24.5);
    expect((await readBalance(employee, 2028)).availableDays).toBe(22);
  });

  test('is stored and logged once when it is retried', async () => {
    await submitAdjustment();
    await submitAdjustment();
    expect(await findRecords('auditLog', { companyId: company.id })).toMatchObject([
      { before: { days: 22 }, after: { year: 2027, days: 24.5 }, reason: 'Carry-over' },
    ]);
  });

  test('survives a later request', async () => {
    await submitAdjustment();
    await submitTestRequest(employee, VACATION);
    expect((await readBalance(employee)).availableDays).toBe(22.5);
  });

  test.each([{ days: 0 }, { days: 0.3 }, { reason: ' ' }])('is refused with %j', async (fields) => {
    await expectRefusal(submitAdjustment(fields), 'invalid_input');
  });

  test("is refused for another company's employee, and writes nothing", async () => {
    const foreign = await createTestTeam();
    await expectRefusal(submitAdjustment({ employeeId: foreign.employee.id }), 'not_found');
    expect(await readRequestRecords(foreign.company)).toEqual(NO_RECORDS);
  });
});
