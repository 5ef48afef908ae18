import { createCallerContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestCenter,
  createTestEmployee,
  createTestHoliday,
} from '../../../dev/fixtures/records';
import {
  deleteShifts,
  editShifts,
  previewShiftEdit,
  saveShiftPlan,
} from '../../../functions/src/shifts';
import { prepareShiftRemoval } from '../../../functions/src/shifts/prepareShiftRemoval';
import { markMonthClosed } from '../../support/markMonthClosed';
import { findRecords, runCallable } from '../../support/serverRecords';
import {
  buildDetails,
  buildPlan,
  createDayShift,
  createPlanningCompany,
  findShifts,
  listShiftDates,
} from '../../support/shiftPlanning';

let fixture;
let colleague;
/** Mondays 2027-02-22, 03-01 and 03-08. */
let series;

beforeEach(async () => {
  fixture = await createPlanningCompany();
  colleague = await createTestEmployee(fixture.company);
  const plan = buildPlan(fixture, {
    employeeIds: [fixture.employee.id, colleague.id],
    startDate: '2027-02-22',
    repeat: { weekdays: [1], endDate: '2027-03-08' },
  });
  await runCallable(saveShiftPlan, fixture.hr, plan);
  series = await findShifts(fixture.employee);
});

function buildSelection(shift, scope = 'one') {
  return { changeId: createRandomId(), shiftId: shift.id, scope };
}

function buildEdit(shift, { scope, date = shift.date, ...details } = {}) {
  return { ...buildSelection(shift, scope), date, details: buildDetails(fixture.center, details) };
}

async function listNotes(employee) {
  return (await findShifts(employee)).map(({ note }) => note);
}

async function countNotifications(change) {
  const notifications = await findRecords('notifications', { companyId: fixture.company.id });
  return notifications.filter(({ content }) => content.change === change).length;
}

async function expectRefusal(callable, input, code, caller = fixture.hr) {
  const storedShifts = await findShifts(fixture.employee);
  await expect(runCallable(callable, caller, input)).rejects.toMatchObject({ details: { code } });
  expect(await findShifts(fixture.employee)).toEqual(storedShifts);
}

describe('editShifts', () => {
  test.each([
    ['one', ['', 'Dock 3', '']],
    ['following', ['', 'Dock 3', 'Dock 3']],
  ])('with scope %s leaves the notes %j', async (scope, expectedNotes) => {
    await runCallable(editShifts, fixture.hr, buildEdit(series[1], { scope, note: 'Dock 3' }));
    expect(await listNotes(fixture.employee)).toEqual(expectedNotes);
  });

  test('stores the entered minutes only while the spring night clamps them', async () => {
    const editNight = async (theoreticalMinutes) => {
      const night = {
        date: '2027-03-27',
        startTime: '22:00',
        endTime: '06:00',
        theoreticalMinutes,
      };
      await runCallable(editShifts, fixture.hr, buildEdit(series[2], night));
      const shift = (await findShifts(fixture.employee))[2];
      return [shift.theoreticalMinutes, shift.enteredMinutes];
    };
    expect(await editNight(450)).toEqual([420, 450]);
    expect(await editNight(400)).toEqual([400, undefined]);
  });

  test("leaves a colleague's shifts of the same series alone", async () => {
    const edit = buildEdit(series[0], { scope: 'following', note: 'Dock 3' });
    await runCallable(editShifts, fixture.hr, edit);
    expect(await listNotes(colleague)).toEqual(['', '', '']);
  });

  test('moves a shift to another date', async () => {
    await runCallable(editShifts, fixture.hr, buildEdit(series[1], { date: '2027-03-03' }));
    expect(await listShiftDates(fixture.employee)).toEqual([
      '2027-02-22',
      '2027-03-03',
      '2027-03-08',
    ]);
  });

  test('notifies and logs once when the call is repeated', async () => {
    const edit = buildEdit(series[0], { scope: 'following', startTime: '08:00' });
    await runCallable(editShifts, fixture.hr, edit);
    await runCallable(editShifts, fixture.hr, edit);

    expect(await countNotifications('edited')).toBe(1);
    const filter = { companyId: fixture.company.id, action: 'shifts_edited' };
    expect(await findRecords('auditLog', filter)).toMatchObject([
      { before: { timeRange: '09:00–17:30' }, after: { timeRange: '08:00–17:30' } },
    ]);
  });

  test('refuses when a following shift would overlap another', async () => {
    await createDayShift(fixture, '2027-03-08', { startTime: '18:00', endTime: '20:00' });
    const edit = buildEdit(series[0], { scope: 'following', endTime: '19:00' });
    await expectRefusal(editShifts, edit, 'shift_overlap');
  });

  test.each([
    ['out of', 0, '2027-03-02'],
    ['into', 1, '2027-02-23'],
  ])('refuses a move %s a closed month', async (_direction, index, date) => {
    await markMonthClosed(fixture.company, '2027-02');
    await expectRefusal(editShifts, buildEdit(series[index], { date }), 'month_closed');
  });

  test('refuses a move to an archived center', async () => {
    const { id } = await createTestCenter(fixture.company, { archived: true });
    await expectRefusal(
      editShifts,
      buildEdit(series[0], { centerId: id }),
      'archived_center_chosen',
    );
  });
});

