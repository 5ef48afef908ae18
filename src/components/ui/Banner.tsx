import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeError } from '@/hooks/feedback/describeError';
import { OfflineError } from '@/services/networkErrors';
import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';
import { useIsLargeText } from '@/styles/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** The next step, shown under the message. */
  advice?: string;
  isCompact?: boolean;
  /** An action, shown after the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  message,
  advice,
  isCompact,
  children,
}: BannerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.banner,
        isCompact && styles.compact,
        { backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'detail' : 'body'} color={tone}>
          {message}
        </Text>
        {advice !== undefined && (
          <Text variant="detail" color={tone}>
            {advice}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedAction}>{children}</View>}
      </View>
      {!isLargeText && children}
    </View>
  );
}

/** Shows and announces an error in the user's words. Renders nothing without one. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const message = error ? describeError(error) : null;
  const advice = error instanceof OfflineError ? t('common.offline.advice') : undefined;
  const announcement = [message, advice].filter(Boolean).join('. ');
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  if (!message) return null;
  return <Banner tone="danger" icon="alert-circle-outline" message={message} advice={advice} />;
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
  compact: { paddingVertical: spacing.sm },
  texts: { flex: 1 },
  stackedAction: { alignItems: 'flex-start' },
});
