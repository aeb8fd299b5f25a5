import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { visitEveryScreen } from './support/everyScreen';
import { test } from './support/fixtures';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];
const CONTROL_SELECTOR =
  ':is([role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], input):visible';

const findViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA_TAGS)
    .exclude('#panel')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
};

const findSmallTargets = page =>
  page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(controls =>
      controls
        .filter(
          control => control.offsetWidth < 48 || control.offsetHeight < 48,
        )
        .map(control => control.textContent),
    );

/** Text that is cut off sideways, or reaches outside any of its containers. */
const findClippedTexts = page =>
  page.locator('[dir=auto]:visible:not(input)').evaluateAll(texts =>
    texts
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        for (
          let parent = text.parentElement;
          parent;
          parent = parent.parentElement
        ) {
          const bounds = parent.getBoundingClientRect();
          if (left < bounds.left - 1 || right > bounds.right + 1) {
            return true;
          }
        }
        return text.scrollWidth > text.clientWidth + 1;
      })
      .map(text => text.textContent),
  );

test.use({ hasOwnServer: true });
test.describe.configure({ timeout: 900_000 });

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('every screen meets WCAG 2.2 AA and has 48 by 48 targets', ({
      app,
      page,
    }) =>
      visitEveryScreen(app, {}, async screenName => {
        expect.soft(await findViolations(page), screenName).toEqual([]);
        expect.soft(await findSmallTargets(page), screenName).toEqual([]);
      }));
  });
}

test.describe('German at 320 wide with 200% text', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test('every screen can be reached and no text is clipped', ({ app, page }) =>
    visitEveryScreen(app, { fontScale: 2 }, async screenName => {
      expect.soft(await findClippedTexts(page), screenName).toEqual([]);
    }));
});
