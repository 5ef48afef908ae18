import { MAX_NOTE_LENGTH } from '@larkshift/domain/records/fieldSchemas';
import {
  calculateSpanMinutes,
  endsNextDay,
  type ShiftTimes,
  suggestBreakMinutes,
} from '@larkshift/domain/shifts/shiftDetails';
import type { ShiftFormValues } from '@larkshift/domain/shifts/shiftForm';
import { addDaysToDate, countDaysBetween } from '@larkshift/domain/time/calendarDates';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { DateFieldRow } from '@/components/ui/DateFieldRow';
import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { FieldRow } from '@/components/ui/FieldRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import type { ShiftForm } from '@/hooks/shiftPlanning/useShiftForm';
import { formatDuration } from '@/i18n/formatters';

import { ShiftCenterRow } from './ShiftCenterRow';

const DEPENDENT_FIELDS: (keyof ShiftFormValues)[] = ['date', 'endTime', 'breakMinutes', 'endDate'];

interface ShiftFieldsProps {
  form: ShiftForm;
  /** Null hides the date. */
  dateLabel: string | null;
  /** Shown before the note. */
  children?: ReactNode;
}

/** The fields that a new and an edited shift share. */
export function ShiftFields({ form, dateLabel, children }: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  // A change of the date or a time can resolve the error that another field shows.
  const rules = { deps: DEPENDENT_FIELDS };
  const date = useController({ control, name: 'date', rules });
  const start = useController({ control, name: 'startTime', rules });
  const end = useController({ control, name: 'endTime', rules });
  const breakText = useWatch({ control, name: 'breakMinutes' });
  const times = { startTime: start.field.value, endTime: end.field.value };
  const theoreticalMinutes = calculateSpanMinutes(times) - Number(breakText);
  const hasTheoreticalTime = Number.isInteger(theoreticalMinutes) && theoreticalMinutes > 0;

  /** A break that differs from the suggestion is the user's own, and stays. */
  const updateSuggestedBreak = (change: Partial<ShiftTimes>): void => {
    if (breakText !== String(suggestBreakMinutes(times))) return;
    setValue('breakMinutes', String(suggestBreakMinutes({ ...times, ...change })));
  };

  const changeDate = (nextDate: string): void => {
    const repeatDayCount = countDaysBetween(date.field.value, getValues('endDate'));
    if (nextDate > getValues('endDate')) {
      setValue('endDate', addDaysToDate(nextDate, repeatDayCount));
    }
    date.field.onChange(nextDate);
  };

  return (
    <>
      <Section>
        {dateLabel !== null && (
          <DateFieldRow
            label={dateLabel}
            value={date.field.value}
            onChange={changeDate}
            error={date.fieldState.error?.message}
          />
        )}
        <FieldRow
          label={t('shiftPlanning.start')}
          error={dateLabel === null ? date.fieldState.error?.message : undefined}
        >
          <DateTimeButton
            mode="time"
            label={t('shiftPlanning.start')}
            value={times.startTime}
            onChange={(startTime) => {
              updateSuggestedBreak({ startTime });
              start.field.onChange(startTime);
            }}
          />
        </FieldRow>
        <FieldRow label={t('shiftPlanning.end')} error={end.fieldState.error?.message}>
          {endsNextDay(times) && (
            <Badge label={t('shiftPlanning.nextDay')} tone="info" icon="moon" />
          )}
          <DateTimeButton
            mode="time"
            label={t('shiftPlanning.end')}
            value={times.endTime}
            onChange={(endTime) => {
              updateSuggestedBreak({ endTime });
              end.field.onChange(endTime);
            }}
          />
        </FieldRow>
        <FieldRow
          label={t('shiftPlanning.theoreticalTime')}
          value={hasTheoreticalTime ? formatDuration(theoreticalMinutes) : '–'}
        />
        <ShiftCenterRow form={form} />
      </Section>
      <FormTextField
        control={control}
        name="breakMinutes"
        label={t('shiftPlanning.breakMinutes')}
        hint={t('shiftPlanning.breakHint')}
        inputMode="numeric"
        maxLength={4}
      />
      {children}
      <FormTextField
        control={control}
        name="note"
        label={t('shiftPlanning.note')}
        placeholder={t('shiftPlanning.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
