import type { ReactNode } from 'react';

export function ClockQueueProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
