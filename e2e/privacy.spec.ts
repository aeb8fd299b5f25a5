import { expect } from '@playwright/test';
import { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

/** Every distinct request of a whole visit, with its headers and body. */
const recordRequests = async (browser, previewUrl, label, profile) => {
  const page = await browser.newPage();
  const requests = new Set();
  page.on('request', request =>
    requests.add(
      JSON.stringify([
        request.url(),
        request.method(),
        request.headers(),
        request.postData(),
      ]),
    ),
  );
  await page.goto(previewUrl);

  const app = new AppDriver(page);
  await app.completeOnboarding(profile);
  await app.addPlace(label, { region: 'Berlin', ...profile });
  await app.getCard('rsv').click();
  await app.getControl('radio', 'chart.year').click();
  await app.goBack();
  await app.pressButton('recommendations.seeAll');
  await app.goBack();
  await app.openTab('outbreaks');
  await app.pressPanelButton('Sync now');
  await page.close();
  return [...requests].sort().map(request => JSON.parse(request));
};

test('two different profiles make identical requests, all to our own host', async ({
  browser,
  previewUrl,
}) => {
  const first = await recordRequests(browser, previewUrl, 'Mum', {
    ageBand: '75+',
    conditions: ['heart', 'diabetes'],
  });
  const second = await recordRequests(browser, previewUrl, 'Baby', {
    ageBand: '0-4',
  });

  expect(first).toEqual(second);
  const urls = first.map(([url]) => url);
  expect(urls).toContain(`${previewUrl}v1/regions/DE-BE/snapshots?weeks=12`);
  expect(urls.filter(url => !url.startsWith(previewUrl))).toEqual([]);
});

test('"Delete all local data" returns to onboarding with no profile stored', async ({
  app,
  page,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await app.completeOnboarding({ ageBand: '75+', conditions: ['diabetes'] });
  await expect.poll(readStorage).toContain('diabetes');

  await app.openTab('settings');
  await app.pressButton('settings.deleteAll');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(app.getText('Choose your language')).toBeVisible();
  await page.reload();

  await expect(app.getText('Choose your language')).toBeVisible();
  expect(await readStorage()).not.toMatch(/diabetes|75\+|DE-BY|Bavaria/);
});
