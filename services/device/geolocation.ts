import * as Location from 'expo-location';
import { Linking } from 'react-native';

import {
  MAX_POSITION_AGE_MS,
  POSITION_TIMEOUT_MS,
  toFoundResult,
  type GeolocationService,
  type PositionResult,
} from '../geolocation';

/** expo-location has no timeout, and waits indefinitely where there is no fix. */
function getCurrentPosition(mayPrompt: boolean): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Position timed out')), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition({ mayPrompt }: { mayPrompt: boolean }): Promise<PositionResult> {
  try {
    const permission = await (mayPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return { status: 'denied' };
    const recentPosition = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
    });
    return toFoundResult(recentPosition ?? (await getCurrentPosition(mayPrompt)));
  } catch {
    return { status: 'unavailable' };
  }
}

export const deviceGeolocation: GeolocationService = {
  requestPosition: () => readPosition({ mayPrompt: true }),
  getPositionSilently: () => readPosition({ mayPrompt: false }),
  openSettings: () => Linking.openSettings(),
};
