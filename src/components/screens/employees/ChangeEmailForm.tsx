import { changeEmployeeEmailContract } from '@larkshift/domain/employees/contracts';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useServerMutation } from '@/hooks/queries/useServerMutation';
import { changeEmployeeEmail } from '@/services/invites.service';

import { EMAIL_INPUT_PROPS } from '../auth/emailInputProps';

export function ChangeEmailForm({ employee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  const change = useServerMutation(changeEmployeeEmail);
  const { control, handleSubmit, formState } = useSchemaForm(changeEmployeeEmailContract.input, {
    employeeId: employee.id,
    email: employee.email,
  });
  return (
    <FormScreen
      title={t('employees.changeEmail.title')}
      submitLabel={t('common.save')}
      onSubmit={handleSubmit((values) => change.mutate(values))}
      isSubmitDisabled={!formState.isDirty}
      isDirty={formState.isDirty}
      mutation={change}
      successMessage={t(
        change.data?.isMailSent ? 'employees.changeEmail.saved' : 'employees.form.mailFailed',
      )}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('employees.fields.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <Banner
        tone="warning"
        icon="key-outline"
        message={t('employees.changeEmail.notice', { name: employee.fullName })}
      />
    </FormScreen>
  );
}
