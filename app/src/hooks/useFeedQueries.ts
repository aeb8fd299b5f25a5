import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Fetched } from '../api/queries';
import { useRuntime } from '../contexts/RuntimeContext';

const unwrapQuery = <Value>({
  data,
  isError,
  refetch,
}: UseQueryResult<Fetched<Value>>) => ({
  data: data?.value,
  isError,
  retry: () => refetch(),
});

export const useRegions = () =>
  unwrapQuery(useQuery(useRuntime().queries.regions));

export const useSources = () =>
  unwrapQuery(useQuery(useRuntime().queries.sources));

export const useSnapshotHistory = (regionId: string, enabled: boolean) =>
  unwrapQuery(useQuery({ ...useRuntime().queries.history(regionId), enabled }));
