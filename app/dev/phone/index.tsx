// The entry point of debug builds: the dev server, local push and a pretend store.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createHttpFeed } from '../../platform/httpFeed';
import { createPhoneDevice } from '../../platform/phoneDevice';
import { registerApp } from '../../platform/registerApp';
import { createRuntime } from '../../src/runtime/createRuntime';
import { selectServices } from '../../src/runtime/selectServices';
import { fetchDevSession } from '../devSession';
import { createLocalPush } from '../localPush';
import { createPretendStore } from '../pretendStore';
import { DevRoot, type DevApp } from './DevRoot';

// The Android emulator reaches its host at 10.0.2.2.
const DEFAULT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const SERVER_URL = process.env.DEV_SERVER_URL ?? `http://${DEFAULT_HOST}:3000`;

const phoneDevice = createPhoneDevice();

const createDevApp = async (): Promise<DevApp> => {
  const { mode, storageKey, now } = await fetchDevSession(SERVER_URL);
  const clockOffsetMs = now - Date.now();
  const storage = createAsyncStorage(`dev-${storageKey}`);
  const runtime = createRuntime(
    selectServices(
      { feed: 'http', push: 'local', billing: 'pretend' },
      {
        feed: { http: () => createHttpFeed(SERVER_URL) },
        push: { local: createLocalPush },
        billing: { pretend: () => createPretendStore(storage) },
      },
      { ...phoneDevice, storage, getTime: () => Date.now() + clockOffsetMs },
    ),
  );
  return { mode, runtime };
};

let devApp: Promise<DevApp> | undefined;

/** The screens and the background task share one runtime. */
const loadDevApp = (): Promise<DevApp> => {
  devApp ??= createDevApp().catch(error => {
    devApp = undefined;
    throw error;
  });
  return devApp;
};

registerApp({
  root: <DevRoot serverUrl={SERVER_URL} loadDevApp={loadDevApp} />,
  sync: () =>
    loadDevApp().then(
      ({ runtime }) => runtime.sync(),
      error => phoneDevice.logError('loadDevApp', error),
    ),
  logError: phoneDevice.logError,
});
