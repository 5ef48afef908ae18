import { type Employee, MANAGER_ROLES } from '../employees/employee';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { ImportedPerson } from './contracts';
import type { ImportRow } from './readImportRows';

export type ExistingPerson = Pick<
  Employee,
  'fullName' | 'email' | 'employeeNo' | 'role' | 'active'
>;

export interface ImportEntry {
  row: ImportRow;
  person: ImportedPerson;
  /** The manager's entry, when the same import creates the manager. */
  managerEntry?: ImportEntry;
}

type Candidate = { person: ExistingPerson; row?: undefined } | ImportEntry;

function indexCandidates(candidates: Candidate[]): Map<string, Set<Candidate>> {
  const candidatesByKey = new Map<string, Set<Candidate>>();
  for (const candidate of candidates) {
    const { email, employeeNo, fullName } = candidate.person;
    for (const key of [email, employeeNo, fullName].map(normalizeSearchText)) {
      candidatesByKey.set(key, (candidatesByKey.get(key) ?? new Set()).add(candidate));
    }
  }
  return candidatesByKey;
}

function assignManager(entry: ImportEntry, manager: Candidate): void {
  // A new person with reports and an empty role cell becomes a manager.
  if (manager.row?.getText('role') === '') manager.person.role = 'manager';
  const isActive = manager.row ? true : manager.person.active;
  if (!isActive || !MANAGER_ROLES.includes(manager.person.role)) {
    entry.row.addProblem('manager', 'manager_not_eligible');
  }
  entry.person.managerEmail = manager.person.email;
  if (manager.row) entry.managerEntry = manager;
}

/** Counts the new managers above `entry`. Returns null when its reporting line has a cycle. */
export function countManagerLevels(entry: ImportEntry): number | null {
  const visitedEntries = new Set([entry]);
  for (let manager = entry.managerEntry; manager; manager = manager.managerEntry) {
    if (visitedEntries.has(manager)) return null;
    visitedEntries.add(manager);
  }
  return visitedEntries.size - 1;
}

/** Matches each manager cell by address, employee number or name, in the file or the company. */
export function resolveManagers(entries: ImportEntry[], existingPeople: ExistingPerson[]): void {
  const candidatesByKey = indexCandidates([
    ...existingPeople.map((person) => ({ person })),
    ...entries,
  ]);
  for (const entry of entries) {
    const key = normalizeSearchText(entry.row.getText('manager'));
    if (!key) continue;
    const [manager, otherMatch] = candidatesByKey.get(key) ?? [];
    if (!manager) entry.row.addProblem('manager', 'unknown_manager');
    else if (otherMatch) entry.row.addProblem('manager', 'ambiguous_manager');
    else assignManager(entry, manager);
  }
  for (const entry of entries) {
    if (countManagerLevels(entry) === null) entry.row.addProblem('manager', 'manager_cycle');
  }
}
