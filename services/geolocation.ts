import type { Coordinates } from '@/domain/geography';

export const POSITION_TIMEOUT_MS = 15_000;
export const MAX_POSITION_AGE_MS = 120_000;

export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

/** Neither method rejects. */
export interface GeolocationService {
  /** Asks for permission when it has not been given. */
  requestPosition(): Promise<PositionResult>;
  /** Never prompts: without permission, the result is `denied`. */
  getPositionSilently(): Promise<PositionResult>;
  /** Opens the app's system settings. Absent where an app cannot. */
  openSettings?: () => Promise<void>;
}

export function toFoundResult(position: {
  coords: { latitude: number; longitude: number };
}): PositionResult {
  const { latitude, longitude } = position.coords;
  return { status: 'found', coordinates: { lat: latitude, lon: longitude } };
}
