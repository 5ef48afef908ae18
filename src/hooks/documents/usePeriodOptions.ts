import { addMonthsToMonth, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { useMemo } from 'react';

import { capitalizeText } from '@/i18n/formatters';

import { useToday } from '../time/useCurrentTime';
import { useFormatters } from '../time/useFormatters';

const PERIOD_COUNT = 120;
const LAST_DAY_OF_PREVIOUS_PAYROLL = 15;

interface PeriodOptions {
  /** From next month backwards. */
  options: { value: string; label: string }[];
  /** The month whose payslips HR most likely sends today. */
  payrollMonth: string;
}

export function usePeriodOptions(): PeriodOptions {
  const today = useToday();
  const { formatMonth } = useFormatters();
  return useMemo(() => {
    const month = getDateMonth(today);
    const options = Array.from({ length: PERIOD_COUNT }, (_, index) => {
      const value = addMonthsToMonth(month, 1 - index);
      return { value, label: capitalizeText(formatMonth(value)) };
    });
    const isEarlyInMonth = Number(today.slice(8)) <= LAST_DAY_OF_PREVIOUS_PAYROLL;
    return { options, payrollMonth: addMonthsToMonth(month, isEarlyInMonth ? -1 : 0) };
  }, [today, formatMonth]);
}
