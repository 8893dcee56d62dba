import {
  MAX_POSITION_AGE_MS,
  POSITION_TIMEOUT_MS,
  toFoundResult,
  type GeolocationService,
  type PositionResult,
} from '../geolocation';

function requestPosition(): Promise<PositionResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFoundResult(position)),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    ),
  );
}

export const browserGeolocation: GeolocationService = {
  requestPosition,
  async getPositionSilently() {
    try {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'granted' ? await requestPosition() : { status: 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
