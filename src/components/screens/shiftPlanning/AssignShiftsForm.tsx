import type { Center } from '@larkshift/domain/company/center';
import type { Employee } from '@larkshift/domain/employees/employee';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { usePlanSubmission } from '@/hooks/shiftPlanning/usePlanSubmission';
import { useShiftForm } from '@/hooks/shiftPlanning/useShiftForm';

import { PeopleRow } from './PeopleRow';
import { PlanFormScreen } from './PlanFormScreen';
import { RepeatSection } from './RepeatSection';
import { ShiftFields } from './ShiftFields';

interface AssignShiftsFormProps {
  date: string;
  employees: Employee[];
  centers: Center[];
}

/** The company's only center, else the first employee's default one, else an empty id. */
function suggestCenterId(centers: Center[], [employee]: Employee[]): string {
  const activeCenters = centers.filter(({ archived }) => !archived);
  const isSuggested = ({ id }: Center): boolean =>
    activeCenters.length === 1 || id === employee?.defaultCenterId;
  return activeCenters.find(isSuggested)?.id ?? '';
}

export function AssignShiftsForm({ date, employees, centers }: AssignShiftsFormProps): ReactNode {
  const { t } = useTranslation();
  const submission = usePlanSubmission();
  const form = useShiftForm({
    date,
    employeeIds: employees.map(({ id }) => id),
    centerId: suggestCenterId(centers, employees),
    ...(employees[0] && { weekdays: employees[0].workWeekdays }),
  });
  const { control, formState } = form;
  const people = useController({ control, name: 'employeeIds' });
  const isWeekly = useWatch({ control, name: 'isWeekly' });

  const changePeople = (selectedEmployees: Employee[]): void => {
    if (form.getValues('centerId') === '') {
      const shouldValidate = formState.isSubmitted;
      form.setValue('centerId', suggestCenterId(centers, selectedEmployees), { shouldValidate });
    }
    people.field.onChange(selectedEmployees.map(({ id }) => id));
  };

  return (
    <PlanFormScreen
      title={t('shiftPlanning.assign')}
      submission={submission}
      formState={formState}
      onSubmit={form.handleSubmit(submission.submitDraft)}
    >
      <Section>
        <PeopleRow
          initialEmployees={employees}
          onChange={changePeople}
          error={people.fieldState.error?.message}
        />
      </Section>
      <ShiftFields
        form={form}
        dateLabel={t(isWeekly ? 'shiftPlanning.from' : 'shiftPlanning.date')}
      >
        <RepeatSection form={form} />
      </ShiftFields>
    </PlanFormScreen>
  );
}
