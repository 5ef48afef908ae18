import { randomUUID } from 'node:crypto';

import { toInstant } from '@larkshift/domain/time/wallClock';

import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
  saveRecord,
} from '../../../dev/fixtures/records';
import { recordClockEvents } from '../../../functions/src/clock';
import { recordClockDay, sendClockEvents } from '../../support/recordClockDay';
import { findRecords, readRecord, runCallable } from '../../support/serverRecords';

const DATE = '2026-11-16';

let company;
let employee;

beforeEach(async () => {
  company = await createTestCompany();
  employee = await createTestEmployee(company);
});

function parseTime(time, date = DATE) {
  return toInstant({ date, time }, 'Europe/Madrid');
}

function readWorkDay(date = DATE) {
  return readRecord('workDays', `${employee.id}_${date}`);
}

function findOwnRecords(collectionName) {
  return findRecords(collectionName, { employeeId: employee.id });
}

async function findAllClockRecords() {
  const collectionNames = ['clockEvents', 'rejectedClockEvents', 'workDays', 'clockStates'];
  const queries = collectionNames.map((name) => findRecords(name, { companyId: company.id }));
  return (await Promise.all(queries)).flat();
}

function buildOfflineDay() {
  return [
    { id: randomUUID(), type: 'in', at: parseTime('06:00'), wasOffline: true },
    { id: randomUUID(), type: 'out', at: parseTime('14:00'), wasOffline: true },
  ];
}

test('accepts and flags an offline day that arrives within 12 hours', async () => {
  await sendClockEvents(employee, buildOfflineDay(), parseTime('15:00'));
  expect(await readWorkDay()).toMatchObject({ workedMinutes: 480, flags: ['offline'] });
});

test('stores the expiry that a rejected clock-out sets in the events that phones read', async () => {
  const [clockIn, clockOut] = buildOfflineDay();
  await sendClockEvents(employee, [clockIn], clockIn.at);
  await sendClockEvents(employee, [{ ...clockOut, at: parseTime('08:00') }], parseTime('20:30'));
  expect(await readRecord('clockEvents', clockIn.id)).toMatchObject({
    expiresAt: parseTime('08:00'),
  });
});

test('retains both events of an offline day that arrives too late, and flags the day', async () => {
  const events = buildOfflineDay();
  await sendClockEvents(employee, events, parseTime('18:30'));

  const rejections = await Promise.all(
    events.map(({ id }) => readRecord('rejectedClockEvents', id)),
  );
  expect(rejections).toMatchObject([
    { at: parseTime('06:00'), violation: { code: 'clock_event_too_old' } },
    { at: parseTime('14:00'), violation: { code: 'clock_not_clocked_in' } },
  ]);
  expect(await readWorkDay()).toMatchObject({ workedMinutes: 0, flags: ['rejected_events'] });
});

test('stores server time for a phone that is 20 minutes slow', async () => {
  const at = parseTime('09:20');
  await sendClockEvents(employee, [{ type: 'in', at }], at, -1_200_000);
  expect(await findOwnRecords('clockEvents')).toMatchObject([{ at, flags: ['device_clock_skew'] }]);
});

test('answers a resent event with its first result, even after 12 hours', async () => {
  const event = { id: randomUUID(), type: 'in', at: parseTime('09:00') };
  const firstResults = await sendClockEvents(employee, [event], parseTime('09:00'));
  expect(await sendClockEvents(employee, [event], parseTime('23:00'))).toEqual(firstResults);
  expect(await findOwnRecords('clockEvents')).toHaveLength(1);
});

test('answers a resent rejected event with its first result', async () => {
  const events = buildOfflineDay();
  const firstResults = await sendClockEvents(employee, events, parseTime('18:30'));
  expect(await sendClockEvents(employee, events, parseTime('19:30'))).toEqual(firstResults);
});

test('stores the time of the tap, flagged, when a suspended app sends it later', async () => {
  await recordClockDay(employee, [{ type: 'in', at: parseTime('09:00') }]);
  await sendClockEvents(employee, [{ type: 'out', at: parseTime('17:00') }], parseTime('19:00'));
  expect(await readWorkDay()).toMatchObject({ workedMinutes: 480, flags: ['offline'] });
});

