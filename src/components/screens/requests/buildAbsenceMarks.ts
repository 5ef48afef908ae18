import type { Holiday } from '@larkshift/domain/holidays/holiday';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { listDates } from '@larkshift/domain/time/calendarDates';
import type { TFunction } from 'i18next';

import type { CalendarMark } from '@/components/ui/MonthCalendarDay';

interface AbsenceMarks {
  marksByDate: Record<string, CalendarMark[]>;
  legend: CalendarMark[];
}

/** `requests` holds pending and approved leave only. */
export function buildAbsenceMarks(
  t: TFunction,
  { requests = [], holidays = [] }: { requests?: EmployeeRequest[]; holidays?: Holiday[] } = {},
): AbsenceMarks {
  const approvedMark: CalendarMark = { tone: 'success', label: t('requests.status.approved') };
  const pendingMark: CalendarMark = { tone: 'warning', label: t('requests.status.pending') };
  const holidayMark: CalendarMark = { tone: 'muted', label: t('requests.calendar.holiday') };
  const marksByDate: Record<string, CalendarMark[]> = {};
  for (const { date, name } of holidays) {
    (marksByDate[date] ??= []).push({ ...holidayMark, label: name });
  }
  for (const request of requests) {
    const { tone, label } = request.status === 'approved' ? approvedMark : pendingMark;
    const mark = { tone, label: `${t(`common.categories.${request.category}`)}, ${label}` };
    // A vacation is marked where it uses the balance; other leave also covers days off.
    const dates = request.category === 'vacation' ? request.countedDates : listDates(request);
    for (const date of dates) (marksByDate[date] ??= []).push(mark);
  }
  return { marksByDate, legend: [approvedMark, pendingMark, holidayMark] };
}
