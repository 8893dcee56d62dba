import * as Location from 'expo-location';

import { POSITION_TIMEOUT_MS } from '../geolocation';

import { deviceGeolocation } from './geolocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const POSITION = { coords: { latitude: 38.02, longitude: -7.86 } } as Location.LocationObject;
const FOUND = { status: 'found', coordinates: { lat: 38.02, lon: -7.86 } };

function setPermission(granted: boolean) {
  const response = { granted } as Location.LocationPermissionResponse;
  location.getForegroundPermissionsAsync.mockResolvedValue(response);
  location.requestForegroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('returns the current position', async () => {
  expect(await deviceGeolocation.requestPosition()).toEqual(FOUND);
});

test('uses a recent position without waiting for a fix', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceGeolocation.requestPosition()).toEqual(FOUND);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reports a refused permission', async () => {
  setPermission(false);

  expect(await deviceGeolocation.requestPosition()).toEqual({ status: 'denied' });
});

test('reports disabled location services as unavailable', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceGeolocation.requestPosition()).toEqual({ status: 'unavailable' });
});

test('stops waiting for a fix after the timeout', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceGeolocation.requestPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('the silent read opens no system dialog', async () => {
  await deviceGeolocation.getPositionSilently();

  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
