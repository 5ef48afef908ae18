/** Rounds to two decimals. Convert a total of minutes, never a sum of converted days. */
export function toDecimalHours(minutes: number): number {
  return Math.round((minutes * 100) / 60) / 100;
}
