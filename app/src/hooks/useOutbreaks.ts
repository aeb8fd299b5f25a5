import { useInfiniteQuery } from '@tanstack/react-query';
import type { OutbreakPathogen } from '@tidemark/core';
import { useMemo } from 'react';
import { keepFirstPages } from '../api/cachePersistence';
import { useRuntime } from '../contexts/RuntimeContext';

export const useOutbreaks = (pathogen: OutbreakPathogen | null) => {
  const { queries, queryClient } = useRuntime();
  const options = queries.outbreaks(pathogen);
  const query = useInfiniteQuery(options);
  const pages = query.data?.pages;
  const reports = useMemo(
    () => pages?.flatMap(page => page.value.items),
    [pages],
  );

  return {
    reports,
    isError: query.isError,
    offlineSavedAt: query.isError ? pages?.[0]?.fetchedAt ?? null : null,
    hasNextPage: query.hasNextPage,
    isNextPageError: query.isFetchNextPageError,
    loadNextPage: async () => {
      // A request made during a refetch would only join that refetch.
      if (query.isRefetching) {
        await query.refetch({ cancelRefetch: false });
      }
      await query.fetchNextPage({ cancelRefetch: false });
    },
    refresh: () => {
      // A refetch requests every loaded page again, one after another.
      queryClient.setQueryData(
        options.queryKey,
        data => data && keepFirstPages(data),
      );
      return query.refetch();
    },
  };
};
