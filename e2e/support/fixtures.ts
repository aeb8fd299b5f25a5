import { expect, test as base } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Opens a fresh install. Any console warning or error fails the test. */
export const test = base.extend({
  app: async ({ page, locale }, runTest) => {
    const consoleMessages = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      const isFailedRequest = message
        .text()
        .startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isFailedRequest) {
        consoleMessages.push(message.text());
      }
    });
    await page.goto(process.env.PREVIEW_URL);
    await runTest(new AppDriver(page, locale.slice(0, 2)));
    expect(consoleMessages).toEqual([]);
  },
});
