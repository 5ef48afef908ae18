import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { DayEntries } from '@/hooks/history/useDayEntries';
import { useSession } from '@/hooks/session/useSession';

import { ClockEntryRow } from '../clock/ClockEntryRow';
import { CorrectionRow } from './CorrectionRow';

interface DayVersionsProps {
  entries: DayEntries;
  /** The date's corrections, oldest first. */
  corrections: EmployeeRequest[];
}

function renderEventRows(events: DayEntries['supersededEvents'], isUnsent = false): ReactNode[] {
  return events.map((event) => <ClockEntryRow key={event.id} event={event} isUnsent={isUnsent} />);
}

/** Everything ever recorded for one day: what counts first, then each earlier version. */
export function DayVersions({ entries, corrections }: DayVersionsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().company;
  const { countedEvents, rejectedEvents, supersededEvents, unsentEvents } = entries;
  const requests = corrections.filter(({ status }) => status !== 'cancelled').reverse();

  return (
    <>
      <Section title={t('history.day.entries')}>
        {renderEventRows(countedEvents)}
        {renderEventRows(unsentEvents, true)}
        {countedEvents.length + unsentEvents.length === 0 && (
          <ListRow title={t('history.day.noEntries')} titleColor="muted" />
        )}
      </Section>
      {rejectedEvents.length > 0 && (
        <Section title={t('history.day.notAccepted')} footer={t('history.day.notAcceptedFooter')}>
          {renderEventRows(rejectedEvents)}
        </Section>
      )}
      {requests.length > 0 && (
        <Section title={t('history.day.corrections')}>
          {requests.map((request) => (
            <CorrectionRow key={request.id} request={request} />
          ))}
        </Section>
      )}
      {requests.map(({ id, decidedAt }) => {
        const events = supersededEvents.filter((event) => event.supersededBy === id);
        if (events.length === 0 || decidedAt === null) return null;
        const date = getLocalDate(decidedAt, timezone);
        const isOriginal = !events.some((event) => 'source' in event && event.requestId !== null);
        const key = isOriginal ? 'history.day.originalReplaced' : 'history.day.correctionReplaced';
        return (
          <Section key={id} title={t(key, { date })}>
            {renderEventRows(events)}
          </Section>
        );
      })}
    </>
  );
}
