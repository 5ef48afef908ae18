import type { Activity } from '../company/activity';
import type { Center, Coordinates } from '../company/center';
import type { Company } from '../company/company';
import { MINUTE_MS } from '../time/durations';
import type { Violation } from '../violations/violation';
import { calculateDistanceM } from './calculateDistanceM';
import type { ClockEvent } from './clockEvent';
import type { ClockTap } from './contracts';

const MAX_ACCURACY_ALLOWANCE_M = 100;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

/** Only an active activity can waive the location, so omitting the activity waives nothing. */
export function isLocationRequired(
  { locationPolicy }: Pick<Company, 'locationPolicy'>,
  activity: Activity | null,
): boolean {
  return locationPolicy !== 'off' && (!activity?.active || activity.requiresLocation);
}

interface CenterPreferences {
  allocateByCenter: boolean;
  chosenCenterId: string | null;
  shiftCenterId: string | null;
  defaultCenterId: string | null;
}

/** Without allocation by center, the phone's choice is its nearest center and so ranks last. */
export function rankCenterIds(preferences: CenterPreferences): string[] {
  const { allocateByCenter, chosenCenterId, shiftCenterId, defaultCenterId } = preferences;
  const centerIds = allocateByCenter
    ? [chosenCenterId, shiftCenterId, defaultCenterId]
    : [shiftCenterId, defaultCenterId, chosenCenterId];
  return centerIds.filter((centerId) => centerId !== null);
}

/** Returns the highest-ranked center that is not archived, else the nearest to `position`. */
export function selectCenter(
  centers: Center[],
  rankedCenterIds: string[],
  position: Coordinates | null,
): Center | null {
  const openCenters = centers.filter((center) => !center.archived);
  const [rankedCenter] = rankedCenterIds.flatMap((centerId) =>
    openCenters.filter((center) => center.id === centerId),
  );
  if (rankedCenter || !position) return rankedCenter ?? null;
  const [nearestCenter] = openCenters.sort(
    (first, second) => calculateDistanceM(position, first) - calculateDistanceM(position, second),
  );
  return nearestCenter ?? null;
}

type LocationFields = Pick<
  ClockEvent,
  'lat' | 'lng' | 'accuracyM' | 'distanceM' | 'locationStatus'
>;

export interface GeofenceResult {
  location: LocationFields;
  flags: ClockEvent['flags'];
  violation: Violation | null;
}

export const UNCHECKED_GEOFENCE: GeofenceResult = {
  location: { lat: null, lng: null, accuracyM: null, distanceM: null, locationStatus: 'none' },
  flags: [],
  violation: null,
};

interface GeofenceCheck {
  company: Pick<Company, 'locationPolicy'>;
  activity: Activity | null;
  center: Center | null;
  tap: Pick<ClockTap, 'fix' | 'tappedAt'>;
}

export function evaluateGeofence({
  company,
  activity,
  center,
  tap: { fix, tappedAt },
}: GeofenceCheck): GeofenceResult {
  if (!isLocationRequired(company, activity)) return UNCHECKED_GEOFENCE;
  const isBlocking = company.locationPolicy === 'block';

  if (!fix || fix.isMocked || tappedAt - fix.capturedAt > MAX_FIX_AGE_MS) {
    return {
      location: UNCHECKED_GEOFENCE.location,
      flags: [fix?.isMocked ? 'mock_location' : 'no_location'],
      violation: isBlocking ? { code: 'clock_location_required', params: {} } : null,
    };
  }
  // A company without a center has no geofence to enforce.
  if (!center) return UNCHECKED_GEOFENCE;

  const { lat, lng, accuracyM } = fix;
  const exactDistanceM = calculateDistanceM(fix, center);
  const distanceM = Math.round(exactDistanceM);
  const isInside =
    exactDistanceM <= center.radiusM + Math.min(accuracyM ?? 0, MAX_ACCURACY_ALLOWANCE_M);
  const params = { distanceM, radiusM: center.radiusM, centerName: center.name };
  return {
    location: { lat, lng, accuracyM, distanceM, locationStatus: isInside ? 'inside' : 'outside' },
    flags: isInside ? [] : ['outside_geofence'],
    violation: isBlocking && !isInside ? { code: 'clock_outside_geofence', params } : null,
  };
}
