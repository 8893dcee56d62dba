/** Events that several slices and listeners react to. */
import { createAction, isAnyOf } from '@reduxjs/toolkit';

export const appStarted = createAction('app/started');
export const appForegrounded = createAction('app/foregrounded');
export const connectionRestored = createAction('app/connectionRestored');
/** The user pulled Home to refresh everything on it. */
export const refreshRequested = createAction('app/refreshRequested');

/** The server answered 401. The user and their outbox stay until they sign in again. */
export const sessionExpired = createAction('session/expired');
/** Every slice that holds account data clears it. */
export const signedOut = createAction('session/signedOut');

/** Matches the moments at which deferred network work should be attempted. */
export const isSyncTrigger = isAnyOf(
  appStarted,
  appForegrounded,
  connectionRestored,
  refreshRequested,
);
