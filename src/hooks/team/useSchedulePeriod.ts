import {
  addDaysToDate,
  addMonthsToMonth,
  type DateRange,
  getDateMonth,
  getMonthRange,
  getWeekRange,
  isDateInRange,
} from '@larkshift/domain/time/calendarDates';
import { useState } from 'react';

import { useToday } from '../time/useCurrentTime';
import { useFormatters } from '../time/useFormatters';

export type PeriodUnit = 'week' | 'month';

export interface SchedulePeriod {
  unit: PeriodUnit;
  setUnit: (unit: PeriodUnit) => void;
  range: DateRange;
  /** A date in `range`. A step sets it to today if possible, else to the first date. */
  anchorDate: string;
  stepPeriod: (direction: -1 | 1) => void;
}

export function useSchedulePeriod(initialDate?: string): SchedulePeriod {
  const { firstWeekday } = useFormatters();
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [chosenDate, setChosenDate] = useState(initialDate ?? null);
  const anchorDate = chosenDate ?? today;
  const month = getDateMonth(anchorDate);
  const range = unit === 'week' ? getWeekRange(anchorDate, firstWeekday) : getMonthRange(month);

  const stepPeriod = (direction: -1 | 1): void => {
    const nextRange =
      unit === 'week'
        ? getWeekRange(addDaysToDate(anchorDate, 7 * direction), firstWeekday)
        : getMonthRange(addMonthsToMonth(month, direction));
    setChosenDate(isDateInRange(today, nextRange) ? null : nextRange.startDate);
  };
  return { unit, setUnit, range, anchorDate, stepPeriod };
}