test('previewShiftEdit reports a holiday on the new date', async () => {
  await createTestHoliday(fixture.company, { date: '2027-03-03' });
  const edit = buildEdit(series[1], { date: '2027-03-03' });
  expect(await runCallable(previewShiftEdit, fixture.hr, edit)).toMatchObject({
    shiftCount: 1,
    clashes: [{ kind: 'holiday', isSkipped: false, firstDates: ['2027-03-03'] }],
  });
});

describe.each([
  ['previewShiftEdit', previewShiftEdit],
  ['editShifts', editShifts],
])('%s refuses', (_name, callable) => {
  test("another company's shift", async () => {
    const { hr, center } = await createPlanningCompany();
    await expectRefusal(callable, buildEdit(series[0], { centerId: center.id }), 'not_found', hr);
  });

  test("another company's center", async () => {
    const { center } = await createPlanningCompany();
    await expectRefusal(callable, buildEdit(series[0], { centerId: center.id }), 'not_found');
  });
});

describe('deleteShifts', () => {
  test.each([
    ['one', ['2027-02-22', '2027-03-08']],
    ['following', ['2027-02-22']],
  ])('with scope %s leaves %j', async (scope, expectedDates) => {
    await runCallable(deleteShifts, fixture.hr, buildSelection(series[1], scope));
    expect(await listShiftDates(fixture.employee)).toEqual(expectedDates);
  });

  test('sends one notification for a whole series', async () => {
    await runCallable(deleteShifts, fixture.hr, buildSelection(series[0], 'following'));
    expect(await countNotifications('removed')).toBe(1);
  });

  test('refuses when a following shift is in a closed month', async () => {
    await markMonthClosed(fixture.company, '2027-03');
    await expectRefusal(deleteShifts, buildSelection(series[0], 'following'), 'month_closed');
  });

  test("refuses another company's shift", async () => {
    const { hr } = await createPlanningCompany();
    await expectRefusal(deleteShifts, buildSelection(series[0]), 'not_found', hr);
  });
});

test("prepareShiftRemoval deletes a date's shifts at one center only", async () => {
  const center = await createTestCenter(fixture.company);
  const evening = { startTime: '18:00', endTime: '20:00' };
  const otherShift = await createDayShift({ ...fixture, center }, '2027-03-01', evening);
  const context = createCallerContext(fixture.hr);
  const removal = {
    holidays: [{ date: '2027-03-01', name: 'Carnival' }],
    centerId: fixture.center.id,
  };

  await context.db.runTransaction(async (transaction) => {
    const removeShifts = await prepareShiftRemoval(context, transaction, removal);
    removeShifts();
  });

  const filter = { companyId: fixture.company.id, date: '2027-03-01' };
  expect(await findRecords('shifts', filter)).toEqual([otherShift]);
});
