import type { PlatformOSType } from 'react-native';
import type BackgroundFetch from 'react-native-background-fetch';
import type { Device } from '../src/types/device.types';

interface BackgroundSyncDependencies {
  backgroundFetch: typeof BackgroundFetch;
  os: PlatformOSType;
  /** Must not reject. */
  sync(): Promise<unknown>;
  logError: Device['logError'];
}

interface BackgroundSync {
  /** Call when the first screen mounts. */
  handleAppMount(): void;
}

/** The feed changes about once a day, so this bounds an alert's delay. */
const MINIMUM_INTERVAL_MINUTES = 180;

/** Call as the bundle loads: the OS may have started it with no screen. */
export const registerBackgroundSync = ({
  backgroundFetch,
  os,
  sync,
  logError,
}: BackgroundSyncDependencies): BackgroundSync => {
  const finishTask = (taskId: string) => backgroundFetch.finish(taskId);

  const runTask = async (taskId: string): Promise<void> => {
    await sync();
    finishTask(taskId);
  };

  const scheduleTask = (): void => {
    backgroundFetch
      .configure(
        {
          minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
          requiredNetworkType: backgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        runTask,
        finishTask,
      )
      // iOS rejects while Background App Refresh is switched off.
      .catch(error => logError('Scheduling the background sync', error));
  };

  if (os === 'ios') {
    // iOS delivers a background launch only to the `configure` callbacks.
    scheduleTask();
    return { handleAppMount: () => {} };
  }

  backgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // In a headless launch, `configure` would cancel the job that is running.
  return { handleAppMount: scheduleTask };
};
