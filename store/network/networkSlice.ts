import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NetworkStatus } from '@/services/networkMonitor';

const initialState: NetworkStatus = { isOnline: true, isUnmetered: false };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: { networkChanged: (_state, { payload }: PayloadAction<NetworkStatus>) => payload },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsUnmetered: (state) => state.isUnmetered,
  },
});

export const { networkChanged } = networkSlice.actions;
export const { selectIsOnline, selectIsUnmetered } = networkSlice.selectors;
