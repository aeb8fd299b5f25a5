import { screen } from '@testing-library/react-native';
import {
  CACHE_STORAGE_KEYS,
  STATE_STORAGE_KEY,
} from '../src/runtime/storageKeys';
import storageV1 from './fixtures/storage-v1.json';
import { launchApp, pressControl } from './support/launchApp';
import { createTestPhone } from './support/testPhone';

// A fixture is what a released version wrote. Never edit one; add another.
const launchOffline = async storedItems => {
  const phone = createTestPhone();
  phone.storedItems = new Map(Object.entries(storedItems));
  phone.feed.isOffline = true;
  phone.billing.isUnreachable = true;
  phone.advanceDays(9);
  await launchApp(phone);
  return phone;
};

describe('phone storage, version 1', () => {
  it('restores every slice', async () => {
    const { runtime } = await launchOffline(storageV1);
    const slices = Object.entries(JSON.parse(storageV1[STATE_STORAGE_KEY])).map(
      ([name, json]) => [name, JSON.parse(json)],
    );
    expect(runtime.store.getState()).toMatchObject(Object.fromEntries(slices));
  });

  it.each(Object.entries(CACHE_STORAGE_KEYS))(
    'restores the %s cache',
    async (kind, storageKey) => {
      const { runtime } = await launchOffline(storageV1);
      expect(runtime.queryClient.getQueriesData({ queryKey: [kind] })).toEqual(
        JSON.parse(storageV1[storageKey]).entries,
      );
    },
  );

  it.each([
    [/^Mum, Flu, High, 55/, /Cases: 196/],
    ['Alerts, with new ones', /The personal level rose to High/],
    ['Recap', /Flu rose to Moderate/],
    ['Outbreaks', 'Test report'],
    ['Settings', 'Yearly plan'],
  ])(
    'shows the stored data behind the button %s',
    async (name, expectedText) => {
      await launchOffline(storageV1);
      await pressControl('button', name);
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});
