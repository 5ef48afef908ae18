import { z } from 'zod';

import { createNumberTextSchema } from '../records/createNumberTextSchema';
import { idSchema, weekdaySchema } from '../records/fieldSchemas';
import type { ViolationCode } from '../violations/violation';
import type { ShiftPlan } from './contracts';
import { calculateSpanMinutes, shiftDetailsSchema } from './shiftDetails';
import { findPatternViolation, planDateSchema, type ShiftPattern } from './shiftPattern';
import { findCopyViolation, type WeekCopy } from './weekCopy';

/** A plan for any number of employees, before it has a changeId. */
export interface PlanDraft<Source = ShiftPlan['source']> extends Omit<
  ShiftPlan,
  'changeId' | 'source'
> {
  source: Source;
}

const planFieldsSchema = z.object({
  employeeIds: z.array(idSchema).min(1),
  includesHolidays: z.boolean(),
  includesLeave: z.boolean(),
});

const shiftFieldsSchema = planFieldsSchema.extend({
  ...shiftDetailsSchema.omit({ theoreticalMinutes: true }).shape,
  breakMinutes: createNumberTextSchema(z.number().min(0).multipleOf(1)),
  date: planDateSchema,
  isWeekly: z.boolean(),
  weekdays: z.array(weekdaySchema),
  endDate: planDateSchema,
});
export type ShiftFormValues = z.input<typeof shiftFieldsSchema>;

const VIOLATION_FIELDS: Partial<Record<ViolationCode, keyof ShiftFormValues>> = {
  shift_repeat_empty: 'endDate',
  shift_repeat_too_long: 'endDate',
  shift_theoretical_time: 'breakMinutes',
  shift_zero_length: 'endTime',
};

export function createShiftFormSchema(
  timezone: string,
): z.ZodType<PlanDraft<ShiftPattern>, ShiftFormValues> {
  return shiftFieldsSchema.transform((fields, context) => {
    const { centerId, startTime, endTime, note, isWeekly, weekdays, endDate } = fields;
    const theoreticalMinutes = calculateSpanMinutes(fields) - fields.breakMinutes;
    const source: ShiftPattern = {
      type: 'pattern',
      startDate: fields.date,
      details: { centerId, startTime, endTime, theoreticalMinutes, note },
      repeat: isWeekly ? { weekdays, endDate } : null,
    };
    const violation = findPatternViolation(source, timezone);
    if (violation) {
      const path = [VIOLATION_FIELDS[violation.code] ?? 'date'];
      context.addIssue({ code: 'custom', path, params: violation });
    }
    // A single date is a deliberate choice, so a holiday or leave on it is reported, not skipped.
    return {
      source,
      employeeIds: fields.employeeIds,
      includesHolidays: !isWeekly || fields.includesHolidays,
      includesLeave: !isWeekly || fields.includesLeave,
    };
  });
}

export const copyFormSchema = planFieldsSchema
  .extend({ sourceDate: planDateSchema, targetDate: planDateSchema })
  .transform(({ sourceDate, targetDate, ...fields }, context): PlanDraft<WeekCopy> => {
    const source = { type: 'copy', sourceDate, targetDate } as const;
    const violation = findCopyViolation(source);
    if (violation) context.addIssue({ code: 'custom', path: ['targetDate'], params: violation });
    return { ...fields, source };
  });
