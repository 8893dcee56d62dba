import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionExpired, signedOut } from '../actions';
import type { UserResponse } from '../api/generated/accountApi';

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
      if (state.user) state.token = payload;
    },
    profileReceived(state, { payload }: PayloadAction<UserResponse>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    guestModeChosen(state) {
      state.isGuest = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => {
        state.isExpired = state.user !== null;
      })
      .addCase(signedOut, () => initialState),
  selectors: {
    selectUser: (state) => state.user,
    selectToken: (state) => state.token,
    selectIsSessionExpired: (state) => state.isExpired,
    selectIsGuest: (state) => state.isGuest,
  },
});

export const { sessionStarted, tokenRestored, profileReceived, guestModeChosen } =
  sessionSlice.actions;
export const { selectUser, selectToken, selectIsSessionExpired, selectIsGuest } =
  sessionSlice.selectors;
