import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import type { Employee } from '@larkshift/domain/employees/employee';

import { useUnsentClockEvents } from '../clock/useUnsentClockEvents';

/** Empty for anyone but the user, since a phone knows only its own queue. */
export function useEmployeeUnsentEvents({ id }: Employee): ClockEvent[] {
  return useUnsentClockEvents().filter((event) => event.employeeId === id);
}
