import { monthSchema } from '@larkshift/domain/records/fieldSchemas';
import { addMonthsToMonth, getDateMonth } from '@larkshift/domain/time/calendarDates';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useToday } from '../time/useCurrentTime';
import { useDuePayrollMonth } from './useDuePayrollMonth';

/** Starts at the route's month, else at the due one. Last month stands in until that has loaded. */
export function useTimesheetMonth(): { month: string; setMonth: (month: string) => void } {
  const linkedMonth = monthSchema.safeParse(useLocalSearchParams().month).data;
  const dueMonth = useDuePayrollMonth().data;
  const lastMonth = addMonthsToMonth(getDateMonth(useToday()), -1);
  const [month, setMonth] = useState(linkedMonth);
  // Closing a month changes dueMonth, and must not move the screen to the next month.
  if (!month && dueMonth) setMonth(dueMonth);
  return { month: month ?? lastMonth, setMonth };
}
