import type { TimelineEntry } from '@larkshift/domain/messages/buildTimeline';
import { getThreadSide } from '@larkshift/domain/messages/threadSides';
import { getLocalDate } from '@larkshift/domain/time/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/session/useSession';
import { useFormatters } from '@/hooks/time/useFormatters';
import { spacing } from '@/styles/tokens';

import { AttachmentRow } from '../files/AttachmentRow';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  entry: TimelineEntry;
  dateLabel: string;
}

export function MessageRow({ entry, dateLabel }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { employee: viewer, company } = useSession();
  const { formatDate, formatTime } = useFormatters();
  const { message, date, isFirstOfDate, isLastOfGroup } = entry;
  const isOutgoing = message.fromRole === getThreadSide(message.employeeId, viewer.id);

  function describeDelivery(): string {
    if (message.readAt === null) return t('messages.sent');
    const readDate = getLocalDate(message.readAt, company.timezone);
    const time = readDate === date ? formatTime(message.readAt) : formatDate(readDate);
    return t('messages.read', { time });
  }

  // The title already names the employee, but several people can write for HR.
  const showsSender = message.fromRole === 'hr' && message.senderId !== viewer.id;
  const captionParts = [
    showsSender && message.senderName,
    formatTime(message.sentAt),
    isOutgoing && describeDelivery(),
  ];
  return (
    <View>
      {isFirstOfDate && (
        <Text
          variant="detailStrong"
          color="muted"
          align="center"
          role="heading"
          style={styles.date}
        >
          {dateLabel}
        </Text>
      )}
      <MessageBubble
        body={message.body}
        isOutgoing={isOutgoing}
        attachment={message.attachmentUrl !== null && <AttachmentRow record={message} />}
        caption={isLastOfGroup ? captionParts.filter(Boolean).join(' · ') : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({ date: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
