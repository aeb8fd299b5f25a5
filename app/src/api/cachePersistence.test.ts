import { createTestPhone } from '../../test/support/testPhone';
import { CACHE_STORAGE_KEYS } from '../runtime/storageKeys';
import { createCachePersistence } from './cachePersistence';
import { createQueryClient } from './queries';

const BAVARIA_KEY = ['history', 'DE-BY'];
const BERLIN_KEY = ['history', 'DE-BE'];

/** A new process whose stored history cache has not been read. */
const createUnreadCache = () => {
  const { device, storedItems } = createTestPhone();
  storedItems.set(
    CACHE_STORAGE_KEYS.history,
    JSON.stringify({
      version: 1,
      entries: [
        [BAVARIA_KEY, 'stored'],
        [BERLIN_KEY, 'stored'],
      ],
    }),
  );
  const queryClient = createQueryClient();
  return {
    ...createCachePersistence(queryClient, device),
    queryClient,
    setItem: jest.spyOn(device.storage, 'setItem'),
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
  expect(cache.setItem).not.toHaveBeenCalled();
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
