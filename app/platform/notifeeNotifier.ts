import type * as NotifeeModule from '@notifee/react-native';
import type { Linking, PlatformOSType } from 'react-native';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from '../src/types/device.types';

export type NotifeeLibrary = typeof NotifeeModule;

interface NotifierDependencies {
  notifeeLibrary: NotifeeLibrary;
  linking: Pick<Linking, 'openSettings'>;
  os: PlatformOSType;
}

const ANDROID_ICON_NAME = 'ic_notification';
const ANDROID_ICON_COLOR = '#2563EB';

const escapeHtml = (text: string): string =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

/** notifee is silent unless `sound` is set, and rejects `sound: undefined`. */
const getSoundOption = ({ channel }: LocalNotification) =>
  channel.id === 'silent' ? {} : { sound: 'default' };

export const createNotifeeNotifier = ({
  notifeeLibrary,
  linking,
  os,
}: NotifierDependencies): Notifier => {
  const {
    default: notifee,
    AndroidImportance,
    AndroidStyle,
    AuthorizationStatus,
  } = notifeeLibrary;
  const importanceByChannelId = {
    alerts: AndroidImportance.HIGH,
    recaps: AndroidImportance.DEFAULT,
    silent: AndroidImportance.LOW,
  };

  const resolvePermission = async ({
    authorizationStatus,
  }: NotifeeModule.NotificationSettings): Promise<NotificationPermission> => {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    // Android can block the alerts channel while the app stays authorized.
    const isBlocked =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked('alerts'));
    return isBlocked ? 'denied' : 'granted';
  };

  const showOnAndroid = async (notification: LocalNotification) => {
    const { id, title, body, link, channel } = notification;
    // Creating an existing channel renames it, so it follows the language.
    const channelId = await notifee.createChannel({
      ...channel,
      importance: importanceByChannelId[channel.id],
      ...getSoundOption(notification),
    });
    // notifee parses every Android text as HTML.
    await notifee.displayNotification({
      id,
      title: escapeHtml(title),
      body: escapeHtml(body),
      data: { link },
      android: {
        channelId,
        smallIcon: ANDROID_ICON_NAME,
        color: ANDROID_ICON_COLOR,
        showTimestamp: true,
        style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
        pressAction: { id: 'default' },
      },
    });
  };

  const showOnIos = async (notification: LocalNotification) => {
    const { id, title, body, link } = notification;
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { link },
      ios: getSoundOption(notification),
    });
  };

  return {
    getPermission: async () =>
      resolvePermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      resolvePermission(await notifee.requestPermission()),
    openSettings: () =>
      os === 'android'
        ? notifee.openNotificationSettings()
        : linking.openSettings(),
    show: os === 'android' ? showOnAndroid : showOnIos,
    cancelAll: () => notifee.cancelAllNotifications(),
  };
};
