import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/language';

import { signedOut } from '../actions';
import { pendingChangesSaved } from '../profile/actions';
import { sessionStarted } from '../session/sessionSlice';

interface PreferencesState {
  /** Null until the user chooses one; the device's language applies meanwhile. */
  language: Language | null;
  /** `language` was chosen on this phone and is not in the account yet. */
  isPending: boolean;
}

const initialState: PreferencesState = { language: null, isPending: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.isPending = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        if (!state.isPending) state.language = payload.user.language;
      })
      .addCase(pendingChangesSaved, (state, { payload }) => {
        state.isPending &&= payload.request.language !== state.language;
      })
      .addCase(signedOut, (state) => {
        state.isPending = false;
      }),
  selectors: { selectChosenLanguage: (state) => state.language },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectChosenLanguage } = preferencesSlice.selectors;
