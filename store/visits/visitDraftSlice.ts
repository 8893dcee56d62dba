import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isAccountDataDiscarded } from '../actions';

export interface VisitDraft {
  /** Changes with every edit, so that the server stores one request for each distinct draft. */
  id: string;
  preferredDate: string;
  note: string;
}

interface VisitDraftState {
  draft: VisitDraft | null;
}

const initialState: VisitDraftState = { draft: null };

/** The visit request being written. It is kept until the server has stored it. */
export const visitDraftSlice = createSlice({
  name: 'visitDraft',
  initialState,
  reducers: {
    visitDraftChanged(state, { payload }: PayloadAction<VisitDraft>) {
      state.draft = payload;
    },
    visitDraftCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addMatcher(isAccountDataDiscarded, () => initialState),
  selectors: { selectVisitDraft: (state) => state.draft },
});

export const { visitDraftChanged, visitDraftCleared } = visitDraftSlice.actions;
export const { selectVisitDraft } = visitDraftSlice.selectors;
