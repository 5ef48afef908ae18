import {
  SHIFT_WINDOW_AFTER_MS,
  SHIFT_WINDOW_BEFORE_MS,
} from '@larkshift/domain/clock/resolveWorkDate';
import type { Interval } from '@larkshift/domain/records/fieldSchemas';
import type { Shift } from '@larkshift/domain/shifts/shift';
import { DAY_MS, MINUTE_MS } from '@larkshift/domain/time/durations';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import type { CallerContext } from '../core/context';
import { createBatchLoader } from '../core/createBatchLoader';

/** Several small queries run in parallel, and measure faster than one with 30 operands. */
const MAX_EMPLOYEES_PER_QUERY = 5;

/** A shift lasts at most a day on the wall clock, which a clock change can lengthen. */
const MAX_SHIFT_DURATION_MS = 2 * DAY_MS;

/** Tap times are rounded outwards to this, so that concurrent calls ask for the same interval. */
const INTERVAL_STEP_MS = 10 * MINUTE_MS;

interface ShiftLookup extends Interval {
  employeeId: string;
}

/** Selects the shifts whose clock-in window overlaps `interval`. */
async function queryShifts(
  db: Firestore,
  employeeIds: string[],
  { start, end }: Interval,
): Promise<QueryDocumentSnapshot<Shift>[]> {
  const latestStart = end + SHIFT_WINDOW_BEFORE_MS;
  const snapshot = await getCollection(db, 'shifts')
    .where('employeeId', 'in', [...new Set(employeeIds)])
    .where('end', '>=', new Date(start - SHIFT_WINDOW_AFTER_MS))
    // Bounds the index scan, which would otherwise cover every future shift.
    .where('end', '<=', new Date(latestStart + MAX_SHIFT_DURATION_MS))
    .where('start', '<=', new Date(latestStart))
    .get();
  return snapshot.docs;
}

function getIntervalKey({ start, end }: Interval): string {
  return `${start} ${end}`;
}

/** Runs one query per distinct interval, and returns each lookup's documents. */
async function queryLookups(
  db: Firestore,
  lookups: readonly ShiftLookup[],
): Promise<QueryDocumentSnapshot<Shift>[][]> {
  const intervalsByKey = new Map(lookups.map((lookup) => [getIntervalKey(lookup), lookup]));
  const queries = [...intervalsByKey].map(async ([key, interval]) => {
    const employeeIds = lookups
      .filter((lookup) => getIntervalKey(lookup) === key)
      .map(({ employeeId }) => employeeId);
    return [key, await queryShifts(db, employeeIds, interval)] as const;
  });
  const documentsByKey = new Map(await Promise.all(queries));
  return lookups.map((lookup) =>
    (documentsByKey.get(getIntervalKey(lookup)) ?? []).filter(
      (document) => document.get('employeeId') === lookup.employeeId,
    ),
  );
}

const loadShiftDocuments = createBatchLoader(MAX_EMPLOYEES_PER_QUERY, queryLookups);

/** Returns the caller's shifts that a tap at one of `times` can belong to. */
export async function loadTapShifts(
  { db, caller }: CallerContext,
  times: number[],
): Promise<Shift[]> {
  const documents = await loadShiftDocuments(db, {
    employeeId: caller.id,
    start: Math.floor(Math.min(...times) / INTERVAL_STEP_MS) * INTERVAL_STEP_MS,
    end: Math.ceil(Math.max(...times) / INTERVAL_STEP_MS) * INTERVAL_STEP_MS,
  });
  return documents.map((document) => document.data());
}
