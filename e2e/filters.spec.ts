import {
  button,
  cards,
  expect,
  field,
  openApp,
  openTab,
  pick,
  test,
  text,
  visit,
} from './fixtures';
import { choose, saveView, shows, tick, unfold } from './listSteps';

const file = { filePath: 'none.jpg', thumbPath: 'none.jpg', width: 4, height: 3 };
const invoice = {
  kind: 'invoice',
  name: 'Bill',
  filePath: 'none.pdf',
  mime: 'application/pdf',
  extracted: null,
};
const record = (name, Year, Condition) => ({
  name,
  category: 'Records',
  values: { Year, Condition },
});
const HOUSEHOLD = [
  {
    name: 'Drill',
    category: 'Tools',
    location: 'House › Garage',
    currentValueMinor: 15_000,
    photos: [file],
  },
  {
    name: 'Chainsaw',
    category: 'Tools',
    location: 'Cabin',
    purchasePriceMinor: 30_000,
    attachments: [invoice],
  },
  { name: 'Hammer', category: 'Tools', location: 'House', currentValueMinor: 1500, quantity: 10 },
  { name: 'Lathe', category: 'Tools', location: 'Club', currentValueMinor: 90_000 },
  { name: 'Milk', expiryDate: '2027-01-20' },
  { name: 'Cheese', expiryDate: '2027-01-21' },
  { name: 'Yoghurt', expiryDate: '2027-01-05' },
  record('Late album', '1975', 'Mint'),
  record('Early album', '1965', 'Mint'),
  record('Worn album', '1970', 'Worn'),
  record('Newer album', '1976', 'Mint'),
];
const PROPERTIES = [
  { name: 'Year', type: 'number' },
  { name: 'Condition', type: 'choice', choices: ['Mint', 'Worn'] },
];

async function filterByTools(page) {
  await button(page, 'Filters').click();
  await unfold(page, 'Category');
  await tick(page, 'Tools 4');
  await button(page, 'Show 4 items').click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T23:50:00+01:00') });
  await openApp(page);
  await page.evaluate(
    ([seeds, properties]) => testTools.fill(seeds, properties),
    [HOUSEHOLD, PROPERTIES],
  );
});

test('tools in the house or the cabin worth over 100', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Category');
  await tick(page, 'Tools 4');
  await unfold(page, 'Location');
  await tick(page, 'House, 2 items');
  await tick(page, 'Cabin, 1 item');
  await unfold(page, 'Value');
  await field(page, 'Value from').fill('100');
  await field(page, 'Value to').fill('50');
  await expect(text(page, 'The range is reversed')).toBeVisible();
  await field(page, 'Value to').fill('');
  await button(page, 'Show 2 items').click();
  await shows(page, 'Chainsaw', 'Drill');
  await expect(page.getByTestId('list-totals')).toHaveText('2 items · $450.00');

  await button(page, 'Value $100.00 or more').click();
  await field(page, 'Value from').fill('1000');
  await button(page, 'Show 0 items').click();
  await button(page, 'Lift “Value $1,000.00 or more” (3 items)').click();
  await button(page, 'Remove In House or Cabin').click();
  await expect(page.getByTestId('list-totals')).toHaveText('4 items · $1,500.00');
  await button(page, 'Clear all').click();
  await expect(page.getByTestId('list-totals')).toHaveText(/^11 items/);
});

test('what expires within 14 days, also across midnight', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Deadline');
  await choose(page, '14 days');
  await choose(page, 'Expiry');
  await button(page, 'Show 1 item').click();
  await expect(button(page, 'Expiry within 14 days')).toBeVisible();
  await shows(page, 'Milk.*Expiry: Jan 20, 2027');
  await page.clock.fastForward('15:00');
  await shows(page, 'Cheese', 'Milk');
});

test('valuables with neither photo nor invoice', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Value');
  await field(page, 'Value from').fill('100');
  for (const proof of ['Photo', 'Invoice']) {
    await unfold(page, proof);
    await choose(page, 'Has none');
  }
  await button(page, 'Show 1 item').click();
  await shows(page, 'Lathe');
});

test('records from 1965 to 1975 in mint condition, by year, kept as a view', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Category');
  await tick(page, 'Records');
  await unfold(page, 'Year');
  await field(page, 'Year from').fill('1965');
  await field(page, 'Year to').fill('1975');
  await unfold(page, 'Condition');
  await tick(page, 'Mint 2');
  await unfold(page, 'Sort');
  await choose(page, 'Year');
  await button(page, 'Show 2 items').click();
  await shows(page, 'Early album', 'Late album');
  await saveView(page, 'Classics');
  await expect(button(page, 'Classics 2')).toBeVisible();

  await visit(page);
  await button(page, 'Classics 2').click();
  await shows(page, 'Early album', 'Late album');
});

