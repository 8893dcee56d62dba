import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired, signedOut } from '../actions';
import type { UserResponse } from '../api/generated/accountApi';
import { pendingChangesSaved } from '../profile/actions';

export type ProfileDetails = Pick<UserResponse, 'name' | 'profession' | 'marketingConsent'>;

interface SessionState {
  user: UserResponse | null;
  /** Held in memory here and persisted only by the token storage. */
  token: string | null;
  isExpired: boolean;
  isGuest: boolean;
}

const initialState: SessionState = { user: null, token: null, isExpired: false, isGuest: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<{ user: UserResponse; token: string }>,
    ) => ({
      ...initialState,
      ...payload,
    }),
    tokenRestored(state, { payload }: PayloadAction<string | null>) {
      // The iOS keychain outlives an uninstall, so a token can exist without its user.
      // After an expiry, it may be that of another account whose sign-in was interrupted.
      if (state.user && !state.isExpired) state.token = payload;
    },
    tokenRenewed(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    profileReceived(state, { payload }: PayloadAction<UserResponse>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    detailsSaved(state, { payload }: PayloadAction<UserResponse>) {
      const { id, name, profession, marketingConsent } = payload;
      if (state.user?.id === id) Object.assign(state.user, { name, profession, marketingConsent });
    },
    guestModeChosen(state) {
      state.isGuest = true;
    },
    guestModeLeft(state) {
      state.isGuest = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => {
        state.isExpired = state.user !== null;
      })
      .addCase(pendingChangesSaved, (state, { payload }) => {
        state.user = payload.user;
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectUser: (state) => state.user,
    /** The user, as long as the server accepts their token. */
    selectActiveUser: (state) => (state.isExpired ? null : state.user),
    selectToken: (state) => state.token,
    selectIsSessionExpired: (state) => state.isExpired,
    selectIsGuest: (state) => state.isGuest,
  },
});

export const {
  sessionStarted,
  tokenRestored,
  tokenRenewed,
  profileReceived,
  detailsSaved,
  guestModeChosen,
  guestModeLeft,
} = sessionSlice.actions;
export const { selectUser, selectActiveUser, selectToken, selectIsSessionExpired, selectIsGuest } =
  sessionSlice.selectors;
