import { PATHOGENS } from '@tidemark/core';
import { createEmitter } from '../src/runtime/emitter';
import type { Notifier } from '../src/types/device.types';
import type { Feed } from '../src/types/feed.types';
import { getTopic } from '../src/types/push.types';
import type {
  PolledPushService,
  PushMessage,
  Topic,
} from '../src/types/push.types';

interface TopicPushDependencies {
  feed: Pick<Feed, 'getLevelChanges'>;
  notifier: Pick<Notifier, 'getPermission'>;
}

/**
 * Delivers topics by polling the feed's alerts route, so the server keeps no
 * device or token. Subscriptions last as long as the process.
 */
export const createTopicPush = ({
  feed,
  notifier,
}: TopicPushDependencies): PolledPushService => {
  const regionIdsByTopic = new Map<Topic, string>();
  const messages = createEmitter<PushMessage>();

  const pollRegion = async (regionId: string): Promise<void> => {
    const changesNewestFirst = await feed.getLevelChanges(regionId);
    for (const pathogen of PATHOGENS) {
      const newestChange = changesNewestFirst.find(
        change => change.pathogen === pathogen,
      );
      if (newestChange && regionIdsByTopic.has(getTopic(regionId, pathogen))) {
        const { toLevel, confirmedAt } = newestChange;
        messages.emit({ regionId, pathogen, level: toLevel, confirmedAt });
      }
    }
  };

  return {
    subscribe: async (regionId, pathogens) => {
      for (const pathogen of pathogens) {
        regionIdsByTopic.set(getTopic(regionId, pathogen), regionId);
      }
      const permission = await notifier.getPermission();
      return permission === 'granted' ? 'granted' : 'denied';
    },
    unsubscribe: async topic => {
      regionIdsByTopic.delete(topic);
    },
    onMessage: messages.subscribe,
    poll: async () => {
      const regionIds = [...new Set(regionIdsByTopic.values())];
      const requests = regionIds.map(pollRegion);
      // Every region is delivered before the first failure is reported.
      await Promise.allSettled(requests);
      await Promise.all(requests);
    },
  };
};
