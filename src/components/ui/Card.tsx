import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/styles/theme';
import { CARD_SHADOW, radius, spacing } from '@/styles/tokens';

/** A padded surface for free-form content. Use Section for a group of rows. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
