import { useEffect } from 'react';
import type {
  Device,
  Notifier,
  WebPageProps,
} from '../../src/types/device.types';
import type { Feed } from '../../src/types/feed.types';
import type { Simulation } from './simulation';

const createNotifier = ({ getState, update }: Simulation): Notifier => ({
  getPermission: async () => getState().permission,
  requestPermission: async () => {
    if (getState().permission === 'undetermined') {
      update({ permission: 'granted' });
    }
    return getState().permission;
  },
  // The panel's permission control stands in for the system settings.
  openSettings: async () =>
    document.querySelector('#panel details')?.setAttribute('open', ''),
  show: async notification => {
    if (getState().permission === 'granted') {
      update({ notifications: [notification, ...getState().notifications] });
    }
  },
  cancelAll: async () => update({ notifications: [] }),
});

export const createBrowserDevice = (
  simulation: Simulation,
  storageKey: string,
): Device => {
  const WebPage = ({ url, onLoadEnd, onError }: WebPageProps) => {
    const { isOffline } = simulation.getState();
    useEffect(() => {
      if (isOffline) {
        onError();
      }
    }, [isOffline, onError]);
    return isOffline ? null : (
      <iframe
        className="web-page"
        title={url}
        src={url}
        sandbox=""
        referrerPolicy="no-referrer"
        onLoad={onLoadEnd}
      />
    );
  };

  return {
    storage: {
      getItem: async key => localStorage.getItem(`${storageKey}/${key}`),
      setItem: async (key, value) =>
        localStorage.setItem(`${storageKey}/${key}`, value),
      removeItem: async key => localStorage.removeItem(`${storageKey}/${key}`),
    },
    notifier: createNotifier(simulation),
    widget: {
      publish: async widgetTimeline => simulation.update({ widgetTimeline }),
      clear: async () => simulation.update({ widgetTimeline: null }),
    },
    deepLinks: {
      getInitialUrl: async () =>
        new URLSearchParams(location.search).get('link'),
      subscribe: simulation.openedLinks.subscribe,
    },
    WebPage,
    getTime: simulation.getTime,
    getLocaleTags: () => [...navigator.languages],
    onConnectivityChange: listener => {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
    shareText: async sharedText => simulation.update({ sharedText }),
    logError: (context, error) => console.debug(context, error),
  };
};

/** Makes `feed` fail while the panel's Offline switch is on. */
export const addOfflineSwitch = (feed: Feed, simulation: Simulation): Feed => {
  const guardRequest =
    <Args extends unknown[], Result>(
      request: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) =>
      simulation.getState().isOffline
        ? Promise.reject(new Error('Simulated network failure'))
        : request(...args);
  return {
    getRegions: guardRequest(feed.getRegions),
    getSnapshots: guardRequest(feed.getSnapshots),
    getLevelChanges: guardRequest(feed.getLevelChanges),
    getOutbreaks: guardRequest(feed.getOutbreaks),
    getSources: guardRequest(feed.getSources),
    onServerTime: feed.onServerTime,
  };
};
