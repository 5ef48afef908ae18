import { type AuditAction, auditEntrySchema } from './auditEntry';

export const AUDIT_AREAS = [
  'people',
  'requests',
  'shifts',
  'holidays',
  'documents',
  'payroll',
  'company',
] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];

export const AUDIT_AREAS_BY_ACTION: Record<AuditAction, AuditArea> = {
  company_created: 'company',
  company_updated: 'company',
  center_created: 'company',
  center_updated: 'company',
  center_archived: 'company',
  center_restored: 'company',
  center_deleted: 'company',
  activity_created: 'company',
  activity_updated: 'company',
  employee_invited: 'people',
  employee_updated: 'people',
  employee_deactivated: 'people',
  employee_reactivated: 'people',
  leave_adjusted: 'requests',
  request_filed: 'requests',
  request_approved: 'requests',
  request_declined: 'requests',
  leave_shortened: 'requests',
  leave_revoked: 'requests',
  shifts_assigned: 'shifts',
  shifts_edited: 'shifts',
  shifts_deleted: 'shifts',
  shifts_copied: 'shifts',
  holiday_added: 'holidays',
  holiday_updated: 'holidays',
  holiday_removed: 'holidays',
  document_uploaded: 'documents',
  document_withdrawn: 'documents',
  month_closed: 'payroll',
  month_reopened: 'payroll',
  payroll_exported: 'payroll',
};

export function listAuditActions(area: AuditArea): AuditAction[] {
  const actions = auditEntrySchema.shape.action.options;
  return actions.filter((action) => AUDIT_AREAS_BY_ACTION[action] === area);
}
