import { isAnyOf } from '@reduxjs/toolkit';

import { isSyncTrigger } from '../actions';
import { favouriteChanged } from '../favourites/favouritesSlice';
import { locationSaved, regionRejected } from '../location/locationSlice';
import { languageChosen } from '../preferences/preferencesSlice';
import { selectActiveUser, sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';

import { fetchProfile, renewSession, savePendingChanges } from './profileThunks';
import { selectPendingChanges } from './selectors';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

const isLocalChange = isAnyOf(
  favouriteChanged,
  languageChosen,
  locationSaved,
  regionRejected,
  sessionStarted,
);

/** Keeps the profile and the token current, and saves what was changed on this phone. */
export function addProfileListeners(startListening: StartListening): void {
  let lastRenewalTime = 0;
  // Runs are sequential, so that an older response never replaces a newer one.
  let previousRun = Promise.resolve();

  function synchronise(shouldRefresh: boolean): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
      if (!selectActiveUser(getState())) return;
      if (!shouldRefresh && !selectPendingChanges(getState())) return;
      // Reading first merges this phone's favourites with changes made on other devices.
      if (shouldRefresh && Date.now() - lastRenewalTime > RENEWAL_INTERVAL_MS) {
        await dispatch(renewSession());
        lastRenewalTime = Date.now();
      } else {
        await dispatch(fetchProfile());
      }
      await dispatch(savePendingChanges());
    };
  }

  startListening({
    predicate: (action) => isSyncTrigger(action) || isLocalChange(action),
    effect: (action, { dispatch }) => {
      // After a failure the changes stay pending, and the next trigger retries them.
      previousRun = previousRun
        .then(() => dispatch(synchronise(isSyncTrigger(action))))
        .catch(() => undefined);
    },
  });
}
