import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/styles/theme';
import { CARD_SHADOW, radius, spacing } from '@/styles/tokens';

/** One line each, so that the card's height does not depend on the value. */
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface SelectionCardProps {
  label: string;
  value: string;
  /** Omit it for a read-only card. */
  onPress?: () => void;
}

export function SelectionCard({ label, value, onPress }: SelectionCardProps): ReactNode {
  const styles = useStyles();
  const accessibilityLabel = `${label}, ${value}`;
  const texts = (
    <View style={styles.texts}>
      <Text variant="detail" color="muted" {...LINE_PROPS}>
        {label}
      </Text>
      <Text variant="bodyStrong" adjustsFontSizeToFit minimumFontScale={0.8} {...LINE_PROPS}>
        {value}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.card}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.card}>
      {texts}
      <Icon name="chevron-down" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '34%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
