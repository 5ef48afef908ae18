import { calculateLeaveBalance } from '@larkshift/domain/requests/calculateLeaveBalance';
import type { adjustLeaveBalanceContract } from '@larkshift/domain/requests/contracts';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { z } from 'zod';

import { appendAuditEntry } from '../audit/appendAuditEntry';
import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadCompanyRecord } from '../core/loadRecords';
import { loadLeaveBalance } from './loadLeaveRecords';

const MAX_ADJUSTMENT_COUNT = 50;

export async function handleAdjustLeaveBalance(
  context: CallerContext,
  input: z.output<typeof adjustLeaveBalanceContract.input>,
): Promise<null> {
  const { adjustmentId, employeeId, year, days, reason } = input;
  await context.db.runTransaction(async (transaction) => {
    const employee = await loadCompanyRecord(context, 'employees', employeeId, transaction);
    const balance = await loadLeaveBalance(context, transaction, employee, year);
    const isRetry = balance.adjustments.some(({ id }) => id === adjustmentId);
    if (isRetry) return;
    if (balance.adjustments.length >= MAX_ADJUSTMENT_COUNT) {
      throw new ViolationError('adjustment_limit_reached', { maxCount: MAX_ADJUSTMENT_COUNT });
    }

    const adjustment = { id: adjustmentId, days, reason, createdAt: context.now };
    transaction.set(getCollection(context.db, 'leaveBalances').doc(balance.id), {
      ...balance,
      adjustments: [...balance.adjustments, adjustment],
    });
    const { totalDays } = calculateLeaveBalance({ employee, balances: [balance], year });
    appendAuditEntry(context, transaction, {
      action: 'leave_adjusted',
      subjectName: employee.fullName,
      before: { days: totalDays },
      after: { year, days: totalDays + days },
      reason,
    });
  });
  return null;
}
