/**
 * The account's requests. Each rejects with the query error, and none is tracked, so that
 * passwords and tokens stay out of the API cache.
 */
import { signedOut } from '../actions';
import {
  accountApi,
  type ChangePasswordRequest,
  type SessionResponse,
} from '../api/generated/accountApi';
import {
  publicApi,
  type ConfirmPasswordResetRequest,
  type RegisterRequest,
} from '../api/generated/publicApi';
import { guestLocationReleased } from '../location/locationSlice';
import { selectIsOnline } from '../network/networkSlice';
import { patchProfile, savePendingChanges } from '../profile/profileThunks';
import type { AppThunk } from '../types';

import { selectActiveUser, selectUser, sessionStarted } from './sessionSlice';

const UNTRACKED = { track: false };

// The generated endpoint sends JSON, but the OAuth2 password grant is a form.
publicApi.enhanceEndpoints({
  endpoints: {
    createToken: {
      query: ({ bodyCreateToken: { username, password } }) => ({
        url: '/api/v1/auth/token',
        method: 'POST',
        headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams({ grant_type: 'password', username, password }).toString(),
      }),
    },
  },
});

function startSession({ user, access_token }: SessionResponse): AppThunk {
  return (dispatch, getState) => {
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== user.id) dispatch(signedOut());
    if (!previousUser) dispatch(guestLocationReleased());
    dispatch(sessionStarted({ user, token: access_token }));
  };
}

export function register(registerRequest: RegisterRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const request = publicApi.endpoints.registerAccount.initiate({ registerRequest }, UNTRACKED);
    dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function signIn(email: string, password: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const bodyCreateToken = { username: email, password };
    const request = publicApi.endpoints.createToken.initiate({ bodyCreateToken }, UNTRACKED);
    dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function requestResetCode(email: string): AppThunk<Promise<unknown>> {
  const { initiate } = publicApi.endpoints.requestPasswordReset;
  return (dispatch) => dispatch(initiate({ passwordResetRequest: { email } }, UNTRACKED)).unwrap();
}

export function resetPassword(body: ConfirmPasswordResetRequest): AppThunk<Promise<void>> {
  const { initiate } = publicApi.endpoints.confirmPasswordReset;
  return async (dispatch) => {
    const request = initiate({ confirmPasswordResetRequest: body }, UNTRACKED);
    dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function changePassword(body: ChangePasswordRequest): AppThunk<Promise<void>> {
  const { initiate } = accountApi.endpoints.changePassword;
  return async (dispatch) => {
    const request = initiate({ changePasswordRequest: body }, UNTRACKED);
    dispatch(startSession(await dispatch(request).unwrap()));
  };
}

export function deleteAccount(password: string): AppThunk<Promise<void>> {
  const { initiate } = accountApi.endpoints.deleteAccount;
  return async (dispatch) => {
    await dispatch(initiate({ deleteAccountRequest: { password } }, UNTRACKED)).unwrap();
    dispatch(signedOut());
  };
}

/** Always succeeds: the phone's data is cleared even when the server cannot be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectActiveUser(getState()) && selectIsOnline(getState())) {
      await Promise.allSettled([
        dispatch(savePendingChanges()),
        dispatch(patchProfile({ pushToken: null })),
      ]);
    }
    dispatch(signedOut());
  };
}
