export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** By the phone's clock. */
  capturedAt: number;
  isMocked: boolean;
}

export type LocationFailure = 'denied' | 'approximate' | 'services_off' | 'timeout';

export type LocationResult = { status: 'fixed'; fix: LocationFix } | { status: LocationFailure };

export interface LocationProvider {
  /** Asks for permission if needed, then waits at most 15 s for a fresh fix. Never rejects. */
  readLocation(): Promise<LocationResult>;
}
