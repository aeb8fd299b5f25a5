import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
} from '@tanstack/react-query';
import { DEFAULT_SNAPSHOT_WEEKS, type OutbreakPathogen } from '@tidemark/core';
import { WEEKS_PER_YEAR } from '../domain/scoreHistory';
import type { Feed } from '../types/feed.types';

/** react-query's own timestamp follows the system clock, which may be wrong. */
export interface Fetched<Value> {
  value: Value;
  fetchedAt: number;
}

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Each sync invalidates the cache, so freshness never depends on the clock.
        staleTime: Infinity,
        gcTime: Infinity,
        // A retry would stretch the feed's 10 s timeout.
        retry: false,
        networkMode: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export type Queries = ReturnType<typeof createQueries>;

export const createQueries = (feed: Feed, getNow: () => number) => {
  const addTimestamp = <Value>(value: Value): Fetched<Value> => ({
    value,
    fetchedAt: getNow(),
  });
  return {
    snapshots: (regionId: string) =>
      queryOptions({
        queryKey: ['snapshots', regionId],
        queryFn: () =>
          feed
            .getSnapshots(regionId, DEFAULT_SNAPSHOT_WEEKS)
            .then(addTimestamp),
      }),
    history: (regionId: string) =>
      queryOptions({
        queryKey: ['history', regionId],
        queryFn: () =>
          feed.getSnapshots(regionId, 2 * WEEKS_PER_YEAR).then(addTimestamp),
      }),
    regions: queryOptions({
      queryKey: ['regions'],
      queryFn: () => feed.getRegions().then(addTimestamp),
    }),
    sources: queryOptions({
      queryKey: ['sources'],
      queryFn: () => feed.getSources().then(addTimestamp),
    }),
    outbreaks: (pathogen: OutbreakPathogen | null) =>
      infiniteQueryOptions({
        queryKey: ['outbreaks', pathogen],
        queryFn: ({ pageParam }) =>
          feed.getOutbreaks(pathogen, pageParam).then(addTimestamp),
        initialPageParam: null as string | null,
        getNextPageParam: page => page.value.nextCursor,
      }),
  };
};
