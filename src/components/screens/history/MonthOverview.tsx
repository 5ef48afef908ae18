import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { describeMonthLeave } from '@/hooks/history/describeLeaveDays';
import type { MonthHistory } from '@/hooks/history/useMonthHistory';

import { WorkedBarChart } from './WorkedBarChart';
import { WorkedFigures } from './WorkedFigures';

export function MonthOverview({ summary, timesheet }: MonthHistory): ReactNode {
  const { t } = useTranslation();
  const { workedMinutes, scheduledToDateMinutes, nightMinutes, holidayMinutes } = summary.totals;
  return (
    <>
      <WorkedFigures {...summary.totals} />
      {workedMinutes + scheduledToDateMinutes > 0 && <WorkedBarChart summary={summary} />}
      <BadgeRow>
        {timesheet && <Badge tone="muted" icon="lock-closed-outline" label={t('history.closed')} />}
        {nightMinutes > 0 && (
          <Badge tone="info" icon="moon" label={t('history.night', { minutes: nightMinutes })} />
        )}
        {holidayMinutes > 0 && (
          <Badge tone="muted" label={t('history.onHolidays', { minutes: holidayMinutes })} />
        )}
        {describeMonthLeave(t, summary).map((label) => (
          <Badge key={label} tone="success" label={label} />
        ))}
      </BadgeRow>
    </>
  );
}
