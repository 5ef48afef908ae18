import { z } from 'zod';

import { addDaysToDate, listDates } from '../time/calendarDates';
import { requestDraftSchema } from './employeeRequest';
import { findDocumentationViolation } from './findDocumentationViolation';
import { isWorkingDate, type WorkCalendar } from './workCalendar';

const MAX_SEARCHED_DAY_COUNT = 14;

/** The leave rules need the employee's records, so findLeaveViolation applies them separately. */
export const requestFormSchema = requestDraftSchema
  .pick({ category: true, startDate: true, endDate: true, halfDay: true, note: true })
  .superRefine((values, context) => {
    const violation = findDocumentationViolation(values);
    if (violation) context.addIssue({ code: 'custom', path: ['note'], params: violation });
  });
export type RequestFormValues = z.infer<typeof requestFormSchema>;

/** Returns `date` itself when it is a working date. */
export function findNextWorkingDate(date: string, calendar: WorkCalendar): string {
  const dates = listDates({
    startDate: date,
    endDate: addDaysToDate(date, MAX_SEARCHED_DAY_COUNT),
  });
  return dates.find((candidate) => isWorkingDate(candidate, calendar)) ?? date;
}
