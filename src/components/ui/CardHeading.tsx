import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Text } from './Text';

interface CardHeadingProps {
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  badge: ReactNode;
}

/** The badge wraps below the texts when they need the whole width, as a long name does. */
export function CardHeading({ leading, title, subtitle, badge }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="title">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="detail" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
});
