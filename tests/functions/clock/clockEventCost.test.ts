import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';
import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
} from '../../../dev/fixtures/records';
import { recordClockEvents } from '../../../functions/src/clock';
import { getTimezoneAtHour } from '../../support/getTimezoneAtHour';
import { sendClockEvents } from '../../support/recordClockDay';
import { runCallable } from '../../support/serverRecords';

const READ_METHODS = [
  // DocumentReference.get calls this.
  [Firestore, 'getAll'],
  [Query, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITE_METHOD_NAMES = ['create', 'set', 'update', 'delete'];

/** Counts as Firestore bills: a missing document and an empty query each cost one read. */
async function countOperations(runOperation) {
  const readSpies = READ_METHODS.map(([type, name]) => jest.spyOn(type.prototype, name));
  const writeSpies = WRITE_METHOD_NAMES.map((name) => jest.spyOn(Transaction.prototype, name));
  await runOperation();
  const snapshots = await Promise.all(
    readSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)),
  );
  const writeCount = writeSpies.flatMap((spy) => spy.mock.calls).length;
  jest.restoreAllMocks();
  const readCount = snapshots.flat().reduce((total, { size }) => total + (size || 1), 0);
  return { readCount, writeCount };
}

test.each([0, 60])('a tap costs the same after %i earlier sessions', async (sessionCount) => {
  const now = Date.now();
  const company = await createTestCompany({
    allocateByCenter: true,
    locationPolicy: 'block',
    timezone: getTimezoneAtHour(18),
  });
  const employee = await createTestEmployee(company);
  const center = await createTestCenter(company);
  const activity = await createTestActivity(company);
  const buildClockIn = (capturedAt) => ({
    type: 'in',
    centerId: center.id,
    activityId: activity.id,
    fix: { lat: 40, lng: -3, accuracyM: 10, capturedAt, isMocked: false },
  });
  // Split shifts on consecutive days give the shift query the most to return.
  for (const startHours of [0, -5, -24, -29, -48, -53, 19, 24]) {
    const start = now + startHours * HOUR_MS;
    const fields = {
      employeeId: employee.id,
      centerId: center.id,
      start,
      end: start + 4 * HOUR_MS,
    };
    await createTestShift(company, fields);
  }
  for (let firstIndex = 0; firstIndex < sessionCount; firstIndex += 12) {
    const start = now - HOUR_MS * 2 - ((sessionCount - firstIndex) / 12 - 1) * DAY_MS;
    const events = Array.from({ length: 24 }, (_, index) => ({
      ...(index % 2 === 0 ? buildClockIn(now) : { type: 'out' }),
      at: start + index * MINUTE_MS,
    }));
    await sendClockEvents(employee, events, start + HOUR_MS);
  }

  const countTapOperations = (tap) =>
    countOperations(() =>
      runCallable(recordClockEvents, employee, {
        employeeId: employee.id,
        sentAt: now,
        events: [{ id: randomUUID(), tappedAt: now, ...tap }],
      }),
    );

  expect(await countTapOperations(buildClockIn(now))).toEqual({ readCount: 12, writeCount: 3 });
  expect(await countTapOperations({ type: 'out' })).toEqual({ readCount: 10, writeCount: 3 });
});
