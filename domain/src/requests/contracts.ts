import { z } from 'zod';

import { MAX_FILE_SIZE_BYTES } from '../files/storedFile';
import { dateSchema, idSchema, noteSchema, yearSchema } from '../records/fieldSchemas';
import { violationSchema } from '../violations/violation';
import { requestDraftSchema } from './employeeRequest';

export const MAX_BULK_DECISION_COUNT = 50;

const APPROVER_ROLES = ['manager', 'hr'] as const;

const reasonSchema = noteSchema.min(1);

const decisionSchema = z.enum(['approved', 'declined']);
export type Decision = z.infer<typeof decisionSchema>;

export const decideRequestContract = {
  name: 'decideRequest',
  roles: APPROVER_ROLES,
  input: z.strictObject({ requestId: idSchema, decision: decisionSchema, comment: noteSchema }),
  output: z.null(),
};

export const decideRequestsContract = {
  name: 'decideRequests',
  roles: APPROVER_ROLES,
  input: z.strictObject({
    requestIds: z.array(idSchema).min(1).max(MAX_BULK_DECISION_COUNT),
    decision: decisionSchema,
    comment: noteSchema,
  }),
  /** The requests that are not listed were decided. */
  output: z.object({
    failures: z.array(z.object({ requestId: idSchema, violation: violationSchema })),
  }),
  timeoutSeconds: 60,
  maxCallsPerMinute: 60,
};

export const shortenLeaveContract = {
  name: 'shortenLeave',
  roles: APPROVER_ROLES,
  input: z.strictObject({
    requestId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    reason: reasonSchema,
  }),
  output: z.null(),
};

export const revokeLeaveContract = {
  name: 'revokeLeave',
  roles: APPROVER_ROLES,
  input: z.strictObject({ requestId: idSchema, reason: reasonSchema }),
  output: z.null(),
};

/** Applies the bounds that the security rules apply to an owner's own write. */
const filedDraftSchema = z
  .strictObject({
    ...requestDraftSchema.shape,
    attachmentName: z.string().max(200).nullable(),
    attachmentSizeBytes: z.number().int().min(1).max(MAX_FILE_SIZE_BYTES).nullable(),
  })
  .refine(({ category }) => category !== 'documentation', {
    message: 'category "documentation" cannot be filed on behalf of an employee',
  })
  .refine(({ category, correction }) => category === 'correction' || correction === null, {
    message: 'correction must be null unless category is "correction"',
  });

export const fileRequestContract = {
  name: 'fileRequest',
  roles: ['hr'] as const,
  input: z.strictObject({ requestId: idSchema, employeeId: idSchema, draft: filedDraftSchema }),
  output: z.null(),
};

export const adjustLeaveBalanceContract = {
  name: 'adjustLeaveBalance',
  roles: ['hr'] as const,
  input: z.strictObject({
    adjustmentId: idSchema,
    employeeId: idSchema,
    year: yearSchema,
    days: z
      .number()
      .min(-366)
      .max(366)
      .multipleOf(0.5)
      .refine((days) => days !== 0),
    reason: reasonSchema,
  }),
  output: z.null(),
};
