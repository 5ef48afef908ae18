import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { ClockDay } from '@/hooks/clock/useClockDay';
import { type OwnClockProblem, useClockProblems } from '@/hooks/clock/useClockProblems';
import { useFormatters } from '@/hooks/time/useFormatters';
import { capitalizeText } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';

import { ClockEntryRow } from './ClockEntryRow';

function ProblemSection({ problem }: { problem: OwnClockProblem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, expiredSessionStart, rejectedEvents, hasPendingCorrection } = problem;
  return (
    <Section title={capitalizeText(formatDate(date, 'full'))}>
      {expiredSessionStart !== null && (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          title={t('clock.problems.missingClockOut')}
          subtitle={t('clock.problems.missingClockOutDetail', {
            time: formatTime(expiredSessionStart),
          })}
        />
      )}
      {rejectedEvents.map((event) => (
        <ClockEntryRow key={event.id} event={event} />
      ))}
      {hasPendingCorrection ? (
        <ListRow
          leading={<IconTile icon="hourglass-outline" tone="warning" />}
          title={t('clock.problems.pending')}
        />
      ) : (
        <Button
          variant="tinted"
          label={t('clock.problems.correct')}
          accessibilityLabel={t('clock.problems.correctLabel', { date })}
          style={styles.button}
          onPress={() => router.push(`/corrections/new?date=${date}`)}
        />
      )}
    </Section>
  );
}

/** The days with a missing clock-out or with entries that the server did not accept. */
export function ClockProblems({ day }: { day: ClockDay }): ReactNode {
  return useClockProblems(day).map((problem) => (
    <ProblemSection key={problem.date} problem={problem} />
  ));
}

const styles = StyleSheet.create({ button: { margin: spacing.md } });
