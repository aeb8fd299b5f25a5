import { createAction } from '@reduxjs/toolkit';
import type { PlaceDraft } from '../domain/place';

export const completeOnboarding = createAction<{
  draft: PlaceDraft;
  now: number;
}>('app/completeOnboarding');

export const resetLocalData = createAction('app/resetLocalData');
