import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

const CARD_OVERLAP = 34;

/** Keeps the area blue while iOS bounces the content down. */
const OVERSCROLL_HEIGHT = 600;

export const HasBlueHeaderContext = createContext(false);

/** The part of a tab's blue header that lies behind the first card, and scrolls away with it. */
export function HeaderOverlap(): ReactNode {
  const styles = useStyles();
  return use(HasBlueHeaderContext) && <View style={styles.overlap} />;
}

const useStyles = createStyles((colors) => ({
  overlap: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: -spacing.lg,
    right: -spacing.lg,
    height: OVERSCROLL_HEIGHT + CARD_OVERLAP,
    backgroundColor: colors.headerEnd,
  },
}));
