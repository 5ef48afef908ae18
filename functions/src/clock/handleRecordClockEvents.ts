import type {
  RecordClockEventsInput,
  RecordClockEventsOutput,
} from '@larkshift/domain/clock/contracts';
import { stampClockTap } from '@larkshift/domain/clock/stampClockTap';
import { ViolationError } from '@larkshift/domain/violations/violation';

import type { CallerContext } from '../core/context';
import { storeClockTaps } from './storeClockTaps';

export async function handleRecordClockEvents(
  context: CallerContext,
  { employeeId, sentAt, events }: RecordClockEventsInput,
): Promise<RecordClockEventsOutput> {
  if (employeeId !== context.caller.id) throw new ViolationError('forbidden');
  const taps = events.map((tap) => stampClockTap(tap, { sentAt, receivedAt: context.now }));
  return { results: await storeClockTaps(context, taps), serverOffsetMs: context.now - sentAt };
}
