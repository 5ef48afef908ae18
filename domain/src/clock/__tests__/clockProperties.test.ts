import fc from 'fast-check';

import { buildWorkDay } from '../buildWorkDay';
import { calculateDistanceM } from '../calculateDistanceM';
import { calculateWorkedTime } from '../calculateWorkedTime';
import { decideClockEvents } from '../decideClockEvents';
import { mergeClockEvents } from '../mergeClockEvents';
import { stampClockTap } from '../stampClockTap';
import { buildOnlineTap, buildRecords, buildTap, parseTime } from './clockFixtures';

const PARAMETERS = { seed: 20261116, numRuns: 200 };

// The day before the autumn clock change.
const START = parseTime('2026-10-24 08:00');

/** Any types, valid or not, from 5 minutes before to 10 hours after the previous tap. */
const tapsArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom('in', 'break_start', 'break_end', 'out'),
      gapMs: fc.integer({ min: -300_000, max: 36_000_000 }),
    }),
    { minLength: 1, maxLength: 25, size: 'max' },
  )
  .map((steps) => {
    let at = START;
    return steps.map(({ type, gapMs }, index) =>
      buildOnlineTap(type, (at += gapMs), { id: `tap-${index}`, wasOffline: true }),
    );
  });

function assertForDecisions(assertDecision) {
  const property = fc.property(tapsArbitrary, (taps) => {
    const decision = decideClockEvents(buildRecords(), taps);
    const listByStatus = (status) =>
      decision.results.filter((result) => result.status === status).map(({ event }) => event);
    const events = listByStatus('stored');
    assertDecision({ ...decision, taps, events, rejectedEvents: listByStatus('rejected') });
  });
  fc.assert(property, PARAMETERS);
}

test('a work day updated event by event equals one built from its events in any order', () => {
  assertForDecisions(({ changedWorkDays, events, rejectedEvents }) => {
    for (const workDay of changedWorkDays) {
      const isOnDate = (event) => event.workDate === workDay.date;
      const rebuiltWorkDay = buildWorkDay({
        ...workDay,
        events: events.filter(isOnDate).reverse(),
        rejectedEvents: rejectedEvents.filter(isOnDate),
      });
      expect(rebuiltWorkDay).toEqual(workDay);
    }
  });
});

test('work and breaks add up to the length of each finished session', () => {
  assertForDecisions(({ changedWorkDays, events }) => {
    const sessions = changedWorkDays.flatMap((workDay) => workDay.sessions);
    for (const { start, end } of sessions.filter((session) => session.end !== null)) {
      const sessionEvents = events.filter(({ at }) => start <= at && at <= end);
      const { workedMs, breakMs } = calculateWorkedTime({ events: sessionEvents, now: end });
      expect(workedMs + breakMs).toBe(end - start);
    }
  });
});

test('the phone derives the same state from the events as the server stores', () => {
  assertForDecisions(({ changedState, events }) => {
    const sources = { employee: buildRecords().employee, queuedTaps: [], serverOffsetMs: 0 };
    expect(mergeClockEvents({ ...sources, confirmedEvents: events }).state).toEqual(changedState);
  });
});

test('a batch that is sent again gets the same results and changes nothing', () => {
  assertForDecisions(({ taps, results, changedState: state, changedWorkDays: workDays }) => {
    const records = buildRecords({ state, workDays, storedResults: results });
    expect(decideClockEvents(records, taps)).toEqual({
      results,
      newResults: [],
      changedWorkDays: [],
      earlyExpiries: [],
      changedState: null,
    });
  });
});

test("the stamped time depends on neither the phone's clock error nor the delay", () => {
  const clockErrors = fc.integer({ min: -1e12, max: 1e12 });
  const delays = fc.integer({ min: 0, max: 43_200_000 });
  const property = fc.property(clockErrors, delays, (clockErrorMs, delayMs) => {
    const arrival = { sentAt: START + delayMs + clockErrorMs, receivedAt: START + delayMs };
    expect(stampClockTap(buildTap('in', START + clockErrorMs), arrival).at).toBe(START);
  });
  fc.assert(property, PARAMETERS);
});

test('a distance is the same in both directions', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const property = fc.property(positions, positions, (from, to) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(calculateDistanceM(to, from), 3);
  });
  fc.assert(property, PARAMETERS);
});
