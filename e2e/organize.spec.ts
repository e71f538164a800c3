import { button, cards, expect, field, openApp, openTab, pick, test, text } from './fixtures';

test('acceptance 12: deleting a category with "clear" leaves its items without one', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.fill(['Drill', 'Saw'].map((name) => ({ name, category: 'Tools' }))),
  );
  await expect(cards(page)).toHaveText([/Tools/, /Tools/]);
  await openTab(page, 'Organize');
  await button(page, 'Edit Tools').click();
  await button(page, 'Delete').click();
  await expect(text(page, '2 items use it')).toBeVisible();
  await button(page, 'Clear and delete').click();
  await expect(text(page, 'No categories yet')).toBeVisible();
  await openTab(page, 'Items');
  await expect(cards(page)).toHaveText(['Saw', 'Drill']);
});

test('a taken name is refused at its field, and a tile opens its items', async ({ page }) => {
  await openApp(page, '/organize');
  await page.evaluate(() =>
    testTools.fill([{ name: 'Drill', category: 'Tools' }, { name: 'Sofa' }]),
  );
  await button(page, 'New category').click();
  await field(page, 'Name').fill('tools ');
  await button(page, 'Save').click();
  await expect(text(page, '“Tools” already exists')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Tools 1 item').click();
  await expect(cards(page)).toHaveText([/Drill/]);
});

test('removing a choice that items hold asks where they go', async ({ page }) => {
  await openApp(page, '/organize');
  await page.evaluate(() =>
    testTools.fill(
      [{ name: 'Vase', values: { State: 'Mint' } }],
      [{ name: 'State', type: 'choice', choices: ['Mint', 'Worn'] }],
    ),
  );
  await page.getByRole('radio', { name: 'Properties' }).click();
  await button(page, 'State, 1 item').click();
  await field(page, 'Choices').fill('As new\nWorn');
  await button(page, 'Save').click();
  await expect(button(page, 'Clear from 1 item and save')).toBeVisible();
  await pick(page, 'Mint \\(1 item\\)', 'As new');
  await button(page, 'Reassign and save').click();
  await openTab(page, 'Items');
  await cards(page).click();
  await expect(text(page, 'As new')).toBeVisible();
});
