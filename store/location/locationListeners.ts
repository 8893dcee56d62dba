import { isAnyOf } from '@reduxjs/toolkit';

import { isSyncTrigger } from '../actions';
import { profileReceived, sessionStarted } from '../session/sessionSlice';
import type { StartListening } from '../types';

import { selectLocation } from './locationSlice';
import { refreshLocation } from './locationThunks';

const hasAccountLocation = isAnyOf(profileReceived, sessionStarted);

export function addLocationListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) ||
      (hasAccountLocation(action) && selectLocation(state) !== selectLocation(previousState)),
    // After a failure the saved location stays, and the next trigger tries again.
    effect: (_action, { dispatch }) => dispatch(refreshLocation()).catch(() => undefined),
  });
}
