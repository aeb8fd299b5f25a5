import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';

const CLOCK_INTERVAL_MS = 60_000;

/** Syncs on launch, on resume and when the connection changes. Draws nothing. */
export const ForegroundSync = () => {
  const { device, sync, updateClock } = useRuntime();

  useEffect(() => {
    void sync();
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void sync();
      }
    });
    const unsubscribeConnectivity = device.onConnectivityChange(sync);
    const clockInterval = setInterval(updateClock, CLOCK_INTERVAL_MS);
    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      clearInterval(clockInterval);
    };
  }, [device, sync, updateClock]);

  return null;
};
