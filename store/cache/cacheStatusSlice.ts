import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const cacheStatusSlice = createSlice({
  name: 'cacheStatus',
  initialState: { hasWriteFailed: false, hasSliceWriteFailed: false },
  reducers: {
    cacheWriteFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
    },
    sliceWriteStatusChanged(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSliceWriteFailed = payload.hasFailed;
    },
  },
  selectors: {
    selectHasCacheWriteFailed: (state) => state.hasWriteFailed,
    /** The user's own data, such as the outbox, has changes that exist only in memory. */
    selectHasSliceWriteFailed: (state) => state.hasSliceWriteFailed,
  },
});

export const { cacheWriteFinished, sliceWriteStatusChanged } = cacheStatusSlice.actions;
export const { selectHasCacheWriteFailed, selectHasSliceWriteFailed } = cacheStatusSlice.selectors;
