import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderGradient } from '@/components/ui/HeaderGradient';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/styles/theme';
import { radius, spacing, SUBMIT_BUTTON_CLEARANCE } from '@/styles/tokens';
import { useIsShortScreen } from '@/styles/useIsShortScreen';

interface BrandedPageProps {
  subtitle: string;
  footnote: string;
  children: ReactNode;
}

export function BrandedPage({ subtitle, footnote, children }: BrandedPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <HeaderGradient
        style={[
          styles.header,
          { paddingTop: insets.top + (isShortScreen ? spacing.sm : spacing.xl) },
        ]}
      >
        <Logo size={isShortScreen ? 48 : 76} />
        <Text
          variant="header"
          color="onHeader"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {t('common.appName')}
        </Text>
        <Text color="onHeader" align="center" maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      </HeaderGradient>
      <View style={[styles.body, { paddingBottom: insets.bottom + spacing.xxl }]}>
        {children}
        <Text variant="detail" color="muted" align="center">
          {footnote}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: radius.sheet + spacing.xxl,
  },
  name: { marginTop: spacing.sm },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginTop: -radius.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
