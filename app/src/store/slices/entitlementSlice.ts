import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  applyStoreAnswer,
  clampFutureTimes,
  type EntitlementRecord,
} from '../../domain/entitlement';
import type { Purchase } from '../../types/billing.types';
import { completeOnboarding } from '../actions';
import { recordServerTime } from './clockSlice';

const initialState: EntitlementRecord = {
  trialStart: null,
  purchase: null,
  verifiedAt: 0,
  missingSince: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    recordStoreAnswer: (
      state,
      { payload }: PayloadAction<{ answer: Purchase | null; now: number }>,
    ) => applyStoreAnswer(state, payload.answer, payload.now),
  },
  extraReducers: builder => {
    builder
      .addCase(completeOnboarding, (state, { payload }) => {
        state.trialStart ??= payload.now;
      })
      .addCase(recordServerTime, (state, { payload }) =>
        clampFutureTimes(state, payload),
      );
  },
});

export const { recordStoreAnswer } = entitlementSlice.actions;
