import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const FEED_FAILURES = {
  'no connection': route => route.abort('internetdisconnected'),
  'HTTP 503': route =>
    route.fulfill({ status: 503, json: { message: 'Unavailable' } }),
  'a login page with HTTP 200': route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  'no response within the timeout': () => {},
};

for (const [failure, handleRoute] of Object.entries(FEED_FAILURES)) {
  test(`a restart with ${failure} shows the cached figures and a notice`, async ({
    app,
    page,
  }) => {
    await app.completeOnboarding({ ageBand: '60-74' });
    const cardLabel = await app.getCard('flu').getAttribute('aria-label');
    await app.pressPanelButton('Sync now');

    await page.route('**/v1/**', handleRoute);
    await page.reload();

    await expect(app.getText(/^You are offline. Saved on /)).toBeVisible();
    await expect(app.getCard('flu')).toHaveAccessibleName(cardLabel);
  });
}
