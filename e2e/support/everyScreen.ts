import { expect } from '@playwright/test';

const visitOnboarding = async (app, inspect) => {
  await expect(app.getControl('button', 'common.next')).toBeVisible();
  await inspect('onboarding-language');
  await app.pressButton('common.next');
  await app.getControl('checkbox', 'onboarding.understand').click();
  await inspect('onboarding-disclaimer');
  await app.pressButton('common.next');
  await expect(app.page.getByRole('radio').first()).toBeVisible();
  await inspect('onboarding-countries');
  await app.getControl('textbox', 'region.search').fill('zzz');
  await expect(app.getControl('heading', 'region.noMatchTitle')).toBeVisible();
  await inspect('onboarding-no-match');
  await app.chooseRegion('Bavaria');
  await inspect('onboarding-region');
  await app.pressButton('common.next');
  await app.fillProfile({ ageBand: '75+', conditions: ['heart'] });
  await inspect('onboarding-profile');
  await app.pressButton('common.next');
  await inspect('onboarding-alerts');

  const heldRequest = new Promise(resolve =>
    app.page.route('**/snapshots?*', resolve, { times: 1 }),
  );
  await app.pressButton('onboarding.allowAlerts');
  const route = await heldRequest;
  await inspect('home-loading');
  await route.continue();
  // A slow inspection outlasts the request's timeout.
  await app.pressPanelButton('Sync now');
};

const visitRiskScreens = async (app, inspect) => {
  await expect(app.getCard('flu')).toBeVisible();
  await inspect('home');
  await app.getCard('flu').click();
  await inspect('detail');
  await app.getControl('radio', 'chart.year').click();
  await app.pressButton('input.official');
  await expect(app.getControl('button', 'chart.showTable')).toBeVisible();
  await inspect('detail-year-and-figure');
  await app.pressButton('input.official');
  await app.getControl('radio', 'chart.twelveWeeks').click();
  await app.pressButton('chart.showTable');
  await inspect('detail-table');
  await app.goBack();
  await app.pressButton('recommendations.seeAll');
  await inspect('recommendations');
  await app.goBack();
  await app.pressButton('alerts.title');
  await inspect('alerts-empty');
  await app.goBack();
  await app.openTab('recap');
  await inspect('recap-empty');
};

const visitOutbreaks = async (app, inspect) => {
  await app.openTab('outbreaks');
  const report = app.page.getByRole('button', { name: 'Sample' }).first();
  await expect(report).toBeVisible();
  await inspect('outbreaks');
  await app.setOffline(true);
  await inspect('outbreaks-offline');
  await report.click();
  await inspect('report');
  await app.pressButton('outbreaks.openSource');
  await inspect('source-page-offline');
  await app.goBack();
  await app.goBack();
  await app.getControl('radio', 'pathogen.rsv').click();
  await expect(app.getControl('heading', 'status.connectTitle')).toBeVisible();
  await inspect('outbreaks-not-cached');
  await app.setOffline(false);
};

const visitSubscreens = async (app, inspect, namesByKey) => {
  for (const [key, name] of Object.entries(namesByKey)) {
    // In Japanese, a later row's name contains the first row's.
    await app.page
      .getByRole('button', { name: app.translate(key) })
      .first()
      .click();
    await inspect(name);
    await app.goBack();
  }
};

const visitSettings = async (app, inspect) => {
  await app.openTab('settings');
  await inspect('settings');
  await visitSubscreens(app, inspect, {
    'region.title': 'settings-region',
    'profile.title': 'settings-profile',
    'billing.title': 'subscription',
  });
  await app.pressButton('settings.recapDay');
  await inspect('settings-recap-day');
  await app.pressButton('common.close');
  await app.pressButton('settings.deleteAll');
  await inspect('settings-delete');
  await app.pressButton('common.cancel');
  await app.pressButton('about.title');
  await inspect('about');
  await visitSubscreens(app, inspect, {
    'article.method.title': 'about-method',
    'article.privacy.title': 'about-privacy',
    'article.terms.title': 'about-terms',
    'about.sourcesTitle': 'about-sources',
  });
  await app.goBack();
};

const visitPlaces = async (app, inspect) => {
  await app.openTab('home');
  await app.addPlace('Dad', { region: 'Sweden', ageBand: '60-74' });
  await expect(
    app.page.getByText(app.translate('common.saved'), { exact: true }),
  ).toBeHidden();
  await inspect('home-no-data');
  await app.getCard('flu').click();
  await inspect('detail-no-data');
  await app.goBack();
  await app.openPlacesSheet();
  await inspect('places-sheet');
  await app.page.getByRole('radio').first().click();
  await app.openTab('settings');
  await app.pressButton('places.title');
  await inspect('places');
  await visitSubscreens(app, inspect, { 'places.add': 'places-add' });
  await app.goBack();
  await app.openTab('home');
};

const visitLaterWeeks = async (app, inspect) => {
  await app.pressPanelButton('+1 week');
  await app.pressPanelButton('+1 day');
  await inspect('paywall');
  await app.pressButton('billing.continue');
  await app.pressPanelButton('+1 week');
  await expect(app.getText(app.translate('billing.thanks'))).toBeHidden();
  await app.pressButton('alerts.unread');
  await inspect('alerts');
  await app.goBack();
  await app.openTab('recap');
  await inspect('recap');
  await app.openTab('home');
  await app.selectPanelOption('Notification permission', 'denied');
  await app.setOffline(true);
  await app.selectPanelOption('Phone clock error', 3);
  await inspect('home-offline-stale-denied');
  await app.selectPanelOption('Phone clock error', 15);
  await inspect('confirm-purchase');
};

/** Walks a fresh install through every screen and state, calling `inspect(name)` on each. */
export const visitEveryScreen = async (app, { fontScale = 1 }, inspect) => {
  await app.selectPanelOption('Font scale', fontScale);
  await visitOnboarding(app, inspect);
  await visitRiskScreens(app, inspect);
  await visitOutbreaks(app, inspect);
  await visitSettings(app, inspect);
  await visitPlaces(app, inspect);
  await visitLaterWeeks(app, inspect);
};
