import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ClockReading } from '../../domain/time';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { lastServerTime: 0 },
  reducers: {
    recordServerTime: (state, { payload }: PayloadAction<ClockReading>) => {
      state.lastServerTime = payload.serverTime;
    },
  },
});

export const { recordServerTime } = clockSlice.actions;
