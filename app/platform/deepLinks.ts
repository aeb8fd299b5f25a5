import type { Event, Notification } from '@notifee/react-native';
import type { Linking } from 'react-native';
import type { DeepLinks } from '../src/types/device.types';
import type { NotifeeLibrary } from './notifeeNotifier';

interface DeepLinkDependencies {
  notifeeLibrary: NotifeeLibrary;
  linking: Pick<Linking, 'getInitialURL' | 'addEventListener'>;
}

const getNotificationLink = (notification?: Notification): string | null => {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
};

/**
 * Call once, as the bundle loads: notifee needs its background handler then.
 * A URL that arrives before the navigator subscribes is kept for it.
 */
export const createDeepLinks = ({
  notifeeLibrary: { default: notifee, EventType },
  linking,
}: DeepLinkDependencies): DeepLinks => {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;

  const takePendingUrl = (): string | null => {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  };

  const deliverUrl = (url: string): void => {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  };

  const handleNotificationEvent = async ({ type, detail }: Event) => {
    const link = getNotificationLink(detail.notification);
    if (type === EventType.PRESS && link !== null) {
      deliverUrl(link);
      // Android keeps the press until it is read, and would replay it later.
      await notifee.getInitialNotification();
    }
  };

  linking.addEventListener('url', ({ url }) => deliverUrl(url));
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    getInitialUrl: async () =>
      takePendingUrl() ??
      (await linking.getInitialURL()) ??
      getNotificationLink(
        (await notifee.getInitialNotification())?.notification,
      ),
    subscribe: listener => {
      listeners.add(listener);
      const url = takePendingUrl();
      if (url !== null) {
        listener(url);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
