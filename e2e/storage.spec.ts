import { DRIVER_CONTRACT } from '@/testing/driverContract';

import { closeApp, filesAreFree } from './browserStorage';
import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';

/** Waits for the reads that the screen has asked for so far. */
const settle = (page) =>
  page.evaluate(() => testTools.context.db.read(async () => null, { background: true }));

async function takeOver(page) {
  await filesAreFree(page);
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveText(['Lamp']);
}

for (const [name, { expected }] of Object.entries(DRIVER_CONTRACT)) {
  test(`expo-sqlite: ${name}`, async ({ page }) => {
    await visit(page);
    expect(await page.evaluate((clause) => testTools.observeDriverClause(clause), name)).toEqual(
      expected,
    );
  });
}

test('a second tab says so, and takes over once the first is closed', async ({ page, context }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'This is open in another tab')).toBeVisible();
  await page.close();
  await takeOver(second);
});

test('Retry works for a tab that found the files still held', async ({ page, context }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  // A closing tab gives up its lock first, and its files a moment later.
  await page.evaluate(() =>
    navigator.locks.request('inventory-database', { steal: true }, () => null),
  );
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'This is open in another tab')).toBeVisible();
  await page.close();
  await takeOver(second);
});

test('a browser that may clear the data says so, until there is a backup', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  const warning = button(page, 'This browser may clear your data');
  await openApp(page);
  await expect(text(page, 'No items yet')).toBeVisible();
  await settle(page);
  await expect(warning).toBeHidden();

  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  await expect(warning).toBeVisible();
  await field(page, 'Search').fill('lamp');
  await expect(warning).toBeHidden();
  await field(page, 'Search').fill('');
  await warning.click();
  await button(page, 'Make a backup').click();
  await button(page, 'Create local backup').click();
  await expect(text(page, 'No backup yet')).toBeHidden();
  await visit(page);
  await expect(cards(page)).toHaveText(['Lamp']);
  await settle(page);
  await expect(warning).toBeHidden();
});

test('the warning comes with the first rows, and moves none of them', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => false;
    globalThis.warningBesideRows = new Set();
    new MutationObserver(() => {
      if (document.querySelector('[data-testid=item-card]'))
        warningBesideRows.add(document.body.textContent.includes('may clear your data'));
    }).observe(document, { childList: true, subtree: true });
  });
  await openApp(page);
  await expect(text(page, 'No items yet')).toBeVisible();
  for (const showRows of [
    () => page.evaluate(() => testTools.fill([{ name: 'Lamp' }])),
    () => visit(page),
  ]) {
    await showRows();
    await expect(cards(page)).toHaveText(['Lamp']);
    expect(await page.evaluate(() => [...warningBesideRows])).toEqual([true]);
  }
});

test('a browser that promises to keep the data gets no warning', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  await expect(cards(page)).toHaveText(['Lamp']);
  await settle(page);
  await expect(text(page, 'may clear')).toBeHidden();
});

test('the launch sweeps the swap files of an ended browser, but not those in use', async ({
  page,
}) => {
  const temporaryFiles = () =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      return Array.fromAsync((await root.getDirectoryHandle('temporary')).keys());
    });
  await closeApp(page);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('temporary', { create: true });
    for (const name of ['a.zip', 'a.zip.crswap', 'b.zip.crswap'])
      await folder.getFileHandle(name, { create: true });
  });
  await openApp(page);
  await expect.poll(temporaryFiles).toEqual([]);

  const size = await page.evaluate(async () => {
    const file = await testTools.context.files.hold().create('temporary', 'zip');
    await file.write(new Uint8Array(5));
    await testTools.capture.sweep();
    await file.close();
    return testTools.context.files.size(file.path);
  });
  expect(size).toBe(5);
});

test('a database from a newer version is refused', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.context.db.write((sql) => sql.exec('PRAGMA user_version = 99')),
  );
  await page.reload();
  await expect(text(page, 'Update the app')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'It has been left untouched')).toBeVisible();
});

test('a failed read looks like a failure, not like an empty inventory', async ({ page }) => {
  const rename = (from, to) =>
    page.evaluate(
      (script) => testTools.context.db.write((sql) => sql.exec(script)),
      `ALTER TABLE ${from} RENAME TO ${to}`,
    );
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  await rename('photos', 'elsewhere');
  await page.reload();
  await expect(text(page, 'Couldn’t load this')).toBeVisible();
  await rename('elsewhere', 'photos');
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveText(['Lamp']);
});
