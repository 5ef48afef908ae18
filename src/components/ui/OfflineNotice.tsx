import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createStyles } from '@/styles/theme';
import { spacing } from '@/styles/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="detail" color="warning" maxFontSizeMultiplier={1.4} style={styles.message}>
        {t('common.offline.savedCopy')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSoft,
  },
  message: { flexShrink: 1 },
}));
