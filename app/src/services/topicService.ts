import { PATHOGENS } from '@tidemark/core';
import { selectRegionIds, selectUnlockedPlaces } from '../store/selectors';
import { getTopic, type Topic } from '../types/push.types';
import type { ServiceContext } from './context.types';
import { refreshPermission } from './notificationService';

/** Returns a function that makes the push subscriptions match the places. */
export const createTopicUpdater = (context: ServiceContext) => {
  const { push, store } = context;
  const subscribedTopics = new Set<Topic>();
  let previousUpdate = Promise.resolve();

  const updateTopics = async () => {
    const places = selectUnlockedPlaces(store.getState());
    const subscriptions = selectRegionIds(store.getState()).map(regionId => {
      const pathogens = PATHOGENS.filter(pathogen =>
        places.some(
          place => place.region.id === regionId && place.alertPrefs[pathogen],
        ),
      );
      return {
        regionId,
        pathogens,
        topics: pathogens.map(pathogen => getTopic(regionId, pathogen)),
      };
    });

    for (const topic of subscribedTopics) {
      if (!subscriptions.some(({ topics }) => topics.includes(topic))) {
        await push.unsubscribe(topic);
        subscribedTopics.delete(topic);
      }
    }
    for (const { regionId, pathogens, topics } of subscriptions) {
      if (topics.some(topic => !subscribedTopics.has(topic))) {
        const result = await push.subscribe(regionId, pathogens);
        topics.forEach(topic => subscribedTopics.add(topic));
        if (result === 'denied') {
          await refreshPermission(context);
        }
      }
    }
  };

  // One update at a time, whether or not the previous one failed.
  return () => {
    previousUpdate = previousUpdate.then(updateTopics, updateTopics);
    return previousUpdate;
  };
};
