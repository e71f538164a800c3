import AxeBuilder from '@axe-core/playwright';

import { pathOf, ROUTES } from '@/testing/routes';

import { button, cards, expect, field, openApp, test, visit } from './fixtures';

const LONG_NAME =
  'Großmutters handbemalte Porzellanteekanne mit Goldrand aus der Königlich-Sächsischen Manufaktur, Jahrgang 1911, repariert';
const DEVICES = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 1024, height: 768, colorScheme: 'light' },
];

/** Controls that are smaller than a thumb, or stick out of the screen other than by scrolling. */
function misfits() {
  const roles = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link'].map(
    (role) => `[role=${role}]`,
  );
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll(`${roles.join()}, input, textarea`)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      const sticksOut = (left < -1 || right > innerWidth + 1) && !scrollsSideways(control);
      return Math.min(width, height) < 47.5 || sticksOut;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

async function audit(page, place) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      place,
    )
    .toEqual([]);
  expect.soft(await page.evaluate(misfits), place).toEqual([]);
}

async function stock(page) {
  await openApp(page);
  return page.evaluate(async (name) => {
    await testTools.buyPremium();
    await testTools.fillGenerated(20);
    const label = name.slice(0, 59);
    const seed = {
      name: name.slice(0, 120),
      category: label,
      location: `House › ${label}`,
      currentValueMinor: 123_456_789_00,
      warrantyEnd: '2099-01-01',
    };
    const [item] = await testTools.fill([seed]);
    const { locationId: place } = await testTools.context.db.read((sql) =>
      sql.first('SELECT locationId FROM items WHERE id = ?', [item]),
    );
    return { item, place, reminder: await testTools.reminders.add({ title: label, itemId: item }) };
  }, LONG_NAME);
}

for (const { colorScheme, ...viewport } of DEVICES) {
  test.describe(`${viewport.width} px, ${colorScheme}`, () => {
    test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen passes axe, and its controls fit a thumb and the screen', async ({
      page,
    }) => {
      test.slow();
      await visit(page);
      await audit(page, 'onboarding');
      const ids = await stock(page);
      for (const route of ROUTES) {
        await visit(page, pathOf(route, ids));
        await audit(page, route);
      }
    });

    test('so do the sheets', async ({ page }) => {
      await stock(page);
      for (const [path, ...taps] of [
        ['/', 'Add item'],
        ['/', 'Filters', 'Value: Any', 'Deadline: Any', 'Purchase date: Any'],
        ['/', 'Views', 'Add No photo'],
        ['/', 'Select', 'Select all', 'Delete'],
        ['/organize', 'Edit Tools', 'Delete'],
        ['/item/new', 'More details', 'Location: None'],
      ]) {
        await visit(page, path);
        for (const name of taps) await button(page, name).click();
        await audit(page, taps.join(', '));
      }
    });
  });
}

test('an item can be added, filtered for and opened by keyboard alone', async ({ page }) => {
  async function reach(target) {
    await expect(target).toBeVisible();
    for (let tabs = 0; tabs < 40; tabs += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function use(target, key = 'Enter') {
    await reach(target);
    await page.keyboard.press(key);
  }
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Drill', category: 'Tools' }]));
  await use(button(page, 'Add item'));
  await use(button(page, 'Manual'));
  await reach(field(page, 'Name'));
  await page.keyboard.type('Lamp');
  await use(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Lamp' })).toBeVisible();
  await use(button(page, 'Back'));
  await use(button(page, 'Filters'));
  await use(button(page, 'Category: Any'));
  await use(page.getByRole('checkbox', { name: 'Not set' }), 'Space');
  await page.keyboard.press('Escape');
  await expect(cards(page)).toHaveText(['Lamp']);
  await use(cards(page));
  await expect(button(page, 'More')).toBeVisible();
});
