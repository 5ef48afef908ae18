import { credentialsSchema } from '@larkshift/domain/auth/credentials';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useServerMutation } from '@/hooks/queries/useServerMutation';
import { verifyPassword } from '@/services/account.service';

const passwordSchema = credentialsSchema.pick({ password: true });

export function PasswordUnlockForm({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const verification = useServerMutation(verifyPassword);
  const { control, handleSubmit } = useSchemaForm(passwordSchema, { password: '' });
  const submitForm = handleSubmit(({ password }) => {
    if (!verification.isPending) verification.mutate(password, { onSuccess: onUnlock });
  });
  return (
    <>
      <FormPasswordField control={control} name="password" onSubmitEditing={submitForm} />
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
