import type { Employee } from '@larkshift/domain/employees/employee';
import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import { router } from 'expo-router';

import { useSession } from '../session/useSession';

/**
 * Opens the correction form for a day that the user can correct for themselves. Any other day
 * opens read-only: someone else's, one in a closed month, or one with a pending correction.
 */
export function useOpenDay(
  { id: employeeId }: Employee,
  isMonthClosed: boolean,
): (day: DaySummary) => void {
  const isOwn = useSession().employee.id === employeeId;
  return ({ date, flags }) => {
    const isCorrectable = isOwn && !isMonthClosed && !flags.includes('pending_correction');
    const pathname = isCorrectable ? '/corrections/new' : '/history/[date]';
    router.push({ pathname, params: { date, employeeId } });
  };
}
