import { button, expect, field, openApp, test, visit } from './fixtures';
import { choose, saveView, shows, unfold } from './listSteps';

const HOUSEHOLD = [
  { name: 'Drill', category: 'Tools', purchasePriceMinor: 17_900, purchaseDate: '2026-12-21' },
  { name: 'Lathe', category: 'Tools', purchasePriceMinor: 90_000, currentValueMinor: 9000 },
  {
    name: 'Piano',
    currentValueMinor: 250_000,
    purchaseDate: '2027-01-02',
    warrantyEnd: '2031-01-02',
  },
  { name: 'Over 200 Soups', location: 'Office' },
  { name: 'Office chair', location: 'Bedroom', warrantyEnd: '2026-01-01' },
  { name: 'Tent', location: 'Garage › Box 1' },
  { name: 'Skates', location: 'Garage › Box 11' },
];

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-31T23:40:00+01:00') });
  await openApp(page);
  await page.evaluate((seeds) => testTools.fill(seeds), HOUSEHOLD);
});

test('a question becomes chips that can be edited and removed, and the text stays', async ({
  page,
}) => {
  const search = field(page, 'Search');
  await search.pressSequentially('tools over 100');
  await expect(button(page, 'Value $100.00 or more')).toBeVisible();
  await shows(page, 'Drill');
  await button(page, 'Remove Tools').click();
  await shows(page, 'Piano', 'Drill');
  await button(page, 'Value $100.00 or more').click();
  await field(page, 'Value from').fill('1000');
  await button(page, 'Show 1 item').click();
  await shows(page, 'Piano');
  await expect(search).toHaveValue('tools over 100');

  await search.fill('where is the drill?');
  await expect(page.getByTestId('list-totals')).toHaveText(/^1 item.*\$179/);
  await expect(button(page, 'Filters')).toBeVisible();
});

test('text that matches wins over its reading, except for the name of a place', async ({
  page,
}) => {
  const search = field(page, 'Search');
  await search.fill('over 200');
  await shows(page, 'Over 200 Soups');
  await button(page, 'Read as Value $200.00 or more').click();
  await shows(page, 'Piano');

  await search.fill('office');
  await shows(page, 'Office chair', 'Over 200 Soups');
  await search.fill('box 1');
  await shows(page, 'Tent');
  await button(page, 'Search for the plain words').click();
  await shows(page, 'Tent', 'Skates');

  await saveView(page, 'Boxes');
  await visit(page);
  await button(page, 'Boxes 2').click();
  await shows(page, 'Tent', 'Skates');
});

test('a question saved as a view stays relative to the calendar', async ({ page }) => {
  await field(page, 'Search').fill('bought last month');
  await shows(page, 'Drill');
  await saveView(page, 'Recent buys');
  await expect(button(page, 'Purchase date last month')).toBeVisible();
  await page.clock.fastForward('30:00');
  await shows(page, 'Piano');
});

test('the sheet sets a purchase price, an open deadline and a calendar month', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Purchase price');
  await field(page, 'Purchase price from').fill('100');
  await unfold(page, 'Sort');
  await choose(page, 'Purchase price');
  await button(page, 'Show 2 items').click();
  await shows(page, 'Lathe.*Purchase price: \\$900', 'Drill');
  await button(page, 'Clear all').click();

  await button(page, 'Filters').click();
  await unfold(page, 'Deadline');
  await choose(page, 'Not yet ended');
  await unfold(page, 'Purchase date');
  await choose(page, 'Month or year');
  await choose(page, 'This month');
  await button(page, 'Show 1 item').click();
  await expect(button(page, 'Filters, 2 active')).toBeVisible();
  await shows(page, 'Piano');
});
