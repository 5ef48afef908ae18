import type { Shift } from './shift';

export function sortShifts<Item extends Pick<Shift, 'start'>>(shifts: Item[]): Item[] {
  return [...shifts].sort((first, second) => first.start - second.start);
}