test('judges a queued clock-out at its own time, after the session has expired', async () => {
  await recordClockDay(employee, [{ type: 'in', at: parseTime('06:00') }]);
  const clockOut = { type: 'out', at: parseTime('15:00'), wasOffline: true };
  await sendClockEvents(employee, [clockOut], parseTime('23:00'));
  expect(await readWorkDay()).toMatchObject({ workedMinutes: 540, hasUnclosedSession: false });
});

test('stores one event when two phones clock in at once', async () => {
  const results = await Promise.all(
    [parseTime('09:00'), parseTime('09:00') + 500].map((at) =>
      sendClockEvents(employee, [{ type: 'in', at }], at),
    ),
  );
  expect(results.map(([{ status }]) => status).sort()).toEqual(['rejected', 'stored']);
  expect(await findOwnRecords('clockEvents')).toHaveLength(1);
});

test("counts a late start on a night shift on the shift's date", async () => {
  const center = await createTestCenter(company);
  const end = parseTime('06:00', '2026-11-17');
  const shift = { employeeId: employee.id, centerId: center.id, start: parseTime('22:00'), end };
  await createTestShift(company, shift);
  await recordClockDay(employee, [
    { type: 'in', at: parseTime('00:30', '2026-11-17') },
    { type: 'out', at: end },
  ]);
  expect(await findOwnRecords('workDays')).toMatchObject([{ date: DATE, workedMinutes: 330 }]);
});

test('checks the nearest center again, and stores nothing for an online rejection', async () => {
  await saveRecord('companies', { ...company, locationPolicy: 'block' });
  await createTestCenter(company);
  await createTestCenter(company, { name: 'Old Town Store', lat: 41 });
  const at = parseTime('09:00');
  const fix = { lat: 40.003, lng: -3, accuracyM: 10, capturedAt: at, isMocked: false };

  const [{ event }] = await sendClockEvents(employee, [{ type: 'in', at, fix }], at);

  expect(event.violation).toMatchObject({
    code: 'clock_outside_geofence',
    params: { centerName: 'Harbour Warehouse' },
  });
  expect(await findAllClockRecords()).toEqual([]);
});

test('rejects an event that is dated into a closed month', async () => {
  const period = { id: `${company.id}_2026-11`, companyId: company.id, month: '2026-11' };
  await saveRecord('payrollPeriods', { ...period, status: 'closed' });
  const clockIn = { type: 'in', at: parseTime('22:00', '2026-11-30') };
  const [{ event }] = await sendClockEvents(employee, [clockIn], parseTime('09:00', '2026-12-01'));
  expect(event.violation).toEqual({ code: 'month_closed', params: { month: '2026-11' } });
});

test.each([
  ['centerId', createTestCenter],
  ['activityId', createTestActivity],
])("rejects another company's %s and writes nothing", async (fieldName, createRecord) => {
  const { id } = await createRecord(await createTestCompany());
  const at = parseTime('09:00');
  const [{ event }] = await sendClockEvents(employee, [{ type: 'in', at, [fieldName]: id }], at);
  expect(event).toMatchObject({
    violation: { code: 'clock_unknown_selection' },
    [fieldName]: null,
  });
  expect(await findAllClockRecords()).toEqual([]);
});

test("refuses a queue that is sent with a colleague's token", async () => {
  const colleague = await createTestEmployee(company);
  const events = [{ id: randomUUID(), type: 'in', tappedAt: 0 }];
  await expect(
    runCallable(recordClockEvents, colleague, { employeeId: employee.id, sentAt: 0, events }),
  ).rejects.toMatchObject({ details: { code: 'forbidden' } });
  expect(await findAllClockRecords()).toEqual([]);
});

test("refuses the id of another employee's event", async () => {
  const outsider = await createTestEmployee(await createTestCompany());
  const event = { id: randomUUID(), type: 'in', at: parseTime('09:00') };
  await recordClockDay(outsider, [event]);
  await expect(recordClockDay(employee, [event])).rejects.toMatchObject({
    violation: { code: 'forbidden' },
  });
  expect(await findAllClockRecords()).toEqual([]);
});
