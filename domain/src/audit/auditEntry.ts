import { z } from 'zod';

import { companyRecordSchema, idSchema, instantSchema } from '../records/fieldSchemas';

const AUDIT_ACTIONS = [
  'company_created',
  'company_updated',
  'center_created',
  'center_updated',
  'center_archived',
  'center_restored',
  'center_deleted',
  'activity_created',
  'activity_updated',
  'employee_invited',
  'employee_updated',
  'employee_deactivated',
  'employee_reactivated',
  'leave_adjusted',
  'request_filed',
  'request_approved',
  'request_declined',
  'leave_shortened',
  'leave_revoked',
  'shifts_assigned',
  'shifts_edited',
  'shifts_deleted',
  'shifts_copied',
  'holiday_added',
  'holiday_updated',
  'holiday_removed',
  'document_uploaded',
  'document_withdrawn',
  'month_closed',
  'month_reopened',
  'payroll_exported',
] as const;

/** The values that an entry can record, in display order. Each has a label and a format. */
export const AUDIT_FIELDS = [
  'name',
  'title',
  'email',
  'employeeNo',
  'position',
  'department',
  'role',
  'managerName',
  'active',
  'category',
  'documentType',
  'status',
  'year',
  'month',
  'date',
  'startDate',
  'endDate',
  'days',
  'workWeekdays',
  'annualLeaveDays',
  'timeRange',
  'theoreticalMinutes',
  'workedMinutes',
  'centerName',
  'coordinates',
  'radiusM',
  'timezone',
  'allocateByCenter',
  'locationPolicy',
  'requiresLocation',
  'employeeCount',
  'shiftCount',
  'note',
] as const;

const auditValuesSchema = z.partialRecord(
  z.enum(AUDIT_FIELDS),
  z.union([z.string(), z.number(), z.boolean(), z.array(z.number()), z.null()]),
);
export type AuditValues = z.infer<typeof auditValuesSchema>;

export const auditEntrySchema = companyRecordSchema.extend({
  actorId: idSchema,
  actorName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  /** The name of the person, center, activity or holiday that the action concerns. */
  subjectName: z.string(),
  before: auditValuesSchema,
  after: auditValuesSchema,
  reason: z.string(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditAction = AuditEntry['action'];
export type AuditField = keyof AuditValues;
