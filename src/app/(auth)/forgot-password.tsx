import { passwordResetSchema } from '@larkshift/domain/auth/credentials';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '@/components/screens/auth/SignInForm';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePasswordReset } from '@/hooks/session/usePasswordReset';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, { email });
  const passwordReset = usePasswordReset();
  const submitForm = handleSubmit((values) => passwordReset.mutate(values.email));

  return (
    <Screen title={t('auth.reset.title')} showsOfflineNotice={false}>
      <ScrollContent>
        {passwordReset.isSuccess ? (
          <EmptyState
            icon="mail-open-outline"
            tone="success"
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sentMessage', { email: passwordReset.variables })}
            action={{
              label: t('auth.reset.backToSignIn'),
              onPress: () => router.dismissTo('/sign-in'),
            }}
          />
        ) : (
          <>
            <Text color="muted">{t('auth.reset.explanation')}</Text>
            <FormTextField
              control={control}
              name="email"
              label={t('auth.email')}
              {...EMAIL_INPUT_PROPS}
              returnKeyType="send"
              onSubmitEditing={submitForm}
            />
            <ErrorBanner error={passwordReset.error} />
            <Button
              label={t('auth.reset.send')}
              onPress={submitForm}
              isLoading={passwordReset.isPending}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
