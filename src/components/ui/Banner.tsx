import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeError } from '@/hooks/feedback/describeError';
import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** An action, shown after the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, message, children }: BannerProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} color={tone} />
      <Text color={tone} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Shows and announces an error in the user's words. Renders nothing without one. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const message = error ? describeError(error) : null;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message && <Banner tone="danger" icon="alert-circle-outline" message={message} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
