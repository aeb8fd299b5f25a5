import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@tidemark/core';
import { completeOnboarding } from '../actions';

type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: ThemePreference;
  /** 0 is Sunday. */
  recapDay: number;
}

interface SettingsState extends Preferences {
  /** Epoch ms. Set only once the disclaimer has been accepted. */
  onboardedAt: number | null;
}

const initialState: SettingsState = {
  language: null,
  theme: 'system',
  recapDay: 0,
  onboardedAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updatePreferences: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder => {
    builder.addCase(completeOnboarding, (state, { payload }) => {
      state.onboardedAt = payload.now;
    });
  },
});

export const { updatePreferences } = settingsSlice.actions;
