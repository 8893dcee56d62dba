import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isAccountDataDiscarded } from '../actions';
import { pendingChangesSaved } from '../profile/actions';

export type FavouriteKind = 'crop' | 'product';

/** Changes that the server has not confirmed yet: whether each id should be a favourite. */
type PendingChanges = Record<FavouriteKind, Record<string, boolean>>;

const initialState: PendingChanges = { crop: {}, product: {} };

/** Keeps a change that was made while `sentIds` were on their way to the server. */
function removeSentChanges(changes: Record<string, boolean>, sentIds: string[] | undefined): void {
  for (const [id, isFavourite] of Object.entries(changes)) {
    if (sentIds?.includes(id) === isFavourite) delete changes[id];
  }
}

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
  extraReducers: (builder) =>
    builder
      .addCase(pendingChangesSaved, (state, { payload: { request } }) => {
        removeSentChanges(state.crop, request.favouriteCropIds);
        removeSentChanges(state.product, request.favouriteProductIds);
      })
      .addMatcher(isAccountDataDiscarded, () => initialState),
});

export const { favouriteChanged } = favouritesSlice.actions;
