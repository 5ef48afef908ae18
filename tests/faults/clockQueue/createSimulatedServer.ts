import { recordClockEventsContract } from '@larkshift/domain/clock/contracts';
import { decideClockEvents } from '@larkshift/domain/clock/decideClockEvents';
import { applyExpiriesToEvent } from '@larkshift/domain/clock/earlyExpiry';
import { stampClockTap } from '@larkshift/domain/clock/stampClockTap';

export const SETTINGS = {
  company: { allocateByCenter: false, locationPolicy: 'off', timezone: 'Europe/Madrid' },
  employee: { id: 'lucia', companyId: 'harbour', defaultCenterId: null },
  shifts: [],
  centers: [],
  activities: [],
};

/** The server's real decision on records in memory. It owns the simulation's time. */
export function createSimulatedServer() {
  const server = {
    now: Date.parse('2026-10-24T06:00Z'),
    state: null,
    workDays: new Map(),
    /** Append-only, so that an event which is written twice appears twice. */
    storedResults: [],

    listEvents: (status) =>
      server.storedResults.filter((result) => result.status === status).map(({ event }) => event),

    handleRequest(request) {
      const { sentAt, events } = recordClockEventsContract.input.parse(request);
      const { state, storedResults, now } = server;
      const workDays = [...server.workDays.values()];
      const decision = decideClockEvents(
        { ...SETTINGS, state, workDays, storedResults, closedMonths: [] },
        events.map((tap) => stampClockTap(tap, { sentAt, receivedAt: now })),
      );
      const earlierResults = storedResults.map((result) =>
        result.status === 'stored'
          ? { ...result, event: applyExpiriesToEvent(result.event, decision.earlyExpiries) }
          : result,
      );
      server.storedResults = [...earlierResults, ...decision.newResults];
      server.state = decision.changedState ?? state;
      decision.changedWorkDays.forEach((workDay) => server.workDays.set(workDay.date, workDay));
      return { results: decision.results, serverOffsetMs: now - sentAt };
    },
  };
  return server;
}
