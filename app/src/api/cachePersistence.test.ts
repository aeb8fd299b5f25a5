import { CACHE_STORAGE_KEYS } from '../runtime/storageKeys';
import { createCachePersistence } from './cachePersistence';
import { createQueryClient } from './queries';

const BAVARIA_KEY = ['history', 'DE-BY'];
const BERLIN_KEY = ['history', 'DE-BE'];

/** A new process whose stored history cache has not been read. */
const createUnreadCache = () => {
  const storedItems = new Map([
    [
      CACHE_STORAGE_KEYS.history,
      JSON.stringify({
        version: 1,
        entries: [
          [BAVARIA_KEY, 'stored'],
          [BERLIN_KEY, 'stored'],
        ],
      }),
    ],
  ]);
  const storage = {
    getItem: async key => storedItems.get(key) ?? null,
    setItem: jest.fn(async (key, value) => storedItems.set(key, value)),
    removeItem: async key => storedItems.delete(key),
  };
  const queryClient = createQueryClient();
  return {
    ...createCachePersistence(queryClient, { storage }),
    queryClient,
    storage,
    storedItems,
    fetchBavaria: () =>
      queryClient.fetchQuery({
        queryKey: BAVARIA_KEY,
        queryFn: () => 'fetched',
      }),
  };
};

it('does not write what it has just restored', async () => {
  const cache = createUnreadCache();
  await cache.restoreCache();
  await cache.flushCache();
  expect(cache.storage.setItem).not.toHaveBeenCalled();
});

it('marks a restored entry as stale', async () => {
  const cache = createUnreadCache();
  await cache.restoreCache();
  expect(await cache.fetchBavaria()).toBe('fetched');
});

it('merges a response that precedes the read with the stored entries', async () => {
  const cache = createUnreadCache();
  await cache.fetchBavaria();
  await cache.flushCache();
  expect(
    JSON.parse(cache.storedItems.get(CACHE_STORAGE_KEYS.history)).entries,
  ).toEqual([
    [BAVARIA_KEY, 'fetched'],
    [BERLIN_KEY, 'stored'],
  ]);
});

it('clears entries that have not been read', async () => {
  const cache = createUnreadCache();
  await cache.clearCache();
  await cache.restoreCache();
  await cache.flushCache();
  expect(cache.storedItems.size).toBe(0);
  expect(cache.queryClient.getQueriesData({})).toEqual([]);
});
