import { DEFAULT_ALERT_PREFS } from '../src/domain/place';
import { removePlace, updatePlace } from '../src/store/slices/placesSlice';
import { updatePreferences } from '../src/store/slices/settingsSlice';
import { BERLIN, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const REGIONAL_RISE = 'Flu in Bavaria: The regional level rose to High.';
const PERSONAL_RISE = 'Flu in Bavaria: The personal level rose to High.';
const MERGED_RISE =
  'Flu in Bavaria: The regional level rose to Moderate. The personal level rose to High.';
const MOTHER = { label: 'Mum', profile: HIGH_RISK_PROFILE };

const createPhone = (flu, places) =>
  createOnboardedPhone({
    scores: { 'DE-BY': { flu }, 'DE-BE': { flu } },
    places,
  });

const editFirstPlace = (phone, changes) =>
  phone.dispatch(updatePlace({ id: 1, changes, now: phone.time }));

const waitForTimers = () => new Promise(resolve => setTimeout(resolve, 0));

const reviseFlu = (phone, score) => {
  phone.feed.mapSnapshot = snapshot =>
    snapshot.pathogen === 'flu'
      ? { ...snapshot, officialScore: score, baseScore: score }
      : snapshot;
};

describe('regional alerts', () => {
  it('sends none on the first load', async () => {
    const phone = await createPhone([80]);
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('sends one for a rise seen by overlapping syncs and a restart over two days', async () => {
    const phone = await createPhone([30, 55]);
    await Promise.all([phone.syncAfterDays(7), phone.runtime.sync()]);
    phone.createRuntime();
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([REGIONAL_RISE]);
  });

  it.each([
    [[10, 30, 80, 60, 55], [REGIONAL_RISE]],
    [[10, 60, 60, 10, 10], []],
  ])(
    'sends only the net change of %j after an absence',
    async (scores, expected) => {
      const phone = await createPhone(scores);
      await phone.syncAfterDays(28);
      expect(phone.listAlertTexts()).toEqual(expected);
    },
  );

  it('sends none for a pathogen that is switched off', async () => {
    const phone = await createPhone(
      [30, 55],
      [{ alertPrefs: { ...DEFAULT_ALERT_PREFS, flu: false } }],
    );
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('names every region that changed in one alert', async () => {
    const phone = await createPhone([30, 55], [{}, { region: BERLIN }]);
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([
      'Flu: Bavaria: The regional level rose to High.\nBerlin: The regional level rose to High.',
    ]);
  });

  it('shares requests and the alert between places in one region', async () => {
    const phone = await createPhone([30, 55], [{}, { label: 'Work' }]);
    phone.feed.requests = [];
    await phone.syncAfterDays(7);
    expect(phone.feed.requests.sort()).toEqual([
      'DE-BY/alerts',
      'DE-BY/snapshots',
    ]);
    expect(phone.listAlertTexts()).toEqual([REGIONAL_RISE]);
  });

  it.each([
    ['21:30', 8.5, 'alerts'],
    ['22:00', 9, 'silent'],
    ['06:30', 17.5, 'silent'],
    ['07:00', 18, 'alerts'],
  ])(
    'at %s local time uses the right channel',
    async (_time, hoursAfterStart, expectedChannel) => {
      const phone = await createPhone([30, 55]);
      await phone.syncAfterDays(7 + hoursAfterStart / 24);
      expect(phone.notifications).toMatchObject([
        {
          link: 'tidemark://pathogen/flu?placeId=1',
          channel: { id: expectedChannel },
        },
      ]);
    },
  );
});

describe('personal alerts', () => {
  it('reports a personal rise that has no regional change', async () => {
    const phone = await createPhone(
      [26, 36],
      [{ label: 'Mum', profile: { ageBand: '75+', conditions: [] } }],
    );
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([PERSONAL_RISE]);
  });

  it('merges a personal and a regional rise', async () => {
    const phone = await createPhone([10, 30], [MOTHER]);
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([MERGED_RISE]);
  });

  it('merges them when a setting changes between the two responses', async () => {
    const phone = await createPhone([10, 30], [MOTHER]);
    phone.feed.beforeResponse = async request => {
      if (request.endsWith('/alerts')) {
        await waitForTimers();
        phone.runtime.store.dispatch(updatePreferences({ language: 'en' }));
        await waitForTimers();
      }
    };
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([MERGED_RISE]);
  });

  it('omits the personal rise when its toggle is off', async () => {
    const phone = await createPhone(
      [30, 55],
      [{ ...MOTHER, alertPrefs: { ...DEFAULT_ALERT_PREFS, personal: false } }],
    );
    await phone.syncAfterDays(7);
    expect(phone.listAlertTexts()).toEqual([REGIONAL_RISE]);
  });

  it('sends none for a profile edit', async () => {
    const phone = await createPhone(
      [30],
      [{ profile: { ageBand: '60-74', conditions: [] } }],
    );
    await editFirstPlace(phone, { profile: HIGH_RISK_PROFILE });
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('sends none when an expiring input raises the score', async () => {
    const phone = await createPhone(
      [{ official: 80, wastewater: 10, underreport: 80 }],
      [{ profile: { ageBand: '60-74', conditions: [] } }],
    );
    phone.feed.mapSnapshot = snapshot => ({
      ...snapshot,
      sourceDates: { ...snapshot.sourceDates, wastewater: '2027-01-01' },
    });
    await phone.syncAfterDays(1);
    expect(phone.getWidgetEntry().highestRow.levelName).toBe('Very high');
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('does not repeat when revisions cross the threshold again', async () => {
    const phone = await createPhone([20], [MOTHER]);
    for (const score of [25, 24, 25]) {
      reviseFlu(phone, score);
      await phone.syncAfterDays(1);
    }
    expect(phone.listAlertTexts()).toEqual([PERSONAL_RISE]);
  });
});

describe('the daily limit', () => {
  const createPhoneWithHeldRise = async () => {
    const phone = await createPhone([10, 30], [MOTHER]);
    await phone.syncAfterDays(7);
    phone.notifications = [];
    reviseFlu(phone, 50);
    await phone.runtime.sync();
    return phone;
  };

  it('holds back a second change on the same day', async () => {
    const phone = await createPhoneWithHeldRise();
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('sends the held change on the next day', async () => {
    const phone = await createPhoneWithHeldRise();
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([
      'Flu in Bavaria: The personal level rose to Very high.',
    ]);
  });

  it('drops a held change that no longer stands', async () => {
    const phone = await createPhoneWithHeldRise();
    reviseFlu(phone, 30);
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([]);
  });
});

describe('topics', () => {
  it('re-subscribes on a region change, with region ids and pathogens only', async () => {
    const phone = await createPhone([30], [MOTHER]);
    await editFirstPlace(phone, { region: BERLIN });
    expect(phone.pushCalls).toEqual([
      ['subscribe', 'DE-BY', ['flu', 'rsv', 'covid']],
      ['unsubscribe', 'DE-BY.flu'],
      ['unsubscribe', 'DE-BY.rsv'],
      ['unsubscribe', 'DE-BY.covid'],
      ['subscribe', 'DE-BE', ['flu', 'rsv', 'covid']],
    ]);
  });

  it('sends no alert for a change to a region with a higher level', async () => {
    const phone = await createOnboardedPhone({
      scores: { 'DE-BE': { flu: [80] } },
      places: [MOTHER],
    });
    await editFirstPlace(phone, { region: BERLIN });
    await phone.syncAfterDays(1);
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('keeps a topic that another place still needs', async () => {
    const phone = await createPhone([30], [{}, MOTHER]);
    await phone.dispatch(removePlace(1));
    expect(phone.pushCalls).toEqual([
      ['subscribe', 'DE-BY', ['flu', 'rsv', 'covid']],
    ]);
  });
});

describe('behind the paywall', () => {
  it('sends only one notice that alerts have stopped', async () => {
    const phone = await createOnboardedPhone({
      state: 'trial',
      scores: { 'DE-BY': { flu: [30, 55, 80] } },
    });
    await phone.syncAfterDays(8);
    await phone.syncAfterDays(8);
    expect(phone.notifications.map(({ title }) => title)).toEqual([
      'Tidemark alerts have stopped',
    ]);
  });
});

describe('a buyer who returns after more than 14 days', () => {
  it.each([
    ['the same process', () => {}],
    ['a new process', phone => phone.createRuntime()],
  ])(
    'gets the net change in %s when the store answers last',
    async (_name, resumeApp) => {
      const phone = await createPhone([30, 55, 55, 55]);
      const { getEntitlement } = phone.billing;
      phone.billing.getEntitlement = () => waitForTimers().then(getEntitlement);
      resumeApp(phone);
      await phone.syncAfterDays(21);
      expect(phone.listAlertTexts()).toEqual([REGIONAL_RISE]);
    },
  );
});
