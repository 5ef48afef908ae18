import { AUDIT_FIELDS, type AuditEntry, type AuditValues } from './auditEntry';

/** Keeps the fields whose values differ. Returns null when none does. */
export function selectChangedValues(
  previousValues: AuditValues,
  currentValues: AuditValues,
): Pick<AuditEntry, 'before' | 'after'> | null {
  const changedFields = AUDIT_FIELDS.filter(
    (field) => JSON.stringify(previousValues[field]) !== JSON.stringify(currentValues[field]),
  );
  if (changedFields.length === 0) return null;

  const before: AuditValues = {};
  const after: AuditValues = {};
  for (const field of changedFields) {
    before[field] = previousValues[field] ?? null;
    after[field] = currentValues[field] ?? null;
  }
  return { before, after };
}
