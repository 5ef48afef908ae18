import { credentialsSchema } from '@larkshift/domain/auth/credentials';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { usePasswordVerification } from '@/hooks/account/usePasswordMutations';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';

const passwordSchema = credentialsSchema.pick({ password: true });

export function PasswordUnlockForm({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const verification = usePasswordVerification();
  const { control, handleSubmit } = useSchemaForm(passwordSchema, { password: '' });
  const submitForm = handleSubmit(({ password }) => {
    if (!verification.isPending) verification.mutate(password, { onSuccess: onUnlock });
  });
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={verification.error} />
      <Button
        label={t('account.lock.unlockWithPassword')}
        variant="tinted"
        isLoading={verification.isPending}
        onPress={submitForm}
      />
    </>
  );
}
