import type { ListedPresenceStatus, Presence } from './getPresence';

export interface PresenceEntry {
  employeeId: string;
  presence: Presence;
}

export type PresenceGroups = Record<ListedPresenceStatus, PresenceEntry[]>;

function getSortKey({ presence }: PresenceEntry): number {
  if ('clockInAt' in presence) return presence.clockInAt;
  if ('shift' in presence) return presence.shift.start;
  return 'leave' in presence ? Date.parse(presence.leave.endDate) : 0;
}

/** Each group starts with the earliest clock-in, the longest overdue shift or the first return. */
export function groupByPresence(entries: PresenceEntry[]): PresenceGroups {
  const selectEntries = (status: ListedPresenceStatus): PresenceEntry[] =>
    entries
      .filter(({ presence }) => presence.status === status)
      .sort((first, second) => getSortKey(first) - getSortKey(second));
  return {
    working: selectEntries('working'),
    on_break: selectEntries('on_break'),
    not_in: selectEntries('not_in'),
    on_leave: selectEntries('on_leave'),
  };
}
