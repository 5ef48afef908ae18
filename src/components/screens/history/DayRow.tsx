import type { DaySummary } from '@larkshift/domain/history/monthSummary';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeDayLeave } from '@/hooks/history/describeLeaveDays';
import { type DayTimeFormatter, useDayTimeFormatter } from '@/hooks/history/useDayTimeFormatter';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';

import { DayFlagBadge } from './DayFlagBadge';

function describeTitle(t: TFunction, day: DaySummary, formatDayTime: DayTimeFormatter): string {
  if (day.start !== null) {
    const missingEnd = t(day.hasOpenSession ? 'history.openEnd' : 'history.noEnd');
    const end = day.end === null ? missingEnd : formatDayTime(day.end, day.date);
    return `${formatDayTime(day.start, day.date)} – ${end}`;
  }
  if (day.holidayName !== null) return day.holidayName;
  if (day.leave.length > 0) return describeDayLeave(t, day).join(' · ');
  const isAhead = day.scheduledToDateMinutes < day.scheduledMinutes;
  return t(isAhead ? 'history.notStarted' : 'history.notWorked');
}

function listDetails(t: TFunction, day: DaySummary): string[] {
  if (day.start === null) {
    const minutes = day.scheduledMinutes;
    return minutes > 0 ? [t('history.scheduled', { minutes })] : [];
  }
  return [
    ...(day.sessionCount > 1 ? [t('history.sessionCount', { count: day.sessionCount })] : []),
    ...(day.breakMinutes > 0 ? [t('history.break', { minutes: day.breakMinutes })] : []),
    ...describeDayLeave(t, day),
  ];
}

interface DayRowProps {
  day: DaySummary;
  timezone: string | undefined;
  isToday: boolean;
  onPress: () => void;
}

export function DayRow({ day, timezone, isToday, onPress }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = describeTitle(t, day, useDayTimeFormatter(timezone));
  const details = listDetails(t, day);
  const hasEntries = day.start !== null;
  // workedMinutes excludes the open interval, so it would understate a day that is in progress.
  const total = day.hasOpenSession ? t('history.inProgress') : formatDuration(day.workedMinutes);
  const holidayLabel = day.holidayName !== null && t('history.holiday');
  const holidayBadge = holidayLabel && <Badge tone="muted" label={holidayLabel} />;
  const flagLabels = day.flags.map((flag) => t(`history.flags.${flag}`));
  const labelParts = [
    formatDate(day.date, 'full'),
    title,
    hasEntries && total,
    ...details,
    holidayLabel,
  ];

  return (
    <ListRow
      leading={<DateTile date={day.date} isToday={isToday} />}
      title={title}
      titleColor={hasEntries ? 'text' : 'muted'}
      trailing={
        hasEntries ? (
          <Text variant="bodyStrong" color={day.hasOpenSession ? 'success' : 'text'} tabular>
            {total}
          </Text>
        ) : (
          holidayBadge
        )
      }
      accessibilityLabel={[...labelParts, ...flagLabels].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <BadgeRow>
        {details.length > 0 && (
          <Text variant="detail" color="muted">
            {details.join(' · ')}
          </Text>
        )}
        {hasEntries && holidayBadge}
        {day.flags.map((flag) => (
          <DayFlagBadge key={flag} flag={flag} />
        ))}
      </BadgeRow>
    </ListRow>
  );
}
