import { PATHOGENS } from '@tidemark/core';
import { createTopicPush } from '../platform/topicPush';
import { filterSnapshots } from '../src/domain/personalRisk';
import type { Notifier } from '../src/types/device.types';
import type { Feed } from '../src/types/feed.types';

/** Push without the alerts route: each topic's level comes from refreshed snapshots. */
export const createLocalPush = ({
  feed,
  notifier,
}: {
  feed: Feed;
  notifier: Notifier;
}) => {
  const getLevelChanges: Feed['getLevelChanges'] = async regionId => {
    const snapshots = await feed.getSnapshots(regionId, 2);
    return PATHOGENS.flatMap(pathogen => {
      const [newest, previous = newest] = filterSnapshots(
        snapshots,
        pathogen,
      ).reverse();
      if (!newest || !previous) {
        return [];
      }
      return {
        id: `${regionId}.${pathogen}.${newest.date}`,
        regionId,
        pathogen,
        date: newest.date,
        fromLevel: previous.confirmedLevel,
        toLevel: newest.confirmedLevel,
        confirmedAt: newest.updatedAt,
      };
    });
  };
  return createTopicPush({ feed: { getLevelChanges }, notifier });
};
