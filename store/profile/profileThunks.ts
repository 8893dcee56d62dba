import { getErrorCode } from '../api/errors';
import {
  accountApi,
  type UpdateProfileRequest,
  type UserResponse,
} from '../api/generated/accountApi';
import { regionRejected } from '../location/locationSlice';
import {
  detailsSaved,
  profileReceived,
  selectToken,
  selectUser,
  tokenRenewed,
  type ProfileDetails,
} from '../session/sessionSlice';
import type { AppThunk } from '../types';

import { pendingChangesSaved } from './actions';
import { selectPendingChanges } from './selectors';

export function patchProfile(body: UpdateProfileRequest): AppThunk<Promise<UserResponse>> {
  const { initiate } = accountApi.endpoints.updateProfile;
  return (dispatch) =>
    dispatch(initiate({ updateProfileRequest: body }, { track: false })).unwrap();
}

/** Unlike favourites, these are not kept for later: the user is told whether the save worked. */
export function saveDetails(details: Partial<ProfileDetails>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(detailsSaved(await dispatch(patchProfile(details))));
  };
}

export function fetchProfile(): AppThunk<Promise<void>> {
  const { initiate } = accountApi.endpoints.getProfile;
  return async (dispatch, getState) => {
    const request = initiate(undefined, { subscribe: false, forceRefetch: true });
    const user = await dispatch(request).unwrap();
    if (selectUser(getState())?.id === user.id) dispatch(profileReceived(user));
  };
}

export function renewSession(): AppThunk<Promise<void>> {
  const { initiate } = accountApi.endpoints.renewToken;
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const { access_token, user } = await dispatch(initiate(undefined, { track: false })).unwrap();
    // After a sign-out or a password change, the renewed token belongs to an ended session.
    if (selectToken(getState()) !== token) return;
    dispatch(tokenRenewed(access_token));
    dispatch(profileReceived(user));
  };
}

export function savePendingChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = selectPendingChanges(getState());
    const userId = selectUser(getState())?.id;
    if (!request) return;
    try {
      const user = await dispatch(patchProfile(request));
      if (selectUser(getState())?.id === userId) dispatch(pendingChangesSaved({ user, request }));
    } catch (error) {
      if (getErrorCode(error) !== 'region_not_found') throw error;
      dispatch(regionRejected(request.regionId));
    }
  };
}
