import { type ClockSettings, rankClockInCenterIds } from '@larkshift/domain/clock/planClockIn';
import type { StampedTap } from '@larkshift/domain/clock/stampClockTap';
import type { Center } from '@larkshift/domain/company/center';
import type { Company } from '@larkshift/domain/company/company';
import { ViolationError } from '@larkshift/domain/violations/violation';

import { getCollection, listRecords } from '../core/collections';
import type { CallerContext } from '../core/context';
import { loadRecordBatch } from '../core/loadRecordBatch';
import { loadBucketShifts, queryShifts } from '../shifts/shiftLookups';

export interface StoredClockSettings extends ClockSettings {
  company: Company;
}

/** Reads all of the company's centers only when the highest-ranked one cannot be used. */
async function loadCenters(
  { db, caller: { companyId } }: CallerContext,
  settings: Omit<ClockSettings, 'centers' | 'activities'>,
  clockIns: StampedTap[],
  chosenCenters: Center[],
): Promise<Center[]> {
  const rankedIds = clockIns.map((tap) => rankClockInCenterIds(settings, tap)[0]);
  const unreadIds = rankedIds.filter((id) => !clockIns.some((tap) => tap.centerId === id));
  const batch = await loadRecordBatch(db, { centers: unreadIds });
  const centers = [...chosenCenters, ...batch('centers')].filter(
    (center) => center.companyId === companyId,
  );
  const isSufficient = clockIns.every((tap, index) =>
    rankedIds[index]
      ? centers.some((center) => center.id === rankedIds[index] && !center.archived)
      : tap.fix === null,
  );
  if (isSufficient) return centers;
  return listRecords(await getCollection(db, 'centers').where('companyId', '==', companyId).get());
}

/** Reads outside the transaction, so that a company's clock-ins take no lock on shared settings. */
export async function loadClockSettings(
  context: CallerContext,
  taps: StampedTap[],
): Promise<StoredClockSettings> {
  const { db, caller: employee } = context;
  const clockIns = taps.filter((tap) => tap.type === 'in');
  const shiftLookup = { employeeId: employee.id, times: taps.map(({ at }) => at) };
  // Both reads share one request. bucketShifts is unused when hasShiftBuckets is false.
  const [batch, bucketShifts] = await Promise.all([
    loadRecordBatch(db, {
      companies: [employee.companyId],
      centers: clockIns.map((tap) => tap.centerId),
      activities: clockIns.map((tap) => tap.activityId),
    }),
    loadBucketShifts(db, shiftLookup),
  ]);
  const [company] = batch('companies');
  if (!company) throw new ViolationError('not_found', { collectionName: 'companies' });
  const shifts = company.hasShiftBuckets ? bucketShifts : await queryShifts(db, shiftLookup);
  return {
    company,
    employee,
    shifts,
    centers: await loadCenters(context, { company, employee, shifts }, clockIns, batch('centers')),
    activities: batch('activities').filter((activity) => activity.companyId === company.id),
  };
}
