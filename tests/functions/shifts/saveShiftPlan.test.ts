import {
  createTestCenter,
  createTestEmployee,
  createTestHoliday,
  saveRecord,
} from '../../../dev/fixtures/records';
import { createApprovedTestRequest } from '../../../dev/fixtures/requests';
import { previewShiftPlan, saveShiftPlan } from '../../../functions/src/shifts';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, runCallable } from '../../support/serverRecords';
import {
  buildPlan,
  createDayShift,
  createPlanningCompany,
  findShifts,
  listShiftDates,
} from '../../support/shiftPlanning';

const MONDAY_TO_WEDNESDAY = { weekdays: [1, 2, 3], endDate: '2027-03-07' };

let fixture;

beforeEach(async () => {
  fixture = await createPlanningCompany();
});

function savePlan(options) {
  return runCallable(saveShiftPlan, fixture.hr, buildPlan(fixture, options));
}

function createApprovedVacation(startDate) {
  const requestedAt = Date.parse('2027-02-01T09:00Z');
  return createApprovedTestRequest(fixture.employee, fixture.hr, { startDate }, requestedAt);
}

async function listStartTimes() {
  return (await findShifts(fixture.employee)).map(({ start }) => new Date(start).toISOString());
}

describe('a pattern', () => {
  test('stores a night shift on its start date, ending the next day', async () => {
    await savePlan({ details: { startTime: '22:00', endTime: '06:00', theoreticalMinutes: 450 } });
    expect(await findShifts(fixture.employee)).toMatchObject([
      {
        date: '2027-03-01',
        start: Date.parse('2027-03-01T21:00Z'),
        end: Date.parse('2027-03-02T05:00Z'),
        theoreticalMinutes: 450,
        seriesId: null,
      },
    ]);
  });

  test('keeps Monday 06:00 across the spring clock change', async () => {
    await savePlan({
      startDate: '2027-03-22',
      repeat: { weekdays: [1], endDate: '2027-03-29' },
      details: { startTime: '06:00' },
    });
    expect(await listStartTimes()).toEqual([
      '2027-03-22T05:00:00.000Z',
      '2027-03-29T04:00:00.000Z',
    ]);
  });

  test.each([
    [false, ['2027-03-01', '2027-03-03']],
    [true, ['2027-03-01', '2027-03-02', '2027-03-03']],
  ])('with includesHolidays %s saves %j', async (includesHolidays, expectedDates) => {
    await createTestHoliday(fixture.company, { date: '2027-03-02' });
    await savePlan({ repeat: MONDAY_TO_WEDNESDAY, includesHolidays });
    expect(await listShiftDates(fixture.employee)).toEqual(expectedDates);
  });

  test('skips days of leave on request', async () => {
    await createApprovedVacation('2027-03-03');
    await savePlan({ repeat: MONDAY_TO_WEDNESDAY, includesLeave: false });
    expect(await listShiftDates(fixture.employee)).toEqual(['2027-03-01', '2027-03-02']);
  });

  test("skips a shift that overlaps the previous day's night shift", async () => {
    const night = { startTime: '22:00', endTime: '10:00' };
    await savePlan({ startDate: '2027-02-28', details: night });
    expect(await savePlan()).toEqual({ shiftCount: 0 });
  });

  test('sends each person one notification for all their shifts', async () => {
    const colleague = await createTestEmployee(fixture.company);
    const employeeIds = [fixture.employee.id, colleague.id];
    await savePlan({ employeeIds, repeat: MONDAY_TO_WEDNESDAY });
    const notifications = await findRecords('notifications', { companyId: fixture.company.id });
    expect(notifications.map(({ employeeId }) => employeeId).sort()).toEqual(employeeIds.sort());
  });

  test('logs who assigned what', async () => {
    await savePlan({ repeat: MONDAY_TO_WEDNESDAY });
    expect(await findRecords('auditLog', { companyId: fixture.company.id })).toMatchObject([
      {
        action: 'shifts_assigned',
        actorName: 'Elena Ruiz',
        subjectName: 'Lucía Moreno',
        after: { shiftCount: 3, timeRange: '09:00–17:30', centerName: 'Harbour Warehouse' },
      },
    ]);
  });
});

