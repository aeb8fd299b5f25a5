import { expect } from '@playwright/test';
import { test } from './support/fixtures';

/** Runs in the page: records Home's title and first card after each DOM change. */
const recordHomeStates = () => {
  window.homeStates = new Set();
  new MutationObserver(() => {
    const title = document.querySelector('[role=banner] h1')?.textContent;
    const card = document.querySelector('button[aria-label*=" 100"]');
    if (card) {
      const [placeName, pathogenName] = card.ariaLabel.split(', ');
      window.homeStates.add(`${title}: ${placeName}, ${pathogenName}`);
    }
  }).observe(document, {
    attributes: true,
    childList: true,
    characterData: true,
    subtree: true,
  });
};

const readHomeStates = page => page.evaluate(() => [...window.homeStates]);

test("never shows one place's cards under another's name", async ({
  app,
  page,
}) => {
  await app.completeOnboarding();
  await app.addPlace('Toddler', { region: 'Berlin', ageBand: '0-4' });
  await page.evaluate(recordHomeStates);
  await app.switchPlace('Bavaria');
  expect(await readHomeStates(page)).toEqual([
    'Toddler: Toddler, Flu',
    'Bavaria: Bavaria, Flu',
  ]);
});

test('draws the first frame in the stored language', async ({ app, page }) => {
  await app.completeOnboarding();
  await app.openTab('settings');
  await app.pressButton('settings.language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(app.getText('Einstellungen')).toBeVisible();
  await page.addInitScript(recordHomeStates);
  await page.reload();
  await expect(app.getText('Grippe')).toBeVisible();
  expect(await readHomeStates(page)).toEqual(['Bayern: Bayern, Grippe']);
});