test('a changed view can be reverted, updated or saved as new', async ({ page }) => {
  await filterByTools(page);
  await saveView(page, 'Kit');
  await field(page, 'Search').fill('drill');
  await button(page, 'Revert').click();
  await expect(field(page, 'Search')).toHaveValue('');
  await field(page, 'Search').fill('house');
  await button(page, 'Save as new').click();
  await field(page, 'View name').fill('At home');
  await page.keyboard.press('Enter');
  await expect(button(page, 'At home 2')).toBeVisible();
  await button(page, 'Kit 4').click();
  await field(page, 'Search').fill('lathe');
  await button(page, 'Update').click();
  await expect(button(page, 'Kit 1')).toBeVisible();
});

test('a view whose category is cleared says what is missing', async ({ page }) => {
  await filterByTools(page);
  await saveView(page, 'Kit');
  await openTab(page, 'Organize');
  await button(page, 'Edit Tools').click();
  await button(page, 'Delete').click();
  await expect(text(page, '1 saved view is affected')).toBeVisible();
  await button(page, 'Clear and delete').click();
  await openTab(page, 'Items');
  await expect(text(page, 'The category “Tools” was deleted.')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);

  await button(page, 'Tools (deleted)').click();
  await tick(page, 'Tools (deleted)');
  await tick(page, 'Records');
  await button(page, 'Show 4 items').click();
  await button(page, 'Update').click();
  await expect(button(page, 'Kit 4')).toBeVisible();
});

test('after editing an item, the view, extra chip, text and scroll position remain', async ({
  page,
}) => {
  await page.evaluate(() =>
    testTools.fill(
      Array.from({ length: 80 }, (_, n) => ({
        name: `Clamp ${n}`,
        category: 'Tools',
        location: 'Cabin',
      })),
    ),
  );
  await button(page, 'Views').click();
  await button(page, 'Add No photo').click();
  await button(page, 'No photo, 90 items').click();
  await field(page, 'Search').fill('cabin clamp');
  await button(page, 'Filter by location Cabin').click();
  await expect(page.getByTestId('list-totals')).toHaveText(/^80 items/);
  const wanted = cards(page).filter({ hasText: 'Clamp 41' });
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(wanted).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  const { y } = await wanted.boundingBox();

  await wanted.click();
  await button(page, 'Edit').click();
  await field(page, 'Current value').fill('7');
  await button(page, 'Save').click();
  await expect(text(page, '$7.00')).toBeVisible();
  await button(page, 'Back').click();
  await expect(wanted).toContainText('$7.00');
  await expect.poll(async () => Math.abs((await wanted.boundingBox()).y - y)).toBeLessThan(3);
  await expect(field(page, 'Search')).toHaveValue('clamp');
  await expect(button(page, 'Filters, 2 active')).toBeVisible();
  await visit(page);
  await expect(button(page, 'No photo 90')).toBeVisible();
});

test('all results can be moved, and some deleted', async ({ page }) => {
  await filterByTools(page);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Move').click();
  await choose(page, 'Cabin');
  await expect(text(page, 'Set the location of 4 items to “Cabin”?')).toBeVisible();
  await button(page, 'Change').click();
  await shows(page, 'Cabin', 'Cabin', 'Cabin', 'Cabin');

  await button(page, 'Select').click();
  await cards(page).nth(0).click();
  await cards(page).nth(1).click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete 2 items?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await shows(page, 'Chainsaw', 'Drill');
});

test('a link carries a query, and a malformed one opens the plain list', async ({ page }) => {
  const query = {
    version: 1,
    text: 'album',
    conditions: [{ subject: 'value', op: 'unset' }],
    sort: { by: 'name', descending: true },
  };
  await visit(page, `/?q=${encodeURIComponent(JSON.stringify(query))}`);
  await shows(page, 'Worn', 'Newer', 'Late', 'Early');
  await field(page, 'Search').fill('drill');
  await expect(page).toHaveURL(/\/$/);
  await page.reload();
  await expect(page.getByTestId('list-totals')).toHaveText(/^11 items/);
  await visit(page, '/?q=%7B%22version%22');
  await expect(text(page, 'That link’s filter could not be read')).toBeVisible();
  await expect(page.getByTestId('list-totals')).toHaveText(/^11 items/);
});

