import { isAnyOf } from '@reduxjs/toolkit';

import { isSyncTrigger, signedOut } from '../actions';
import { patchProfile } from '../profile/profileThunks';
import { selectActiveUser, selectUser, sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';

import { permissionChecked, previousRegistrationEnded, promptAnswered } from './notificationsSlice';

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(promptAnswered());
    dispatch(permissionChecked(await notifications.requestPermission()));
  };
}

/**
 * The token is sent at every sync trigger and sign-in, because the server drops it on a password
 * change, when another device registers, and when Expo reports it unregistered.
 */
export function addPushListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isSyncTrigger, sessionStarted),
    async effect(_action, { dispatch, extra }) {
      dispatch(permissionChecked(await extra.notifications.getPermission()));
    },
  });

  startListening({
    actionCreator: permissionChecked,
    async effect({ payload }, { dispatch, getState, extra }) {
      if (payload !== 'granted' || !selectActiveUser(getState())) return;
      const pushToken = await extra.notifications.getToken().catch(() => null);
      if (!pushToken || !selectActiveUser(getState())) return;
      // A failure is repeated at the next trigger.
      const user = await dispatch(patchProfile({ pushToken })).catch(() => null);
      if (user) dispatch(previousRegistrationEnded());
    },
  });

  // After an offline sign-out the server still holds the token, so the device unregisters itself.
  // That needs a connection on Android, and is repeated until it succeeds.
  startListening({
    predicate: (action, state) =>
      (signedOut.match(action) || isSyncTrigger(action)) &&
      state.notifications.isUnregistrationPending &&
      !selectUser(state),
    async effect(_action, { dispatch, extra }) {
      const [result] = await Promise.allSettled([extra.notifications.unregister()]);
      if (result.status === 'fulfilled') dispatch(previousRegistrationEnded());
    },
  });
}
