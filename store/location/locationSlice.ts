import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../actions';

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
}

const initialState: LocationState = { current: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationSaved(state, { payload }: PayloadAction<SavedLocation>) {
      state.current = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectLocation: (state) => state.current },
});

export const { locationSaved } = locationSlice.actions;
export const { selectLocation } = locationSlice.selectors;
