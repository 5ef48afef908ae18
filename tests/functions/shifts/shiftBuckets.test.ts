import { FieldValue } from 'firebase-admin/firestore';

import { createCallerContext, createTestContext } from '../../../dev/fixtures/context';
import { createRandomId, saveRecord } from '../../../dev/fixtures/records';
import { handleUpdateCompany } from '../../../functions/src/company/handleUpdateCompany';
import { handleDeactivateEmployee } from '../../../functions/src/employees/handleDeactivateEmployee';
import { addHolidays } from '../../../functions/src/holidays';
import { deleteShifts, editShifts, saveShiftPlan } from '../../../functions/src/shifts';
import { rebuildShiftBuckets } from '../../../functions/src/shifts/rebuildShiftBuckets';
import { recordClockDay } from '../../support/recordClockDay';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';
import {
  buildDetails,
  buildPlan,
  createPlanningCompany,
  findShifts,
} from '../../support/shiftPlanning';

const NIGHT_HOURS = { startTime: '22:00', endTime: '06:00' };
const PLANNED_AT = Date.parse('2027-02-01T10:00Z');

let fixture;

beforeEach(async () => {
  fixture = await createPlanningCompany();
});

/** A clock-in at 00:30 belongs to the previous date only if the server finds a night shift. */
async function getWorkDateAfterMidnight(date) {
  const at = Date.parse(`${date}T00:30+01:00`);
  const [event] = await recordClockDay(fixture.employee, [{ type: 'in', at }]);
  return event.workDate;
}

/** 2027-03-03 is a Wednesday, so this shift is in two buckets. */
async function assignNightShift() {
  const plan = buildPlan(fixture, { startDate: '2027-03-03', details: NIGHT_HOURS });
  await runCallable(saveShiftPlan, fixture.hr, plan);
  const [{ id: shiftId }] = await findShifts(fixture.employee);
  return { changeId: createRandomId(), shiftId, scope: 'one' };
}

async function moveNightShift(date) {
  const details = buildDetails(fixture.center, NIGHT_HOURS);
  await runCallable(editShifts, fixture.hr, { ...(await assignNightShift()), date, details });
}

describe('a clock-in', () => {
  test('finds an assigned shift', async () => {
    await assignNightShift();
    expect(await getWorkDateAfterMidnight('2027-03-04')).toBe('2027-03-03');
  });

  test('finds a shift on the date that it was moved to', async () => {
    await moveNightShift('2027-03-15');
    expect(await getWorkDateAfterMidnight('2027-03-16')).toBe('2027-03-15');
  });

  test.each(['2027-03-02', '2027-03-15'])(
    'no longer finds a shift that was moved to %s',
    async (date) => {
      await moveNightShift(date);
      expect(await getWorkDateAfterMidnight('2027-03-04')).toBe('2027-03-04');
    },
  );

  test('no longer finds a deleted shift', async () => {
    await runCallable(deleteShifts, fixture.hr, await assignNightShift());
    expect(await getWorkDateAfterMidnight('2027-03-04')).toBe('2027-03-04');
  });

  test("still finds a shift after another day's is deleted", async () => {
    const selection = await assignNightShift();
    const plan = buildPlan(fixture, { startDate: '2027-03-01', details: NIGHT_HOURS });
    await runCallable(saveShiftPlan, fixture.hr, plan);
    await runCallable(deleteShifts, fixture.hr, selection);
    expect(await getWorkDateAfterMidnight('2027-03-02')).toBe('2027-03-01');
  });

  test('no longer finds a shift that a holiday removed', async () => {
    await assignNightShift();
    const holidays = [{ date: '2027-03-03', name: 'Local holiday' }];
    await runCallable(addHolidays, fixture.hr, { centerId: null, holidays, removeShifts: true });
    expect(await getWorkDateAfterMidnight('2027-03-04')).toBe('2027-03-04');
  });

  test('no longer finds a shift that a deactivation removed', async () => {
    await assignNightShift();
    await handleDeactivateEmployee(createCallerContext(fixture.hr, PLANNED_AT), {
      employeeId: fixture.employee.id,
      removesUpcomingShifts: true,
    });
    expect(await getWorkDateAfterMidnight('2027-03-04')).toBe('2027-03-04');
  });

  test('finds a shift at its local time in a new timezone', async () => {
    const { shiftId } = await assignNightShift();
    const changes = { timezone: 'Pacific/Auckland' };
    await handleUpdateCompany(createCallerContext(fixture.hr, PLANNED_AT), { changes });
    const at = Date.parse('2027-03-03T22:00+13:00');
    expect(await recordClockDay(fixture.employee, [{ type: 'in', at }])).toMatchObject([
      { shiftId },
    ]);
  });
});

describe('a company stored by version 1.1.0', () => {
  const getShiftId = () => `stored-${fixture.employee.id}`;
  const rebuildBuckets = () => rebuildShiftBuckets(createTestContext(), fixture.company.id);

  beforeEach(async () => {
    const { company, employee, center } = fixture;
    const companyReference = createTestContext().db.collection('companies').doc(company.id);
    await companyReference.update({ hasShiftBuckets: FieldValue.delete() });
    await saveRecord('shifts', {
      id: getShiftId(),
      companyId: company.id,
      employeeId: employee.id,
      centerId: center.id,
      date: '2027-03-08',
      start: Date.parse('2027-03-08T22:00+01:00'),
      end: Date.parse('2027-03-09T06:00+01:00'),
      theoreticalMinutes: 480,
      note: '',
      seriesId: null,
    });
  });

  test('finds its shifts without a rebuild', async () => {
    expect(await getWorkDateAfterMidnight('2027-03-09')).toBe('2027-03-08');
  });

  test('can delete a shift that is in no bucket', async () => {
    const selection = { changeId: createRandomId(), shiftId: getShiftId(), scope: 'one' };
    await runCallable(deleteShifts, fixture.hr, selection);
    expect(await getWorkDateAfterMidnight('2027-03-09')).toBe('2027-03-09');
  });

  test('finds its shifts after a rebuild', async () => {
    await rebuildBuckets();
    expect(await getWorkDateAfterMidnight('2027-03-09')).toBe('2027-03-08');
  });

  test('loses the bucket of a missing shift in a second rebuild', async () => {
    await rebuildBuckets();
    await createTestContext().db.collection('shifts').doc(getShiftId()).delete();
    await rebuildBuckets();
    expect(await findRecords('shiftBuckets', { employeeId: fixture.employee.id })).toEqual([]);
  });

  test('uses its buckets after a rebuild', async () => {
    await rebuildBuckets();
    expect((await readRecord('companies', fixture.company.id)).hasShiftBuckets).toBe(true);
  });
});
