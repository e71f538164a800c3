import { button, cards, expect, openApp, test, text, visit } from './fixtures';

const storedFiles = (page) => page.evaluate(() => testTools.capture.storedFiles());

async function deleteFirst(page) {
  await cards(page).first().click();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).not.toContainText('undone');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

async function askToDeleteAll(page) {
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Delete').click();
  return page.getByRole('dialog');
}

test('Undo brings back an item and a selection, with their photos', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => testTools.capture.fillWithPhotos(3));
  await deleteFirst(page);
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveCount(3);

  await (await askToDeleteAll(page)).getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'No items yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveText([/Photographed 3/, /Photographed 2/, /Photographed 1/]);
  await visit(page);
  await expect(cards(page).locator('img')).toHaveCount(3);
  expect(await storedFiles(page)).toHaveLength(6);
});

test('a deleted item’s files go when the toast ends, or at the next launch', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => testTools.capture.fillWithPhotos(3));
  await deleteFirst(page);
  await expect(button(page, 'Undo')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toHaveLength(4);
  await expect(button(page, 'Undo')).toBeHidden();

  await deleteFirst(page);
  await expect(button(page, 'Undo')).toBeVisible();
  await visit(page);
  await expect.poll(() => storedFiles(page)).toHaveLength(2);
});

test('the question says when there are too many for Undo', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fillGenerated(1001));
  const question = await askToDeleteAll(page);
  await expect(question).toContainText('There is no Undo for more than 1,000 items.');
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'Deleted 1,001 items')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
});

test('on a full storage a delete works at once, with no Undo', async ({ page, context, site }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fillGenerated(60));
  await page.evaluate(() => testTools.capture.fillWithPhotos(2));
  // A new page, since an open database holds on to room that it once had.
  await visit(page);
  const browser = await context.newCDPSession(page);
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin: site });
  await browser.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: usage });
  await expect(page.evaluate(() => testTools.capture.fillWithPhotos(1))).rejects.toThrow(
    /full|Quota/,
  );

  await deleteFirst(page);
  await expect(text(page, 'Deleted “Photographed 2”')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
  expect(await storedFiles(page)).toHaveLength(2);
  await (await askToDeleteAll(page)).getByRole('button', { name: 'Delete' }).click();
  await expect(text(page, 'No items yet')).toBeVisible();
});

test('a write that goes on shows its progress', async ({ page }) => {
  await openApp(page);
  await expect(text(page, 'No items yet')).toBeVisible();
  const write = page.evaluate(() =>
    testTools.context.db.write(async (sql) => {
      while (!globalThis.hasSeenBar) {
        sql.tellProgress(0.4);
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
    }),
  );
  const bar = page.getByRole('progressbar', { name: 'Saving changes' });
  await expect(bar).toHaveAttribute('aria-valuenow', '40');
  await page.evaluate(() => (globalThis.hasSeenBar = true));
  await write;
  await expect(bar).toBeHidden();
});
