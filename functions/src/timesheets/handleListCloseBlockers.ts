import type { CloseBlockerList } from '@larkshift/domain/timesheets/contracts';

import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { getMonthInterval } from './getMonthInterval';
import { loadCloseBlockers } from './loadCloseBlockers';

const MAX_LISTED_BLOCKER_COUNT = 30;

export async function handleListCloseBlockers(
  context: CallerContext,
  { month }: { month: string },
): Promise<CloseBlockerList> {
  const [{ timezone }, monthBlockers] = await Promise.all([
    loadCompany(context, context.caller.companyId),
    loadCloseBlockers(context, month),
  ]);
  // Until the month ends, a session in progress needs no attention.
  const hasEnded = context.now >= getMonthInterval(month, timezone).end;
  const blockers = monthBlockers.filter(({ type }) => hasEnded || type !== 'open_session');

  const namedBlockers = blockers.slice(0, MAX_LISTED_BLOCKER_COUNT).map(async (blocker) => {
    const { fullName } = await loadCompanyRecord(context, 'employees', blocker.employeeId);
    return { ...blocker, fullName };
  });
  return {
    blockers: await Promise.all(namedBlockers),
    blockerCount: blockers.length,
    blockedEmployeeIds: [...new Set(blockers.map(({ employeeId }) => employeeId))],
  };
}
