import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  getStoredState,
  persistReducer,
  persistStore,
  type PersistedState,
} from 'redux-persist';
import { STATE_STORAGE_KEY } from '../runtime/storageKeys';
import type { Device } from '../types/device.types';
import { rootReducer, type RootState } from './rootReducer';
import { updateDeviceState } from './slices/deviceSlice';

const STATE_VERSION = 1;

export type AppStore = Pick<
  Store<RootState>,
  'getState' | 'dispatch' | 'subscribe'
>;

export const createStore = ({ storage, logError }: Device) => {
  let storedState: PersistedState;

  const writeState = async (key: string, value: string): Promise<void> => {
    try {
      await storage.setItem(key, value);
      store.dispatch(updateDeviceState({ hasSaveError: false }));
    } catch (error) {
      logError('writeState', error);
      store.dispatch(updateDeviceState({ hasSaveError: true }));
    }
  };

  const config = {
    key: STATE_STORAGE_KEY,
    keyPrefix: '',
    version: STATE_VERSION,
    blacklist: ['device'],
    timeout: 0,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      setItem: writeState,
    },
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(
      { ...config, getStoredState: async () => storedState },
      rootReducer,
    ),
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });

  /**
   * Reads before persistence starts, because redux-persist answers a failed or
   * slow read by saving the defaults over the user's data.
   */
  const readStoredState = async () => {
    storedState = (await getStoredState(config)) as PersistedState;
  };

  /** Resolves, once the store holds what was read, to a function that flushes writes. */
  const startPersistence = () =>
    new Promise<() => Promise<void>>(resolve => {
      const persistor = persistStore(store, null, () =>
        resolve(persistor.flush),
      );
    });

  return { store, readStoredState, startPersistence };
};
