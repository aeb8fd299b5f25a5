import { readFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';

interface PlaceInput {
  /** The region's English name, which search accepts in every language. */
  region?: string;
  ageBand?: string;
  conditions?: string[];
}

/** Operates the app as a user would, finding controls by their translated names. */
export class AppDriver {
  readonly page: Page;
  private readonly translations;

  constructor(page: Page, language = 'en') {
    this.page = page;
    this.translations = JSON.parse(
      readFileSync(
        new URL(`../../app/src/i18n/locales/${language}.json`, import.meta.url),
        'utf8',
      ),
    );
  }

  translate(key: string): string {
    return key.split('.').reduce((node, name) => node[name], this.translations);
  }

  getControl(role: Parameters<Page['getByRole']>[0], key: string) {
    return this.page.getByRole(role, { name: this.translate(key) }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getCard(pathogen: string) {
    const separator = this.translate('format.listSeparator');
    return this.page.getByRole('button', {
      name: `${separator}${this.translate(`pathogen.${pathogen}`)}${separator}`,
    });
  }

  pressButton(key: string) {
    return this.getControl('button', key).click();
  }

  goBack() {
    return this.page
      .getByRole('button', { name: this.translate('common.back'), exact: true })
      .click();
  }

  openTab(name: string) {
    return this.getControl('tab', `tab.${name}`).click();
  }

  async chooseRegion(name: string) {
    await this.getControl('textbox', 'region.search').fill(name);
    const list = this.page.getByTestId('list-countries');
    const match = list.getByRole('radio').or(list.getByRole('button'));
    await expect(match).toHaveCount(1);
    if (await list.getByRole('button').isVisible()) {
      await match.click();
    }
    await list.getByRole('radio').first().click();
  }

  async fillProfile({ ageBand, conditions = [] }: PlaceInput) {
    if (ageBand) {
      await this.getControl('radio', `profile.option.${ageBand}`).click();
    }
    for (const condition of conditions) {
      await this.getControl('checkbox', `profile.option.${condition}`).click();
    }
  }

  async acceptDisclaimer() {
    await this.pressButton('common.next');
    await this.getControl('checkbox', 'onboarding.understand').click();
    await this.pressButton('common.next');
  }

  async completeOnboarding({
    region = 'Bavaria',
    ...profile
  }: PlaceInput = {}) {
    await this.acceptDisclaimer();
    await this.chooseRegion(region);
    await this.pressButton('common.next');
    await this.fillProfile(profile);
    await this.pressButton('common.next');
    await this.pressButton('onboarding.allowAlerts');
    await expect(this.getCard('flu')).toBeVisible();
  }

  openPlacesSheet() {
    return this.page.getByRole('banner').getByRole('heading').click();
  }

  /** Home switches in a deferred render. */
  private waitForPlace(name: string) {
    return expect(this.getCard('flu')).toHaveAccessibleName(
      new RegExp(`^${name}`),
    );
  }

  async addPlace(
    label: string,
    { region = 'Bavaria', ...profile }: PlaceInput,
  ) {
    await this.openPlacesSheet();
    await this.pressButton('places.add');
    await this.getControl('textbox', 'places.label').fill(label);
    await this.pressButton('region.choose');
    await this.chooseRegion(region);
    await this.pressButton('common.next');
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await this.fillProfile(profile);
    await this.pressButton('common.save');
    await this.waitForPlace(label);
  }

  async switchPlace(name: string) {
    await this.openPlacesSheet();
    await this.page
      .getByRole('radio', { name: new RegExp(`^${name}`) })
      .click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await this.waitForPlace(name);
  }

  /** Runs `action` with the dev panel open, and waits for the sync that follows a change. */
  async operatePanel<Result>(action: (panel: Locator) => Promise<Result>) {
    const panel = this.page.locator('#panel');
    await panel.locator('summary').click();
    await expect(panel.locator('fieldset')).toBeVisible();
    const result = await action(panel);
    await expect(panel.getByRole('button', { name: 'Sync now' })).toBeEnabled({
      timeout: 120_000,
    });
    await panel.locator('summary').click();
    return result;
  }

  pressPanelButton(name: string) {
    return this.operatePanel(panel =>
      panel.getByRole('button', { name }).first().click(),
    );
  }

  selectPanelOption(label: string, value: string | number) {
    return this.operatePanel(panel =>
      panel.getByLabel(label).selectOption(String(value)),
    );
  }

  setOffline(isOffline: boolean) {
    return this.operatePanel(panel =>
      panel.getByLabel('Offline').setChecked(isOffline),
    );
  }

  /** Oldest first, as "title body". */
  readNotifications() {
    return this.operatePanel(async panel => {
      const texts = await panel.getByRole('listitem').allTextContents();
      return texts.map(text => text.replace(' (silent)', '')).reverse();
    });
  }

  readWidget(size: 'Small' | 'Medium') {
    return this.operatePanel(panel =>
      panel.getByLabel(`${size} widget`).getAttribute('title'),
    );
  }

  /** A sync ends by flushing storage. */
  async restart() {
    await this.pressPanelButton('Sync now');
    await this.page.reload();
  }
}
