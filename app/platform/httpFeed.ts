import { createEmitter } from '../src/runtime/emitter';
import type { Feed } from '../src/types/feed.types';
import type { FeedClient } from './feedClient';

/** Loads the client on the first request, so that axios and zod do not delay Home. */
export const createHttpFeed = (baseUrl: string): Feed => {
  const serverTimes = createEmitter<number>();
  let client: FeedClient | undefined;

  const loadClient = async () => {
    const { createFeedClient } = await import('./feedClient');
    client ??= createFeedClient(baseUrl, serverTimes.emit);
    return client;
  };

  return {
    getRegions: async () => (await loadClient()).getRegions(),
    getSnapshots: async (...args) => (await loadClient()).getSnapshots(...args),
    getLevelChanges: async regionId =>
      (await loadClient()).getLevelChanges(regionId),
    getOutbreaks: async (...args) => (await loadClient()).getOutbreaks(...args),
    getSources: async () => (await loadClient()).getSources(),
    onServerTime: serverTimes.subscribe,
  };
};
