import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import type { EmployeeForm } from '@/hooks/employees/useEmployeeForm';

interface EmployeeLeaveFieldsProps {
  form: EmployeeForm;
  allowanceHint?: string;
}

export function EmployeeLeaveFields({
  form: { control },
  allowanceHint,
}: EmployeeLeaveFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'workWeekdays' });
  const hasWeekday = field.value.length > 0;
  return (
    <>
      <Section
        title={t('employees.fields.workWeekdays')}
        footer={hasWeekday ? t('employees.form.weekdaysHint') : undefined}
      >
        <WeekdayPicker value={field.value} onChange={field.onChange} />
      </Section>
      <FieldError message={hasWeekday ? undefined : t('employees.form.weekdayRequired')} />
      <FormTextField
        control={control}
        name="annualLeaveDays"
        label={t('employees.fields.annualLeaveDays')}
        hint={allowanceHint}
        inputMode="decimal"
      />
    </>
  );
}
