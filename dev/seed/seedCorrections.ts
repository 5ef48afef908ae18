import type { WorkDay } from '@larkshift/domain/clock/workDay';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { RequestDraft } from '@larkshift/domain/requests/employeeRequest';
import { HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';

import { getCollection, listRecords } from '../../functions/src/core/collections';
import { createTestContext } from '../fixtures/context';
import { createApprovedTestRequest, submitTestRequest } from '../fixtures/requests';
import type { SeedData } from './seedData';

interface Extension {
  extraMinutes: number;
  note: string;
  sentAfterHours: number;
}

/** Returns the latest finished day with one session and no flag. */
async function findRegularDay({ today }: SeedData, employee: Employee): Promise<WorkDay> {
  const query = getCollection(createTestContext().db, 'workDays').where(
    'employeeId',
    '==',
    employee.id,
  );
  const workDay = listRecords(await query.get())
    .filter(({ date, hasUnclosedSession }) => date < today && !hasUnclosedSession)
    .filter(({ sessions, flags }) => sessions.length === 1 && flags.length === 0)
    .at(-1);
  if (!workDay) throw new Error(`employeeId ${employee.id} has no regular work day`);
  return workDay;
}

/** Returns a correction that moves the day's clock-out, and the instant at which it is sent. */
function extendDay(
  { date, sessions: [session] }: WorkDay,
  { extraMinutes, note, sentAfterHours }: Extension,
): [draft: Partial<RequestDraft> & { startDate: string }, sentAt: number] {
  if (!session?.end) throw new Error(`date ${date} has no closed session`);
  const end = session.end + extraMinutes * MINUTE_MS;
  const correction = { start: session.start, end, breaks: session.breakIntervals };
  const sentAt = session.end + sentAfterHours * HOUR_MS;
  return [{ category: 'correction', startDate: date, note, correction }, sentAt];
}

export async function seedCorrections(seedData: SeedData): Promise<void> {
  const { lucia, amara, marco } = seedData.people;
  const correctedDay = await findRegularDay(seedData, lucia);
  const approvedExtensions = [
    { extraMinutes: 30, note: 'I clocked out, then a late lorry arrived.', sentAfterHours: 2 },
    { extraMinutes: 45, note: 'The gate log shows that I left later.', sentAfterHours: 3 },
  ];
  for (const extension of approvedExtensions) {
    await createApprovedTestRequest(lucia, marco, ...extendDay(correctedDay, extension));
  }

  const pendingDay = await findRegularDay(seedData, amara);
  const note = 'I stayed to charge the forklifts after clocking out.';
  await submitTestRequest(
    amara,
    ...extendDay(pendingDay, { extraMinutes: 40, note, sentAfterHours: 2 }),
  );
}
