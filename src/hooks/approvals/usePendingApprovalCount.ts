import { usePendingApprovals } from './usePendingApprovals';

const MAX_DISPLAYED_COUNT = 99;

/** Counts the first page only, so display it through formatPendingCount. */
export function usePendingApprovalCount(): number {
  return usePendingApprovals().data?.length ?? 0;
}

export function formatPendingCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}
