import type { Employee } from '@larkshift/domain/employees/employee';
import { copyFormSchema } from '@larkshift/domain/shifts/shiftForm';
import { getSevenDayRange } from '@larkshift/domain/shifts/weekCopy';
import { addDaysToDate, getWeekRange } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { Section } from '@/components/ui/Section';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePlanSubmission } from '@/hooks/shiftPlanning/usePlanSubmission';
import { useFormatters } from '@/hooks/time/useFormatters';

import { PeopleRow } from './PeopleRow';
import { PlanFormScreen } from './PlanFormScreen';

const WEEK_FIELDS = ['sourceDate', 'targetDate'] as const;

interface CopyWeekFormProps {
  /** Any date of the week to copy. */
  date: string;
  employees: Employee[];
}

export function CopyWeekForm({ date, employees }: CopyWeekFormProps): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatDateRange } = useFormatters();
  const getWeekStart = (anyDate: string): string => getWeekRange(anyDate, firstWeekday).startDate;
  const submission = usePlanSubmission();
  const { control, formState, handleSubmit } = useSchemaForm(copyFormSchema, {
    employeeIds: employees.map(({ id }) => id),
    sourceDate: getWeekStart(date),
    targetDate: addDaysToDate(getWeekStart(date), 7),
    includesHolidays: false,
    includesLeave: true,
  });
  const people = useController({ control, name: 'employeeIds' });

  return (
    <PlanFormScreen
      title={t('shiftPlanning.copy.title')}
      submission={submission}
      formState={formState}
      onSubmit={handleSubmit(submission.submitDraft)}
    >
      <Section footer={t('shiftPlanning.copy.explanation')}>
        <PeopleRow
          initialEmployees={employees}
          onChange={(selected) => people.field.onChange(selected.map(({ id }) => id))}
          error={people.fieldState.error?.message}
        />
        {WEEK_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <FieldRow
                label={t(`shiftPlanning.copy.fields.${name}`)}
                description={formatDateRange(getSevenDayRange(field.value))}
                error={fieldState.error?.message}
              >
                <DateTimeButton
                  mode="date"
                  label={t(`shiftPlanning.copy.fields.${name}`)}
                  value={field.value}
                  onChange={(pickedDate) => field.onChange(getWeekStart(pickedDate))}
                />
              </FieldRow>
            )}
          />
        ))}
      </Section>
      <Section>
        <FormSwitchRow
          control={control}
          name="includesHolidays"
          label={t('shiftPlanning.includeHolidays')}
        />
        <FormSwitchRow
          control={control}
          name="includesLeave"
          label={t('shiftPlanning.includeLeave')}
        />
      </Section>
    </PlanFormScreen>
  );
}
