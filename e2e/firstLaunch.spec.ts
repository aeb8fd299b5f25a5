import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const fetchNewestFluSnapshot = async request => {
  const response = await request.get(
    `${process.env.PREVIEW_URL}v1/regions/DE-BY/snapshots?weeks=1`,
  );
  return (await response.json()).find(({ pathogen }) => pathogen === 'flu');
};

test("leads from first launch to the server's figures on Detail", async ({
  app,
  page,
  request,
}) => {
  const { baseScore, inputs } = await fetchNewestFluSnapshot(request);

  await app.completeOnboarding({ ageBand: '75+', conditions: ['heart'] });
  await expect(app.getText('Sample data')).toBeVisible();
  await expect(app.getCard('flu')).toContainText(`${baseScore + 25}/100`);
  await app.getCard('flu').click();

  await expect(
    page.getByRole('heading', { name: 'Flu in Bavaria' }),
  ).toBeVisible();
  await expect(
    app.getText(`Cases per 100,000 people: ${inputs.official.value}`),
  ).toBeVisible();
  await expect(app.getText(`÷ 10 ≈ ${baseScore}`)).toBeVisible();
  await expect(app.getText('Sample case reports')).toBeVisible();
});

test("reads off a tapped week of the year chart, with the table's figures", async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.getCard('flu').click();
  await app.getControl('radio', 'chart.year').click();
  await expect(
    app.getText(/this time last year: \d+ now, \d+ then/),
  ).toBeVisible();

  const plot = await page
    .getByRole('img', { name: 'Chart' })
    .locator('svg')
    .boundingBox();
  await page.mouse.click(plot.x + 2, plot.y + 50);
  const date = (await app.getText(/^Week ending \d/).innerText()).replace(
    'Week ending ',
    '',
  );
  const score = await app.getText(/^Last 12 months: /).innerText();
  await app.pressButton('chart.showTable');

  await expect(page.getByRole('listitem')).toHaveCount(52);
  await expect(page.getByRole('listitem').last()).toContainText(date + score);
});

test('names a pathogen that a place does not report, before the trial', async ({
  app,
  page,
}) => {
  await app.acceptDisclaimer();
  await app.chooseRegion('Portugal');
  await expect(page.getByRole('radio')).toContainText('RSVNot reported here');
});

test('searches in the new language after a switch without a restart', async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.openTab('settings');
  await app.pressButton('settings.language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await page.getByRole('button', { name: 'Region Bayern' }).click();
  await page.getByRole('textbox').fill('Frank');

  await expect(
    page.getByTestId('list-countries').getByRole('button'),
  ).toHaveText([/Frankreich/]);
});

for (const timezoneId of [
  'Pacific/Honolulu',
  'Europe/Berlin',
  'Pacific/Auckland',
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows the source date unshifted', async ({ app, request }) => {
      const { sourceDates } = await fetchNewestFluSnapshot(request);
      const dayOfMonth = Number(
        Object.values(sourceDates).sort().at(-1).slice(8),
      );
      await app.completeOnboarding();
      await expect(app.getCard('flu')).toContainText(
        `Data as of ${dayOfMonth} `,
      );
    });
  });
}

test('clears the search when a country is opened', async ({ app, page }) => {
  await app.acceptDisclaimer();
  const searchField = app.getControl('textbox', 'region.search');
  await searchField.fill('Germany');
  await page.getByRole('button', { name: /^Germany/ }).click();
  await expect(searchField).toBeEmpty();
  await expect(page.getByRole('radio', { name: /^Bavaria/ })).toBeVisible();
});
