import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';

const focusIsIn = (dialog) => dialog.evaluate((frame) => frame.contains(document.activeElement));

/** How far the toast's lower edge is above a control. */
async function clearance(page, message, control) {
  const toast = await page.getByRole('alert').filter({ hasText: message }).boundingBox();
  return Math.round((await control.boundingBox()).y - toast.y - toast.height);
}

async function openMore(page, action) {
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Vase' }]));
  await cards(page).click();
  await button(page, 'More').click();
  await button(page, action).click();
}

test('the keyboard stays in the top layer, and Escape closes one layer at a time', async ({
  page,
}) => {
  await openApp(page, '/organize');
  await button(page, 'New category').click();
  const dialog = page.getByRole('dialog');
  await field(page, 'Name').fill('Boats');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.keyboard.press('Escape');
  await expect(dialog).toHaveAccessibleName('Discard your changes?');
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    expect(await focusIsIn(dialog)).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Name')).toHaveValue('Boats');

  await page.mouse.click(5, 5);
  await button(page, 'Discard').click();
  await expect(button(page, 'New category')).toBeFocused();
});

test('a sheet with choices that are not saved asks before it closes', async ({ page }) => {
  async function discardAfter(choice) {
    await choice.click();
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await openMore(page, 'No longer mine');
  await discardAfter(page.getByRole('radio', { name: 'Given away' }));

  await page.evaluate(() => testTools.buyPremium());
  await visit(page, '/settings');
  await button(page, 'Return alerts').click();
  await discardAfter(page.getByRole('checkbox', { name: '7 days' }));
});

test('the browser’s Back closes one layer at a time, and loses no typing', async ({ page }) => {
  await openMore(page, /^Lend/);
  const itemUrl = page.url();
  async function goBackTo(shown) {
    await page.goBack();
    await expect(shown).toBeVisible();
    await expect(page).toHaveURL(itemUrl);
  }
  const asksBeforeReload = () =>
    page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

  await field(page, 'Lent to').fill('Ann');
  await expect.poll(asksBeforeReload).toBe(true);
  await goBackTo(button(page, 'Discard'));
  await goBackTo(button(page, 'Save'));
  await expect(field(page, 'Lent to')).toHaveValue('Ann');
  await button(page, 'Save').click();

  await button(page, 'More').click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  expect(await asksBeforeReload()).toBe(false);
  await goBackTo(button(page, 'Edit'));
  await page.goBack();
  await expect(cards(page)).toHaveCount(1);
});

test('typing in the middle of a sheet’s field keeps the caret there', async ({ page }) => {
  await openApp(page, '/organize');
  await button(page, 'New category').click();
  await field(page, 'Name').fill('Bs');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('oat');
  await expect(field(page, 'Name')).toHaveValue('Boats');
});

test('a toast sits just above the main button, and a mended mistake takes it away', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, '/item/new');
  await expect(field(page, 'Name')).toBeVisible();
  // So that the toast neither times out on a busy machine nor goes by itself.
  await page.clock.pauseAt(Date.now() + 600_000);
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved yet')).toBeAttached();
  await page.clock.runFor(2000);
  const gap = await clearance(page, 'Not saved yet', button(page, 'Save'));
  expect(gap).toBeGreaterThan(0);
  expect(gap).toBeLessThan(32);

  await field(page, 'Name').fill('Vase');
  await button(page, 'Save').click();
  await expect(text(page, 'Not saved yet')).toBeHidden();
});
