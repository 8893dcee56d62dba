import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isAccountDataDiscarded } from '../actions';

/** `pendingReadIds` are news items that were opened and that the server has not confirmed yet. */
const initialState = { pendingReadIds: [] as string[] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertRead(state, { payload }: PayloadAction<string>) {
      if (!state.pendingReadIds.includes(payload)) state.pendingReadIds.push(payload);
    },
    alertReadConfirmed(state, { payload }: PayloadAction<string>) {
      state.pendingReadIds = state.pendingReadIds.filter((id) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAccountDataDiscarded, () => initialState),
  selectors: { selectPendingReadIds: (state) => state.pendingReadIds },
});

export const { alertRead, alertReadConfirmed } = alertsSlice.actions;
export const { selectPendingReadIds } = alertsSlice.selectors;
