import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../types/device.types';

/** What the phone reports now. This slice is not persisted. */
interface DeviceState {
  time: number;
  /** Null until the OS has been asked. */
  permission: NotificationPermission | null;
  hasSaveError: boolean;
  /** When the last finished request for the entitlement began, in epoch ms. */
  storeCheckedAt: number;
}

const initialState: DeviceState = {
  time: 0,
  permission: null,
  hasSaveError: false,
  storeCheckedAt: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateDeviceState: (
      state,
      { payload }: PayloadAction<Partial<DeviceState>>,
    ) => {
      Object.assign(state, payload);
    },
  },
});

export const { updateDeviceState } = deviceSlice.actions;
