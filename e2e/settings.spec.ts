import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding({ ageBand: '75+', conditions: ['heart'] });
  await app.openTab('settings');
});

test('changes the region', async ({ app }) => {
  await app.pressButton('region.title');
  await app.chooseRegion('Germany');
  await app.pressButton('common.save');
  await app.openTab('home');
  await expect(app.getCard('flu')).toHaveAccessibleName(/^Germany, /);
});

test('clears the profile', async ({ app }) => {
  await app.pressButton('profile.title');
  await app.pressButton('profile.clear');
  await expect(app.getControl('button', 'profile.title')).toContainText(
    'Not set',
  );
});

test('asks before discarding an edit', async ({ app }) => {
  await app.pressButton('region.title');
  await app.chooseRegion('Berlin');
  await app.goBack();
  await app.pressButton('places.discard');
  await expect(app.getControl('button', 'region.title')).toContainText(
    'Bavaria',
  );
});

test('refuses a name over 30 characters and keeps it', async ({
  app,
  page,
}) => {
  await app.pressButton('places.title');
  await page.getByRole('button', { name: 'Bavaria' }).click();
  await page.getByRole('textbox').fill('x'.repeat(31));
  await expect(page.getByRole('alert')).toHaveText(
    'Use 30 characters or fewer.',
  );
  await expect(app.getControl('button', 'common.save')).toBeDisabled();
  await expect(page.getByRole('textbox')).toHaveValue('x'.repeat(31));
});

test('stops at six places', async ({ app, page }) => {
  await app.openTab('home');
  for (const label of ['A', 'B', 'C', 'D', 'E']) {
    await app.addPlace(label, {});
  }
  await app.openPlacesSheet();
  await expect(page.getByRole('radio')).toHaveCount(6);
  await expect(app.getControl('button', 'places.add')).toBeHidden();
});

test('keeps preferences across a restart', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'RSV' }).click();
  await app.pressButton('settings.recapDay');
  await page.getByRole('radio', { name: 'Friday' }).click();
  await app.pressButton('settings.appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.restart();
  await app.openTab('settings');

  await expect(page.getByRole('switch', { name: 'RSV' })).not.toBeChecked();
  await expect(app.getControl('button', 'settings.recapDay')).toContainText(
    'Friday',
  );
  await expect(page.getByRole('tablist')).toHaveCSS(
    'background-color',
    'rgb(30, 41, 59)',
  );
});
