import { changesLeaveCount } from '@larkshift/domain/employees/applyEmployeeChanges';
import { updateEmployeeContract } from '@larkshift/domain/employees/contracts';
import { type Employee, MANAGER_ROLES } from '@larkshift/domain/employees/employee';
import { selectChangedDetails } from '@larkshift/domain/employees/employeeForm';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FormScreen } from '@/components/ui/FormScreen';
import { omitFieldError, showFieldError, useEmployeeForm } from '@/hooks/employees/useEmployeeForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';

import { EmployeeIdentityFields } from './EmployeeIdentityFields';
import { EmployeeLeaveFields } from './EmployeeLeaveFields';
import { EmployeeTeamFields } from './EmployeeTeamFields';
import { ReleasedReportsNotice } from './ReleasedReportsNotice';

export function EditEmployeeForm({ employee: liveEmployee }: { employee: Employee }): ReactNode {
  const { t } = useTranslation();
  // Changes are relative to the record as it was opened, so another administrator's edit survives.
  const [employee] = useState(liveEmployee);
  const form = useEmployeeForm(employee);
  const update = useCallableMutation(updateEmployeeContract);
  const [role, workWeekdays, defaultCenterId] = useWatch({
    control: form.control,
    name: ['role', 'workWeekdays', 'defaultCenterId'],
  });

  return (
    <FormScreen
      title={t('employees.form.editTitle')}
      submitLabel={t('common.save')}
      onSubmit={form.handleSubmit((values) =>
        update.mutate(
          { employeeId: employee.id, changes: selectChangedDetails(employee, values) },
          { onError: (error) => showFieldError(form, error) },
        ),
      )}
      isDirty={form.formState.isDirty}
      mutation={omitFieldError(update)}
      successMessage={t('employees.form.saved')}
    >
      <EmployeeIdentityFields form={form} />
      <EmployeeTeamFields form={form} employee={employee} />
      {!MANAGER_ROLES.includes(role) && <ReleasedReportsNotice manager={employee} />}
      {changesLeaveCount(employee, { workWeekdays, defaultCenterId }) && (
        <Banner
          tone="primary"
          icon="calendar-outline"
          message={t('employees.form.recountNotice')}
        />
      )}
      <EmployeeLeaveFields form={form} allowanceHint={t('employees.form.allowanceHint')} />
    </FormScreen>
  );
}
