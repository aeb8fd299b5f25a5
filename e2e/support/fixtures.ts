import { expect, test as base } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { startStack } from './stack';

export const test = base.extend({
  /** Set by a test that moves the server's clock. */
  hasOwnServer: [false, { option: true }],

  previewUrl: async ({ hasOwnServer }, runTest) => {
    const stack = hasOwnServer ? await startStack() : null;
    await runTest(stack?.url ?? process.env.PREVIEW_URL);
    await stack?.stop();
  },

  /** A fresh install. Any console warning or error fails the test. */
  app: async ({ page, locale, previewUrl }, runTest) => {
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
    await page.goto(previewUrl);
    await runTest(new AppDriver(page, locale.slice(0, 2)));
    expect(consoleMessages).toEqual([]);
  },
});
