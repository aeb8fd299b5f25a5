import { resolve } from 'node:path';
import { visitEveryScreen } from './support/everyScreen';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../out/screenshots');
const MAX_EXTRA_HEIGHT = 1600;

const SMALL = { width: 320, height: 568 };
const LARGE = { width: 430, height: 932 };

const VARIANTS = {
  'en-light-390': {},
  'en-dark-430': { colorScheme: 'dark', viewport: LARGE },
  'de-light-320': { locale: 'de-DE', viewport: SMALL },
  'pl-dark-320': { locale: 'pl-PL', colorScheme: 'dark', viewport: SMALL },
  'ja-light-430': { locale: 'ja-JP', viewport: LARGE },
  'de-light-320-large-text': { locale: 'de-DE', viewport: SMALL, fontScale: 2 },
};

/** Scrolls everything to the top and returns the height hidden below the fold. */
const resetScrolling = page =>
  page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      element => getComputedStyle(element).overflowY === 'auto',
    );
    scrollers.forEach(element => (element.scrollTop = 0));
    return Math.max(
      0,
      ...scrollers.map(element => element.scrollHeight - element.clientHeight),
    );
  });

for (const [variant, { fontScale, ...options }] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use({ ...options, deviceScaleFactor: 2, hasOwnServer: true });

    test('photographs every screen', async ({ app, page, viewport }) => {
      let screenCount = 0;
      await visitEveryScreen(app, { fontScale }, async name => {
        screenCount += 1;
        const fileName = `${String(screenCount).padStart(2, '0')}-${name}.png`;
        const extraHeight = Math.min(
          await resetScrolling(page),
          MAX_EXTRA_HEIGHT,
        );
        await page.screenshot({
          path: resolve(OUTPUT_DIRECTORY, variant, fileName),
        });
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + extraHeight,
        });
        await page.screenshot({
          path: resolve(OUTPUT_DIRECTORY, variant, 'full-length', fileName),
          scale: 'css',
        });
        await page.setViewportSize(viewport);
      });
    });
  });
}