describe('a copy of a week', () => {
  const source = { type: 'copy', sourceDate: '2027-03-22', targetDate: '2027-03-29' };

  test('keeps the wall-clock times and copies that week only', async () => {
    await createDayShift(fixture, '2027-03-21');
    await createDayShift(fixture, '2027-03-23');
    await savePlan({ source });
    expect(await listStartTimes()).toEqual([
      '2027-03-21T08:00:00.000Z',
      '2027-03-23T08:00:00.000Z',
      '2027-03-30T07:00:00.000Z',
    ]);
  });

  test('skips a shift at an archived center', async () => {
    const center = await createTestCenter(fixture.company, { archived: true });
    await createDayShift({ ...fixture, center }, '2027-03-23');
    expect(await savePlan({ source })).toEqual({ shiftCount: 0 });
  });

  test('does not notify a person who had no shifts to copy', async () => {
    await savePlan({ source });
    expect(await findRecords('notifications', { companyId: fixture.company.id })).toEqual([]);
  });
});

test('a preview reports each clash and writes nothing', async () => {
  await createDayShift(fixture, '2027-03-01');
  await createTestHoliday(fixture.company, { date: '2027-03-02' });
  await createApprovedVacation('2027-03-03');
  const plan = buildPlan(fixture, { repeat: MONDAY_TO_WEDNESDAY });

  const [preview] = await runCallable(previewShiftPlan, fixture.hr, plan);

  expect(preview).toMatchObject({
    shiftCount: 1,
    clashes: [
      { kind: 'shift', isSkipped: true, firstDates: ['2027-03-01'] },
      { kind: 'holiday', isSkipped: true, firstDates: ['2027-03-02'] },
      { kind: 'leave', isSkipped: false, firstDates: ['2027-03-03'] },
    ],
  });
  expect(await listShiftDates(fixture.employee)).toEqual(['2027-03-01']);
});

describe.each([
  ['previewShiftPlan', previewShiftPlan],
  ['saveShiftPlan', saveShiftPlan],
])('%s refuses and writes nothing', (_name, callable) => {
  async function expectRefusal(options, code) {
    const call = runCallable(callable, fixture.hr, buildPlan(fixture, options));
    await expect(call).rejects.toMatchObject({ details: { code } });
    for (const collectionName of ['shifts', 'notifications', 'auditLog']) {
      expect(await findRecords(collectionName, { companyId: fixture.company.id })).toEqual([]);
    }
  }

  test("for another company's employee beside its own", async () => {
    const { employee } = await createPlanningCompany();
    await expectRefusal({ employeeIds: [fixture.employee.id, employee.id] }, 'not_found');
  });

  test("for another company's center", async () => {
    const { center } = await createPlanningCompany();
    await expectRefusal({ details: { centerId: center.id } }, 'not_found');
  });

  test('for a deactivated employee', async () => {
    const { id } = await createTestEmployee(fixture.company, { active: false });
    await expectRefusal({ employeeIds: [fixture.employee.id, id] }, 'shift_employee_inactive');
  });

  test('for an archived center', async () => {
    await saveRecord('centers', { ...fixture.center, archived: true });
    await expectRefusal({}, 'archived_center_chosen');
  });

  test('when one date is in a closed month', async () => {
    await markMonthClosed(fixture.company, '2027-02');
    await expectRefusal({ startDate: '2027-02-22', repeat: MONDAY_TO_WEDNESDAY }, 'month_closed');
  });

  test('for a time that the spring clock change skips', async () => {
    const options = { startDate: '2027-03-28', details: { startTime: '02:30' } };
    await expectRefusal(options, 'nonexistent_time');
  });

  test('for a copy into the same week', async () => {
    const source = { type: 'copy', sourceDate: '2027-03-22', targetDate: '2027-03-22' };
    await expectRefusal({ source }, 'shift_copy_same_week');
  });

  test('for an employee who is listed twice', async () => {
    const { id } = fixture.employee;
    await expectRefusal({ employeeIds: [id, id] }, 'invalid_input');
  });
});
