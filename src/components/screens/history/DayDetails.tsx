import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import type { Shift } from '@larkshift/domain/shifts/shift';
import type { Timesheet } from '@larkshift/domain/timesheets/timesheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { useActivities, useCenters } from '@/hooks/company/useCompanyRecords';
import { describeDayLeave } from '@/hooks/history/describeLeaveDays';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';

interface DayDetailsProps {
  day: DaySummary;
  timesheet: Timesheet | null;
  shifts: Shift[];
}

/** A closed month keeps the names that it was closed with. */
function joinNames(
  ids: string[],
  storedNames: Record<string, string> | undefined,
  records: { id: string; name: string }[] = [],
): string {
  return ids
    .flatMap((id) => storedNames?.[id] ?? records.find((record) => record.id === id)?.name ?? [])
    .join(', ');
}

export function DayDetails({ day, timesheet, shifts }: DayDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { data: centers } = useCenters();
  const { data: activities } = useActivities();
  const formatMinutes = (minutes: number): string => (minutes > 0 ? formatDuration(minutes) : '');
  const details = [
    [t('history.day.shift'), shifts.map(formatTimeRange).join('\n') || t('common.none')],
    [t('history.day.breaks'), formatMinutes(day.breakMinutes)],
    [t('history.day.night'), formatMinutes(day.nightMinutes)],
    [t('history.holiday'), day.holidayName ?? ''],
    [t('history.day.leave'), describeDayLeave(t, day).join('\n')],
    [t('history.day.center'), joinNames(day.centerIds, timesheet?.centerNames, centers)],
    [t('history.day.activity'), joinNames(day.activityIds, timesheet?.activityNames, activities)],
  ] as const;
  return (
    <Section title={t('history.day.details')}>
      {details.map(
        ([label, value]) => value !== '' && <FieldRow key={label} label={label} value={value} />,
      )}
    </Section>
  );
}
