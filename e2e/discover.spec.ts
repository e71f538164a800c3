import { addDays } from '@/core/days';

import { button, cards, expect, openApp, openTab, test, text } from './fixtures';
import { choose, shows } from './listSteps';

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
  await expect(text(page, 'Ranked by the value of one piece')).toBeVisible();
  await expect(button(page, 'Tools, 1 item, $2.00')).toBeVisible();
  await button(page, 'No category, 1 item, $25.00').click();
  await expect(cards(page)).toHaveText([/Mug/]);
});

test('the chart switches to rooms, and its labels are whole at 320 px', async ({ page }) => {
  const longName = 'The little room under the stairs behind the kitchen';
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/discover');
  await page.evaluate(
    (seeds) => testTools.fill(seeds),
    [
      { name: 'Piano', location: longName, currentValueMinor: 123_456_789 },
      { name: 'Bike', location: 'Garage', currentValueMinor: 30_000 },
      { name: 'Drill', location: 'Garage › Shelf', currentValueMinor: 8000 },
      { name: 'Mug', currentValueMinor: 500 },
    ],
  );
  await choose(page, 'Room');
  await expect(button(page, 'No location, 1 item, $5.00')).toBeVisible();
  await expect(page.getByTestId('category-chart')).toHaveText('12?');
  const row = button(page, `${longName}, 1 item, $1,234,567.89`);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  for (const label of [longName, '$1,234,567.89'])
    await expect(row.getByText(label)).toBeInViewport({ ratio: 1 });
  await button(page, 'Garage, 2 items, $380.00').click();
  await shows(page, 'Drill', 'Bike');
});
