import type { Billing } from '../types/billing.types';
import type { Device, Notifier } from '../types/device.types';
import type { Feed } from '../types/feed.types';
import type { PolledPushService } from '../types/push.types';

export interface Services {
  feed: Feed;
  push: PolledPushService;
  billing: Billing;
  device: Device;
}

interface ServiceFactories {
  feed: Record<string, () => Feed>;
  push: Record<
    string,
    (dependencies: { feed: Feed; notifier: Notifier }) => PolledPushService
  >;
  billing: Record<string, () => Billing>;
}

type ServiceSettings = Record<keyof ServiceFactories, string>;

const getFactory = <Factory>(
  factories: Record<string, Factory>,
  setting: string,
  name: string,
): Factory => {
  const factory = factories[name];
  if (!factory) {
    throw new Error(
      `settings.${setting} is "${name}"; expected one of: ${Object.keys(
        factories,
      ).join(', ')}`,
    );
  }
  return factory;
};

/** Builds the implementations that `settings` names, from those an entry point offers. */
export const selectServices = (
  settings: ServiceSettings,
  factories: ServiceFactories,
  device: Device,
): Services => {
  const feed = getFactory(factories.feed, 'feed', settings.feed)();
  return {
    feed,
    push: getFactory(
      factories.push,
      'push',
      settings.push,
    )({ feed, notifier: device.notifier }),
    billing: getFactory(factories.billing, 'billing', settings.billing)(),
    device,
  };
};
