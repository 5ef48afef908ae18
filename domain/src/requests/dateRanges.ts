import { type DateRange, getDateYear, getYearRange } from '../time/calendarDates';

export function haveCommonDate(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function listYears(dates: string[]): number[] {
  return [...new Set(dates.map(getDateYear))].sort((first, second) => first - second);
}

export function expandToWholeYears({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: getYearRange(getDateYear(startDate)).startDate,
    endDate: getYearRange(getDateYear(endDate)).endDate,
  };
}
