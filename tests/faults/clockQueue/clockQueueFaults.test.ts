import { setImmediate } from 'node:timers/promises';

import { buildWorkDay } from '@larkshift/domain/clock/buildWorkDay';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@larkshift/domain/time/durations';
import fc from 'fast-check';

import { createSimulatedPhone } from './createSimulatedPhone';
import { createSimulatedServer } from './createSimulatedServer';

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 200);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 100;
const MAX_RECOVERY_ROUND_COUNT = 200;

const CLOCK_ERRORS_MS = [0, 3 * SECOND_MS, -20 * MINUTE_MS, 2 * HOUR_MS, -20_000 * DAY_MS];
const TIME_STEPS_MS = [SECOND_MS, 4 * SECOND_MS, 40 * SECOND_MS, HOUR_MS, 13 * HOUR_MS];

const STEP_WEIGHTS = [
  ['tapButton', 12, fc.nat(1)],
  ['completeStorageOperation', 30],
  ['failStorageOperation', 3],
  ['deliverRequest', 12],
  ['loseRequest', 2],
  ['expireToken', 1],
  ['timeOutRequest', 2],
  ['deliverReply', 12],
  ['loseReply', 3],
  ['fireTimers', 6],
  ['setOnline', 4, fc.boolean()],
  ['setClockError', 2, fc.constantFrom(...CLOCK_ERRORS_MS)],
  ['receiveSnapshot', 4],
  ['dismissRefusals', 3],
  ['killApp', 2, fc.boolean()],
  ['signOutAndIn', 1],
  ['advanceTime', 5, fc.constantFrom(...TIME_STEPS_MS)],
];

const stepArbitrary = fc.oneof(
  ...STEP_WEIGHTS.map(([name, weight, argument = fc.constant(undefined)]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), phoneIndex: fc.nat(1), argument }),
  })),
);

async function runWithoutFaults(phone) {
  phone.steps.setOnline(true);
  await setImmediate();
  for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT && !phone.isIdle(); round += 1) {
    phone.steps.fireTimers();
    phone.steps.completeStorageOperation();
    phone.steps.deliverRequest();
    phone.steps.deliverReply();
    await setImmediate();
  }
}

async function runSchedule(schedule) {
  const server = createSimulatedServer();
  const phones = [createSimulatedPhone(server), createSimulatedPhone(server)];
  for (const { name, phoneIndex, argument } of schedule) {
    if (name === 'advanceTime') server.now += argument;
    else phones[phoneIndex].steps[name](argument);
    await setImmediate();
  }
  for (const phone of phones) await runWithoutFaults(phone);
  return { server, phones };
}

function getOutcome(server, phone, tapId) {
  const results = server.storedResults.filter(({ event }) => event.id === tapId);
  if (results.length > 1) return 'duplicated';
  if (results.length === 1) return results[0].status;
  return phone.listSeenRefusalIds().includes(tapId) ? 'refused' : 'lost';
}

function rebuildWorkDay(server, workDay) {
  const listDayEvents = (status) =>
    server.listEvents(status).filter((event) => event.workDate === workDay.date);
  const events = listDayEvents('stored');
  return buildWorkDay({ ...workDay, events, rejectedEvents: listDayEvents('rejected') });
}

test(
  'every tap that showed as recorded ends stored exactly once or visible as not accepted',
  async () => {
    const seenOutcomes = new Set();
    const schedules = fc.array(stepArbitrary, { maxLength: 200, size: 'max' });
    const property = fc.asyncProperty(schedules, async (schedule) => {
      const { server, phones } = await runSchedule(schedule);
      const outcomes = phones.flatMap((phone) =>
        [...phone.shownTapIds].map((tapId) => getOutcome(server, phone, tapId)),
      );
      outcomes.forEach((outcome) => seenOutcomes.add(outcome));
      const workDays = [...server.workDays.values()];

      expect(outcomes).not.toContain('lost');
      expect(outcomes).not.toContain('duplicated');
      expect(phones.map((phone) => phone.countQueuedTaps())).toEqual([0, 0]);
      expect(workDays).toEqual(workDays.map((workDay) => rebuildWorkDay(server, workDay)));
    });

    await fc.assert(property, { seed: 20261024, numRuns: SCHEDULE_COUNT });
    // Guards against schedules that never reach one of the three valid outcomes.
    expect([...seenOutcomes].sort()).toEqual(['refused', 'rejected', 'stored']);
  },
  TIMEOUT_MS,
);
