import { z } from 'zod';

import { idSchema } from '../records/fieldSchemas';
import { clashSchema } from './resolveClashes';
import { shiftDetailsSchema } from './shiftDetails';
import { planDateSchema, shiftPatternSchema } from './shiftPattern';
import { weekCopySchema } from './weekCopy';

/** The app sends a plan for more employees as several calls with the same changeId. */
export const MAX_PLAN_EMPLOYEE_COUNT = 10;

const PLAN_TIMEOUT_SECONDS = 120;

/** Made on the phone. It becomes part of record ids, together with an employee's id. */
const changeIdSchema = idSchema.max(64);

const shiftPlanSchema = z.strictObject({
  changeId: changeIdSchema,
  employeeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_PLAN_EMPLOYEE_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'employeeIds contains a duplicate'),
  source: z.discriminatedUnion('type', [shiftPatternSchema, weekCopySchema]),
  includesHolidays: z.boolean(),
  includesLeave: z.boolean(),
});
export type ShiftPlan = z.infer<typeof shiftPlanSchema>;

const shiftSelectionSchema = z.strictObject({
  changeId: changeIdSchema,
  shiftId: idSchema,
  /** "following" adds the employee's later shifts of the same series. */
  scope: z.enum(['one', 'following']),
});
export type ShiftSelection = z.infer<typeof shiftSelectionSchema>;

/** `date` moves the named shift only; the following shifts keep their dates. */
const shiftEditSchema = shiftSelectionSchema.extend({
  date: planDateSchema,
  details: shiftDetailsSchema,
});
export type ShiftEdit = z.infer<typeof shiftEditSchema>;

const employeePreviewSchema = z.object({
  employeeId: idSchema,
  fullName: z.string(),
  shiftCount: z.number().int(),
  clashes: z.array(clashSchema),
});
export type EmployeePreview = z.infer<typeof employeePreviewSchema>;

const shiftCountSchema = z.object({ shiftCount: z.number().int() });
export type ShiftCount = z.infer<typeof shiftCountSchema>;

const roles = ['hr'] as const;

export const previewShiftPlanContract = {
  name: 'previewShiftPlan',
  roles,
  input: shiftPlanSchema,
  output: z.array(employeePreviewSchema),
  timeoutSeconds: PLAN_TIMEOUT_SECONDS,
};

export const saveShiftPlanContract = {
  name: 'saveShiftPlan',
  roles,
  input: shiftPlanSchema,
  output: shiftCountSchema,
  timeoutSeconds: PLAN_TIMEOUT_SECONDS,
};

export const previewShiftEditContract = {
  name: 'previewShiftEdit',
  roles,
  input: shiftEditSchema,
  output: employeePreviewSchema,
};

export const editShiftsContract = {
  name: 'editShifts',
  roles,
  input: shiftEditSchema,
  output: shiftCountSchema,
};

export const deleteShiftsContract = {
  name: 'deleteShifts',
  roles,
  input: shiftSelectionSchema,
  output: shiftCountSchema,
};
