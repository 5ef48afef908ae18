import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { toInstant } from '@larkshift/domain/time/wallClock';

import { handleAddHolidays } from '../../functions/src/holidays/handleAddHolidays';
import { createCallerContext } from '../fixtures/context';
import { SEED_TIMEZONE } from './companyProfile';
import type { SeedData } from './seedData';

const COMPANY_HOLIDAYS = {
  '01-01': 'New Year’s Day',
  '01-06': 'Epiphany',
  '03-19': 'Saint Joseph’s Day',
  '05-01': 'Labour Day',
  '06-24': 'Saint John’s Day',
  '08-15': 'Assumption Day',
  '10-09': 'Valencian Community Day',
  '10-12': 'National Day',
  '11-01': 'All Saints’ Day',
  '12-06': 'Constitution Day',
  '12-08': 'Immaculate Conception',
  '12-25': 'Christmas Day',
};

const STORE_HOLIDAYS = { '01-22': 'Saint Vincent the Martyr' };

export async function seedHolidays(seedData: SeedData): Promise<void> {
  const { people, centers, today, historyStartDate } = seedData;
  const addedAt = toInstant({ date: historyStartDate, time: '08:00' }, SEED_TIMEZONE);
  const years = [-1, 0, 1].map((yearOffset) => getDateYear(today) + yearOffset);
  const addHolidays = (centerId: string | null, names: Record<string, string>): Promise<unknown> =>
    handleAddHolidays(createCallerContext(people.elena, addedAt), {
      centerId,
      holidays: years.flatMap((year) =>
        Object.entries(names).map(([monthDay, name]) => ({ date: `${year}-${monthDay}`, name })),
      ),
      removeShifts: false,
    });
  await addHolidays(null, COMPANY_HOLIDAYS);
  await addHolidays(centers.store.id, STORE_HOLIDAYS);
}
