import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Banner } from '../ui/Banner';

function Notice({ message: { message, type } }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.notice, { marginTop: insets.top + spacing.sm }]}>
      {type === 'success' ? (
        <Banner tone="success" icon="checkmark-circle" message={message} />
      ) : (
        <Banner tone="danger" icon="alert-circle" message={message} />
      )}
    </View>
  );
}

/** Displays what showSuccess and showError report. */
export function NoticeHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={Notice} />;
}

const useStyles = createStyles((colors) => ({
  notice: {
    marginHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: `0 6px 24px -8px ${colors.backdrop}`,
  },
}));
