import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { locationProvider } from '../locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 40, longitude: -3, accuracy: null }, timestamp: 1000.4 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('returns a fix whose accuracy is unknown', async () => {
  expect(await locationProvider.readLocation()).toEqual({
    status: 'fixed',
    fix: { lat: 40, lng: -3, accuracyM: null, capturedAt: 1000, isMocked: false },
  });
});

test("passes on Android's mark of a mocked fix", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });
  expect((await locationProvider.readLocation()).fix.isMocked).toBe(true);
});

test('reports that location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locationProvider.readLocation()).toEqual({ status: 'services_off' });
});

test.each([
  ['denied', { granted: false }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
])('reports %s for the permission %j', async (status, permission) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await locationProvider.readLocation()).toEqual({ status });
});

test('does not request a permission that it already has', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await locationProvider.readLocation();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requests precise location when only approximate location is granted', async () => {
  const permission = { granted: true, android: { accuracy: 'coarse' } };
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect((await locationProvider.readLocation()).status).toBe('fixed');
});

test('times out after 15 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = locationProvider.readLocation();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'timeout' });
});

test('does not count the time spent in the permission dialog', async () => {
  Location.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 60_000, { granted: true })),
  );
  const result = locationProvider.readLocation();
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await result).status).toBe('fixed');
});

describe('on Android with the network provider off', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
  });

  afterEach(() => platform.restore());

  test('returns a fix when the user accepts the system dialog', async () => {
    Location.enableNetworkProviderAsync.mockImplementation(async () => {
      Location.hasServicesEnabledAsync.mockResolvedValue(true);
    });
    expect((await locationProvider.readLocation()).status).toBe('fixed');
  });

  test('reports services_off when the user declines the system dialog', async () => {
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied settings'));
    expect(await locationProvider.readLocation()).toEqual({ status: 'services_off' });
  });

  test('uses GPS without a second dialog when the user declines and GPS is on', async () => {
    Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied settings'));
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    await locationProvider.readLocation();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: 4,
      mayShowUserSettingsDialog: false,
    });
  });
});
