import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { lastServerTime: 0 },
  reducers: {
    recordServerTime: (state, { payload }: PayloadAction<number>) => {
      state.lastServerTime = payload;
    },
  },
});

export const { recordServerTime } = clockSlice.actions;
