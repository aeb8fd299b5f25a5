import type {
  InfiniteData,
  QueryCacheNotifyEvent,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { CACHE_STORAGE_KEYS } from '../runtime/storageKeys';
import type { Device } from '../types/device.types';

const CACHE_VERSION = 1;
const CACHED_PAGE_COUNT = 3;

type CacheKind = keyof typeof CACHE_STORAGE_KEYS;
const CACHE_KINDS = Object.keys(CACHE_STORAGE_KEYS) as CacheKind[];

interface StoredCache {
  version: number;
  entries: [QueryKey, unknown][];
}

export const keepFirstPages = <Page, Cursor>({
  pages,
  pageParams,
}: InfiniteData<Page, Cursor>) => ({
  pages: pages.slice(0, CACHED_PAGE_COUNT),
  pageParams: pageParams.slice(0, CACHED_PAGE_COUNT),
});

/** `manual` marks data from setQueryData, such as a restored entry. */
const isResponseEvent = (event: QueryCacheNotifyEvent) =>
  event.type === 'updated' &&
  event.action.type === 'success' &&
  !event.action.manual;

/**
 * Saves each kind of query under its own key, whatever its age. react-query's
 * persister would drop a query after a failed refresh and rewrite all on any change.
 */
export const createCachePersistence = (
  queryClient: QueryClient,
  { storage, logError }: Device,
) => {
  const restorations: Partial<Record<CacheKind, Promise<void>>> = {};
  let pendingWrites = Promise.resolve();

  const readCache = async (kind: CacheKind) => {
    const json = await storage.getItem(CACHE_STORAGE_KEYS[kind]);
    const cache: StoredCache | null = json === null ? null : JSON.parse(json);
    if (cache?.version !== CACHE_VERSION) {
      return;
    }
    for (const [queryKey, data] of cache.entries) {
      // A response that arrived during the read is newer.
      if (queryClient.getQueryData(queryKey) === undefined) {
        queryClient.setQueryData(queryKey, data);
        void queryClient.invalidateQueries(
          { queryKey },
          { cancelRefetch: false },
        );
      }
    }
  };

  /** Reads each of `kinds` once. An unreadable cache is skipped: the server can send it again. */
  const restoreCache = async (kinds = CACHE_KINDS) => {
    for (const kind of kinds) {
      restorations[kind] ??= readCache(kind).catch(error =>
        logError(`readCache(${kind})`, error),
      );
    }
    await Promise.all(kinds.map(kind => restorations[kind]));
  };

  const writeCache = async (kind: CacheKind) => {
    // Otherwise the write would drop the entries that have not been read yet.
    await restoreCache([kind]);
    const entries: StoredCache['entries'] = queryClient
      .getQueriesData({ queryKey: [kind] })
      .filter(([, data]) => data !== undefined)
      .map(([key, data]) => [
        key,
        kind === 'outbreaks'
          ? keepFirstPages(data as InfiniteData<unknown>)
          : data,
      ]);
    if (entries.length === 0) {
      await storage.removeItem(CACHE_STORAGE_KEYS[kind]);
    } else {
      await storage.setItem(
        CACHE_STORAGE_KEYS[kind],
        JSON.stringify({ version: CACHE_VERSION, entries }),
      );
    }
  };

  const queueWrite = (kind: CacheKind) => {
    pendingWrites = pendingWrites
      .then(() => writeCache(kind))
      .catch(error => logError(`writeCache(${kind})`, error));
  };

  queryClient.getQueryCache().subscribe(event => {
    const kind = CACHE_KINDS.find(
      candidate => candidate === event.query.queryKey[0],
    );
    if (kind && (isResponseEvent(event) || event.type === 'removed')) {
      queueWrite(kind);
    }
  });

  const clearCache = async () => {
    // Otherwise a later read would bring entries back.
    await restoreCache();
    queryClient.clear();
    CACHE_KINDS.forEach(queueWrite);
  };

  return { restoreCache, clearCache, flushCache: () => pendingWrites };
};
