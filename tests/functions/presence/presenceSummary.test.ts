import { createCallerContext } from '../../../dev/fixtures/context';
import { countOperations } from '../../../dev/fixtures/countOperations';
import { buildTestEmployee, createRandomId, saveRecord } from '../../../dev/fixtures/records';
import { createApprovedTestRequest, submitTestRequest } from '../../../dev/fixtures/requests';
import { handleUpdateCompany } from '../../../functions/src/company/handleUpdateCompany';
import {
  deactivateEmployee,
  reactivateEmployee,
  updateEmployee,
} from '../../../functions/src/employees';
import { handleGetPresenceSummary } from '../../../functions/src/presence/handleGetPresenceSummary';
import { revokeLeave } from '../../../functions/src/requests';
import { handleDeleteShifts } from '../../../functions/src/shifts/handleDeleteShifts';
import { handleSaveShiftPlan } from '../../../functions/src/shifts/handleSaveShiftPlan';
import { recordClockDay } from '../../support/recordClockDay';
import { readRecord, runCallable } from '../../support/serverRecords';
import { buildPlan, createPlanningCompany, findShifts } from '../../support/shiftPlanning';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

const toInstant = (time, date = MONDAY) => Date.parse(`${date}T${time}+01:00`);

let fixture;

const createHrContext = (now = toInstant('07:00')) => createCallerContext(fixture.hr, now);
const loadSummary = (time, date) =>
  handleGetPresenceSummary(createHrContext(toInstant(time, date)));

/** Leaves out the statuses that have nobody. */
async function loadCounts(time, date) {
  const { counts } = await loadSummary(time, date);
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));
}

/** From 09:00 to 17:30. */
function assignShift(startDate = MONDAY, overrides = {}) {
  return handleSaveShiftPlan(createHrContext(), buildPlan(fixture, { startDate, ...overrides }));
}

function recordTaps(timesByType) {
  const taps = Object.entries(timesByType).map(([type, time]) => ({ type, at: toInstant(time) }));
  return recordClockDay(fixture.employee, taps);
}

function approveRequest(draft, now = toInstant('07:00')) {
  return createApprovedTestRequest(fixture.employee, fixture.hr, draft, now);
}

function deactivatePerson() {
  const input = { employeeId: fixture.employee.id, removesUpcomingShifts: false };
  return runCallable(deactivateEmployee, fixture.hr, input);
}

beforeEach(async () => {
  fixture = await createPlanningCompany();
  // Builds every record, so that each test depends on its own change marking one stale.
  await loadSummary('06:00');
});

describe('a shift', () => {
  test.each([
    ['08:59', {}],
    ['09:00', { not_in: 1 }],
    ['17:30', {}],
  ])('that nobody comes to counts at %s as %j', async (time, expectedCounts) => {
    await assignShift();
    await loadSummary('08:00');
    expect(await loadCounts(time)).toEqual(expectedCounts);
  });

  test('names its start as the next change', async () => {
    await assignShift();
    expect((await loadSummary('08:00')).nextChangeAt).toBe(toInstant('09:00'));
  });

  test('names its end as the next change once it has started', async () => {
    await assignShift();
    expect((await loadSummary('10:00')).nextChangeAt).toBe(toInstant('17:30'));
  });

  test('counts after a missed one', async () => {
    await assignShift(MONDAY);
    await assignShift(TUESDAY);
    await loadSummary('10:00');
    expect(await loadCounts('10:00', TUESDAY)).toEqual({ not_in: 1 });
  });

  test('counts when it was assigned weeks ahead', async () => {
    await assignShift('2027-03-22');
    expect(await loadCounts('10:00', '2027-03-22')).toEqual({ not_in: 1 });
  });

  test('stops counting when it is deleted', async () => {
    await assignShift();
    await loadSummary('08:00');
    const [{ id: shiftId }] = await findShifts(fixture.employee);
    const selection = { changeId: createRandomId(), shiftId, scope: 'one' };
    await handleDeleteShifts(createHrContext(), selection);
    expect(await loadCounts('10:00')).toEqual({});
  });

  test('counts in a company without buckets', async () => {
    await saveRecord('companies', { ...fixture.company, hasShiftBuckets: false });
    await assignShift();
    expect(await loadCounts('10:00')).toEqual({ not_in: 1 });
  });
});

