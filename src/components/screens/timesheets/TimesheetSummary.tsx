import { getDateMonth } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { MonthStepper } from '@/components/ui/PeriodStepper';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { combineQueryResults } from '@/hooks/queries/queryResult';
import { useSession } from '@/hooks/session/useSession';
import { useToday } from '@/hooks/time/useCurrentTime';
import type { MonthTimesheets } from '@/hooks/timesheets/useMonthTimesheets';

import { TimesheetFigures } from './TimesheetFigures';

interface TimesheetSummaryProps {
  timesheets: MonthTimesheets;
  onChangeMonth: (month: string) => void;
}

export function TimesheetSummary({
  timesheets: { month, period, totals, blockerList },
  onChangeMonth,
}: TimesheetSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isHr = useSession().employee.role === 'hr';
  const currentMonth = getDateMonth(useToday());
  const { status, data } = combineQueryResults({ totals, blockerList });
  return (
    <>
      <Card>
        <MonthStepper month={month} lastMonth={currentMonth} onChange={onChangeMonth} />
        {status === 'loading' && <SkeletonBlock height={98} />}
        {status === 'ready' && data && (
          <TimesheetFigures
            totals={data.totals}
            blockedCount={data.blockerList.blockedEmployeeIds.length}
          />
        )}
      </Card>
      {period.data?.status === 'closed' && (
        <Banner tone="success" icon="lock-closed-outline" message={t('timesheets.closed')} />
      )}
      {period.data?.status === 'closing' && (
        <Banner tone="warning" icon="hourglass-outline" message={t('timesheets.closing')} />
      )}
      {isHr && month >= currentMonth && (
        <Banner tone="muted" icon="time-outline" message={t('timesheets.close.notEnded')} />
      )}
    </>
  );
}
