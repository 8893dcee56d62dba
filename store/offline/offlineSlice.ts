import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the last sync left on the phone. */
export type SyncOutcome = 'complete' | 'withoutFullImages' | 'withoutFiles' | 'interrupted';

interface OfflineState {
  /** `cleared` downloads no files until the user asks; `requested` includes full images. */
  filePolicy: 'automatic' | 'requested' | 'cleared';
  openedDocumentIds: string[];
  outcome: SyncOutcome | null;
  /** When the catalogue's text was last confirmed by the server, in epoch milliseconds. */
  refreshedAt: number | null;
  /** Null unless a sync is running. It is not persisted. */
  progress: { completedCount: number; totalCount: number } | null;
}

const initialState: OfflineState = {
  filePolicy: 'automatic',
  openedDocumentIds: [],
  outcome: null,
  refreshedAt: null,
  progress: null,
};

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    documentOpened(state, { payload: id }: PayloadAction<string>) {
      state.openedDocumentIds = [...new Set([...state.openedDocumentIds, id])];
    },
    downloadRequested(state) {
      state.filePolicy = 'requested';
    },
    clearRequested(state) {
      state.filePolicy = 'cleared';
      state.openedDocumentIds = [];
    },
    catalogueRefreshed(state, { payload }: PayloadAction<number>) {
      state.refreshedAt = payload;
    },
    syncProgressed(state, { payload }: PayloadAction<NonNullable<OfflineState['progress']>>) {
      state.progress = payload;
    },
    syncFinished(state, { payload }: PayloadAction<SyncOutcome>) {
      state.progress = null;
      state.outcome = payload;
      if (payload === 'complete' && state.filePolicy === 'requested')
        state.filePolicy = 'automatic';
    },
  },
  selectors: { selectOfflineState: (state) => state },
});

export const {
  documentOpened,
  downloadRequested,
  clearRequested,
  catalogueRefreshed,
  syncProgressed,
  syncFinished,
} = offlineSlice.actions;
export const { selectOfflineState } = offlineSlice.selectors;
