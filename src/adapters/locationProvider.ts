import { SECOND_MS } from '@larkshift/domain/time/durations';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationProvider, LocationResult } from '@/ports/location';
import { applyDeadline } from '@/services/networkErrors';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

async function ensureServicesEnabled(): Promise<boolean> {
  // Shows a system dialog if the provider is off, and rejects when declined. GPS may still be on.
  if (Platform.OS === 'android') await Location.enableNetworkProviderAsync().catch(() => undefined);
  return Location.hasServicesEnabledAsync();
}

function isApproximate({ ios, android }: Location.LocationPermissionResponse): boolean {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
}

/** On Android every request pauses the activity, which the app lock treats as the background. */
async function ensurePermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted && !isApproximate(permission)) return permission;
  return Location.requestForegroundPermissionsAsync();
}

async function readLocation(): Promise<LocationResult> {
  if (!(await ensureServicesEnabled())) return { status: 'services_off' };

  const permission = await ensurePermission();
  if (!permission.granted) return { status: 'denied' };
  if (isApproximate(permission)) return { status: 'approximate' };

  // The call has no timeout option and can hang. The deadline excludes every dialog.
  const { coords, timestamp, mocked } = await applyDeadline(
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }),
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
};
