import { screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { updatePlace } from '../src/store/slices/placesSlice';
import { launchApp, pressControl, runAndSettle } from './support/launchApp';
import { BERLIN, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const queryCard = pathogen =>
  screen.queryByRole('button', { name: new RegExp(`, ${pathogen}, `) });
const createPhone = (scores, places) =>
  createOnboardedPhone({ scores: { 'DE-BY': scores }, places });
const changeRegion = (phone, region) =>
  runAndSettle(() =>
    phone.dispatch(
      updatePlace({ id: 1, changes: { region }, now: phone.time }),
    ),
  );

describe('Home', () => {
  it('gives each card one spoken label', async () => {
    await launchApp(await createPhone({ flu: [45] }));
    expect(queryCard('Flu')).toHaveAccessibleName(
      'Bavaria, Flu, Moderate, 45 out of 100, Steady, Data as of 7 Jan',
    );
  });

  it.each([
    [[], 'No data', 0],
    [[10], 'Low', 1],
    [[30], 'Moderate', 2],
    [[60], 'High', 3],
    [[90], 'Very high', 4],
  ])(
    'shows scores %j as "%s" with %d filled bars',
    async (flu, word, barCount) => {
      await launchApp(await createPhone({ flu }));
      const card = within(queryCard('Flu'));
      expect(card.getByText(word)).toBeVisible();
      expect(card.queryAllByTestId('filled-bar')).toHaveLength(barCount);
    },
  );

  it('shows cached figures while the feed hangs', async () => {
    const phone = await createPhone({ flu: [45] });
    phone.feed.beforeResponse = () => new Promise(() => {});
    await launchApp(phone);
    expect(queryCard('Flu')).toHaveTextContent(/45\/100/);
  });

  it('shows "No data", the last level and its advice after three weeks without a release', async () => {
    const phone = await createPhone({ flu: [60] });
    phone.advanceDays(21);
    await launchApp(phone);
    expect(queryCard('Flu')).toHaveTextContent(
      /No data.*Last known: High, on 7 Jan 2027/,
    );
    expect(screen.getByText(/Consider a mask/)).toBeVisible();
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('does not call everything low when a pathogen has no data', async () => {
    await launchApp(await createPhone({ flu: [] }));
    expect(
      screen.getByText('Levels are low where we have figures.'),
    ).toBeVisible();
  });

  it.each([
    [2, 0],
    [3, 1],
  ])(
    'with one updatedAt for %d days shows %d stale banners',
    async (dayCount, bannerCount) => {
      const phone = await createPhone({});
      phone.feed.mapSnapshot = snapshot => ({
        ...snapshot,
        updatedAt: '2027-01-08T00:00:00Z',
      });
      phone.advanceDays(dayCount);
      await launchApp(phone);
      expect(screen.queryAllByText(/may be out of date/)).toHaveLength(
        bannerCount,
      );
    },
  );

  it("ignores the old region's answer after a region change", async () => {
    const phone = await createPhone({ flu: [90] });
    phone.feed.beforeResponse = request =>
      new Promise(resolve =>
        setTimeout(resolve, request.startsWith('DE-BY') ? 5000 : 0),
      );
    await launchApp(phone);
    await changeRegion(phone, BERLIN);
    await runAndSettle(() => {}, 5000);
    expect(queryCard('Flu')).toHaveAccessibleName(/^Berlin, Flu, Low/);
    expect(phone.runtime.getCachedSnapshots('DE-BY')).toBeUndefined();
  });

  it('offers a retry, and no level, for an uncached region picked offline', async () => {
    const phone = await createPhone({});
    await launchApp(phone);
    phone.feed.isOffline = true;
    await changeRegion(phone, BERLIN);
    expect(screen.getByText('Connect to load')).toBeVisible();
    expect(queryCard('Flu')).toBeNull();

    phone.feed.isOffline = false;
    await pressControl('button', 'Try again');

    expect(queryCard('Flu')).toBeVisible();
  });

  it('shows "No data" for a region that the feed does not know', async () => {
    await launchApp(
      await createPhone({}, [
        {
          region: { id: 'XX', name: { en: 'Nowhere' } },
          profile: HIGH_RISK_PROFILE,
        },
      ]),
    );
    expect(screen.getAllByText('No data')).toHaveLength(3);
  });

  it('checks a denied permission again on return to the app', async () => {
    const phone = await createPhone({});
    phone.permission = 'denied';
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    await launchApp(phone);
    const [, handleAppStateChange] = addEventListener.mock.lastCall;

    phone.permission = 'granted';
    await runAndSettle(() => handleAppStateChange('active'));

    expect(screen.queryByText(/Alerts are off/)).toBeNull();
  });

  it("opens the linked place's pathogen from a notification", async () => {
    const phone = await createPhone({}, [{}, { region: BERLIN }]);
    await launchApp(phone);
    await runAndSettle(() =>
      phone.links.emit('tidemark://pathogen/rsv?placeId=1'),
    );
    expect(
      screen.getByRole('heading', { name: 'RSV in Bavaria' }),
    ).toBeVisible();
  });

  it.each([
    'tidemark://pathogen/mumps',
    'tidemark://pathogen/flu?placeId=9',
    'https://example.org/recap',
  ])('stays on Home for the link %s', async url => {
    const phone = await createPhone({});
    phone.initialUrl = url;
    await launchApp(phone);
    expect(queryCard('Flu')).toBeVisible();
  });
});
