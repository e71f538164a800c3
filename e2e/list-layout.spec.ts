import { button, cards, expect, field, openApp, test } from './fixtures';
import { saveView, tick, unfold } from './listSteps';

const ROOMS = 'Attic Bath Bedroom Cellar Den Garage Hall Kitchen Loft Office Porch Shed'.split(' ');
const THINGS = Array.from({ length: 180 }, (_, n) => ({
  name: `Clamp ${n}`,
  category: 'Hand tools',
  location: `${ROOMS[n % 12]} › Box ${(n % 60) + 1}`,
  currentValueMinor: 12_000,
  purchaseDate: '2025-05-05',
}));
const whole = { ratio: 1 };

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await page.evaluate((seeds) => testTools.fill(seeds), THINGS);
});

test('six rows fit under three conditions, and five that show a date', async ({ page }) => {
  const search = field(page, 'Search');
  await search.fill('hand tools in the garage over 100');
  await search.press('Enter');
  await expect(button(page, 'Filters, 3 active')).toBeVisible();
  await expect(cards(page).nth(5)).toBeInViewport(whole);
  for (const name of ['Save view', 'Clear all', 'Add item'])
    await expect(button(page, name)).toBeInViewport(whole);

  await saveView(page, 'Kit');
  await expect(cards(page).nth(5)).toBeInViewport(whole);
  await search.fill('bought in 2025');
  await expect(cards(page).nth(4)).toContainText('Purchase date');
  await expect(cards(page).nth(4)).toBeInViewport(whole);
  for (const name of ['Update', 'Save as new', 'Revert'])
    await expect(button(page, name)).toBeInViewport(whole);
});

test('a card shows the box after a long room’s name', async ({ page }) => {
  const location = 'Grandmother’s summer house by the lake › Box 59';
  await page.evaluate((seed) => testTools.fill([seed]), { name: 'Oar', location });
  const place = cards(page).getByText(location);
  await expect(place).toBeVisible();
  const cutOff = await place.evaluate(
    (line) => line.scrollWidth > line.clientWidth || line.scrollHeight > line.clientHeight,
  );
  expect(cutOff).toBe(false);
});

test('recent searches show only while the empty field has focus', async ({ page }) => {
  const search = field(page, 'Search');
  const recent = page.getByRole('group', { name: 'Recent searches' });
  await search.fill('tools');
  await expect(page.getByTestId('match').first()).toHaveCSS('text-decoration-line', 'none');
  await expect(page.getByTestId('match').first()).not.toHaveCSS(
    'background-color',
    'rgba(0, 0, 0, 0)',
  );
  await search.press('Enter');
  await search.fill('');
  await expect(recent).toBeVisible();
  await search.blur();
  await expect(recent).toBeHidden();

  await search.focus();
  await expect(recent).toBeVisible();
  await button(page, 'Select').click({ delay: 300 });
  await expect(button(page, 'Stop selecting')).toBeVisible();
  await expect(recent).toBeHidden();
});

test('the sheet opens closed, and its rooms open into their boxes', async ({ page }) => {
  const sheet = page.getByRole('dialog');
  await button(page, 'Filters').click();
  await unfold(page, 'Location');
  await expect(sheet.getByRole('checkbox')).toHaveCount(ROOMS.length + 1);
  await button(page, 'Inside Attic').click();
  await tick(page, 'Box 1, 3 items');
  await button(page, 'Show 3 items').click();

  await button(page, 'Filters, 1 active').click();
  await expect(button(page, 'Location: In Attic › Box 1')).toBeVisible();
  await expect(sheet.getByRole('button', { expanded: true })).toHaveCount(0);
  await unfold(page, 'Sort');
  await expect(sheet.getByRole('radio', { name: 'Next deadline' })).toBeInViewport(whole);
});

test('the views sheet opens views, and keeps its tools behind Edit', async ({ page }) => {
  await button(page, 'Views').click();
  await button(page, 'Add No photo').click();
  await expect(button(page, 'No photo, 180 items')).toBeVisible();
  await expect(button(page, 'No photo, 180 items').getByText('No photo')).toHaveCount(1);
  await expect(button(page, 'Duplicate No photo')).toBeHidden();
  await button(page, 'Edit views').click();
  await button(page, 'Duplicate No photo').click();
  await button(page, 'Done').click();
  await button(page, 'No photo copy, 180 items').click();
  await expect(page.getByRole('heading', { name: 'No photo copy' })).toBeVisible();
});
