import { setWidgetPlace } from '../src/store/slices/placesSlice';
import { updatePreferences } from '../src/store/slices/settingsSlice';
import { BERLIN, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const createPhone = (scores, options = {}) =>
  createOnboardedPhone({ scores: { 'DE-BY': scores }, ...options });

describe('widget', () => {
  it('shows the highest level when small and all three when medium', async () => {
    const phone = await createPhone({ flu: [10], rsv: [60], covid: [] });
    expect(phone.getWidgetEntry()).toMatchObject({
      caption: 'As of 7\u00a0Jan',
      highestRow: { pathogenName: 'RSV', levelName: 'High', barCount: 3 },
      rows: [
        { levelName: 'Low' },
        { levelName: 'High' },
        { levelName: 'No data', barCount: 0 },
      ],
      smallAccessibilityLabel: 'Bavaria, RSV: High, Steady, As of 7\u00a0Jan',
    });
  });

  it('changes in the same sync as the figures', async () => {
    const phone = await createPhone({ flu: [40, 55] });
    await phone.syncAfterDays(7);
    expect(phone.getWidgetEntry().highestRow.levelName).toBe('High');
  });

  it('is stale when the feed repeats one updatedAt for three days', async () => {
    const phone = await createPhone({});
    phone.feed.mapSnapshot = snapshot => ({
      ...snapshot,
      updatedAt: '2027-01-08T00:00:00Z',
    });
    await phone.syncAfterDays(3);
    expect(phone.getWidgetEntry()).toMatchObject({
      state: 'stale',
      caption: 'Not updated · 7\u00a0Jan',
    });
  });

  it('is grey, dated and out of date after eight days without the app', async () => {
    const phone = await createPhone({ flu: [60] });
    phone.advanceDays(8);
    expect(phone.getWidgetEntry()).toMatchObject({
      caption: 'Out of date · 7\u00a0Jan',
      highestRow: { levelName: 'High', tone: 'noData' },
    });
  });

  it('locks when the trial ends, without the app', async () => {
    const phone = await createPhone({}, { state: 'trial' });
    phone.advanceDays(7);
    expect(phone.getWidgetEntry().state).toBe('locked');
  });

  it('does not lock at a yearly renewal date', async () => {
    const phone = await createPhone({}, { state: 'yearly' });
    phone.billing.getEntitlement = async () => ({
      state: 'yearly',
      expiresAt: '2027-01-09T00:00:00Z',
    });
    await phone.runtime.sync();
    expect(phone.widgetTimeline.entries.map(entry => entry.state)).toEqual([
      'current',
      'stale',
      'outOfDate',
    ]);
  });

  it('shows the place chosen in Settings', async () => {
    const phone = await createPhone({}, { places: [{}, { region: BERLIN }] });
    await phone.dispatch(setWidgetPlace(2));
    expect(phone.getWidgetEntry().title).toBe('Berlin');
  });

  it('follows the language', async () => {
    const phone = await createPhone({});
    await phone.dispatch(updatePreferences({ language: 'de' }));
    expect(phone.getWidgetEntry().title).toBe('Bayern');
  });

  it('stores no label or health detail', async () => {
    const phone = await createPhone(
      {},
      { places: [{ label: 'Mum', profile: HIGH_RISK_PROFILE }] },
    );
    expect(JSON.stringify(phone.widgetTimeline)).not.toMatch(/Mum|75\+|heart/i);
  });
});
