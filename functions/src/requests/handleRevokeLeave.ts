import type { revokeLeaveContract } from '@larkshift/domain/requests/contracts';
import { listDates } from '@larkshift/domain/time/calendarDates';
import type { z } from 'zod';

import type { CallerContext } from '../core/context';
import { assertApprovedLeave, isLastAmendedBy, storeAmendment } from './leaveAmendments';
import { loadRequestAsApprover } from './loadRequestAsApprover';

export async function handleRevokeLeave(
  context: CallerContext,
  { requestId, reason }: z.output<typeof revokeLeaveContract.input>,
): Promise<null> {
  await context.db.runTransaction(async (transaction) => {
    const { request, owner } = await loadRequestAsApprover(context, transaction, requestId);
    const isRetry = isLastAmendedBy(request, context.caller, 'revoked');
    if (isRetry) return;

    assertApprovedLeave(request);
    await storeAmendment(context, transaction, {
      type: 'revoked',
      reason,
      owner,
      request,
      changes: { status: 'cancelled' },
      removedDates: listDates(request),
    });
  });
  return null;
}
