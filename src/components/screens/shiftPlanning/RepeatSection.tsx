import { getDateYear } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { WeekdayPicker } from '@/components/ui/WeekdayPicker';
import type { ShiftForm } from '@/hooks/shiftPlanning/useShiftForm';

import { SwitchRow } from './SwitchRow';

export function RepeatSection({ form: { control } }: { form: ShiftForm }): ReactNode {
  const { t } = useTranslation();
  const [isWeekly, startDate] = useWatch({ control, name: ['isWeekly', 'date'] });
  const weekdays = useController({ control, name: 'weekdays', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  const endYear = getDateYear(endDate.field.value);

  return (
    <Section>
      <SwitchRow control={control} name="isWeekly" label={t('shiftPlanning.repeatWeekly')} />
      {isWeekly && (
        <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
      )}
      {isWeekly && (
        <FieldRow
          label={t('shiftPlanning.until')}
          value={endYear === getDateYear(startDate) ? undefined : String(endYear)}
          error={endDate.fieldState.error?.message}
        >
          <DateTimeButton
            mode="date"
            label={t('shiftPlanning.until')}
            value={endDate.field.value}
            onChange={endDate.field.onChange}
          />
        </FieldRow>
      )}
      {isWeekly && (
        <SwitchRow
          control={control}
          name="includesHolidays"
          label={t('shiftPlanning.includeHolidays')}
        />
      )}
      {isWeekly && (
        <SwitchRow control={control} name="includesLeave" label={t('shiftPlanning.includeLeave')} />
      )}
    </Section>
  );
}
