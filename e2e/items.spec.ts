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

test('acceptance 1: a fresh install shows "No items yet" and asks for no account', async ({
  page,
}) => {
  await visit(page);
  await button(page, 'Next').click();
  await expect(page.getByRole('switch', { name: 'Allow AI assistant' })).not.toBeChecked();
  await button(page, 'Get started').click();
  await expect(text(page, 'No items yet')).toBeVisible();
  await expect(page.getByText(/account|sign in|log in/i)).toHaveCount(0);
});

test('acceptance 2: a typed item shows in the list and in the total, also after a reload', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add item').click();
  await button(page, 'Manual').click();
  await field(page, 'Name').fill('Desk lamp');
  await field(page, 'Current value').fill('40.00');
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Desk lamp' })).toBeVisible();
  await visit(page);
  await expect(cards(page)).toHaveText([/Desk lamp.*40\.00/]);
  await openTab(page, 'Discover');
  await expect(page.getByTestId('discover-total')).toHaveText('$40.00');
});

test('acceptance 3: at 100 items, "+" opens Premium and no editor', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fillGenerated(100));
  await expect(text(page, '100 / 100')).toBeVisible();
  await button(page, 'Add item').click();
  await expect(text(page, 'This is a test purchase. Nothing is charged.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveCount(0);

  await page.evaluate(() => testTools.answerPurchasesWith('cancel'));
  await button(page, 'Buy Premium').click();
  await expect(text(page, 'The purchase was cancelled')).toBeVisible();
  await page.evaluate(() => testTools.answerPurchasesWith('success'));
  await button(page, 'Buy Premium').click();
  await button(page, 'Done').click();
  await button(page, 'Add item').click();
  await expect(button(page, 'Manual')).toBeVisible();
});

test('Premium says that sold items count towards the limit', async ({ page }) => {
  await openApp(page, '/premium');
  await page.evaluate(async () => {
    await testTools.fillGenerated(99);
    await testTools.fill([{ name: 'Bike', goneReason: 'sold' }]);
  });
  await expect(text(page, 'counting those that are no longer yours')).toBeVisible();
});

test('a save that the free limit blocks keeps what was typed', async ({ page }) => {
  await openApp(page, '/item/new');
  await field(page, 'Name').fill('One too many');
  await page.evaluate(() => testTools.fillGenerated(100));
  await button(page, 'Save').click();
  await button(page, 'Buy Premium').click();
  await button(page, 'Done').click();
  await expect(field(page, 'Name')).toHaveValue('One too many');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'One too many' })).toBeVisible();
});

test('bad input is explained at its field, and leaving asks first', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add by typing').click();
  await field(page, 'Name').fill('Lamp');
  await field(page, 'Current value').fill('12.345');
  await button(page, 'More details').click();
  await field(page, 'Warranty end').pressSequentially('03');
  await button(page, 'Save').click();
  await expect(text(page, 'Check Current value, Warranty end.')).toBeVisible();
  await expect(text(page, 'Too many decimal places')).toBeVisible();
  await expect(text(page, 'This isn’t a complete date')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Lamp');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No items yet')).toBeVisible();
});

test('"add another" keeps a category and location made in their pickers', async ({ page }) => {
  await openApp(page, '/item/new');
  await field(page, 'Name').fill('Drill');
  for (const [label, name] of [
    ['Category', 'Tools'],
    ['Location', 'House > Garage'],
  ]) {
    await button(page, `${label}: None`).click();
    await field(page, 'Find or create').fill(name);
    await button(page, `Create “${name.replace('>', '›')}”`).click();
  }
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await field(page, 'Name').fill('<img src=x> & "5\'"');
  await button(page, 'Save').click();
  await button(page, 'Show items in House › Garage').click();
  await expect(cards(page)).toHaveText([
    /<img src=x> & "5'".*Tools.*House › Garage/,
    /Drill.*Tools/,
  ]);
  await button(page, 'Search or select').click();
  await expect(button(page, 'In House › Garage')).toBeVisible();
});

test('properties of every type are saved, duplicated and deleted with their item', async ({
  page,
}) => {
  await openApp(page, '/organize');
  await page.getByRole('radio', { name: 'Properties' }).click();
  for (const name of ['Serial number', 'Condition', 'Year', 'Insured', 'Last serviced']) {
    await button(page, `Add ${name}`).click();
    await expect(button(page, `${name}, 0 items`)).toBeVisible();
  }
  await visit(page, '/item/new');
  await field(page, 'Name').fill('Guitar');
  await button(page, 'More details').click();
  await field(page, 'Serial number').fill('E619');
  await field(page, 'Year').fill('1965');
  await field(page, 'Last serviced').fill('2026-03-12');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await pick(page, 'Condition', 'Mint');
  await button(page, 'Save').click();
  await button(page, 'More').click();
  await button(page, 'Duplicate').click();
  await expect(text(page, 'This is the copy')).toBeVisible();
  for (const value of ['E619', '1965', 'Mar 12, 2026', 'Yes', 'Mint'])
    await expect(text(page, value)).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(cards(page)).toHaveCount(1);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test.describe(`a German device in ${timezoneId}`, () => {
    test.use({ timezoneId, locale: 'de-DE' });
    test('keeps a day and an amount through repeated saves', async ({ page }) => {
      await openApp(page, '/item/new');
      await field(page, 'Name').fill('Lampe');
      await field(page, 'Current value').fill('27,83 €');
      await button(page, 'More details').click();
      await field(page, 'Purchase date').fill('2027-01-02');
      for (let saves = 0; saves < 3; saves += 1) {
        await button(page, 'Save').click();
        await button(page, 'Edit').click();
      }
      await button(page, 'Save').click();
      await expect(text(page, '2. Jan. 2027')).toBeVisible();
      await expect(text(page, /27,83\s€/)).toBeVisible();
    });
  });
}

test('changing the currency says that amounts are not converted', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.fill([{ name: 'Lamp', currentValueMinor: 4000, purchasePriceMinor: 1999 }]),
  );
  await button(page, 'Settings').click();
  await button(page, /^Currency: USD/).click();
  await field(page, 'Find').fill('yen');
  await page.getByRole('radio', { name: /JPY/ }).click();
  await expect(text(page, /not converted.*1 amount will be rounded/)).toBeVisible();
  await button(page, 'Change currency').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/¥40$/]);
});
