import { listSourceIds } from '@tidemark/core';
import { selectRegionIds } from '../store/selectors';
import type { ServiceContext } from './context.types';

/** One request per followed region. A failure stays on its query, beside the cached data. */
export const refreshSnapshots = async ({
  queries,
  queryClient,
  store,
}: ServiceContext) => {
  // Not awaited: this also refetches whatever else is on screen.
  void queryClient.invalidateQueries({}, { cancelRefetch: false });
  await Promise.all(
    selectRegionIds(store.getState()).map(regionId =>
      queryClient.prefetchQuery(queries.snapshots(regionId)),
    ),
  );
};

/** Sharing and Detail name the publishers, offline too. */
export const cacheSources = async ({
  getCachedSnapshots,
  queries,
  queryClient,
  store,
}: ServiceContext) => {
  const cachedSources =
    queryClient.getQueryData(queries.sources.queryKey)?.value ?? [];
  const snapshots = selectRegionIds(store.getState()).flatMap(
    regionId => getCachedSnapshots(regionId) ?? [],
  );
  const isCached = (sourceId: string) =>
    cachedSources.some(({ id }) => id === sourceId);
  if (!snapshots.flatMap(listSourceIds).every(isCached)) {
    await queryClient.prefetchQuery(queries.sources);
  }
};

export const removeUnfollowedRegions = ({
  queryClient,
  store,
}: ServiceContext) => {
  const regionIds: unknown[] = selectRegionIds(store.getState());
  queryClient.removeQueries({
    predicate: ({ queryKey: [kind, regionId] }) =>
      (kind === 'snapshots' || kind === 'history') &&
      !regionIds.includes(regionId),
  });
};
