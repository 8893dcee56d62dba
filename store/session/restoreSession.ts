import { orphanedDataFound } from '../actions';
import { accountApi } from '../api/generated/accountApi';
import { selectOutboxMessages } from '../outbox/selectors';
import type { AppThunk } from '../types';

import { selectUser, tokenRestored } from './sessionSlice';

/**
 * Slices are stored one by one, so an app that is killed during a sign-out can keep some of the
 * previous account's. They are discarded here, before the next account can see or send them.
 */
export function restoreSession(token: string | null): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user || selectOutboxMessages(getState()).some(({ senderId }) => senderId !== user.id)) {
      dispatch(orphanedDataFound());
      dispatch(accountApi.util.resetApiState());
    }
    dispatch(tokenRestored(token));
  };
}
