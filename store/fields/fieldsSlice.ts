import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../actions';
import type { IrrigationMode } from '../api/generated/publicApi';

/** What the grower has entered about their field of one crop. */
export interface Field {
  areaHa?: number;
  yieldTPerHa?: number;
  irrigationMode?: IrrigationMode;
}

interface FieldsState {
  fieldByCropId: Record<string, Field>;
  /** The grower's own spray volumes, which replace those of recommendation rows. */
  sprayVolumeByRowId: Record<number, number | undefined>;
  tankVolumeL?: number;
}

const initialState: FieldsState = { fieldByCropId: {}, sprayVolumeByRowId: {} };
const EMPTY_FIELD: Field = {};

export const fieldsSlice = createSlice({
  name: 'fields',
  initialState,
  reducers: {
    fieldChanged(state, { payload }: PayloadAction<Field & { cropId: string }>) {
      const { cropId, ...changes } = payload;
      state.fieldByCropId[cropId] = { ...state.fieldByCropId[cropId], ...changes };
    },
    sprayVolumeChanged(
      state,
      { payload }: PayloadAction<{ rowId: number; sprayVolumeLPerHa?: number }>,
    ) {
      state.sprayVolumeByRowId[payload.rowId] = payload.sprayVolumeLPerHa;
    },
    tankVolumeChanged(state, { payload }: PayloadAction<number | undefined>) {
      state.tankVolumeL = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectField: (state, cropId: string) => state.fieldByCropId[cropId] ?? EMPTY_FIELD,
    selectSprayVolumes: (state) => state.sprayVolumeByRowId,
    selectTankVolumeL: (state) => state.tankVolumeL,
  },
});

export const { fieldChanged, sprayVolumeChanged, tankVolumeChanged } = fieldsSlice.actions;
export const { selectField, selectSprayVolumes, selectTankVolumeL } = fieldsSlice.selectors;
