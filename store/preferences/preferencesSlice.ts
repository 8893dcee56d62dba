import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/language';

interface PreferencesState {
  /** Null until the user chooses one; the device's language applies meanwhile. */
  language: Language | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
  selectors: { selectChosenLanguage: (state) => state.language },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectChosenLanguage } = preferencesSlice.selectors;
