import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { unzipSync } from 'fflate';

import { cutInHalf, emptied, overwriting, withoutHeader } from '@/testing/damage';

import { damageDatabase, removeDatabase } from './browserStorage';
import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';

const BACKUP = 'src/actions/backup/__tests__/fixtures/format-1.zip';

const storedFiles = (page) =>
  page.evaluate(async () => (await testTools.capture.storedFiles()).sort());
const sweep = (page) => page.evaluate(() => testTools.capture.sweep());
const deviceState = (page) =>
  page.evaluate(() =>
    testTools.context.db.read((sql) =>
      sql.all('SELECT deviceId, premium FROM settings, entitlement'),
    ),
  );

async function furnish(page) {
  await openApp(page);
  await page.evaluate(async () => {
    await testTools.buyPremium();
    await testTools.capture.fillWithPhotos(2);
  });
  return storedFiles(page);
}

async function saveZip(page, name) {
  const downloading = page.waitForEvent('download');
  await button(page, `Save as ZIP: ${name}`).click();
  return unzipSync(readFileSync(await (await downloading).path()));
}

async function expectDatabaseKept(page, damaged) {
  await button(page, /set aside$/).click();
  const [kept] = Object.values(await saveZip(page, 'damaged database'));
  expect(damaged.equals(kept)).toBe(true);
}

async function pickBackup(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore from file').click();
  await (await choosing).setFiles(file);
}

async function startEmpty(page) {
  await button(page, 'Start empty').click();
  await expect(text(page, 'Start with an empty inventory?')).toBeVisible();
  await button(page, 'Start empty').click();
}

async function passOnboarding(page) {
  await button(page, 'Next').click();
  await button(page, 'Get started').click();
}

const expectAccessible = async (page) =>
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

for (const [how, lose] of Object.entries({
  removed: removeDatabase,
  emptied: (page) => damageDatabase(page, emptied),
})) {
  test(`the photos of a database that is ${how} are set aside, to save or delete`, async ({
    page,
  }) => {
    const files = await furnish(page);
    await lose(page);
    await visit(page);
    await passOnboarding(page);
    await sweep(page);
    expect(await storedFiles(page)).toEqual(files);

    await button(page, '4 files were set aside').click();
    expect(Object.keys(await saveZip(page, 'photos and documents'))).toEqual(files);
    await button(page, 'Delete photos and documents').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'set aside')).toBeHidden();
    await expect.poll(() => storedFiles(page)).toEqual([]);
  });
}

test('closing the sheet asks before it stops a ZIP that is being made', async ({ page }) => {
  await furnish(page);
  await removeDatabase(page);
  await visit(page);
  await passOnboarding(page);
  await button(page, /set aside$/).click();
  await page.evaluate(() => void (testTools.context.files.open = () => new Promise(() => {})));
  await button(page, 'Save as ZIP: photos and documents').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep going').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

test('a database that is cut in half is restored from a file, and kept', async ({ page }) => {
  const files = await furnish(page);
  const damaged = await damageDatabase(page, cutInHalf);
  await page.goto('/');
  await expect(text(page, 'Your inventory is damaged')).toBeVisible();
  await expectAccessible(page);

  await pickBackup(page, 'package.json');
  await expect(text(page, 'This file is not a')).toBeVisible();
  await pickBackup(page, BACKUP);
  await button(page, 'Replace my data').click();
  await expect(text(page, '3 items restored')).toBeVisible();
  await expect(cards(page)).toHaveCount(3);

  await visit(page);
  await expect(cards(page)).toHaveCount(3);
  await sweep(page);
  expect(await storedFiles(page)).toEqual(expect.arrayContaining(files));
  await expectDatabaseKept(page, damaged);
  await button(page, 'Delete damaged database').click();
  await button(page, 'Delete').click();
  await button(page, 'Close').click();
  await expect(button(page, '4 files were set aside')).toBeVisible();
});

test('a file that is no database gives way to an empty one, however often', async ({ page }) => {
  await openApp(page);
  const damaged = await damageDatabase(page, withoutHeader);
  await page.goto('/');
  await button(page, 'Start empty').click();
  await button(page, 'Cancel').click();
  await startEmpty(page);
  await expectDatabaseKept(page, damaged);

  // More than the five database files that a browser can have.
  for (let more = 0; more < 5; more += 1) {
    await damageDatabase(page, withoutHeader);
    await page.goto('/');
    await startEmpty(page);
    await expect(text(page, 'No items yet')).toBeVisible();
  }
  await expect(button(page, '6 files were set aside')).toBeVisible();
});

test('damage that is met while the app runs leads to the same screen', async ({ page }) => {
  await furnish(page);
  const device = await deviceState(page);
  await damageDatabase(page, overwriting('*attachments*'));
  await visit(page, '/backup');
  await button(page, 'Create local backup').click();
  await expect(text(page, 'Your inventory is damaged')).toBeVisible();
  await expect(button(page, 'Restore from file')).toBeVisible();
  await startEmpty(page);
  await expect(text(page, 'No items yet')).toBeVisible();
  await expect(button(page, '5 files were set aside')).toBeVisible();
  expect(await deviceState(page)).toEqual(device);
});

test('a damaged search index is repaired without a question, and nothing is lost', async ({
  page,
}) => {
  await furnish(page);
  const device = await deviceState(page);
  await damageDatabase(page, overwriting('search_t*'));
  await visit(page, '/item/new');
  await field(page, 'Name').fill('Lamp');
  await button(page, 'Save').click();
  await expect(text(page, 'Your inventory was repaired')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  expect(await deviceState(page)).toEqual(device);
  await expect(button(page, '1 file was set aside')).toBeVisible();
  await field(page, 'Search').fill('photographed 2');
  await expect(cards(page)).toHaveText(['Photographed 2']);

  await field(page, 'Search').fill('');
  await button(page, 'Unsaved item: Lamp').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lamp' })).toBeVisible();
});

test('a failure that SQLite does not call damage offers a restore, but no empty start', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => testTools.context.db.write((sql) => sql.exec('DROP TABLE settings')));
  await page.reload();
  await expect(text(page, 'Couldn’t open your inventory')).toBeVisible();
  await expect(button(page, 'Start empty')).toBeHidden();
  await pickBackup(page, BACKUP);
  await button(page, 'Replace my data').click();
  await expect(cards(page)).toHaveCount(3);
});
