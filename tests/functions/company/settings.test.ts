import { createCallerContext, createTestContext } from '../../../dev/fixtures/context';
import {
  createRandomId,
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestHoliday,
  createTestShift,
} from '../../../dev/fixtures/records';
import {
  listTimezones,
  removeCenter,
  restoreCenter,
  saveActivity,
  saveCenter,
  updateCompany,
} from '../../../functions/src/company';
import { handleUpdateCompany } from '../../../functions/src/company/handleUpdateCompany';
import { getCollection } from '../../../functions/src/core/collections';
import { recordClockDay } from '../../support/recordClockDay';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const NOW = Date.parse('2027-02-01T10:00Z');

let company;
let hr;
let center;

beforeEach(async () => {
  company = await createTestCompany({ allocateByCenter: true });
  hr = await createTestEmployee(company, { role: 'hr' });
  center = await createTestCenter(company);
});

function listAuditEntries() {
  return findRecords('auditLog', { companyId: company.id });
}

function createNightShift(date) {
  const start = Date.parse(`${date}T23:30+01:00`);
  const fields = { employeeId: hr.id, centerId: center.id, start, end: start + 8 * 3_600_000 };
  return createTestShift(company, fields);
}

function changeTimezone(timezone) {
  return handleUpdateCompany(createCallerContext(hr, NOW), { changes: { timezone } });
}

test('changes one setting and logs its value before and after', async () => {
  await runCallable(updateCompany, hr, { changes: { locationPolicy: 'block' } });
  expect(await readRecord('companies', company.id)).toEqual({
    ...company,
    locationPolicy: 'block',
  });
  expect(await listAuditEntries()).toMatchObject([
    { before: { locationPolicy: 'off' }, after: { locationPolicy: 'block' } },
  ]);
});

describe('a new timezone', () => {
  test.each(['Mars/Olympus', '+01:00', ''])('cannot be %j', async (timezone) => {
    const call = runCallable(updateCompany, hr, { changes: { timezone } });
    await expect(call).rejects.toThrow('invalid_input');
  });

  test('keeps the date and local times of an upcoming shift, also when repeated', async () => {
    const shift = await createNightShift('2027-02-10');
    await changeTimezone('Asia/Tokyo');
    await changeTimezone('Asia/Tokyo');
    expect(await readRecord('shifts', shift.id)).toEqual({
      ...shift,
      start: Date.parse('2027-02-10T23:30+09:00'),
      end: Date.parse('2027-02-11T07:30+09:00'),
    });
  });

  test('leaves a past shift as it was worked', async () => {
    const shift = await createNightShift('2027-01-20');
    await changeTimezone('Asia/Tokyo');
    expect(await readRecord('shifts', shift.id)).toEqual(shift);
  });

  test('is refused with more upcoming shifts than one commit can move', async () => {
    const shift = await createNightShift('2027-02-10');
    const { db } = createTestContext();
    const batch = db.batch();
    for (let index = 0; index < 2000; index += 1)
      batch.set(getCollection(db, 'shifts').doc(), shift);
    await batch.commit();

    await expect(changeTimezone('Asia/Tokyo')).rejects.toThrow('too_many_shifts_to_move');
    expect(await readRecord('companies', company.id)).toEqual(company);
  });

  test('is chosen from a list that gives each offset', async () => {
    expect(await runCallable(listTimezones, hr, {})).toEqual(
      expect.arrayContaining([
        { timezone: 'Asia/Tokyo', offsetMinutes: 540 },
        { timezone: 'UTC', offsetMinutes: 0 },
      ]),
    );
  });
});

describe('a center', () => {
  const depot = { name: 'Depot', lat: 39.5, lng: -0.4, radiusM: 100 };

  test('is created once when the save is repeated', async () => {
    const input = { ...depot, id: createRandomId() };
    await runCallable(saveCenter, hr, input);
    await runCallable(saveCenter, hr, input);
    expect(await listAuditEntries()).toMatchObject([
      { action: 'center_created', after: { coordinates: '39.5, -0.4', radiusM: 100 } },
    ]);
  });

  test("cannot take another center's name", async () => {
    const input = { ...depot, id: createRandomId(), name: 'harbour  warehouse' };
    await expect(runCallable(saveCenter, hr, input)).rejects.toThrow('name_in_use');
  });

  test('that nothing refers to is deleted', async () => {
    await runCallable(removeCenter, hr, { centerId: center.id });
    expect(await readRecord('centers', center.id)).toBeUndefined();
  });

  test.each([
    ['an employee', () => createTestEmployee(company, { defaultCenterId: center.id })],
    ['a shift', () => createNightShift('2027-01-20')],
    ['a holiday', () => createTestHoliday(company, { date: '2027-03-19', centerId: center.id })],
    ['a clock event', () => recordClockDay(hr, [{ type: 'in', at: NOW, centerId: center.id }])],
  ])('that %s refers to is archived', async (_description, createReference) => {
    await createReference();
    await runCallable(removeCenter, hr, { centerId: center.id });
    expect(await readRecord('centers', center.id)).toEqual({ ...center, archived: true });
  });

  test('is restored from the archive', async () => {
    const { id } = await createTestCenter(company, { name: 'Depot', archived: true });
    await runCallable(restoreCenter, hr, { centerId: id });
    expect((await readRecord('centers', id)).archived).toBe(false);
  });
});

test('a deactivated activity keeps its record', async () => {
  const { companyId, ...activity } = await createTestActivity(company);
  await runCallable(saveActivity, hr, { ...activity, active: false });
  expect(await findRecords('activities', { companyId })).toMatchObject([
    { name: 'On site', active: false },
  ]);
});
