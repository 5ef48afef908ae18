import { passwordResetSchema } from '@larkshift/domain/auth/credentials';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePasswordReset } from '@/hooks/session/usePasswordReset';

import { EMAIL_INPUT_PROPS } from './emailInputProps';

export function PasswordResetForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, { email: initialEmail });
  const passwordReset = usePasswordReset();
  const submitForm = handleSubmit(({ email }) => {
    if (!passwordReset.isPending) passwordReset.mutate(email);
  });
  // A screen opened by a link has no sign-in screen beneath it, and so no back button.
  const backAction = {
    label: t('auth.reset.backToSignIn'),
    onPress: () => router.dismissTo('/sign-in'),
  };

  if (passwordReset.isSuccess) {
    return (
      <EmptyState
        icon="mail-open-outline"
        tone="success"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage', { email: passwordReset.variables })}
        action={backAction}
      />
    );
  }
  return (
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
      <Button variant="plain" {...backAction} />
    </>
  );
}
