import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { radius, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} size={38} color={tone} />
      </View>
      <Text variant="button" align="center" role="heading">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </View>
  );
}

export function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="muted"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 48 },
  disc: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  action: { marginTop: spacing.sm },
});
