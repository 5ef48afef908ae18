import type { PayslipEntry } from '@/hooks/documents/usePayslipReview';

type PayslipGroups = Record<
  'unassigned' | 'refused' | 'repeated' | 'matched' | 'sent',
  PayslipEntry[]
>;

/**
 * "repeated" holds the matched files of each person who has several, next to each other. They can
 * be sent, as with an extra payment, but one of them may belong to someone else.
 */
export function groupPayslipEntries(entries: PayslipEntry[]): PayslipGroups {
  const groups: PayslipGroups = {
    unassigned: [],
    refused: [],
    repeated: [],
    matched: [],
    sent: [],
  };
  const entriesByEmployeeId = new Map<string, PayslipEntry[]>();
  for (const entry of entries) {
    if ('employee' in entry) {
      const { id } = entry.employee;
      entriesByEmployeeId.set(id, [...(entriesByEmployeeId.get(id) ?? []), entry]);
    } else {
      groups[entry.status === 'refused' ? 'refused' : 'unassigned'].push(entry);
    }
  }
  for (const ownEntries of entriesByEmployeeId.values()) {
    const unsentGroup = ownEntries.length > 1 ? groups.repeated : groups.matched;
    for (const entry of ownEntries) {
      (entry.status === 'sent' ? groups.sent : unsentGroup).push(entry);
    }
  }
  return groups;
}
