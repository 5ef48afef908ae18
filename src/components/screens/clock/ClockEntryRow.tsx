import type { ClockEvent, RejectedClockEvent } from '@larkshift/domain/clock/clockEvent';
import { roundToMinutes } from '@larkshift/domain/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { describeLocation } from '@/hooks/clock/describeLocation';
import { describeViolation } from '@/hooks/feedback/describeError';
import { useFormatters } from '@/hooks/time/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import { spacing } from '@/styles/tokens';

import { EVENT_APPEARANCE } from './eventAppearance';

interface ClockEntryRowProps {
  event: ClockEvent | RejectedClockEvent;
  /** For a break_start: shows the whole break as one row. */
  breakEndAt?: number;
  isUnsent?: boolean;
}

export function ClockEntryRow({ event, breakEndAt, isUnsent }: ClockEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const { icon, tone } = EVENT_APPEARANCE[event.type];
  const isRejected = 'violation' in event;
  const isSuperseded = event.supersededBy !== null;

  const texts =
    breakEndAt === undefined
      ? {
          title: t(`clock.events.${event.type}`),
          subtitle: isRejected ? describeViolation(event.violation) : describeLocation(event),
          value: formatTime(event.at),
        }
      : {
          title: t('clock.break'),
          subtitle: formatDuration(roundToMinutes(breakEndAt - event.at)),
          value: formatTimeRange({ start: event.at, end: breakEndAt }),
        };
  const isSentOffline = !isRejected && !isUnsent && event.offlineQueued;

  return (
    <ListRow
      {...texts}
      titleColor={isSuperseded ? 'muted' : undefined}
      leading={<IconTile icon={icon} tone={isRejected || isSuperseded ? 'muted' : tone} />}
    >
      {(isRejected || isUnsent || isSentOffline) && (
        <View style={styles.badge}>
          {isRejected && <Badge tone="danger" label={t('clock.notAccepted')} />}
          {isUnsent && <Badge tone="warning" label={t('clock.waitingToSend')} />}
          {isSentOffline && <Badge tone="muted" label={t('clock.recordedOffline')} />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
