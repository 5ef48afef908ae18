import { listCorrectionEvents } from '@larkshift/domain/corrections/listCorrectionEvents';
import { listReplacedEvents } from '@larkshift/domain/corrections/planCorrection';
import { summarizeEvents } from '@larkshift/domain/corrections/summarizeEvents';
import type { EmployeeRequest } from '@larkshift/domain/requests/employeeRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { buildDayEventsQuery } from '@/services/history.service';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { DayVersionSummary } from './DayVersionSummary';

/** For an approved correction, "recorded" is the version that it replaced. */
export function CorrectionComparison({ request }: { request: EmployeeRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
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
    <View style={[styles.box, !isStacked && styles.row]}>
      <View style={!isStacked && styles.side}>
        {recordedEvents && (
          <DayVersionSummary
            kind="recorded"
            date={date}
            summary={summarizeEvents(recordedEvents)}
          />
        )}
        {!recordedEvents && status === 'loading' && <SkeletonBlock height={36} />}
        {!recordedEvents && status !== 'loading' && (
          <Text variant="detail" color="muted">
            {t('corrections.comparison.unavailable')}
          </Text>
        )}
      </View>
      <Icon name={isStacked ? 'arrow-down' : 'arrow-forward'} size={18} />
      <View style={!isStacked && styles.side}>
        <DayVersionSummary
          kind="requested"
          align={isStacked ? undefined : 'right'}
          date={date}
          summary={summarizeEvents(requestedEvents)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
}));
