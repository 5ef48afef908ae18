import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

/** The buttons below the scrolling content of a screen, a form or a sheet. */
export function PinnedFooter({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().footer, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.switchTrack,
    backgroundColor: colors.background,
  },
}));
