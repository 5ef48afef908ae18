import type { ReactNode } from 'react';

export function BiometricGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
