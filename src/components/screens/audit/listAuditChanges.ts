import { AUDIT_FIELDS, type AuditEntry } from '@larkshift/domain/audit/auditEntry';

import type { Formatters } from '@/hooks/time/useFormatters';
import { i18n } from '@/i18n/i18n';

import { formatAuditValue } from './formatAuditValue';

export interface AuditChange {
  label: string;
  /** Null when the entry records one value only, as for a creation or a deletion. */
  previousText: string | null;
  text: string;
}

/** Lists the changed values first, then those that only describe the subject. */
export function listAuditChanges(entry: AuditEntry, formatters: Formatters): AuditChange[] {
  const changes = AUDIT_FIELDS.flatMap((field) => {
    const values = [entry.before[field], entry.after[field]].filter((value) => value !== undefined);
    const [firstText, secondText] = new Set(
      values.map((value) => formatAuditValue(field, value, formatters)),
    );
    if (firstText === undefined) return [];
    const label = i18n.t(`audit.fields.${field}`);
    return secondText === undefined
      ? { label, previousText: null, text: firstText }
      : { label, previousText: firstText, text: secondText };
  });
  return [
    ...changes.filter(({ previousText }) => previousText !== null),
    ...changes.filter(({ previousText }) => previousText === null),
  ];
}
