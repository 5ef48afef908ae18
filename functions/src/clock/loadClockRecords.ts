import type { ClockResult } from '@larkshift/domain/clock/contracts';
import type { ClockRecords } from '@larkshift/domain/clock/decideClockEvents';
import type { ClockSettings } from '@larkshift/domain/clock/planClockIn';
import { resolveWorkDate } from '@larkshift/domain/clock/resolveWorkDate';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import { getWorkDayId } from '@larkshift/domain/clock/workDay';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { Transaction } from 'firebase-admin/firestore';

import type { CallerContext } from '../core/context';
import { loadRecordBatch, type RecordBatch } from '../core/loadRecordBatch';
import { listPayrollPeriodIds, selectClosedMonths } from '../timesheets/closedMonths';

function listStoredResults(batch: RecordBatch, employeeId: string): ClockResult[] {
  const results = [
    ...batch('clockEvents').map((event) => ({ status: 'stored', event }) as const),
    ...batch('rejectedClockEvents').map(
      (event) => ({ status: 'rejected', event, isRetained: true }) as const,
    ),
  ];
  if (results.some(({ event }) => event.employeeId !== employeeId)) {
    throw new ViolationError('forbidden');
  }
  return results;
}

export async function loadClockRecords(
  { db, caller: { id: employeeId, companyId } }: CallerContext,
  transaction: Transaction,
  settings: ClockSettings,
  taps: StampedTap[],
): Promise<ClockRecords> {
  const listDateRecordIds = (dates: string[]) => ({
    workDays: dates.map((date) => getWorkDayId(employeeId, date)),
    payrollPeriods: listPayrollPeriodIds({ companyId, dates }),
  });
  const { shifts, company } = settings;
  const tapIds = taps.map((tap) => tap.id);
  const tapDates = taps.map(
    ({ at }) => resolveWorkDate({ at, shifts, timezone: company.timezone }).date,
  );
  const tapDateIds = listDateRecordIds(tapDates);
  const batch = await loadRecordBatch(
    db,
    {
      clockStates: [employeeId],
      clockEvents: tapIds,
      rejectedClockEvents: tapIds,
      ...tapDateIds,
    },
    transaction,
  );
  const [state = null] = batch('clockStates');
  const storedResults = listStoredResults(batch, employeeId);

  // A tap that continues a session belongs to that session's date, which can differ from its own.
  const continuesSession = taps.some((tap) => tap.type !== 'in');
  const sessionDates = [
    ...(continuesSession && state?.openSession ? [state.openSession.workDate] : []),
    ...storedResults.flatMap(({ status, event }) => (status === 'rejected' ? event.workDate : [])),
  ].filter((date) => !tapDates.includes(date));
  const sessionIds = listDateRecordIds(sessionDates);
  const payrollPeriods = sessionIds.payrollPeriods.filter(
    (id) => !tapDateIds.payrollPeriods.includes(id),
  );
  const sessionBatch = await loadRecordBatch(db, { ...sessionIds, payrollPeriods }, transaction);

  const workDays = [...batch('workDays'), ...sessionBatch('workDays')];
  const closedMonths = selectClosedMonths([
    ...batch('payrollPeriods'),
    ...sessionBatch('payrollPeriods'),
  ]);
  return { ...settings, state, workDays, closedMonths, storedResults };
}
