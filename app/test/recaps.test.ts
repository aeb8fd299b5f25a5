import { updatePlace } from '../src/store/slices/placesSlice';
import { updatePreferences } from '../src/store/slices/settingsSlice';
import { BERLIN } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const listRecaps = phone => phone.runtime.store.getState().recaps.items;
const listWeekStarts = phone => listRecaps(phone).map(recap => recap.weekStart);
const listRecapNotifications = phone =>
  phone.notifications.filter(({ id }) => id === 'recap');

// Onboarding is on Friday 8 January, so day 9 is the first Sunday after a full week.
describe('weekly recap', () => {
  it('is not built before one full week has passed', async () => {
    const phone = await createOnboardedPhone();
    await phone.syncAfterDays(8);
    expect(listRecaps(phone)).toEqual([]);
  });

  it('is announced once, with its paragraph, on the recap day', async () => {
    const phone = await createOnboardedPhone({
      scores: { 'DE-BY': { rsv: [10, 30] } },
    });
    await phone.syncAfterDays(9);
    await phone.syncAfterDays(1);
    expect(listRecapNotifications(phone)).toMatchObject([
      {
        title: 'Your week in Bavaria',
        body: 'There was more illness about this week. RSV went up to Moderate. Flu stayed Low. COVID remains Low.',
      },
    ]);
  });

  it('mentions an early signal', async () => {
    const phone = await createOnboardedPhone();
    phone.feed.mapSnapshot = snapshot => ({
      ...snapshot,
      hasEarlySignal: snapshot.pathogen === 'covid',
    });
    await phone.syncAfterDays(9);
    expect(listRecapNotifications(phone)[0].body).toContain(
      'COVID is climbing in wastewater',
    );
  });

  it('builds missed weeks from what was known on each recap day', async () => {
    const phone = await createOnboardedPhone({
      scores: { 'DE-BY': { flu: [10, 30, 55, 80] } },
    });
    await phone.syncAfterDays(24);
    expect(
      listRecaps(phone).map(recap => [
        recap.weekStart,
        recap.levelsStart.flu,
        recap.levelsEnd.flu,
      ]),
    ).toEqual([
      ['2027-01-25', 'high', 'veryHigh'],
      ['2027-01-18', 'moderate', 'high'],
      ['2027-01-11', 'low', 'moderate'],
    ]);
  });

  it('reports a pause in publication as no data, not as a drop', async () => {
    const phone = await createOnboardedPhone({
      scores: { 'DE-BY': { flu: [60] } },
    });
    await phone.syncAfterDays(9);
    expect(listRecaps(phone)).toMatchObject([
      {
        textKey: 'unchanged',
        levelsStart: { flu: 'high' },
        levelsEnd: { flu: null },
      },
    ]);
  });

  it('waits while the feed is stale', async () => {
    const phone = await createOnboardedPhone();
    phone.feed.mapSnapshot = snapshot => ({
      ...snapshot,
      updatedAt: '2027-01-08T00:00:00Z',
    });
    await phone.syncAfterDays(9);
    expect(listRecaps(phone)).toEqual([]);
  });

  it("includes Thursday's release when Friday's first refresh fails", async () => {
    const phone = await createOnboardedPhone({
      scores: { 'DE-BY': { flu: [30, 55] } },
    });
    await phone.dispatch(updatePreferences({ recapDay: 5 }));
    await phone.syncAfterDays(5);
    phone.feed.isOffline = true;
    await phone.syncAfterDays(2);
    phone.feed.isOffline = false;

    await phone.runtime.sync();

    expect(listRecaps(phone)).toMatchObject([{ levelsEnd: { flu: 'high' } }]);
  });

  it('keeps recaps a week apart when the recap day changes', async () => {
    const phone = await createOnboardedPhone();
    await phone.syncAfterDays(9);
    await phone.dispatch(updatePreferences({ recapDay: 1 }));
    await phone.syncAfterDays(8);
    expect(listWeekStarts(phone)).toEqual(['2027-01-19', '2027-01-11']);
  });

  it('builds none from a phone clock that is ten years fast', async () => {
    const phone = await createOnboardedPhone();
    await phone.syncAfterDays(7);
    phone.time = Date.parse('2037-01-08');
    await phone.runtime.sync();
    expect(listRecaps(phone)).toEqual([]);
  });

  it('arrives for a region that was chosen under a fast clock', async () => {
    const phone = await createOnboardedPhone();
    const now = Date.parse('2037-01-08');
    await phone.dispatch(
      updatePlace({ id: 1, changes: { region: BERLIN }, now }),
    );
    await phone.syncAfterDays(9);
    expect(listWeekStarts(phone)).toEqual(['2027-01-11']);
  });
});
