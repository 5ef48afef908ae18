import { recordClockEventsContract } from '@larkshift/domain/clock/contracts';

import { createCallable } from '../core/createCallable';
import { handleRecordClockEvents } from './handleRecordClockEvents';

export const recordClockEvents = createCallable(recordClockEventsContract, handleRecordClockEvents);
