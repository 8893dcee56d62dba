import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './sessionSlice';

/** Carries the typed email between sign-in screens. A route parameter would put it in the URL. */
export const emailDraftSlice = createSlice({
  name: 'emailDraft',
  initialState: '',
  reducers: { emailDrafted: (_state, { payload }: PayloadAction<string>) => payload },
  extraReducers: (builder) => builder.addCase(sessionStarted, () => ''),
  selectors: { selectEmailDraft: (state) => state },
});

export const { emailDrafted } = emailDraftSlice.actions;
export const { selectEmailDraft } = emailDraftSlice.selectors;
