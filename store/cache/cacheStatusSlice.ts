import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const cacheStatusSlice = createSlice({
  name: 'cacheStatus',
  initialState: { hasWriteFailed: false },
  reducers: {
    cacheWriteFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
    },
  },
  selectors: { selectHasCacheWriteFailed: (state) => state.hasWriteFailed },
});

export const { cacheWriteFinished } = cacheStatusSlice.actions;
export const { selectHasCacheWriteFailed } = cacheStatusSlice.selectors;
