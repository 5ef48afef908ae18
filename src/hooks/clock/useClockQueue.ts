import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { ClockQueueState } from '@/store/clockQueueStore';

import { useRequiredContext } from '../useRequiredContext';

export const ClockQueueContext = createContext<StoreApi<ClockQueueState> | null>(null);

export function useClockQueue<Selection>(select: (state: ClockQueueState) => Selection): Selection {
  return useStore(useRequiredContext(ClockQueueContext, 'ClockQueueContext'), select);
}
