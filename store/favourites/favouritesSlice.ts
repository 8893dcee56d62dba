import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../actions';

export type FavouriteKind = 'crop' | 'product';

/** Changes that the server has not confirmed yet: whether each id should be a favourite. */
type PendingChanges = Record<FavouriteKind, Record<string, boolean>>;

const initialState: PendingChanges = { crop: {}, product: {} };

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged(
      state,
      { payload }: PayloadAction<{ kind: FavouriteKind; id: string; isFavourite: boolean }>,
    ) {
      state[payload.kind][payload.id] = payload.isFavourite;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { favouriteChanged } = favouritesSlice.actions;
