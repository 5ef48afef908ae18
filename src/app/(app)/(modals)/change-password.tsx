import { passwordChangeSchema } from '@larkshift/domain/account/passwordChange';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordRequirements } from '@/components/screens/account/PasswordRequirements';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { usePasswordChange } from '@/hooks/account/usePasswordMutations';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const passwordChange = usePasswordChange();
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
    confirmation: '',
  });
  const newPassword = useWatch({ control, name: 'newPassword' });
  const submitForm = handleSubmit((values) => {
    if (!passwordChange.isPending) passwordChange.mutate(values);
  });
  const fieldProps = { control, isPassword: true, submitBehavior: 'submit' } as const;

  return (
    <FormScreen
      title={t('account.password.title')}
      submitLabel={t('account.password.submit')}
      successMessage={t('account.password.changed')}
      isDirty={formState.isDirty}
      mutation={passwordChange}
      onSubmit={submitForm}
    >
      <FormTextField
        {...fieldProps}
        name="currentPassword"
        label={t('account.password.current')}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        {...fieldProps}
        name="newPassword"
        label={t('account.password.new')}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <PasswordRequirements password={newPassword} />
      <FormTextField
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
