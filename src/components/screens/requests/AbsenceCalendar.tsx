import { filterHolidaysByEmployee } from '@larkshift/domain/holidays/filterHolidaysByEmployee';
import { haveCommonDate } from '@larkshift/domain/requests/dateRanges';
import {
  getDateMonth,
  getDateYear,
  getMonthRange,
  isDateInRange,
} from '@larkshift/domain/time/calendarDates';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useHolidays } from '@/hooks/company/useCompanyRecords';
import { combineQueryResults, mapQueryResult } from '@/hooks/queries/queryResult';
import { useLeaveRequests } from '@/hooks/requests/useLeaveRequests';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';

import { AbsenceList } from './AbsenceList';
import { buildAbsenceMarks } from './buildAbsenceMarks';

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
      filterHolidaysByEmployee(holidays, employee),
    ),
  });
  const { marksByDate, legend } = buildAbsenceMarks(t, result.data);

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
          legend={legend}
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
