import type { Employee } from '../employees/employee';
import type { Shift } from './shift';

interface Member {
  employee: Pick<Employee, 'defaultCenterId'>;
  shifts: Pick<Shift, 'centerId'>[];
}

/** The default center, unless all of the period's shifts are elsewhere. */
function getMainCenterId({ employee: { defaultCenterId }, shifts }: Member): string | null {
  if (shifts.some(({ centerId }) => centerId === defaultCenterId)) return defaultCenterId;
  return shifts[0]?.centerId ?? defaultCenterId;
}

function worksAtCenter({ employee, shifts }: Member, centerId: string): boolean {
  return (
    employee.defaultCenterId === centerId || shifts.some((shift) => shift.centerId === centerId)
  );
}

/**
 * Lists each member once, by center id. With `filterCenterId`, the only group holds the members who
 * have that default center or a shift there.
 */
export function groupTeamByCenter<Item extends Member>(
  members: Item[],
  filterCenterId: string | null,
): Map<string | null, Item[]> {
  if (filterCenterId) {
    return new Map([
      [filterCenterId, members.filter((member) => worksAtCenter(member, filterCenterId))],
    ]);
  }
  const groups = new Map<string | null, Item[]>();
  for (const member of members) {
    const centerId = getMainCenterId(member);
    groups.set(centerId, [...(groups.get(centerId) ?? []), member]);
  }
  return groups;
}
