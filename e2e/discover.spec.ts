import { addDays } from '@/core/days';

import { button, cards, expect, openApp, openTab, test, text } from './fixtures';

test('acceptance 7: a warranty that ends in 20 days is under upcoming deadlines', async ({
  page,
}) => {
  await openApp(page);
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  await page.evaluate(
    (seeds) => testTools.fill(seeds),
    [
      { name: 'Washer', warrantyEnd: addDays(today, 20) },
      { name: 'Dryer', warrantyEnd: addDays(today, 31) },
    ],
  );
  await openTab(page, 'Discover');
  await expect(button(page, /^Dryer, In/)).toHaveCount(0);
  await button(page, 'Show 1 item in the list').click();
  await expect(cards(page)).toHaveText([/Washer/]);
  await openTab(page, 'Discover');
  await button(page, 'Washer, In 20 days').click();
  await expect(page).toHaveURL(/\/item\//);
});

test('Discover catches up on changes, and each bar opens its items', async ({ page }) => {
  await openApp(page, '/discover');
  await expect(text(page, 'Nothing to sum up yet')).toBeVisible();
  await openTab(page, 'Items');
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Clamp', category: 'Tools', quantity: 2, currentValueMinor: 100 },
      { name: 'Mug', quantity: 5, purchasePriceMinor: 500 },
    ]),
  );
  await openTab(page, 'Discover');
  await expect(page.getByTestId('discover-total')).toHaveText('$27.00');
  await expect(button(page, 'Tools, 1 item, $2.00')).toBeVisible();
  await button(page, 'No category, 1 item, $25.00').click();
  await expect(cards(page)).toHaveText([/Mug/]);
});
