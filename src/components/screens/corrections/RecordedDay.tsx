import { sortClockEvents } from '@larkshift/domain/clock/workSessions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { CorrectionDay } from '@/hooks/corrections/useCorrectionDay';
import { useFormatters } from '@/hooks/time/useFormatters';

import { ClockEntryRow } from '../clock/ClockEntryRow';

interface RecordedDayProps {
  employeeId: string;
  date: string;
  day: CorrectionDay;
  /** The clock-out is still to come, so it is not reported as missing. */
  hasOpenSession: boolean;
}

export function RecordedDay({
  employeeId,
  date,
  day,
  hasOpenSession,
}: RecordedDayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { countedEvents, rejectedEvents, unsentEvents, shifts, correctionCount } = day;
  const events = sortClockEvents([...countedEvents, ...rejectedEvents, ...unsentEvents]);
  const isEmpty = events.length === 0;
  const lacksClockOut =
    events.at(-1)?.type !== 'out' && !hasOpenSession && unsentEvents.length === 0;
  const shiftText =
    shifts.length > 0
      ? t('corrections.shift', { times: shifts.map(formatTimeRange).join(', ') })
      : t('shifts.noShift');
  // The day replaces the form, because iOS gives no back button to a screen pushed over a modal.
  const openDay = (): void =>
    router.dismissTo({ pathname: '/history/[date]', params: { date, employeeId } });

  return (
    <Section
      title={t('corrections.recordedOn', { day: formatDate(date, 'full') })}
      action={{ label: t('history.day.details'), onPress: openDay }}
    >
      {events.map((event) => (
        <ClockEntryRow
          key={event.id}
          event={event}
          isUnsent={unsentEvents.some(({ id }) => id === event.id)}
        />
      ))}
      {lacksClockOut && (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone={isEmpty ? 'muted' : 'danger'} />}
          title={t(isEmpty ? 'history.flags.no_entries' : 'history.flags.missing_clock_out')}
          subtitle={shiftText}
        />
      )}
      {correctionCount > 0 && (
        <ListRow
          leading={<IconTile icon="create-outline" tone="info" />}
          title={t('corrections.earlier', { count: correctionCount })}
          subtitle={t('corrections.earlierHint')}
          onPress={openDay}
        />
      )}
    </Section>
  );
}
