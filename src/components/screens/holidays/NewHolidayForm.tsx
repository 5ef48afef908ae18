import { addHolidaysContract, holidayEntrySchema } from '@larkshift/domain/holidays/contracts';
import { isDateCovered } from '@larkshift/domain/holidays/isDateCovered';
import { getDateYear } from '@larkshift/domain/time/calendarDates';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHolidays } from '@/hooks/company/useCompanyRecords';
import { describeViolation } from '@/hooks/feedback/describeError';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useCallableMutation } from '@/hooks/queries/useServerMutation';
import { useShiftCount } from '@/hooks/shifts/useShiftCount';

import { HolidayScopeRow } from './HolidayScopeRow';

interface NewHolidayFormProps {
  initialDate: string;
  initialCenterId: string | null;
}

export function NewHolidayForm({ initialDate, initialCenterId }: NewHolidayFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(holidayEntrySchema, { date: initialDate, name: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'date' });
  const { value: date } = field;
  const [centerId, setCenterId] = useState(initialCenterId);
  const [isRemovalChosen, setIsRemovalChosen] = useState(false);
  const addition = useCallableMutation(addHolidaysContract);
  const { data: shiftCount = 0 } = useShiftCount(date, centerId);
  const { data: holidays = [] } = useHolidays(getDateYear(date));

  // While it is saved, the new holiday itself arrives in `holidays`.
  const isSaving = addition.isPending || addition.isSuccess;
  const isDuplicate = !isSaving && isDateCovered(holidays, date, centerId);
  const dateError = isDuplicate
    ? describeViolation({ code: 'holiday_exists', params: { date } })
    : fieldState.error?.message;
  const removeShifts = isRemovalChosen && shiftCount > 0;

  return (
    <FormScreen
      title={t('holidays.add.title')}
      submitLabel={t('holidays.add.submit')}
      onSubmit={form.handleSubmit((holiday) =>
        addition.mutate({ centerId, holidays: [holiday], removeShifts }),
      )}
      isSubmitDisabled={isDuplicate}
      isDirty={form.formState.isDirty}
      mutation={addition}
      successMessage={t('holidays.add.success')}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('holidays.name')}
        placeholder={t('holidays.namePlaceholder')}
      />
      <Section footer={t('holidays.recountNotice')}>
        <DateFieldRow
          label={t('holidays.date')}
          value={date}
          onChange={field.onChange}
          error={dateError}
        />
        <HolidayScopeRow centerId={centerId} onChange={setCenterId} />
        {shiftCount > 0 && (
          <SwitchRow
            label={t('holidays.add.removeShifts', { count: shiftCount })}
            description={t('holidays.add.removeShiftsHint')}
            value={isRemovalChosen}
            onChange={setIsRemovalChosen}
          />
        )}
      </Section>
    </FormScreen>
  );
}
