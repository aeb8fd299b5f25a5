import { formatDeepLink, type DeepLink } from '../domain/deepLink';
import { isQuietTime } from '../domain/time';
import { updateDeviceState } from '../store/slices/deviceSlice';
import type { ServiceContext } from './context.types';

interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  link: DeepLink;
  channelId: 'alerts' | 'recaps';
}

export const showNotification = (
  { device, getLocale, getNow }: ServiceContext,
  { link, channelId, ...content }: NotificationRequest,
) => {
  const id = isQuietTime(getNow()) ? 'silent' : channelId;
  return device.notifier.show({
    ...content,
    link: formatDeepLink(link),
    channel: { id, name: getLocale().t(`alerts.channel.${id}`) },
  });
};

export const refreshPermission = async ({ device, store }: ServiceContext) => {
  store.dispatch(
    updateDeviceState({ permission: await device.notifier.getPermission() }),
  );
};

export const requestPermission = async ({ device, store }: ServiceContext) => {
  store.dispatch(
    updateDeviceState({
      permission: await device.notifier.requestPermission(),
    }),
  );
};
