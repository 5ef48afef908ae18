import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { Section } from '@/components/ui/Section';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import type { ShiftForm } from '@/hooks/shiftPlanning/useShiftForm';

export function RepeatSection({ form: { control } }: { form: ShiftForm }): ReactNode {
  const { t } = useTranslation();
  const isWeekly = useWatch({ control, name: 'isWeekly' });
  const weekdays = useController({ control, name: 'weekdays', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });

  return (
    <Section>
      <FormSwitchRow control={control} name="isWeekly" label={t('shiftPlanning.repeatWeekly')} />
      {isWeekly && (
        <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
      )}
      {isWeekly && (
        <DateFieldRow
          label={t('shiftPlanning.until')}
          value={endDate.field.value}
          onChange={endDate.field.onChange}
          error={endDate.fieldState.error?.message}
        />
      )}
      {isWeekly && (
        <FormSwitchRow
          control={control}
          name="includesHolidays"
          label={t('shiftPlanning.includeHolidays')}
        />
      )}
      {isWeekly && (
        <FormSwitchRow
          control={control}
          name="includesLeave"
          label={t('shiftPlanning.includeLeave')}
        />
      )}
    </Section>
  );
}
