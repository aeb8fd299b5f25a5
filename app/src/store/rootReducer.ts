import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { resetLocalData } from './actions';
import { alertsSlice } from './slices/alertsSlice';
import { clockSlice } from './slices/clockSlice';
import { deviceSlice } from './slices/deviceSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { placesSlice } from './slices/placesSlice';
import { recapsSlice } from './slices/recapsSlice';
import { settingsSlice } from './slices/settingsSlice';

const slicesReducer = combineSlices(
  alertsSlice,
  clockSlice,
  deviceSlice,
  entitlementSlice,
  placesSlice,
  recapsSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

export const rootReducer: Reducer<RootState> = (state, action) => {
  if (!state || !resetLocalData.match(action)) {
    return slicesReducer(state, action);
  }
  const initialState = slicesReducer(undefined, action);
  return {
    ...initialState,
    device: state.device,
    entitlement: {
      ...initialState.entitlement,
      trialStart: state.entitlement.trialStart,
    },
  };
};
