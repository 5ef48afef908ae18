import type { Coordinates } from '@larkshift/domain/company/center';

import type { LocationFix, LocationProvider, LocationResult } from '@/ports/location';

const METERS_PER_DEGREE_LATITUDE = 111_195;

export interface FakeLocation extends LocationProvider {
  /** Each later read returns a fresh fix that is `distanceM` north of `origin`. */
  moveTo: (origin: Coordinates, distanceM?: number, overrides?: Partial<LocationFix>) => void;
  setReader: (readResult: () => LocationResult | Promise<LocationResult>) => void;
  readCount: number;
}

export function createFakeLocation(getDeviceTime: () => number): FakeLocation {
  let readResult: () => LocationResult | Promise<LocationResult> = () => ({ status: 'denied' });
  const location: FakeLocation = {
    readCount: 0,
    async readLocation() {
      location.readCount += 1;
      return readResult();
    },
    setReader(reader) {
      readResult = reader;
    },
    moveTo(origin, distanceM = 0, overrides = {}) {
      const lat = origin.lat + distanceM / METERS_PER_DEGREE_LATITUDE;
      const fix = { lat, lng: origin.lng, accuracyM: 10, isMocked: false };
      readResult = () => ({
        status: 'fixed',
        fix: { ...fix, capturedAt: getDeviceTime(), ...overrides },
      });
    },
  };
  return location;
}
