import { createContext, use } from 'react';

/** "concealed" hides the content without asking for anything, as in the app switcher. */
export type LockStatus = 'unlocked' | 'concealed' | 'locked';

export const LockStatusContext = createContext<LockStatus>('unlocked');

export function useLockStatus(): LockStatus {
  return use(LockStatusContext);
}
