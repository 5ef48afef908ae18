import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { EmployeeForm } from '@/hooks/employees/useEmployeeForm';

import { EMAIL_INPUT_PROPS } from '../auth/emailInputProps';

interface EmployeeIdentityFieldsProps {
  form: EmployeeForm;
  showsEmail?: boolean;
}

export function EmployeeIdentityFields({
  form: { control, setFocus },
  showsEmail = false,
}: EmployeeIdentityFieldsProps): ReactNode {
  const { t } = useTranslation();
  // The fields describe someone else, so the phone must not offer its owner's details.
  const fieldProps = { control, autoComplete: 'off', returnKeyType: 'next' } as const;
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="fullName"
        label={t('employees.fields.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => setFocus(showsEmail ? 'email' : 'employeeNo')}
      />
      {showsEmail && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          {...fieldProps}
          name="email"
          label={t('employees.fields.email')}
          hint={t('employees.form.emailHint')}
          onSubmitEditing={() => setFocus('employeeNo')}
        />
      )}
      <FormTextField
        {...fieldProps}
        name="employeeNo"
        label={t('employees.fields.employeeNo')}
        hint={t('employees.form.employeeNoHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('position')}
      />
      <FormTextField
        {...fieldProps}
        name="position"
        label={t('employees.fields.position')}
        placeholder={t('employees.form.optional')}
        onSubmitEditing={() => setFocus('department')}
      />
      <FormTextField
        {...fieldProps}
        name="department"
        label={t('employees.fields.department')}
        placeholder={t('employees.form.optional')}
        returnKeyType="done"
      />
    </>
  );
}
