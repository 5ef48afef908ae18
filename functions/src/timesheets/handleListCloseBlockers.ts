import type { CloseBlockerList } from '@larkshift/domain/timesheets/contracts';

import type { CallerContext } from '../core/context';
import { loadCompany, loadCompanyRecord } from '../core/loadRecords';
import { getMonthInterval } from './getMonthInterval';
import { loadCloseBlockers, loadRunningMonthBlockers } from './loadCloseBlockers';

const MAX_LISTED_BLOCKER_COUNT = 30;

export async function handleListCloseBlockers(
  context: CallerContext,
  { month }: { month: string },
): Promise<CloseBlockerList> {
  const { timezone } = await loadCompany(context, context.caller.companyId);
  const hasEnded = context.now >= getMonthInterval(month, timezone).end;
  const blockers = await (hasEnded ? loadCloseBlockers : loadRunningMonthBlockers)(context, month);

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
