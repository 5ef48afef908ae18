import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

interface MessageBubbleProps {
  body: string;
  /** True for the viewer's side of the thread. */
  isOutgoing: boolean;
  /** The attachment's row. */
  attachment: ReactNode;
  caption: string | null;
}

export function MessageBubble({
  body,
  isOutgoing,
  attachment,
  caption,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View
        style={[
          styles.bubble,
          isOutgoing && styles.outgoingBubble,
          Boolean(attachment) && styles.fullWidth,
        ]}
      >
        {body !== '' && (
          <Text
            variant="label"
            color={isOutgoing ? 'onFill' : 'text'}
            selectable
            style={styles.body}
          >
            {body}
          </Text>
        )}
        {attachment && (
          <View style={[styles.attachment, isOutgoing && styles.outgoingAttachment]}>
            {attachment}
          </View>
        )}
      </View>
      {caption !== null && (
        <Text variant="detail" color="muted" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  message: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  outgoingMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    padding: spacing.xs,
    borderRadius: radius.card + 2,
    backgroundColor: colors.surface,
  },
  outgoingBubble: { backgroundColor: colors.primary },
  fullWidth: { width: '82%' },
  body: { paddingHorizontal: 10, paddingVertical: 6 },
  attachment: {
    overflow: 'hidden',
    margin: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.mutedSoft,
  },
  outgoingAttachment: { backgroundColor: colors.surface },
  caption: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
