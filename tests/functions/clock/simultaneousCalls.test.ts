import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@larkshift/domain/time/durations';

import {
  createTestCenter,
  createTestCompany,
  createTestEmployee,
  createTestShift,
} from '../../../dev/fixtures/records';
import { recordClockDay, sendClockEvents } from '../../support/recordClockDay';
import { findRecords } from '../../support/serverRecords';

const MORNING = Date.parse('2026-11-16T05:00Z');

let company;
let people;

beforeEach(async () => {
  company = await createTestCompany();
  people = await Promise.all([1, 2, 3].map(() => createTestEmployee(company)));
});

function sendClockIn(employee, id = randomUUID()) {
  return sendClockEvents(employee, [{ id, type: 'in', at: MORNING }], MORNING);
}

test('gives each clock-in the shift of its own employee and time', async () => {
  const { id: centerId } = await createTestCenter(company);
  const starts = [MORNING, MORNING, MORNING + 12 * HOUR_MS];
  const shifts = await Promise.all(
    people.map(({ id: employeeId }, index) => {
      const times = { start: starts[index], end: starts[index] + HOUR_MS };
      return createTestShift(company, { employeeId, centerId, ...times });
    }),
  );
  const events = await Promise.all(
    people.map((person, index) => recordClockDay(person, [{ type: 'in', at: starts[index] }])),
  );
  expect(events.map(([{ shiftId }]) => shiftId)).toEqual(shifts.map(({ id }) => id));
});

test("stores the other calls' events when one call is refused", async () => {
  const [{ event }] = await sendClockIn(await createTestEmployee(company));
  const outcomes = await Promise.allSettled([
    sendClockIn(people[0]),
    sendClockIn(people[1], event.id),
    sendClockIn(people[2]),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await findRecords('clockEvents', { companyId: company.id })).toHaveLength(3);
});

test("stores one clock-in for an employee's two phones among colleagues' calls", async () => {
  await Promise.all([...people, people[0]].map((person) => sendClockIn(person)));
  expect(await findRecords('clockEvents', { employeeId: people[0].id })).toHaveLength(1);
});

test('stores an id that two employees send at once for one of them only', async () => {
  const id = randomUUID();
  const outcomes = await Promise.allSettled(
    people.slice(0, 2).map((person) => sendClockIn(person, id)),
  );
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await findRecords('workDays', { companyId: company.id })).toHaveLength(1);
});
