import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { appStarted, connectionRestored, isSyncTrigger, refreshRequested } from '../actions';
import { selectFavouriteProductIds } from '../favourites/selectors';
import { selectLocation } from '../location/locationSlice';
import type { RootState, StartListening } from '../types';

import {
  catalogueRefreshed,
  clearRequested,
  downloadRequested,
  syncFinished,
} from './offlineSlice';
import { syncCatalogue } from './syncCatalogue';

/** Within this time of a full refresh, a sync fetches only the lists that it lacks. */
const REFRESH_INTERVAL_MS = 15 * 60 * 1000;

const requiresRefresh = isAnyOf(
  appStarted,
  connectionRestored,
  refreshRequested,
  downloadRequested,
);

/** The state that decides which lists and files belong on the phone. */
function selectSyncInputs(state: RootState): string {
  const regionId = selectLocation(state)?.regionId;
  return [regionId, state.network.isUnmetered, selectFavouriteProductIds(state)].join();
}

function shouldSync(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    isSyncTrigger(action) ||
    isAnyOf(downloadRequested, clearRequested)(action) ||
    selectSyncInputs(state) !== selectSyncInputs(previousState)
  );
}

export function addOfflineListeners(startListening: StartListening): void {
  // Outlives a sync that fails or is cancelled, so that the next one completes the refresh.
  let shouldRevalidate = false;

  startListening({
    actionCreator: catalogueRefreshed,
    effect: () => {
      shouldRevalidate = false;
    },
  });

  startListening({
    predicate: shouldSync,
    effect: async (action, { cancelActiveListeners, dispatch, extra, getState, signal }) => {
      cancelActiveListeners();
      if (clearRequested.match(action)) {
        await extra.fileCache.removeAllExcept([]);
        dispatch(syncFinished('withoutFiles'));
        return;
      }
      const isStale = Date.now() - (getState().offline.refreshedAt ?? 0) > REFRESH_INTERVAL_MS;
      shouldRevalidate ||= isStale || requiresRefresh(action);
      await dispatch(syncCatalogue({ shouldRevalidate, signal }));
    },
  });
}
