import { SECOND_MS } from '@larkshift/domain/time/durations';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationProvider, LocationResult } from '@/ports/location';
import { applyDeadline } from '@/services/networkErrors';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

/** Android can turn location services on from a system dialog, which rejects when declined. */
async function ensureServicesEnabled(): Promise<boolean> {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (Platform.OS !== 'android') return false;
  return Location.enableNetworkProviderAsync().then(
    () => true,
    () => false,
  );
}

async function readLocation(): Promise<LocationResult> {
  if (!(await ensureServicesEnabled())) return { status: 'services_off' };

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  if (permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse') {
    return { status: 'approximate' };
  }

  // The call has no timeout option and can hang. The deadline excludes the permission dialog.
  const { coords, timestamp, mocked } = await applyDeadline(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    FIX_TIMEOUT_MS,
  );
  return {
    status: 'fixed',
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      // iOS reports fractional milliseconds.
      capturedAt: Math.round(timestamp),
      isMocked: mocked ?? false,
    },
  };
}

export const locationProvider: LocationProvider = {
  readLocation: () => readLocation().catch(() => ({ status: 'timeout' })),
  openSettings: () => Linking.openSettings(),
};
