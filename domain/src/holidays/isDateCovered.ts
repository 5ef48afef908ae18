import { filterHolidaysByCenter, type Holiday } from './holiday';

/** True when `date` is already a holiday for everyone that `centerId` selects. */
export function isDateCovered(holidays: Holiday[], date: string, centerId: string | null): boolean {
  return filterHolidaysByCenter(holidays, centerId).some((holiday) => holiday.date === date);
}
