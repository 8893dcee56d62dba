import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_FILTER, type DisorderFilter } from '@/domain/identifier';

import { signedOut } from '../actions';

interface IdentifierState {
  cropId: string | null;
  /** Not persisted: it describes one plant, seen once. */
  filter: DisorderFilter;
}

const initialState: IdentifierState = { cropId: null, filter: EMPTY_FILTER };

export const identifierSlice = createSlice({
  name: 'identifier',
  initialState,
  reducers: {
    cropChosen: (state, { payload: cropId }: PayloadAction<string>) =>
      cropId === state.cropId ? state : { cropId, filter: EMPTY_FILTER },
    filterChanged(state, { payload }: PayloadAction<DisorderFilter>) {
      state.filter = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectIdentifierCropId: (state) => state.cropId,
    selectDisorderFilter: (state, cropId: string) =>
      cropId === state.cropId ? state.filter : EMPTY_FILTER,
  },
});

export const { cropChosen, filterChanged } = identifierSlice.actions;
export const { selectIdentifierCropId, selectDisorderFilter } = identifierSlice.selectors;
