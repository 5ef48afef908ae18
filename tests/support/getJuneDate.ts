import { addDaysToDate, getWeekRange } from '@larkshift/domain/time/calendarDates';
import { getLocalDate } from '@larkshift/domain/time/wallClock';

/** Returns a date in June of the company's current year. Offset 0 is a Monday, and 20 a Sunday. */
export function getJuneDate({ timezone }, dayOffset) {
  const year = getLocalDate(Date.now(), timezone).slice(0, 4);
  return addDaysToDate(getWeekRange(`${year}-06-07`, 1).startDate, dayOffset);
}
