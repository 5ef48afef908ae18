import { randomUUID } from 'node:crypto';

import type { ClockEventType } from '@larkshift/domain/clock/clockEvent';
import { MAX_TAPS_PER_CALL } from '@larkshift/domain/clock/contracts';
import { stampClockTap, type StampedTap } from '@larkshift/domain/clock/stampClockTap';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { HOUR_MS, MINUTE_MS } from '@larkshift/domain/time/durations';

import { storeClockTaps } from '../../functions/src/clock/storeClockTaps';
import { getCollection, listRecords } from '../../functions/src/core/collections';
import { createCallerContext } from '../fixtures/context';
import type { PersonKey } from './companyProfile';
import type { SeedData } from './seedData';

type Incident = 'offline' | 'missing_clock_out' | 'rejected';

/** The index counts back from the person's latest shift that started over 24 h ago. */
const INCIDENTS: Partial<Record<PersonKey, Record<number, Incident>>> = {
  lucia: { 1: 'offline', 12: 'offline', 30: 'offline' },
  tomas: { 0: 'offline', 4: 'offline', 9: 'offline', 21: 'offline' },
  jonas: { 0: 'missing_clock_out' },
  inmaculada: { 1: 'rejected' },
};

const REGULAR_TYPES: ClockEventType[] = ['in', 'break_start', 'break_end', 'out'];

const INCIDENT_TYPES: Record<Incident, ClockEventType[]> = {
  offline: REGULAR_TYPES,
  missing_clock_out: ['in', 'break_start', 'break_end'],
  rejected: ['in', 'out'],
};

/** How long after the shift's end the phone reconnects. Over 12 h after the clock-in is rejected. */
const RECONNECT_DELAYS_MS: Partial<Record<Incident, number>> = {
  offline: HOUR_MS,
  rejected: 6 * HOUR_MS,
};

/** Returns a value in [0, 1) that is the same on every run. */
function getVariation({ start }: Shift, salt: number): number {
  return Math.abs(Math.sin(start / HOUR_MS + salt * 7.3) * 1000) % 1;
}

function planTimes(shift: Shift, personIndex: number): Record<ClockEventType, number> {
  const varyMs = (salt: number, minMinutes: number, maxMinutes: number): number => {
    const variation = getVariation(shift, personIndex * 5 + salt);
    return Math.round((minMinutes + variation * (maxMinutes - minMinutes)) * MINUTE_MS);
  };
  const breakStart = shift.start + 4 * HOUR_MS + varyMs(0, -40, 20);
  const hasOvertime = getVariation(shift, personIndex * 5 + 4) > 0.88;
  return {
    in: shift.start + varyMs(1, -7, 4),
    break_start: breakStart,
    break_end: breakStart + varyMs(2, 27, 35),
    out: shift.end + (hasOvertime ? varyMs(3, 20, 55) : varyMs(3, -4, 7)),
  };
}

function planTaps(
  { centers, activities, people, now }: SeedData,
  personKey: PersonKey,
  shift: Shift,
  incident: Incident | undefined,
): StampedTap[] {
  const times = planTimes(shift, Object.keys(people).indexOf(personKey));
  const center = Object.values(centers).find(({ id }) => id === shift.centerId) ?? centers.office;
  const isRemote = personKey === 'sofia' && getVariation(shift, 0) > 0.7;
  const awayActivity = personKey === 'tomas' ? activities.delivery : isRemote && activities.remote;
  const position = { lat: center.lat + getVariation(shift, 1) / 2500, lng: center.lng };
  const reconnectDelayMs = incident && RECONNECT_DELAYS_MS[incident];

  return (incident ? INCIDENT_TYPES[incident] : REGULAR_TYPES)
    .filter((type) => times[type] <= now)
    .map((type) => {
      const tappedAt = times[type];
      const receivedAt = reconnectDelayMs ? shift.end + reconnectDelayMs : tappedAt;
      const fix = { ...position, accuracyM: 12, capturedAt: tappedAt, isMocked: false };
      const tap = {
        id: randomUUID(),
        type,
        tappedAt,
        wasOffline: reconnectDelayMs !== undefined,
        knownOffsetMs: 0,
        centerId: center.id,
        activityId: (awayActivity || activities.onSite).id,
        fix: type === 'in' && !awayActivity ? fix : null,
      };
      return stampClockTap(tap, { sentAt: receivedAt, receivedAt });
    });
}

async function seedPerson(seedData: SeedData, personKey: PersonKey): Promise<void> {
  const { people, now, today } = seedData;
  const context = createCallerContext(people[personKey], now);
  const [shifts, requests] = await Promise.all([
    getCollection(context.db, 'shifts').where('employeeId', '==', context.caller.id).get(),
    getCollection(context.db, 'requests').where('employeeId', '==', context.caller.id).get(),
  ]);
  const leaveDates = listRecords(requests)
    .filter((request) => request.status === 'approved')
    .flatMap((request) => request.countedDates);
  // Lucía is the test login that clocks in, so she starts today without entries.
  const workedShifts = listRecords(shifts)
    .filter(({ date }) => !leaveDates.includes(date) && (personKey !== 'lucia' || date < today))
    .sort((first, second) => first.start - second.start);

  const pastShiftCount = workedShifts.filter(({ start }) => start < now - 24 * HOUR_MS).length;
  const taps = workedShifts.flatMap((shift, index) =>
    planTaps(seedData, personKey, shift, INCIDENTS[personKey]?.[pastShiftCount - 1 - index]),
  );
  // Each tap carries its own arrival time, so one transaction can store several days.
  for (let index = 0; index < taps.length; index += MAX_TAPS_PER_CALL) {
    await storeClockTaps(context, taps.slice(index, index + MAX_TAPS_PER_CALL));
  }
}

export async function seedClockHistory(seedData: SeedData): Promise<void> {
  const personKeys = Object.keys(seedData.people) as PersonKey[];
  await Promise.all(personKeys.map((personKey) => seedPerson(seedData, personKey)));
}
