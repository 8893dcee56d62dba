import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../actions';
import type { UserResponse } from '../api/generated/accountApi';
import { pendingChangesSaved } from '../profile/actions';
import { profileReceived, sessionStarted } from '../session/sessionSlice';

export interface SavedLocation {
  lat: number;
  lon: number;
  regionId: string | null;
  weatherCellId: string;
  placeName: string | null;
  isManual: boolean;
}

interface LocationState {
  current: SavedLocation | null;
  /** `current` was set on this phone and is not in the account yet. */
  isPending: boolean;
  isSetupSkipped: boolean;
}

const initialState: LocationState = { current: null, isPending: false, isSetupSkipped: false };

/** Takes the account's location, unless this phone has a newer one or the account has none. */
function adoptAccountLocation(state: LocationState, user: UserResponse): void {
  const { lat, lon, regionId, weatherCellId, placeName, isLocationManual: isManual } = user;
  if (lat === null || lon === null || weatherCellId === null) {
    state.isPending = state.current !== null;
  } else if (!state.isPending) {
    const location = { lat, lon, regionId, weatherCellId, placeName, isManual };
    // Assigning equal values keeps the reference, so an unchanged location notifies nobody.
    state.current = Object.assign(state.current ?? {}, location);
  }
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationSaved(state, { payload }: PayloadAction<SavedLocation>) {
      state.current = payload;
      state.isPending = true;
    },
    /** The server no longer has this region. */
    regionRejected(state, { payload }: PayloadAction<string | null | undefined>) {
      if (state.current && state.current.regionId === payload) state.current.regionId = null;
    },
    /** A guest signs in: the account's location, if it has one, replaces the guest's. */
    guestLocationReleased(state) {
      state.isPending = false;
    },
    locationSetupSkipped(state) {
      state.isSetupSkipped = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => adoptAccountLocation(state, payload.user))
      .addCase(profileReceived, (state, { payload }) => adoptAccountLocation(state, payload))
      .addCase(pendingChangesSaved, (state, { payload: { request } }) => {
        const { current } = state;
        state.isPending &&=
          current?.lat !== request.lat ||
          current?.lon !== request.lon ||
          current?.regionId !== request.regionId ||
          current?.isManual !== request.isLocationManual;
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectLocation: (state) => state.current,
    selectNeedsLocationSetup: (state) => state.current === null && !state.isSetupSkipped,
  },
});

export const { locationSaved, regionRejected, guestLocationReleased, locationSetupSkipped } =
  locationSlice.actions;
export const { selectLocation, selectNeedsLocationSetup } = locationSlice.selectors;
