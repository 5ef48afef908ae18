import { randomUUID } from 'node:crypto';

import type { Decision } from '@larkshift/domain/requests/contracts';
import type { RequestCategory } from '@larkshift/domain/requests/employeeRequest';
import { findNextWorkingDate } from '@larkshift/domain/requests/requestForm';
import { getWorkCalendar } from '@larkshift/domain/requests/workCalendar';
import { addDaysToDate, getDateYear, getWeekRange } from '@larkshift/domain/time/calendarDates';
import { DAY_MS, HOUR_MS } from '@larkshift/domain/time/durations';

import { getCollection, listRecords } from '../../functions/src/core/collections';
import { handleAdjustLeaveBalance } from '../../functions/src/requests/handleAdjustLeaveBalance';
import { handleDecideRequest } from '../../functions/src/requests/handleDecideRequest';
import { createCallerContext, createTestContext } from '../fixtures/context';
import { submitTestRequest } from '../fixtures/requests';
import { PEOPLE, type PersonKey } from './companyProfile';
import type { SeedData } from './seedData';
import { uploadSeedPdf } from './uploadSeedPdf';

const DECISION_DELAY_MS = 3 * HOUR_MS;

type SeedRequest = [
  person: PersonKey,
  category: RequestCategory,
  /** Days from this week's Monday. The leave starts on the first working date from there. */
  startOffset: number,
  calendarDayCount: number,
  ageDays: number,
  status: Decision | 'pending',
  note?: string,
  comment?: string,
];

const REQUESTS: SeedRequest[] = [
  ['lucia', 'sick', -21, 2, 21, 'approved', 'Flu, with a doctor’s note.', 'Get well soon.'],
  ['lucia', 'documentation', 0, 1, 15, 'approved', 'Employment certificate'],
  ['lucia', 'training', 16, 0.5, 9, 'declined', 'First aid refresher', 'It is stocktaking day.'],
  ['lucia', 'vacation', 24, 2, 7, 'approved', 'A long weekend with my sister.', 'Enjoy it!'],
  ['lucia', 'vacation', 45, 2, 1, 'pending'],
  ['amara', 'vacation', 46, 5, 12, 'approved'],
  ['priya', 'training', 15, 2, 10, 'approved', 'Stock system course'],
  ['tomas', 'absence', 17, 0.5, 2, 'pending', 'Dentist appointment in the morning.'],
  ['omar', 'vacation', -35, 5, 50, 'approved'],
  ['marco', 'vacation', 56, 5, 14, 'approved'],
  ['carmen', 'vacation', 63, 12, 3, 'pending', 'Visiting family.'],
  ['inmaculada', 'vacation', 35, 12, 4, 'pending', 'My daughter’s wedding.'],
  ['mei', 'documentation', 0, 1, 2, 'pending', 'Income certificate for a mortgage'],
  ['sofia', 'vacation', 0, 12, 20, 'approved'],
  ['elena', 'vacation', 70, 5, 6, 'approved'],
];

export async function seedRequests({ company, people, now, today }: SeedData): Promise<void> {
  const { db } = createTestContext();
  const holidaysQuery = getCollection(db, 'holidays').where('companyId', '==', company.id);
  const holidays = listRecords(await holidaysQuery.get());
  const monday = getWeekRange(today, 1).startDate;

  await handleAdjustLeaveBalance(createCallerContext(people.elena, now - 5 * DAY_MS), {
    adjustmentId: randomUUID(),
    employeeId: people.amara.id,
    year: getDateYear(today),
    days: 2.5,
    reason: 'Carried over from last year',
  });

  // In sequence: on the emulator, concurrent transactions that query one collection deadlock.
  for (const seedRequest of REQUESTS) {
    const [person, category, startOffset, dayCount, ageDays, status, note = '', comment = ''] =
      seedRequest;
    const employee = people[person];
    const calendar = getWorkCalendar({ employee, holidays });
    const startDate = findNextWorkingDate(addDaysToDate(monday, startOffset), calendar);
    const endDate = addDaysToDate(startDate, Math.ceil(dayCount) - 1);
    const attachment =
      category === 'sick' &&
      (await uploadSeedPdf(employee, {
        fileName: 'doctor-note.pdf',
        issuer: 'Cabanyal Health Centre',
        text: `${employee.fullName} was seen today and should rest for two days.`,
      }));

    const sentAt = now - ageDays * DAY_MS;
    const draft = { category, startDate, endDate, halfDay: dayCount === 0.5, note, ...attachment };
    const { id: requestId } = await submitTestRequest(employee, draft, sentAt);
    if (status === 'pending') continue;

    const approver = category === 'documentation' ? 'elena' : (PEOPLE[person][5] ?? 'david');
    const context = createCallerContext(people[approver], sentAt + DECISION_DELAY_MS);
    await handleDecideRequest(context, { requestId, decision: status, comment });
  }
}
