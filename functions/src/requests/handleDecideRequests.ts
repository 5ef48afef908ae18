import type { decideRequestsContract } from '@larkshift/domain/requests/contracts';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { z } from 'zod';

import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { handleDecideRequest } from './handleDecideRequest';

type Result = z.output<typeof decideRequestsContract.output>;

/**
 * Decides each request in its own transaction, so one that breaks a rule stops no other. They run
 * in the given order, because several can draw on one balance.
 */
export async function handleDecideRequests(
  context: CallerContext,
  { requestIds, ...decision }: z.output<typeof decideRequestsContract.input>,
): Promise<Result> {
  const requests = await Promise.all(
    [...new Set(requestIds)].map((id) => loadCompanyRecord(context, 'requests', id)),
  );

  const failures: Result['failures'] = [];
  for (const { id: requestId } of requests) {
    try {
      await handleDecideRequest(context, { requestId, ...decision });
    } catch (error) {
      if (!(error instanceof ViolationError)) throw error;
      failures.push({ requestId, violation: error.violation });
    }
  }
  return { failures };
}
