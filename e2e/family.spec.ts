import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test.use({ hasOwnServer: true });

const expectLevel = async (app, placeName, pathogen, levelName) => {
  await app.switchPlace(placeName);
  await expect(app.getCard(pathogen)).toHaveAccessibleName(
    new RegExp(`^${placeName}, \\w+, ${levelName},`),
  );
};

const readScore = async (app, placeName, pathogen) => {
  await app.switchPlace(placeName);
  return Number(
    /(\d+) out of 100/.exec(
      await app.getCard(pathogen).getAttribute('aria-label'),
    )[1],
  );
};

const expectRecap = async (app, placeName, regionName, sentence) => {
  await app.switchPlace(placeName);
  await app.openTab('recap');
  await expect(app.getText(`Regional levels · ${regionName}`)).toBeVisible();
  await expect(app.getText(sentence)).toBeVisible();
  await app.openTab('home');
};

for (const push of ['topics', 'local']) {
  test(`follows a family through a rising wave with ${push} push`, async ({
    app,
    page,
  }) => {
    await test.step('set up a parent and a toddler in Berlin and a mother in Bavaria', async () => {
      await app.selectPanelOption('Push', push);
      await app.pressPanelButton('Set lifetime');
      await app.restart();
      await app.completeOnboarding({ region: 'Berlin' });
      await app.addPlace('Toddler', { region: 'Berlin', ageBand: '0-4' });
      await app.addPlace('Mum', { region: 'Bavaria', ageBand: '60-74' });
      await expectLevel(app, 'Mum', 'flu', 'Moderate');
      await expect(app.getText('RSV is climbing in wastewater')).toBeVisible();
      await expectLevel(app, 'Berlin', 'rsv', 'Low');
      expect(await app.readNotifications()).toEqual([]);
    });

    await test.step("the mother's own level rises before her region's", async () => {
      await app.pressPanelButton('+1 week');
      await expectLevel(app, 'Mum', 'flu', 'High');
      await expect(app.getCard('flu')).toContainText('Region: Moderate');
      expect((await app.readNotifications()).join()).toMatch(
        /Bavaria:? The personal level rose to High/,
      );
    });

    await test.step('each change is announced once, across a restart, without a label', async () => {
      await app.restart();
      for (let week = 2; week <= 4; week += 1) {
        await app.pressPanelButton('+1 week');
      }
      const texts = (await app.readNotifications()).join('\n');
      expect(
        texts.match(/Bavaria:? The regional level rose to Very high/g),
      ).toHaveLength(1);
      expect(texts).toMatch(/RSV.*Berlin:? The regional level rose to High/);
      expect(texts).not.toMatch(/Mum|Toddler/);
    });

    await test.step('cards and recaps follow each entry after an offline restart', async () => {
      await app.setOffline(true);
      await app.restart();
      await expect(app.getText('You are offline')).toBeVisible();
      await expectLevel(app, 'Mum', 'flu', 'Very high');
      await expectLevel(app, 'Berlin', 'rsv', 'High');
      expect(await readScore(app, 'Toddler', 'rsv')).toBe(
        (await readScore(app, 'Berlin', 'rsv')) + 10,
      );
      await expectRecap(app, 'Mum', 'Bavaria', 'Flu rose to High.');
      await expectRecap(app, 'Toddler', 'Berlin', 'RSV is still Moderate');
    });

    await test.step('removing the mother removes her data and topics only', async () => {
      await app.openTab('settings');
      await app.pressButton('places.title');
      await page.getByRole('button', { name: 'Mum' }).click();
      await app.pressButton('places.remove');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Remove' })
        .click();
      await expect(page.getByRole('button', { name: 'Toddler' })).toBeVisible();
      await app.goBack();
      await app.openTab('home');

      const requestedRegions = new Set();
      page.on('request', request =>
        requestedRegions.add(/regions\/([A-Z-]+)/.exec(request.url())?.[1]),
      );
      await app.setOffline(false);

      expect([...requestedRegions].filter(Boolean)).toEqual(['DE-BE']);
      expect(
        await page.evaluate(() =>
          Object.entries(localStorage)
            .filter(
              ([key]) => key.includes('/tidemark.') && !key.endsWith('regions'),
            )
            .join(),
        ),
      ).not.toMatch(/Mum|DE-BY/);
      await expectRecap(app, 'Toddler', 'Berlin', 'RSV is still Moderate');
    });
  });
}
