import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../types';

function applyChanges(savedIds: string[] = [], changes: Record<string, boolean>): string[] {
  const ids = new Set([...savedIds, ...Object.keys(changes)]);
  return [...ids].filter((id) => changes[id] !== false);
}

export const selectFavouriteCropIds = createSelector(
  (state: RootState) => state.session.user?.favouriteCropIds,
  (state: RootState) => state.favourites.crop,
  applyChanges,
);

export const selectFavouriteProductIds = createSelector(
  (state: RootState) => state.session.user?.favouriteProductIds,
  (state: RootState) => state.favourites.product,
  applyChanges,
);
