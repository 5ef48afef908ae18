import type { ReactNode } from 'react';

import { ClockQueueContext } from '@/hooks/clock/useClockQueue';
import { useClockQueueSync } from '@/hooks/clock/useClockQueueSync';

/** Must be remounted when the signed-in user changes. */
export function ClockQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return <ClockQueueContext value={useClockQueueSync()}>{children}</ClockQueueContext>;
}
