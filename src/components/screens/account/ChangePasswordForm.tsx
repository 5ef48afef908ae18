import { passwordChangeSchema } from '@larkshift/domain/account/passwordChange';
import { ViolationError } from '@larkshift/domain/violations/violation';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { FormScreen } from '@/components/ui/FormScreen';
import { describeError } from '@/hooks/feedback/describeError';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useServerMutation } from '@/hooks/queries/useServerMutation';
import { changePassword } from '@/services/account.service';

import { PasswordRequirements } from './PasswordRequirements';

function isWrongPassword(error: unknown): boolean {
  return error instanceof ViolationError && error.violation.code === 'wrong_password';
}

export function ChangePasswordForm(): ReactNode {
  const { t } = useTranslation();
  const mutation = useServerMutation(changePassword);
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '', confirmation: '' },
  );
  const newPassword = useWatch({ control, name: 'newPassword' });

  const showFieldError = (error: unknown): void => {
    if (!isWrongPassword(error)) return;
    setError('currentPassword', { message: describeError(error) }, { shouldFocus: true });
  };
  const submitForm = handleSubmit((values) => {
    if (!mutation.isPending) mutation.mutate(values, { onError: showFieldError });
  });
  const fieldProps = { control, submitBehavior: 'submit' } as const;

  return (
    <FormScreen
      title={t('account.password.formTitle')}
      submitLabel={t('account.password.submit')}
      successMessage={t('account.password.changed')}
      isDirty={formState.isDirty}
      mutation={{ ...mutation, error: isWrongPassword(mutation.error) ? null : mutation.error }}
      onSubmit={submitForm}
    >
      <FormPasswordField
        {...fieldProps}
        name="currentPassword"
        label={t('account.password.current')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormPasswordField
        {...fieldProps}
        name="newPassword"
        label={t('account.password.new')}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordRequirements password={newPassword} />
      <FormPasswordField
        {...fieldProps}
        name="confirmation"
        label={t('account.password.confirmation')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
