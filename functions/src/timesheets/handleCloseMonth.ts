import type { CallerContext } from '../core/context';
import { beginMonthClose, completeMonthClose, storeTimesheets } from './monthCloseSteps';

export async function handleCloseMonth(
  context: CallerContext,
  { month }: { month: string },
): Promise<null> {
  const attempt = await beginMonthClose(context, month);
  if (attempt) await completeMonthClose(context, attempt, await storeTimesheets(context, attempt));
  return null;
}
