import type { Employee } from '@larkshift/domain/employees/employee';
import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { MonthStepper } from '@/components/ui/PeriodStepper';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useEmployeeUnsentEvents } from '@/hooks/history/useEmployeeUnsentEvents';
import { useMonthHistory } from '@/hooks/history/useMonthHistory';
import { useOpenDay } from '@/hooks/history/useOpenDay';
import { mapQueryResult } from '@/hooks/queries/queryResult';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';

import { DayRow } from './DayRow';
import { groupDaysByWeek } from './groupDaysByWeek';
import { HistoryActions } from './HistoryActions';
import { MonthOverview } from './MonthOverview';
import { ViewedPerson } from './ViewedPerson';

const OVERVIEW_HEIGHT = 136;

interface MonthHistoryViewProps {
  employee: Employee;
  initialMonth: string;
}

export function MonthHistoryView({ employee, initialMonth }: MonthHistoryViewProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(initialMonth);
  const result = useMonthHistory(employee, month);
  const history = result.status === 'ready' ? result.data : undefined;
  const unsentCount = useEmployeeUnsentEvents(employee).filter(
    (event) => getDateMonth(event.workDate) === month,
  ).length;
  const openDay = useOpenDay(employee, Boolean(history?.timesheet));

  const header = (
    <>
      <ViewedPerson employee={employee} />
      <Card>
        <MonthStepper month={month} lastMonth={getDateMonth(today)} onChange={setMonth} />
        {history && <MonthOverview {...history} />}
        {result.status === 'loading' && <SkeletonBlock height={OVERVIEW_HEIGHT} />}
      </Card>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('history.unsent', { count: unsentCount })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('history.title')}
      action={history && <HistoryActions employee={employee} history={history} today={today} />}
    >
      <GroupedList
        result={mapQueryResult(result, ({ summary }) =>
          groupDaysByWeek(summary, today, formatters),
        )}
        header={header}
        getKey={(day) => day.date}
        renderRow={(day) => (
          <DayRow
            day={day}
            timezone={history?.summary.timezone}
            isToday={day.date === today}
            onPress={() => openDay(day)}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('history.empty.title', { month })}
            message={t('history.empty.message')}
          />
        }
      />
    </Screen>
  );
}
