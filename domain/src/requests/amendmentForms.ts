import { z } from 'zod';

import { createNumberTextSchema } from '../records/createNumberTextSchema';
import type { DateRange } from '../time/calendarDates';
import { adjustLeaveBalanceContract, shortenLeaveContract } from './contracts';
import { findShorteningViolation } from './findShorteningViolation';

const shorteningFieldsSchema = shortenLeaveContract.input.omit({ requestId: true });

export function createShorteningFormSchema(current: DateRange): typeof shorteningFieldsSchema {
  return shorteningFieldsSchema.superRefine((values, context) => {
    const violation = findShorteningViolation(current, values);
    if (violation) context.addIssue({ code: 'custom', path: ['endDate'], params: violation });
  });
}

const { days, reason } = adjustLeaveBalanceContract.input.shape;

/** A phone's decimal keypad has no minus sign, so the sign is a field of its own. */
export const adjustmentFormSchema = z
  .object({
    sign: z.literal([1, -1]),
    days: createNumberTextSchema(days.min(0.5)),
    reason,
  })
  .transform((values) => ({ days: values.sign * values.days, reason: values.reason }));
