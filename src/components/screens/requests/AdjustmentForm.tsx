import type { Employee } from '@larkshift/domain/employees/employee';
import { adjustmentFormSchema } from '@larkshift/domain/requests/amendmentForms';
import { adjustLeaveBalanceContract } from '@larkshift/domain/requests/contracts';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useSubmissionId } from '@/hooks/requests/useSubmissionId';

interface AdjustmentFormProps {
  employee: Employee;
  year: number;
}

export function AdjustmentForm({ employee, year }: AdjustmentFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(adjustmentFormSchema, {
    sign: 1,
    days: '',
    reason: '',
  });
  const adjustment = useCallableMutation(adjustLeaveBalanceContract);
  const getSubmissionId = useSubmissionId();
  const submitForm = handleSubmit((values) =>
    adjustment.mutate({
      ...values,
      adjustmentId: getSubmissionId(values),
      employeeId: employee.id,
      year,
    }),
  );

  return (
    <FormScreen
      title={t('requests.adjustments.formTitle', { year })}
      submitLabel={t('requests.adjustments.save')}
      onSubmit={submitForm}
      isDirty={formState.isDirty}
      mutation={adjustment}
      successMessage={t('requests.adjustments.saved')}
    >
      <Text color="muted">
        {t('requests.adjustments.explanation', { name: employee.fullName, year })}
      </Text>
      <Controller
        control={control}
        name="sign"
        render={({ field: { value, onChange } }) => (
          <SegmentedControl
            value={value}
            onChange={onChange}
            options={[
              { value: 1, label: t('requests.adjustments.addDays') },
              { value: -1, label: t('requests.adjustments.removeDays') },
            ]}
          />
        )}
      />
      <FormTextField
        control={control}
        name="days"
        label={t('requests.adjustments.days')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('requests.adjustments.reason')}
        placeholder={t('requests.adjustments.reasonPlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
