import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WeeklyRecap } from '../../domain/recap';
import { removePlace, updatePlace } from './placesSlice';

interface StoredRecap extends WeeklyRecap {
  placeId: number;
  isRead: boolean;
}

/** `items` is newest first within each place. */
const initialState: { items: StoredRecap[] } = { items: [] };

export const recapsSlice = createSlice({
  name: 'recaps',
  initialState,
  reducers: {
    addRecap: (state, { payload }: PayloadAction<StoredRecap>) => {
      state.items.unshift(payload);
    },
    markRecapsRead: (state, { payload }: PayloadAction<number>) => {
      for (const recap of state.items.filter(
        ({ placeId }) => placeId === payload,
      )) {
        recap.isRead = true;
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(removePlace, (state, { payload }) => {
        state.items = state.items.filter(({ placeId }) => placeId !== payload);
      })
      .addCase(updatePlace, (state, { payload: { id, changes } }) => {
        const { region } = changes;
        if (region) {
          state.items = state.items.filter(
            ({ placeId, regionId }) => placeId !== id || regionId === region.id,
          );
        }
      });
  },
});

export const { addRecap, markRecapsRead } = recapsSlice.actions;
