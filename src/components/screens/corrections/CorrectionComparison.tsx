import { listCorrectionEvents } from '@larkshift/domain/corrections/listCorrectionEvents';
import { listReplacedEvents } from '@larkshift/domain/corrections/planCorrection';
import { type EventSummary, summarizeEvents } from '@larkshift/domain/corrections/summarizeEvents';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useDayTimeFormatter } from '@/hooks/history/useDayTimeFormatter';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { formatDuration } from '@/i18n/formatters';
import { buildDayEventsQuery } from '@/services/history.service';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface VersionProps {
  kind: 'recorded' | 'requested';
  date: string;
  summary: EventSummary;
}

function Version({ kind, date, summary }: VersionProps): ReactNode {
  const { t } = useTranslation();
  const formatDayTime = useDayTimeFormatter();
  const { start, end, workedMinutes, breakMinutes } = summary;
  const isRequested = kind === 'requested';
  const align = isRequested ? 'right' : undefined;
  const endText = end === null ? t('history.noEnd') : formatDayTime(end, date);
  const emptyText = t(isRequested ? 'corrections.didNotWork' : 'history.flags.no_entries');
  return (
    <View accessible>
      <Text variant="detail" color="muted" align={align}>
        {t(`corrections.comparison.${kind}`)}
        {workedMinutes > 0 && ` · ${formatDuration(workedMinutes)}`}
      </Text>
      <Text variant="bodyStrong" color={isRequested ? 'text' : 'muted'} align={align} tabular>
        {start === null ? emptyText : `${formatDayTime(start, date)} – ${endText}`}
      </Text>
      {breakMinutes > 0 && (
        <Text variant="detail" color="muted" align={align}>
          {t('history.break', { minutes: breakMinutes })}
        </Text>
      )}
    </View>
  );
}

/** For an approved correction, "recorded" is the version that it replaced. */
export function CorrectionComparison({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, employeeId, companyId, startDate: date, correction, createdAt } = request;
  const { data: events, status } = useLiveQuery(
    buildDayEventsQuery('clockEvents', { id: employeeId, companyId }, date),
  );
  const recordedEvents =
    request.status === 'approved'
      ? events?.filter((event) => event.supersededBy === id)
      : events && listReplacedEvents(events, createdAt);
  const requestedEvents = correction ? listCorrectionEvents(correction) : [];

  return (
    <View style={styles.box}>
      <View style={styles.side}>
        {recordedEvents && (
          <Version kind="recorded" date={date} summary={summarizeEvents(recordedEvents)} />
        )}
        {!recordedEvents && status === 'loading' && <SkeletonBlock height={36} />}
        {!recordedEvents && status !== 'loading' && (
          <Text variant="detail" color="muted">
            {t('corrections.comparison.unavailable')}
          </Text>
        )}
      </View>
      <Icon name="arrow-forward" size={18} />
      <View style={styles.side}>
        <Version kind="requested" date={date} summary={summarizeEvents(requestedEvents)} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  side: { flex: 1 },
}));
