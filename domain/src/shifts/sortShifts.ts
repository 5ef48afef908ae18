import type { Shift } from './shift';

export function sortShifts(shifts: Shift[]): Shift[] {
  return [...shifts].sort((first, second) => first.start - second.start);
}
