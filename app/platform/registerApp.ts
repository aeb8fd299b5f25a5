import { useEffect, type ReactElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { name as appName } from '../app.json';
import type { Device } from '../src/types/device.types';
import { registerBackgroundSync } from './backgroundSync';

interface AppRegistration {
  root: ReactElement;
  /** Runs in the OS's background refresh. Must not reject. */
  sync(): Promise<void>;
  logError: Device['logError'];
}

export const registerApp = ({ root, sync, logError }: AppRegistration) => {
  const { handleAppMount } = registerBackgroundSync({
    backgroundFetch: BackgroundFetch,
    os: Platform.OS,
    sync,
    logError,
  });
  const Root = () => {
    useEffect(() => handleAppMount(), []);
    return root;
  };
  AppRegistry.registerComponent(appName, () => Root);
};
