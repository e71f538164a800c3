import { readFileSync, writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { PHONE } from '@/testing/browser/chromium';

import { button, cards, expect, field, guard, openApp, test, text, visit } from './fixtures';
import { goOffline } from './offline';

async function createBackup(page, path) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Create local backup').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Inventory backup [\d -]+\.zip$/);
  await download.saveAs(path);
}

async function pickBackup(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore from file').click();
  await (await choosing).setFiles(file);
}

const storedHashes = (page) =>
  page.evaluate(async () => {
    const hashes = (await testTools.capture.storedFiles()).map(async (path) => {
      const bytes = await (await testTools.capture.blobAt(path)).arrayBuffer();
      return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    });
    return (await Promise.all(hashes)).sort();
  });

test('acceptance 10: a backup brings items, photos and categories back in a fresh profile', async ({
  page,
  browser,
  baseURL,
  consoleErrors,
}, testInfo) => {
  const file = testInfo.outputPath('backup.zip');
  await openApp(page, '/backup');
  await page.evaluate(async () => {
    await testTools.capture.fillWithPhotos(2);
    await testTools.fill([{ name: 'Drill', category: 'Tools', location: 'House › Garage' }]);
  });
  await expect(text(page, 'No backup yet')).toBeVisible();
  await createBackup(page, file);
  await expect(text(page, /^Last file made: /)).toBeVisible();
  await expect(text(page, 'can’t tell whether you saved it')).toBeVisible();

  const profile = await browser.newContext({ ...PHONE, baseURL });
  await guard(profile, consoleErrors);
  const fresh = await profile.newPage();
  await openApp(fresh);
  await expect(text(fresh, 'No items yet')).toBeVisible();
  await button(fresh, 'Settings').click();
  await button(fresh, 'Backup & Restore').click();
  await pickBackup(fresh, file);
  await expect(fresh.getByLabel('Items: 0 now, 3 in the backup')).toBeVisible();
  await expect(text(fresh, /^Takes [\d.]+ kB once unpacked/)).toBeVisible();
  expect((await new AxeBuilder({ page: fresh }).withTags('wcag2aa').analyze()).violations).toEqual(
    [],
  );
  await button(fresh, 'Replace my data').click();
  await expect(text(fresh, '3 items restored')).toBeVisible();
  await button(fresh, 'Back').click();
  await button(fresh, 'Back').click();

  await expect(cards(fresh)).toHaveText([
    /Drill.*Tools.*House › Garage/,
    /Photographed 2/,
    /Photographed 1/,
  ]);
  await expect
    .poll(() =>
      cards(fresh)
        .locator('img')
        .evaluateAll((all) => all.map((img) => img.naturalWidth)),
    )
    .toEqual([320, 320]);
  expect(await storedHashes(fresh)).toEqual(await storedHashes(page));
  await field(fresh, 'Search').fill('drill');
  await expect(cards(fresh)).toHaveCount(1);
  await profile.close();
});

test('a backup with a damaged photo names its item, and restores the rest', async ({
  page,
}, testInfo) => {
  const file = testInfo.outputPath('backup.zip');
  await openApp(page, '/backup');
  await page.evaluate(() => testTools.capture.fillWithPhotos(2));
  await createBackup(page, file);
  const bytes = readFileSync(file);
  bytes[bytes.indexOf('JFIF')] ^= 1;
  writeFileSync(file, bytes);

  await pickBackup(page, file);
  await button(page, 'Replace my data').click();
  await expect(page.getByRole('dialog', { name: 'Restore the rest?' })).toContainText(
    /1 item would.*Photographed 1Loses 1 photo/,
  );
  await button(page, 'Restore the rest').click();
  await expect(text(page, '2 items restored')).toBeVisible();
  await visit(page);
  await expect(cards(page)).toHaveCount(2);
  await expect(cards(page).filter({ has: page.locator('img') })).toHaveText([/Photographed 2/]);
  expect(await storedHashes(page)).toHaveLength(2);
});

test('a wrong file, a Cancel and a reload in mid-restore each keep the data', async ({
  page,
}, testInfo) => {
  const file = testInfo.outputPath('backup.zip');
  await openApp(page, '/backup');
  await page.evaluate(() => testTools.fillGenerated(3000));
  await createBackup(page, file);
  await page.evaluate(() => testTools.fill([{ name: 'Added since' }]));

  await pickBackup(page, {
    name: 'notes.zip',
    mimeType: 'application/zip',
    buffer: Buffer.alloc(99),
  });
  await expect(text(page, 'not a Personal Inventory backup')).toBeVisible();
  await pickBackup(page, file);
  await button(page, 'Cancel').click();

  await pickBackup(page, file);
  await button(page, 'Replace my data').click();
  page.on('dialog', (dialog) => dialog.accept());
  await page.waitForFunction(
    () => {
      const bar = document.querySelector('[aria-label^="Restoring"]');
      return Number(bar?.getAttribute('aria-valuenow')) > 0;
    },
    undefined,
    { timeout: 60_000 },
  );
  await visit(page);
  await expect(cards(page).first()).toHaveText(/Added since/);
  await expect(text(page, '3,001 items')).toBeVisible();
});

test('Drive is locked without Premium, and says when it is not set up', async ({ page }) => {
  await openApp(page, '/settings');
  await button(page, 'Backup & Restore').click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await expect(button(page, 'Connect Google Drive')).toHaveCount(0);
  await button(page, 'Back').click();
  await page.evaluate(() => testTools.backup.withoutStandIn());
  await button(page, 'Backup & Restore').click();
  await expect(text(page, 'no Google client id')).toBeVisible();
});

test('the Drive stand-in backs up, restores, and runs weekly at launch', async ({
  page,
  context,
}) => {
  const listed = page.getByRole('button', { name: /\d kB$/ });
  await openApp(page, '/backup');
  await page.evaluate(async () => {
    await testTools.buyPremium();
    await testTools.fill([{ name: 'Kettle' }]);
  });
  await expect(text(page, /^Stand-in: /)).toBeVisible();
  await button(page, 'Connect Google Drive').click();
  await expect(text(page, 'No backups in your Drive yet')).toBeVisible();

  await goOffline(page);
  await button(page, 'Back up now').click();
  await expect(text(page, /failed\. Needs internet/)).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Back up now').click();
  await expect(listed).toHaveCount(1);
  await page.getByRole('switch', { name: 'Automatic weekly backup' }).click();
  await expect(page.getByRole('switch')).toBeChecked();

  await page.evaluate(async () => {
    await testTools.fill([{ name: 'Toaster' }]);
    await testTools.backup.backdateDriveBackup(8);
  });
  await visit(page, '/backup');
  await expect(listed).toHaveCount(2);
  await listed.last().click();
  await button(page, 'Replace my data').click();
  await expect(text(page, '1 item restored')).toBeVisible();

  await button(page, 'Disconnect').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(button(page, 'Connect Google Drive')).toBeVisible();
  await visit(page);
  await expect(cards(page)).toHaveText([/Kettle/]);
});
