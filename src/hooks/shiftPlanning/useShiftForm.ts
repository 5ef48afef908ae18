import {
  createShiftFormSchema,
  type PlanDraft,
  type ShiftFormValues,
} from '@larkshift/domain/shifts/shiftForm';
import type { ShiftPattern } from '@larkshift/domain/shifts/shiftPattern';
import { addDaysToDate } from '@larkshift/domain/time/calendarDates';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useSession } from '../session/useSession';

const DEFAULT_REPEAT_DAY_COUNT = 27;

export type ShiftForm = UseFormReturn<ShiftFormValues, unknown, PlanDraft<ShiftPattern>>;

type InitialValues = Partial<ShiftFormValues> &
  Pick<ShiftFormValues, 'date' | 'employeeIds' | 'centerId'>;

export function useShiftForm(initialValues: InitialValues): ShiftForm {
  const { timezone } = useSession().company;
  const schema = useMemo(() => createShiftFormSchema(timezone), [timezone]);
  return useSchemaForm(schema, {
    startTime: '09:00',
    endTime: '17:30',
    breakMinutes: '30',
    note: '',
    isWeekly: false,
    weekdays: [1, 2, 3, 4, 5],
    endDate: addDaysToDate(initialValues.date, DEFAULT_REPEAT_DAY_COUNT),
    includesHolidays: false,
    includesLeave: true,
    ...initialValues,
  });
}
