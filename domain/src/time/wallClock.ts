// The only module that converts between instants and a timezone's wall clock. It reads Luxon's
// numeric fields only, so the result depends on neither the device's timezone nor its locale.
import { DateTime, IANAZone } from 'luxon';

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function readWallClock({ year, month, day, hour, minute }: DateTime): WallClock {
  return {
    date: `${year}-${padNumber(month)}-${padNumber(day)}`,
    time: `${padNumber(hour)}:${padNumber(minute)}`,
  };
}

const MAX_CACHED_CONVERSION_COUNT = 2000;

/** Each conversion is a call to Intl, and a schedule shows the same instants in many rows. */
const wallClockCache = new Map<string, Readonly<WallClock>>();

export function toWallClock(at: number, timezone: string): Readonly<WallClock> {
  const key = `${timezone} ${at}`;
  const wallClock =
    wallClockCache.get(key) ?? readWallClock(DateTime.fromMillis(at, { zone: timezone }));
  if (wallClockCache.size >= MAX_CACHED_CONVERSION_COUNT) wallClockCache.clear();
  wallClockCache.set(key, wallClock);
  return wallClock;
}

export function getLocalDate(at: number, timezone: string): string {
  return toWallClock(at, timezone).date;
}

/**
 * Returns the first occurrence of a repeated time. A time that a clock change skips moves forward
 * by the length of the gap; use toTypedInstant for a time that a user entered.
 */
export function toInstant({ date, time }: WallClock, timezone: string): number {
  const dateTime = DateTime.fromISO(`${date}T${time}`, { zone: timezone });
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid date ${date}, time ${time} or timezone ${timezone}`);
  }
  return Math.min(...dateTime.getPossibleOffsets().map((candidate) => candidate.toMillis()));
}

/** Returns null for a time that a clock change skips. */
export function toTypedInstant(wallClock: WallClock, timezone: string): number | null {
  const at = toInstant(wallClock, timezone);
  return toWallClock(at, timezone).time === wallClock.time ? at : null;
}

export function getUtcOffsetMinutes(at: number, timezone: string): number {
  return IANAZone.create(timezone).offset(at);
}

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.isValidZone(timezone);
}
