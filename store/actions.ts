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

/** The phone holds data that its signed-in user, if there is one, does not own. */
export const orphanedDataFound = createAction('session/orphanedDataFound');

/** For data that only an account can have. What a guest can have too is cleared on `signedOut`. */
export const isAccountDataDiscarded = isAnyOf(signedOut, orphanedDataFound);

/** Matches the moments at which deferred network work should be attempted. */
export const isSyncTrigger = isAnyOf(
  appStarted,
  appForegrounded,
  connectionRestored,
  refreshRequested,
);
