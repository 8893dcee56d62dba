import { isRefreshDistanceExceeded, type Coordinates } from '@/domain/geography';

import { publicApi, type MatchType } from '../api/generated/publicApi';
import type { AppThunk } from '../types';

import { locationSaved, selectLocation, type SavedLocation } from './locationSlice';

/** A location that is not saved yet, because a `nearest` match needs the user's confirmation. */
export interface LocationCandidate {
  location: SavedLocation;
  matchType: MatchType;
  distanceKm: number;
}

export function resolvePosition({ lat, lon }: Coordinates): AppThunk<Promise<LocationCandidate>> {
  const { initiate } = publicApi.endpoints.resolveRegion;
  return async (dispatch) => {
    const request = initiate({ resolveRegionRequest: { lat, lon } }, { track: false });
    const { matchType, distanceKm, ...fields } = await dispatch(request).unwrap();
    return { location: { lat, lon, ...fields, isManual: false }, matchType, distanceKm };
  };
}

/**
 * Follows the device once it has moved, unless the location is manual, and looks again for a
 * region when the location has none. It never switches to a `nearest` match.
 */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { geolocation }) => {
    const saved = selectLocation(getState());
    if (!saved) return;
    const isUnchanged = (): boolean => selectLocation(getState()) === saved;

    const position = saved.isManual ? null : await geolocation.getPositionSilently();
    if (position?.status === 'found' && isRefreshDistanceExceeded(saved, position.coordinates)) {
      const { location, matchType } = await dispatch(resolvePosition(position.coordinates));
      if (matchType !== 'nearest' && isUnchanged()) dispatch(locationSaved(location));
    } else if (saved.regionId === null) {
      const { location, matchType } = await dispatch(resolvePosition(saved));
      const { regionId } = location;
      if (matchType === 'inside' && isUnchanged()) dispatch(locationSaved({ ...saved, regionId }));
    }
  };
}
