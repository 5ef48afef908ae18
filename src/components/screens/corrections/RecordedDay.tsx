import { sortClockEvents } from '@larkshift/domain/clock/workSessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { CorrectionDay } from '@/hooks/corrections/useCorrectionDay';
import { useFormatters } from '@/hooks/time/useFormatters';

import { ClockEntryRow } from '../clock/ClockEntryRow';

export function RecordedDay({ date, day }: { date: string; day: CorrectionDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const events = sortClockEvents([...day.countedEvents, ...day.rejectedEvents]);
  const isEmpty = events.length === 0;
  const shiftText =
    day.shifts.length > 0
      ? t('corrections.shift', { times: day.shifts.map(formatTimeRange).join(', ') })
      : t('corrections.noShift');

  return (
    <Section title={t('corrections.recordedOn', { day: formatDate(date, 'full') })}>
      {events.map((event) => (
        <ClockEntryRow key={event.id} event={event} />
      ))}
      {events.at(-1)?.type !== 'out' && (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone={isEmpty ? 'muted' : 'danger'} />}
          title={t(isEmpty ? 'history.flags.no_entries' : 'history.flags.missing_clock_out')}
          subtitle={shiftText}
        />
      )}
    </Section>
  );
}
