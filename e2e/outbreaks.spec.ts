import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const getReports = page => page.getByRole('button', { name: 'Source: ' });

const fetchPage = async (request, query) =>
  (await request.get(`${process.env.PREVIEW_URL}v1/outbreaks?${query}`)).json();

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('outbreaks');
});

test('filters by pathogen', async ({ app, page }) => {
  const otherReports = getReports(page).filter({ hasNotText: 'RSV' });
  await expect(otherReports.first()).toBeVisible();

  await app.getControl('radio', 'pathogen.rsv').click();

  await expect(getReports(page).first()).toContainText('RSV');
  await expect(otherReports).toHaveCount(0);
});

test('loads the next page on scrolling', async ({ app, page, request }) => {
  const { nextCursor } = await fetchPage(request, '');
  const { items } = await fetchPage(request, `cursor=${nextCursor}`);
  const { title } = items.findLast(report => !report.levelRise);

  await expect(async () => {
    await getReports(page).last().scrollIntoViewIfNeeded();
    await expect(app.getText(title)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('requests the next page before the end of the list is in view', async ({
  page,
}) => {
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await expect(async () => {
    await page.getByTestId('reports').evaluate(list => {
      list.scrollTop = list.scrollHeight - 2 * list.clientHeight;
    });
    expect(requestedUrls).toContainEqual(expect.stringContaining('cursor='));
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test("opens the publisher's page only on a tap", async ({ app, page }) => {
  const publisherUrls = [];
  await page.route('https://example.org/**', route => {
    publisherUrls.push(route.request().url());
    return route.fulfill({
      contentType: 'text/html',
      body: '<h1>Full report</h1>',
    });
  });
  await getReports(page).filter({ hasText: 'Source: Sample' }).first().click();
  await expect(app.getText('Source: Sample')).toBeVisible();
  expect(publisherUrls).toEqual([]);

  await app.pressButton('outbreaks.openSource');

  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText(
    'Full report',
  );
});

test('shows the cached reports with a notice after an offline restart', async ({
  app,
  page,
}) => {
  const firstReport = await getReports(page).first().textContent();
  await app.setOffline(true);
  await app.restart();

  await app.openTab('outbreaks');

  await expect(app.getText('You are offline')).toBeVisible();
  await expect(getReports(page).first()).toHaveText(firstReport);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test("marks a publisher's English text and translates our own", async ({
    app,
    page,
  }) => {
    const englishNote = app.translate('outbreaks.inEnglish');
    const ownReport = page
      .getByRole('button', { name: 'Quelle: Tidemark' })
      .first();
    await expect(
      page.getByRole('button', { name: 'Quelle: Sample' }).first(),
    ).toContainText(englishNote);
    await expect(ownReport).toContainText(/hoch/i);
    await expect(ownReport).not.toContainText(englishNote);
  });
});
