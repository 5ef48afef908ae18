import { z } from 'zod';

import { attachmentFieldsSchema } from '../files/storedFile';
import {
  dateSchema,
  employeeRecordSchema,
  idSchema,
  instantSchema,
  intervalSchema,
  noteSchema,
} from '../records/fieldSchemas';
import { violationSchema } from '../violations/violation';

export const LEAVE_CATEGORIES = ['vacation', 'absence', 'sick', 'training'] as const;
export type LeaveCategory = (typeof LEAVE_CATEGORIES)[number];

export const REQUEST_CATEGORIES = [...LEAVE_CATEGORIES, 'documentation', 'correction'] as const;
export type RequestCategory = (typeof REQUEST_CATEGORIES)[number];

export const MAX_CORRECTION_BREAK_COUNT = 6;

const correctionSchema = intervalSchema.extend({
  breaks: z.array(intervalSchema).max(MAX_CORRECTION_BREAK_COUNT),
});
export type Correction = z.infer<typeof correctionSchema>;

/** The fields that the author chooses. */
export const requestDraftSchema = attachmentFieldsSchema.extend({
  category: z.enum(REQUEST_CATEGORIES),
  /** For a correction, both dates are the work date; for documentation, the date of the request. */
  startDate: dateSchema,
  endDate: dateSchema,
  halfDay: z.boolean(),
  note: noteSchema,
  /** Null in a request of category "correction" means that the employee did not work that day. */
  correction: correctionSchema.nullable(),
});
export type RequestDraft = z.infer<typeof requestDraftSchema>;

/** An approver's change to approved leave. */
const leaveAmendmentSchema = z.object({
  type: z.enum(['shortened', 'revoked']),
  actorId: idSchema,
  actorName: z.string(),
  reason: z.string(),
  previousStartDate: dateSchema,
  previousEndDate: dateSchema,
  createdAt: instantSchema,
});
export type LeaveAmendment = z.infer<typeof leaveAmendmentSchema>;

/** The author's write omits the fields that have a default; only the server writes those. */
export const employeeRequestSchema = employeeRecordSchema.extend({
  ...requestDraftSchema.shape,
  /** The security rules bound the length. They count characters where zod counts UTF-16 units. */
  note: z.string(),
  status: z.enum(['pending', 'approved', 'declined', 'cancelled']),
  createdAt: instantSchema,
  /** True once the server has checked the rules. An unverified request counts nowhere. */
  verified: z.boolean(),
  employeeName: z.string().default(''),
  days: z.number().default(0),
  /** The working dates that the leave covers, less vacation dates given back by sick leave. */
  countedDates: z.array(dateSchema).default([]),
  /** The counted vacation dates of which a half day of sick leave gave back half. */
  halfCountedDates: z.array(dateSchema).default([]),
  /** The HR administrator who filed the request on the employee's behalf. */
  filedBy: idSchema.nullable().default(null),
  filedByName: z.string().nullable().default(null),
  decidedBy: idSchema.nullable().default(null),
  decidedByName: z.string().nullable().default(null),
  decidedAt: instantSchema.nullable().default(null),
  decisionComment: z.string().default(''),
  selfApproved: z.boolean().default(false),
  amendments: z.array(leaveAmendmentSchema).default([]),
  /** The broken rule, when the server declined the request. */
  violation: violationSchema.nullable().default(null),
});
export type EmployeeRequest = z.infer<typeof employeeRequestSchema>;

export function isLeaveCategory(category: RequestCategory): category is LeaveCategory {
  return LEAVE_CATEGORIES.some((leaveCategory) => leaveCategory === category);
}

/** True for leave that counts: verified, and either pending or approved. */
export function isActiveLeave({ category, status, verified }: EmployeeRequest): boolean {
  return verified && isLeaveCategory(category) && (status === 'pending' || status === 'approved');
}