test('an unsaved filter follows a reassignment, and a selection ends on leaving', async ({
  page,
}) => {
  await filterByTools(page);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await expect(text(page, '4 selected')).toBeVisible();
  await openTab(page, 'Organize');
  await button(page, 'Edit Tools').click();
  await button(page, 'Delete').click();
  await pick(page, 'Reassign to', 'Records');
  await button(page, 'Reassign and delete').click();
  await openTab(page, 'Items');
  await expect(button(page, 'Remove Records')).toBeVisible();
  await expect(page.getByTestId('list-totals')).toHaveText(/^8 items/);
  await expect(button(page, 'Add item')).toBeVisible();
});

test('a bound that is left invalid does not filter by its first digits', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Value');
  await field(page, 'Value to').fill('50');
  await field(page, 'Value from').pressSequentially('100');
  await button(page, 'Close').click();
  await expect(text(page, 'What you entered for Value was not valid')).toBeVisible();
  await expect(page.getByTestId('list-totals')).toHaveText(/^11 items/);
});

test('a selection outlasts searches, and says what is no longer listed', async ({ page }) => {
  await field(page, 'Search').fill('drill');
  await shows(page, 'Drill');
  await button(page, 'Select').click();
  await cards(page).first().click();
  await field(page, 'Search').fill('album');
  await expect(text(page, '1 not listed here')).toBeVisible();
  await button(page, 'Select all').click();
  await expect(text(page, '5 selected')).toBeVisible();
  await button(page, 'Select none').click();
  await expect(text(page, '1 selected')).toBeVisible();
  await cards(page).filter({ hasText: 'Worn' }).click();

  await button(page, 'Show selected').click();
  await shows(page, 'Drill', 'Worn album');
  await button(page, 'Back to results').click();
  await expect(cards(page)).toHaveCount(4);
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Delete 2 items?' })).toContainText(
    '1 selected item is not listed',
  );
});

test('a selected row that midnight takes off the list is not deleted or moved unannounced', async ({
  page,
}) => {
  await page.evaluate(() => testTools.fill([{ name: 'Cream', expiryDate: '2027-01-06' }]));
  await field(page, 'Search').fill('expires within 0 days');
  await shows(page, 'Cream');
  await button(page, 'Select').click();
  await cards(page).click();
  await page.clock.fastForward('15:00');
  await expect(text(page, '1 not listed here')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('1 selected item is not listed');
  await button(page, 'Cancel').click();
  await button(page, 'Move').click();
  await choose(page, 'Cabin');
  await expect(page.getByRole('dialog', { name: /^Set the location/ })).toContainText(
    '1 selected item is not listed',
  );
});

test('a selection that waits in Export loses what has since been deleted', async ({ page }) => {
  await filterByTools(page);
  for (const name of ['Select', 'Select all']) await button(page, name).click();
  await expect(text(page, '4 selected')).toBeVisible();
  await button(page, 'Export').click();
  await choose(page, 'Damage claim');
  await button(page, 'Back').click();
  await button(page, 'Select').click();
  await cards(page).filter({ hasText: 'Lathe' }).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Add item')).toBeVisible();

  await cards(page).filter({ hasText: 'Drill' }).click();
  for (const name of ['More', 'Export PDF', 'Pick items']) await button(page, name).click();
  await expect(button(page, 'Done, 3 picked')).toBeVisible();
});

test('a sort by a deleted property leaves its view, with one notice', async ({ page }) => {
  await button(page, 'Filters').click();
  await unfold(page, 'Year');
  await field(page, 'Year from').fill('1970');
  await unfold(page, 'Sort');
  await choose(page, 'Year');
  await button(page, 'Show 3 items').click();
  await saveView(page, 'Seventies');
  await visit(page, '/organize');
  await choose(page, 'Properties');
  await button(page, /^Year/).click();
  await button(page, 'Delete').click();
  await button(page, 'Clear and delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const notice = text(page, 'The newest items come first instead.');
  await openTab(page, 'Items');
  await button(page, 'Seventies 0').click();
  await expect(notice).toBeVisible();
  await expect(button(page, 'Seventies 0')).toBeVisible();
  await expect(button(page, 'Update')).toBeHidden();
  await visit(page);
  await button(page, 'Seventies 0').click();
  await expect(button(page, 'Year (deleted)')).toBeVisible();
  await expect(button(page, 'Sort: Newest first')).toBeVisible();
  expect(await notice.count()).toBe(0);
});
