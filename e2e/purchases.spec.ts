import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.completeOnboarding();
  await app.selectPanelOption('Phone clock error', 8);
  await expect(app.getText('Your free week has ended')).toBeVisible();
});

test('a purchase unlocks Home and the widget, also after a restart', async ({
  app,
}) => {
  expect(await app.readWidget('Small')).toBe('Unlock to see risk');

  await app.getControl('radio', 'billing.plan.lifetime').click();
  await app.pressButton('billing.continue');
  await app.restart();

  await expect(app.getCard('flu')).toBeVisible();
  expect(await app.readWidget('Medium')).toMatch(/^Bavaria, Flu: /);
});

test('Restore finds a purchase made on another device', async ({ app }) => {
  await app.pressButton('billing.restore');
  await expect(app.getText('no active purchase')).toBeVisible();

  await app.pressPanelButton('Set lifetime');
  await app.pressButton('billing.restore');

  await app.openTab('settings');
  await expect(app.getControl('button', 'billing.title')).toContainText(
    'Lifetime',
  );
});

test('a pending purchase unlocks when it is approved', async ({ app }) => {
  await app.selectPanelOption('Store behaviour', 'pending');
  await app.pressButton('billing.continue');
  await expect(app.getText('waiting for approval')).toBeVisible();

  await app.pressPanelButton('Approve pending');

  await expect(app.getCard('flu')).toBeVisible();
});

test('every tab but Settings leads back to the paywall', async ({ app }) => {
  for (const tab of ['recap', 'outbreaks', 'home']) {
    await app.pressButton('settings.title');
    await app.openTab(tab);
    await expect(app.getText('Your free week has ended')).toBeVisible();
  }
});

test('the disclaimer stays open', async ({ app }) => {
  await app.pressButton('settings.title');
  await app.pressButton('about.title');
  await expect(
    app.getText('does not diagnose, treat, cure or prevent any condition'),
  ).toBeVisible();
});
