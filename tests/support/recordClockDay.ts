import { randomUUID } from 'node:crypto';

import { clockTapSchema } from '@larkshift/domain/clock/contracts';

import { createCallerContext } from '../../dev/fixtures/context';
import { handleRecordClockEvents } from '../../functions/src/clock/handleRecordClockEvents';

/**
 * Sends `{ type, at, ...other tap fields }` in one call that arrives at `receivedAt`, from a phone
 * whose clock is `clockErrorMs` fast. Returns each event's result.
 */
export async function sendClockEvents(employee, events, receivedAt, clockErrorMs = 0) {
  const { results } = await handleRecordClockEvents(createCallerContext(employee, receivedAt), {
    employeeId: employee.id,
    sentAt: receivedAt + clockErrorMs,
    events: events.map(({ at, ...fields }) =>
      clockTapSchema.parse({ id: randomUUID(), tappedAt: at + clockErrorMs, ...fields }),
    ),
  });
  return results;
}

/** Records each `{ type, at }` as an online tap at its own instant. Returns the stored events. */
export async function recordClockDay(employee, events) {
  const storedEvents = [];
  for (const event of events) {
    const [result] = await sendClockEvents(employee, [event], event.at);
    if (result.status !== 'stored') {
      throw new Error(`Event ${event.type} was rejected: ${result.event.violation.code}`);
    }
    storedEvents.push(result.event);
  }
  return storedEvents;
}
