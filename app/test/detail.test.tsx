import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from './support/launchApp';
import { HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

const REVISED_CASES = {
  sourceId: 'cases',
  value: 196,
  revisedFrom: 141,
  unit: 'cases',
  periodEnd: '2027-01-03',
  publishedOn: '2027-01-07',
  area: ['DE'],
  usualLow: 2,
  usualHigh: 150,
};

const openFluDetail = async (flu, snapshotOverrides = {}) => {
  const phone = await createOnboardedPhone({
    scores: { 'DE-BY': { flu } },
    places: [{ profile: HIGH_RISK_PROFILE }],
  });
  phone.feed.mapSnapshot = snapshot => ({
    ...snapshot,
    inputs: { official: REVISED_CASES },
    ...snapshotOverrides,
  });
  phone.advanceDays(7 * (flu.length - 1));
  await launchApp(phone);
  await pressControl('button', /, Flu, /);
  return phone;
};

describe('Pathogen Detail', () => {
  it('shows the weights really used after the wastewater figure expires', async () => {
    await openFluDetail([{ official: 80, wastewater: 10, underreport: 80 }], {
      sourceDates: {
        official: '2027-01-07',
        wastewater: '2026-12-31',
        underreport: '2027-01-07',
      },
    });
    expect(screen.getByText('(5 × 80 + 2 × 80) ÷ 7 ≈ 80')).toBeVisible();
    expect(screen.getByText('Weight 71.4%')).toBeVisible();
    expect(
      screen.getByText('Too old to count. Published 31 Dec 2026.'),
    ).toBeVisible();
  });

  it('opens an input to its published figure', async () => {
    await openFluDetail([45]);
    await pressControl('button', 'Official cases');
    for (const text of [
      'Cases: 196',
      'Revised. First published as 141.',
      '28 Dec – 3 Jan',
      /^Whole country/,
      '7 Jan 2027',
      '2 – 150',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
    expect(screen.getByRole('link', { name: 'Test publisher' })).toBeVisible();
  });

  it('says that a contradicted input was set aside', async () => {
    await openFluDetail([{ wastewater: 60, underreport: 60 }], {
      inputs: { official: { ...REVISED_CASES, isContradicted: true } },
    });
    expect(screen.getByText(/^Set aside/)).toBeVisible();
  });

  it("lists the profile's points", async () => {
    await openFluDetail([45]);
    expect(
      screen.getAllByText(/^\+\d+$/).map(text => text.props.children),
    ).toEqual(['+15', '+10']);
  });

  it('shows a missing week as "No data" in the table', async () => {
    await openFluDetail([30, null, 45]);
    await pressControl('button', 'As a table');
    expect(screen.getAllByRole('listitem')[1]).toHaveTextContent(
      '10 Jan 2027You: No dataBavaria: No data',
    );
  });

  it('summarises the chart for a screen reader', async () => {
    await openFluDetail([30, 50, 45]);
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Chart of weekly scores from 1 Nov 2026 to 17 Jan 2027. Lowest 55, highest 75, latest 70.',
    );
  });

  it('shares the regional level, date and sources, and nothing personal', async () => {
    const phone = await openFluDetail([45]);
    await pressControl('button', 'Share');
    expect(phone.device.shareText).toHaveBeenCalledWith(
      'Regional levels in Bavaria\nFlu: Moderate (as of 7 Jan 2027)\nSources: Test publisher\nEstimates from Tidemark, not medical advice.',
    );
  });
});
