import type {
  InfiniteData,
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

/**
 * Saves each kind of query under its own key, whatever its age. react-query's
 * persister would drop a query after a failed refresh and rewrite all on any change.
 */
export const createCachePersistence = (
  queryClient: QueryClient,
  { storage, logError }: Device,
) => {
  let pendingWrites = Promise.resolve();

  const writeCache = async (kind: CacheKind) => {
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

  const readCache = async (kind: CacheKind) => {
    const json = await storage.getItem(CACHE_STORAGE_KEYS[kind]);
    const cache: StoredCache | null = json === null ? null : JSON.parse(json);
    if (cache?.version === CACHE_VERSION) {
      cache.entries.forEach(([key, data]) =>
        queryClient.setQueryData(key, data),
      );
    }
  };

  /** An unreadable cache is skipped: the server can send it again. */
  const restoreCache = async () => {
    await Promise.all(
      CACHE_KINDS.map(kind =>
        readCache(kind).catch(error => logError(`readCache(${kind})`, error)),
      ),
    );
    await queryClient.invalidateQueries();
    queryClient.getQueryCache().subscribe(event => {
      const kind = CACHE_KINDS.find(
        candidate => candidate === event.query.queryKey[0],
      );
      const hasNewData =
        event.type === 'updated' && event.action.type === 'success';
      if (kind && (hasNewData || event.type === 'removed')) {
        queueWrite(kind);
      }
    });
  };

  const clearCache = () => {
    queryClient.clear();
    CACHE_KINDS.forEach(queueWrite);
  };

  return { restoreCache, clearCache, flushCache: () => pendingWrites };
};
