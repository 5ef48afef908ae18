import type { shortenLeaveContract } from '@larkshift/domain/requests/contracts';
import { findShorteningViolation } from '@larkshift/domain/requests/findShorteningViolation';
import { isDateInRange, listDates } from '@larkshift/domain/time/calendarDates';
import { assertNoViolation } from '@larkshift/domain/violations/assertNoViolation';
import type { z } from 'zod';

import type { CallerContext } from '../core/context';
import { assertApprovedLeave, isLastAmendedBy, storeAmendment } from './leaveAmendments';
import { loadRequestAsApprover } from './loadRequestAsApprover';

export async function handleShortenLeave(
  context: CallerContext,
  { requestId, reason, ...range }: z.output<typeof shortenLeaveContract.input>,
): Promise<null> {
  await context.db.runTransaction(async (transaction) => {
    const { request, owner } = await loadRequestAsApprover(context, transaction, requestId);
    const hasRange = request.startDate === range.startDate && request.endDate === range.endDate;
    const isRetry = hasRange && isLastAmendedBy(request, context.caller, 'shortened');
    if (isRetry) return;

    assertApprovedLeave(request);
    assertNoViolation(findShorteningViolation(request, range));
    await storeAmendment(context, transaction, {
      type: 'shortened',
      reason,
      owner,
      request,
      changes: range,
      removedDates: listDates(request).filter((date) => !isDateInRange(date, range)),
    });
  });
  return null;
}
