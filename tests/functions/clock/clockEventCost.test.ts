import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';

import { countOperations } from '../../../dev/fixtures/countOperations';
import {
  createTestActivity,
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
} from '../../../dev/fixtures/records';
import { recordClockEvents } from '../../../functions/src/clock';
import { getTimezoneAtHour } from '../../support/getTimezoneAtHour';
import { recordClockDay, sendClockEvents } from '../../support/recordClockDay';
import { runCallable } from '../../support/serverRecords';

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

  expect(await countTapOperations(buildClockIn(now))).toEqual({ readCount: 10, writeCount: 4 });
  expect(await countTapOperations({ type: 'out' })).toEqual({ readCount: 11, writeCount: 4 });
});

test('a clock-out on the date after its clock-in costs one more read', async () => {
  const employee = await createTestEmployee(await createTestCompany());
  await recordClockDay(employee, [{ type: 'in', at: Date.parse('2027-03-10T20:00+01:00') }]);
  const clockOut = { type: 'out', at: Date.parse('2027-03-11T02:00+01:00') };
  // The callable's wrapper adds the read of the caller.
  expect(await countOperations(() => recordClockDay(employee, [clockOut]))).toEqual({
    readCount: 11,
    writeCount: 4,
  });
});
