import { button, cards, expect, field, openApp, openTab, test, text, visit } from './fixtures';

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