describe('clocking', () => {
  beforeEach(async () => {
    await assignShift(MONDAY);
    await assignShift(TUESDAY);
    await loadSummary('08:00');
  });

  test.each([
    [{ in: '09:00' }, { working: 1 }],
    [{ in: '09:00', break_start: '11:00' }, { on_break: 1 }],
    [{ in: '09:00', break_start: '11:00', break_end: '11:30' }, { working: 1 }],
    [{ in: '09:00', out: '11:00' }, {}],
    [{ in: '08:10', out: '08:20' }, { not_in: 1 }],
  ])('%j counts at noon as %j', async (taps, expectedCounts) => {
    await recordTaps(taps);
    expect(await loadCounts('12:00')).toEqual(expectedCounts);
  });

  test("out leaves the person due for tomorrow's shift", async () => {
    await recordTaps({ in: '09:00', out: '17:30' });
    expect(await loadCounts('09:05', TUESDAY)).toEqual({ not_in: 1 });
  });

  test('in stops counting when the session expires', async () => {
    await recordTaps({ in: '09:00' });
    expect(await loadCounts('01:00', TUESDAY)).toEqual({});
  });

  test('out during leave returns the person to the leave list', async () => {
    await approveRequest({ startDate: MONDAY });
    await recordTaps({ in: '09:00', out: '10:00' });
    expect(await loadCounts('12:00')).toEqual({ on_leave: 1 });
  });

  test('through an approved correction counts as having come in', async () => {
    const correction = { start: toInstant('09:00'), end: toInstant('11:00'), breaks: [] };
    const draft = { category: 'correction', startDate: MONDAY, note: 'No phone', correction };
    await approveRequest(draft, toInstant('11:30'));
    expect(await loadCounts('12:00')).toEqual({});
  });
});

describe('leave', () => {
  test('excuses a shift', async () => {
    await assignShift();
    await loadSummary('06:30');
    await approveRequest({ startDate: MONDAY });
    expect(await loadCounts('10:00')).toEqual({ on_leave: 1 });
  });

  test('does not count while it is pending', async () => {
    await submitTestRequest(fixture.employee, { startDate: MONDAY }, toInstant('07:00'));
    expect(await loadCounts('10:00')).toEqual({});
  });

  test('counts from midnight', async () => {
    await approveRequest({ startDate: TUESDAY });
    await loadSummary('08:00');
    expect(await loadCounts('00:00', TUESDAY)).toEqual({ on_leave: 1 });
  });

  test('counts once where sick leave overlaps a vacation', async () => {
    await approveRequest({ startDate: MONDAY, endDate: TUESDAY });
    await approveRequest({ category: 'sick', startDate: MONDAY });
    expect(await loadCounts('10:00')).toEqual({ on_leave: 1 });
  });

  test('stops counting when it is revoked', async () => {
    const { id: requestId } = await approveRequest({ startDate: MONDAY });
    await loadSummary('08:00');
    await runCallable(revokeLeave, fixture.hr, { requestId, reason: 'Entered in error' });
    expect(await loadCounts('10:00')).toEqual({});
  });

  test('starts at midnight of a new timezone', async () => {
    await approveRequest({ startDate: TUESDAY });
    await loadSummary('08:00');
    await handleUpdateCompany(createHrContext(), { changes: { timezone: 'Asia/Tokyo' } });
    expect(await loadCounts('16:00')).toEqual({ on_leave: 1 });
  });
});

describe('an employee', () => {
  beforeEach(() => recordTaps({ in: '09:00' }));

  test('stops counting when deactivated', async () => {
    await deactivatePerson();
    expect(await loadCounts('10:00')).toEqual({});
  });

  test('counts again when reactivated', async () => {
    await deactivatePerson();
    await loadSummary('09:30');
    await runCallable(reactivateEmployee, fixture.hr, { employeeId: fixture.employee.id });
    expect(await loadCounts('10:00')).toEqual({ working: 1 });
  });

  test('is listed under a new name', async () => {
    const employeeId = fixture.employee.id;
    await runCallable(updateEmployee, fixture.hr, { employeeId, changes: { fullName: 'Ana Gil' } });
    await loadSummary('10:00');
    expect((await readRecord('presences', employeeId)).employeeName).toBe('Ana Gil');
  });

  test('who clocked in under version 1.1.0, which stored no presence, counts', async () => {
    await createHrContext().db.collection('presences').doc(fixture.employee.id).delete();
    expect(await loadCounts('10:00')).toEqual({ working: 1 });
  });

  test('of another company does not count', async () => {
    fixture = await createPlanningCompany();
    expect(await loadCounts('10:00')).toEqual({});
  });
});

test.each([1, 25])('costs the same when the shifts of %i people start', async (length) => {
  const people = Array.from({ length }, () => buildTestEmployee(fixture.company));
  for (const person of people) {
    await saveRecord('employees', person);
    await assignShift(MONDAY, { employeeIds: [person.id] });
  }
  await loadSummary('08:00');
  expect(await countOperations(() => loadSummary('09:00'))).toEqual({
    readCount: 10,
    writeCount: 0,
  });
});
