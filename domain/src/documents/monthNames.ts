/** January first; the English name and then the Spanish one. */
export const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

/** Returns the names of a YYYY-MM month. */
export function getMonthNames(month: string): string[] {
  return MONTH_NAMES[Number(month.slice(5)) - 1] ?? [];
}
