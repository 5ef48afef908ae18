import type { Activity } from '../company/activity';
import type { Center } from '../company/center';
import type { Company } from '../company/company';
import type { Employee } from '../employees/employee';
import type { ShiftSummary } from '../shifts/shift';
import { resolveSessionSchedule, type SessionFields } from './clockTransitions';
import type { ClockTap } from './contracts';
import {
  evaluateGeofence,
  type GeofenceResult,
  rankCenterIds,
  selectCenter,
} from './evaluateGeofence';
import { findShiftAt } from './resolveWorkDate';

export interface ClockSettings {
  company: Pick<Company, 'allocateByCenter' | 'locationPolicy' | 'timezone'>;
  employee: Pick<Employee, 'id' | 'companyId' | 'defaultCenterId'>;
  shifts: ShiftSummary[];
  centers: Center[];
  activities: Activity[];
}

export function rankClockInCenterIds(
  { company, employee, shifts }: Omit<ClockSettings, 'centers' | 'activities'>,
  { at, centerId }: { at: number; centerId: string | null },
): string[] {
  return rankCenterIds({
    allocateByCenter: company.allocateByCenter,
    chosenCenterId: centerId,
    shiftCenterId: findShiftAt(at, shifts)?.centerId ?? null,
    defaultCenterId: employee.defaultCenterId,
  });
}

/** The phone runs this on the tap, and the server runs it again on its own records. */
export function planClockIn(
  settings: ClockSettings,
  tap: ClockTap & { at: number },
): { session: SessionFields; geofence: GeofenceResult } {
  const { company, shifts, centers, activities } = settings;
  const center = selectCenter(centers, rankClockInCenterIds(settings, tap), tap.fix);
  const activity = activities.find(({ id }) => id === tap.activityId) ?? null;
  return {
    session: {
      ...resolveSessionSchedule({ at: tap.at, shifts, timezone: company.timezone }),
      centerId: center?.id ?? null,
      activityId: activity?.id ?? null,
    },
    geofence: evaluateGeofence({ company, activity, center, tap }),
  };
}
