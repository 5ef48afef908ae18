import { addMonthsToMonth, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { handleCloseMonth } from '../../functions/src/timesheets/handleCloseMonth';
import { createCallerContext } from '../fixtures/context';
import type { SeedData } from './seedData';

/** Closes the month before last. Last month stays open, so that closing can be tried. */
export async function seedTimesheets({
  company,
  people,
  historyStartDate,
}: SeedData): Promise<void> {
  const month = getDateMonth(historyStartDate);
  const closeDate = `${addMonthsToMonth(month, 1)}-03`;
  const closedAt = toInstant({ date: closeDate, time: '11:20' }, company.timezone);
  await handleCloseMonth(createCallerContext(people.david, closedAt), { month });
}
