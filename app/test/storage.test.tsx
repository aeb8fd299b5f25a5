import { screen } from '@testing-library/react-native';
import {
  CACHE_STORAGE_KEYS,
  STATE_STORAGE_KEY,
} from '../src/runtime/storageKeys';
import { completeOnboarding } from '../src/store/actions';
import { selectEntitlement } from '../src/store/selectors';
import { removePlace, updatePlace } from '../src/store/slices/placesSlice';
import { launchApp, pressControl, runAndSettle } from './support/launchApp';
import { BERLIN, buildPlaceDraft, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const MOTHER = { label: 'Mum', profile: HIGH_RISK_PROFILE };
const RISING_FLU = { flu: [30, 55] };

const readAllStorage = phone => [...phone.storedItems.values()].join();
const queryMothersCard = () =>
  screen.queryByRole('button', { name: /^Mum, Flu, Moderate, 35/ });

/** A phone that has stored an alert and a recap for each of `places`. */
const createUsedPhone = async places => {
  const phone = await createOnboardedPhone({
    scores: { 'DE-BY': RISING_FLU, 'DE-BE': RISING_FLU },
    places,
  });
  await phone.syncAfterDays(9);
  return phone;
};

describe('reading storage at launch', () => {
  it('keeps the profile when a read takes six seconds', async () => {
    const phone = await createOnboardedPhone({ places: [MOTHER] });
    jest
      .spyOn(phone.device.storage, 'getItem')
      .mockImplementationOnce(
        key =>
          new Promise(resolve =>
            setTimeout(() => resolve(phone.storedItems.get(key)), 6000),
          ),
      );
    await launchApp(phone);
    await runAndSettle(() => {}, 6000);
    await runAndSettle(() => {});
    expect(queryMothersCard()).toBeVisible();
  });

  it('keeps the profile when a read fails once', async () => {
    const phone = await createOnboardedPhone({ places: [MOTHER] });
    jest
      .spyOn(phone.device.storage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(phone);
    expect(queryMothersCard()).toBeVisible();
  });

  it('writes nothing while reads fail, and recovers on retry', async () => {
    const phone = await createOnboardedPhone({ places: [MOTHER] });
    const getItem = jest
      .spyOn(phone.device.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    const setItem = jest.spyOn(phone.device.storage, 'setItem');
    await launchApp(phone);
    await runAndSettle(phone.runtime.sync);
    expect(setItem).not.toHaveBeenCalled();

    getItem.mockRestore();
    await pressControl('button', 'Try again');

    expect(queryMothersCard()).toBeVisible();
  });

  it.each(['history', 'regions', 'outbreaks'])(
    'draws Home without waiting for the %s cache',
    async kind => {
      const phone = await createOnboardedPhone({ places: [MOTHER] });
      jest
        .spyOn(phone.device.storage, 'getItem')
        .mockImplementation(async key =>
          key === CACHE_STORAGE_KEYS[kind]
            ? new Promise(() => {})
            : phone.storedItems.get(key) ?? null,
        );
      await launchApp(phone);
      expect(queryMothersCard()).toBeVisible();
    },
  );

  it('fetches again when the cache is corrupt', async () => {
    const phone = await createOnboardedPhone({ places: [MOTHER] });
    phone.storedItems.set(CACHE_STORAGE_KEYS.snapshots, '{"version":1,"entr');
    await launchApp(phone);
    expect(queryMothersCard()).toBeVisible();
  });
});

describe('writing storage', () => {
  it('tells the user when a save fails', async () => {
    const phone = await createOnboardedPhone();
    jest
      .spyOn(phone.device.storage, 'setItem')
      .mockRejectedValue(new Error('Disk is full'));
    await launchApp(phone);
    expect(screen.getByText(/could not be saved/)).toBeVisible();
  });

  it('keeps the cache through failed refreshes and restarts', async () => {
    const phone = await createOnboardedPhone();
    phone.feed.isOffline = true;
    await phone.syncAfterDays(3);
    await phone.createRuntime().sync();
    expect(phone.runtime.getCachedSnapshots('DE-BY')).toHaveLength(3);
  });
});

describe('removing data', () => {
  it('clears the old region on a region change', async () => {
    const phone = await createUsedPhone([MOTHER]);
    await phone.dispatch(
      updatePlace({ id: 1, changes: { region: BERLIN }, now: phone.time }),
    );
    expect(readAllStorage(phone)).not.toContain('DE-BY');
  });

  it('removes one place and leaves the other alone', async () => {
    const phone = await createUsedPhone([MOTHER, { region: BERLIN }]);
    await phone.dispatch(removePlace(1));
    expect(readAllStorage(phone)).not.toMatch(/DE-BY|Mum|heart/);
    expect(phone.runtime.store.getState()).toMatchObject({
      alerts: { history: [{ changes: [{ region: BERLIN }] }] },
      recaps: { items: [{ regionId: 'DE-BE' }] },
    });
  });

  it('deletes caches, widget, notifications and topics with all local data', async () => {
    const phone = await createUsedPhone([MOTHER]);
    Object.values(CACHE_STORAGE_KEYS).forEach(key =>
      phone.storedItems.set(key, '{}'),
    );
    await phone.runtime.deleteLocalData();
    await phone.runtime.sync();
    expect([...phone.storedItems.keys()]).toEqual([STATE_STORAGE_KEY]);
    expect(readAllStorage(phone)).not.toMatch(/DE-BY|Mum|heart/);
    expect(phone).toMatchObject({ widgetTimeline: null, notifications: [] });
    expect(
      phone.pushCalls.filter(([method]) => method === 'unsubscribe'),
    ).toHaveLength(3);
  });

  it('does not restart the trial after all local data is deleted', async () => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    await phone.runtime.deleteLocalData();
    await phone.createRuntime().load();
    await phone.dispatch(
      completeOnboarding({ draft: buildPlaceDraft(), now: phone.time }),
    );
    expect(selectEntitlement(phone.runtime.store.getState()).state).toBe(
      'trialExpired',
    );
  });
});
