import type NetInfo from '@react-native-community/netinfo';
import type { Device } from '../src/types/device.types';

export const createConnectivitySubscriber = (
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Device['onConnectivityChange'] => {
  // The default reachability check polls a Google server.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return listener => {
    // NetInfo also reports the initial state and changes of signal strength.
    let wasConnected: boolean | null = null;
    return netInfo.addEventListener(({ isConnected }) => {
      const hasChanged = wasConnected !== null && wasConnected !== isConnected;
      wasConnected = isConnected;
      if (hasChanged) {
        listener();
      }
    });
  };
};
