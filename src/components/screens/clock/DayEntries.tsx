import { calculateWorkedTime } from '@larkshift/domain/clock/calculateWorkedTime';
import type { ClockEvent } from '@larkshift/domain/clock/clockEvent';
import { roundToMinutes } from '@larkshift/domain/time/durations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import { useToday } from '@/hooks/time/useCurrentTime';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';

import { ClockEntryRow } from './ClockEntryRow';

/** Returns the latest entry first. A finished break is one entry. */
function listEntries(events: ClockEvent[]): { event: ClockEvent; breakEnd?: ClockEvent }[] {
  return events
    .map((event, index) => ({
      event,
      breakEnd: event.type === 'break_start' ? events[index + 1] : undefined,
    }))
    .filter(({ event }) => event.type !== 'break_end')
    .reverse();
}

interface DayEntriesProps {
  day: ClockDay;
  checksLocation: boolean;
}

export function DayEntries({ day, checksLocation }: DayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, events, unsentEvents, status } = day;
  const dayName = date === useToday() ? t('clock.today') : capitalizeText(formatDate(date, 'full'));
  const minutes = roundToMinutes(calculateWorkedTime(day).workedMs);
  const isFinished = status === 'off' && minutes > 0;

  return (
    <Section
      title={isFinished ? t('clock.dayTotal', { day: dayName, minutes }) : dayName}
      action={{ label: t('clock.history'), onPress: () => router.push('/history') }}
    >
      {events.length === 0 && (
        <ListRow
          leading={
            <IconTile icon={checksLocation ? 'location-outline' : 'time-outline'} tone="primary" />
          }
          title={t(status === 'unknown' ? 'clock.empty.unknownTitle' : 'clock.empty.title')}
          subtitle={t(checksLocation ? 'clock.empty.withLocation' : 'clock.empty.withoutLocation')}
        />
      )}
      {listEntries(events).map(({ event, breakEnd }) => (
        <ClockEntryRow
          key={event.id}
          event={event}
          breakEndAt={breakEnd?.at}
          isUnsent={unsentEvents.includes(breakEnd?.type === 'break_end' ? breakEnd : event)}
        />
      ))}
    </Section>
  );
}
