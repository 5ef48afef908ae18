import { createCallerContext } from '../../dev/fixtures/context';
import { createRandomId, createTestEmployee } from '../../dev/fixtures/records';
import { editShifts, saveShiftPlan } from '../../functions/src/shifts';
import { handleSaveShiftPlan } from '../../functions/src/shifts/handleSaveShiftPlan';
import { findRecords, runCallable } from '../support/serverRecords';
import {
  buildDetails,
  buildPlan,
  createDayShift,
  createPlanningCompany,
  listShiftDates,
} from '../support/shiftPlanning';

let fixture;

beforeEach(async () => {
  fixture = await createPlanningCompany();
});

async function countCompanyRecords() {
  const countRecords = async (collectionName) =>
    (await findRecords(collectionName, { companyId: fixture.company.id })).length;
  return {
    shifts: await countRecords('shifts'),
    notifications: await countRecords('notifications'),
    auditLog: await countRecords('auditLog'),
  };
}

test('of two overlapping shifts saved at once, one is stored', async () => {
  const plans = [buildPlan(fixture), buildPlan(fixture, { details: { startTime: '08:00' } })];
  await Promise.all(plans.map((plan) => runCallable(saveShiftPlan, fixture.hr, plan)));
  expect(await listShiftDates(fixture.employee)).toEqual(['2027-03-01']);
});

test('of two shifts moved to the same hours at once, one moves', async () => {
  const shifts = [
    await createDayShift(fixture, '2027-03-01'),
    await createDayShift(fixture, '2027-03-20'),
  ];
  const results = await Promise.allSettled(
    shifts.map((shift) =>
      runCallable(editShifts, fixture.hr, {
        changeId: createRandomId(),
        shiftId: shift.id,
        scope: 'one',
        date: '2027-03-10',
        details: buildDetails(fixture.center),
      }),
    ),
  );
  expect(results.map((result) => result.reason?.details.code ?? 'saved').sort()).toEqual([
    'saved',
    'shift_overlap',
  ]);
});

test('the same plan sent twice at once is stored once', async () => {
  const plan = buildPlan(fixture);
  await Promise.all([plan, plan].map((input) => runCallable(saveShiftPlan, fixture.hr, input)));
  expect(await countCompanyRecords()).toEqual({ shifts: 1, notifications: 1, auditLog: 1 });
});

describe('after a year of Mondays for three people is interrupted', () => {
  let plan;

  beforeEach(async () => {
    const colleagues = await Promise.all([1, 2].map(() => createTestEmployee(fixture.company)));
    plan = buildPlan(fixture, {
      employeeIds: [...colleagues, fixture.employee].map(({ id }) => id),
      repeat: { weekdays: [1], endDate: '2028-02-27' },
    });
    const context = createCallerContext(fixture.hr);
    const pushSender = {
      send(writer, notification) {
        if (notification.employeeId === fixture.employee.id) throw new Error('Injected failure');
        context.pushSender.send(writer, notification);
      },
    };
    await expect(handleSaveShiftPlan({ ...context, pushSender }, plan)).rejects.toThrow('Injected');
  });

  test('each person has all their shifts or none', async () => {
    expect(await countCompanyRecords()).toEqual({ shifts: 104, notifications: 2, auditLog: 2 });
  });

  test('a retry completes it with no duplicate and reports the whole count', async () => {
    expect(await runCallable(saveShiftPlan, fixture.hr, plan)).toEqual({ shiftCount: 156 });
    expect(await countCompanyRecords()).toEqual({ shifts: 156, notifications: 3, auditLog: 3 });
  });

  test('entering the plan again under a new changeId makes no duplicate', async () => {
    await runCallable(saveShiftPlan, fixture.hr, { ...plan, changeId: createRandomId() });
    expect(await countCompanyRecords()).toEqual({ shifts: 156, notifications: 3, auditLog: 3 });
  });
});
