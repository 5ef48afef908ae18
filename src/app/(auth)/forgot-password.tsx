import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { PasswordResetForm } from '@/components/screens/auth/PasswordResetForm';
import { Screen } from '@/components/ui/Screen';
import { contentStyles } from '@/components/ui/ScrollContent';
import { SUBMIT_BUTTON_CLEARANCE } from '@/styles/tokens';

const paramsSchema = z.object({ email: z.string().catch('') });

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = paramsSchema.parse(useLocalSearchParams());
  return (
    <Screen title={t('auth.reset.title')} showsOfflineNotice={false}>
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.stack}
      >
        <PasswordResetForm initialEmail={email} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
