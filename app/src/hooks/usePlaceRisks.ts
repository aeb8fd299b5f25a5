import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { assessRisks } from '../domain/personalRisk';
import type { Place } from '../domain/place';
import { listRecommendations } from '../domain/recommendations';
import { getStaleTime, getUpdateTime } from '../domain/time';
import { useRootSelector } from '../store/hooks';
import { selectNow, selectUtcToday } from '../store/selectors';

/** Reads the cache only. Sync does the fetching, so no screen waits for it. */
export const usePlaceRisks = (place: Place) => {
  const { queries } = useRuntime();
  const { data, isError } = useQuery({
    ...queries.snapshots(place.region.id),
    enabled: false,
  });
  const snapshots = data?.value;
  const today = useRootSelector(selectUtcToday);
  const updateTime = getUpdateTime(snapshots ?? []);
  const isStale = useRootSelector(
    state =>
      updateTime !== null && selectNow(state) >= getStaleTime(updateTime),
  );
  const overview = useMemo(() => {
    const risks = snapshots && assessRisks(snapshots, place.profile, today);
    return (
      risks && {
        place,
        risks,
        recommendations: listRecommendations(place.profile, risks, today),
      }
    );
  }, [snapshots, place, today]);

  return {
    /** Undefined until the region has been loaded once. */
    overview,
    isError,
    freshness: {
      offlineSavedAt: isError && data ? data.fetchedAt : null,
      staleSince: isStale ? updateTime : null,
    },
  };
};
