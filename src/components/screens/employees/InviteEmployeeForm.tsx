import { DEFAULT_EMPLOYEE_DETAILS } from '@larkshift/domain/employees/employeeDetails';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { useCenterOptions } from '@/hooks/company/useCenterOptions';
import { omitFieldError, showFieldError, useEmployeeForm } from '@/hooks/employees/useEmployeeForm';
import { useServerMutation } from '@/hooks/queries/useServerMutation';
import { inviteEmployee } from '@/services/invites.service';

import { EmployeeIdentityFields } from './EmployeeIdentityFields';
import { EmployeeLeaveFields } from './EmployeeLeaveFields';
import { EmployeeTeamFields } from './EmployeeTeamFields';

export function InviteEmployeeForm(): ReactNode {
  const { t } = useTranslation();
  const [inviteId] = useState(randomUUID);
  const [firstCenter, secondCenter] = useCenterOptions();
  const invite = useServerMutation(inviteEmployee);
  const form = useEmployeeForm({
    ...DEFAULT_EMPLOYEE_DETAILS,
    fullName: '',
    email: '',
    employeeNo: '',
    defaultCenterId: firstCenter && !secondCenter ? firstCenter.value : null,
  });

  return (
    <FormScreen
      title={t('employees.invite')}
      submitLabel={t('employees.form.send')}
      onSubmit={form.handleSubmit((invitee) =>
        invite.mutate(
          { ...invitee, inviteId },
          { onError: (error) => showFieldError(form, error) },
        ),
      )}
      isDirty={form.formState.isDirty}
      mutation={omitFieldError(invite)}
      successMessage={t(
        invite.data?.isMailSent ? 'employees.form.sent' : 'employees.form.mailFailed',
      )}
    >
      <EmployeeIdentityFields form={form} showsEmail />
      <EmployeeTeamFields form={form} />
      <EmployeeLeaveFields form={form} />
    </FormScreen>
  );
}
