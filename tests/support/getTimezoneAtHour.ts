/**
 * Returns a fixed-offset timezone in which it is now `localHour` o'clock, so that a test can record
 * a whole day before the real current time without crossing midnight.
 */
export function getTimezoneAtHour(localHour = 18) {
  const offsetHours = ((localHour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
