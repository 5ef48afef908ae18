import type { Employee } from '@larkshift/domain/employees/employee';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCorrectionLink } from '@/hooks/corrections/useCorrectionLink';
import { useDayEntries } from '@/hooks/history/useDayEntries';
import { useMonthHistory } from '@/hooks/history/useMonthHistory';
import { combineQueryResults } from '@/hooks/queries/queryResult';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { DayDetails } from './DayDetails';
import { DayOverview } from './DayOverview';
import { DayVersions } from './DayVersions';
import { ViewedPerson } from './ViewedPerson';

interface DayHistoryViewProps {
  employee: Employee;
  date: string;
}

export function DayHistoryView({ employee, date }: DayHistoryViewProps): ReactNode {
  const { formatDate } = useFormatters();
  const correctionLink = useCorrectionLink(employee);
  const monthResult = useMonthHistory(employee, getDateMonth(date));
  const result = combineQueryResults({
    month: monthResult,
    entries: useDayEntries(employee, date),
  });

  const { summary, timesheet = null, corrections = [] } = monthResult.data ?? {};
  const day = summary?.days.find((candidate) => candidate.date === date);
  const canCorrect = summary && !timesheet && !day?.flags.includes('pending_correction');

  return (
    <Screen
      title={capitalizeText(formatDate(date, 'full'))}
      footer={
        canCorrect &&
        correctionLink && (
          <Button label={correctionLink.label} onPress={() => correctionLink.openForm(date)} />
        )
      }
    >
      <ScrollContent>
        <ViewedPerson employee={employee} />
        {day && <DayOverview day={day} isClosed={timesheet !== null} />}
        <QueryView result={result} skeleton={<Skeleton rowCount={4} />}>
          {({ entries }) => (
            <>
              <DayVersions
                entries={entries}
                corrections={corrections.filter((request) => request.startDate === date)}
              />
              {day && <DayDetails day={day} timesheet={timesheet} shifts={entries.shifts} />}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
