import { filterHolidaysByCenter } from '@larkshift/domain/holidays/holiday';
import { haveCommonDate } from '@larkshift/domain/requests/dateRanges';
import {
  getDateMonth,
  getDateYear,
  getMonthRange,
  isDateInRange,
  listDates,
} from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import type { CalendarMark } from '@/components/ui/MonthCalendarDay';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHolidays } from '@/hooks/company/useCompanyRecords';
import { combineQueryResults, mapQueryResult } from '@/hooks/queries/queryResult';
import { useLeaveRequests } from '@/hooks/requests/useLeaveRequests';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';

import { AbsenceList } from './AbsenceList';

export function AbsenceCalendar(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { employee } = useSession();
  const [month, setMonth] = useState(getDateMonth(useToday()));
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const monthRange = getMonthRange(month);
  const listedRange = selectedDate
    ? { startDate: selectedDate, endDate: selectedDate }
    : monthRange;
  const result = combineQueryResults({
    requests: useLeaveRequests(employee, monthRange),
    holidays: mapQueryResult(useHolidays(getDateYear(month)), (holidays) =>
      filterHolidaysByCenter(holidays, employee.defaultCenterId),
    ),
  });

  const approvedMark: CalendarMark = { tone: 'success', label: t('requests.status.approved') };
  const pendingMark: CalendarMark = { tone: 'warning', label: t('requests.status.pending') };
  const holidayMark: CalendarMark = { tone: 'muted', label: t('requests.calendar.holiday') };
  const marksByDate: Record<string, CalendarMark[]> = {};
  for (const { date, name } of result.data?.holidays ?? []) {
    (marksByDate[date] ??= []).push({ ...holidayMark, label: name });
  }
  for (const request of result.data?.requests ?? []) {
    const { tone, label } = request.status === 'approved' ? approvedMark : pendingMark;
    const mark = { tone, label: `${t(`common.categories.${request.category}`)}, ${label}` };
    // A vacation is marked where it uses the balance; other leave also covers days off.
    const dates = request.category === 'vacation' ? request.countedDates : listDates(request);
    for (const date of dates) (marksByDate[date] ??= []).push(mark);
  }

  return (
    <>
      <Card>
        <MonthCalendar
          month={month}
          onChangeMonth={(nextMonth) => {
            setMonth(nextMonth);
            setSelectedDate(null);
          }}
          marksByDate={marksByDate}
          selectedDate={selectedDate}
          onSelectDate={(date) => setSelectedDate(date === selectedDate ? null : date)}
          legend={[approvedMark, pendingMark, holidayMark]}
        />
      </Card>
      <QueryView result={result} skeleton={<Skeleton rowCount={2} />}>
        {({ requests, holidays }) => (
          <AbsenceList
            requests={requests.filter((request) => haveCommonDate(request, listedRange))}
            holidays={holidays.filter(({ date }) => isDateInRange(date, listedRange))}
            emptyText={t(
              selectedDate ? 'requests.calendar.emptyDay' : 'requests.calendar.emptyMonth',
            )}
          />
        )}
      </QueryView>
      {selectedDate && !marksByDate[selectedDate] && (
        <Button
          variant="tinted"
          icon="add"
          label={t('requests.calendar.requestDay', { date: formatDate(selectedDate) })}
          onPress={() => router.push({ pathname: '/requests/new', params: { date: selectedDate } })}
        />
      )}
    </>
  );
}
