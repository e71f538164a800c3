import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { jpeg, upload, type Upload } from '@/testing/browser/photos';

import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';

const GALLERY = 'Add photos from the gallery';
const PDF = {
  name: 'Invoice 7.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4 seven'),
};
const stored = (page: Page) => page.evaluate(() => testTools.capture.storedFiles());
const shownWidth = (page: Page) =>
  page
    .locator('img')
    .filter({ visible: true })
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

/** As a phone held upright saves it: turned by a tag, and with a latitude. */
function withExif(photo: Upload): Upload {
  const orientation = '0112 0003 00000001 00060000';
  const gpsPointer = '8825 0004 00000001 00000026';
  const gps = '0001 0001 0002 00000002 4e000000 00000000';
  const tiff = `4d4d002a00000008 0002 ${orientation} ${gpsPointer} 00000000 ${gps}`;
  const body = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.replaceAll(' ', ''), 'hex'),
  ]);
  const head = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, body.length + 2]);
  return { ...photo, buffer: Buffer.concat([head, body, photo.buffer.subarray(2)]) };
}

test('acceptance 11: a denied camera is explained, with settings, the gallery and typing on offer', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openApp(page);
  await button(page, 'Add item').click();
  await button(page, 'Photo').click();
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Enter details manually')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(text(page, 'site settings')).toBeVisible();

  await upload(page, 'Choose from gallery', [withExif(await jpeg(page, 2000, 1500))]);
  await field(page, 'Name').fill('Vase');
  await button(page, 'Save').click();
  await button(page, 'View the cover photo').click();
  await expect.poll(() => shownWidth(page)).toBe(1050);

  const copies = await page.evaluate(async () => {
    const { storedFiles, blobAt } = testTools.capture;
    return Promise.all(
      (await storedFiles()).map(async (path) => {
        const blob = await blobAt(path);
        const image = await createImageBitmap(blob);
        const pen = new OffscreenCanvas(1, 1).getContext('2d')!;
        pen.drawImage(image, 10 - image.width, -10);
        const redTopRight = pen.getImageData(0, 0, 1, 1).data[0]! > 240;
        return `${image.width}x${image.height} ${redTopRight} ${(await blob.text()).includes('Exif')}`;
      }),
    );
  });
  expect(copies.sort()).toEqual(['1050x1400 true false', '240x320 true false']);
  await visit(page);
  await expect.poll(() => shownWidth(page)).toBe(240);
});

test('an item takes ten photos, and any can be removed or made the cover', async ({ page }) => {
  await openApp(page, '/item/new');
  const photos = [];
  for (let n = 1; n <= 11; n += 1) photos.push(await jpeg(page, 100 + n, 100));
  await upload(page, GALLERY, photos);
  await expect(text(page, 'the rest were left out')).toBeVisible();
  await expect(button(page, GALLERY)).toBeHidden();
  await button(page, 'Photo 2 of 10').click();
  await button(page, 'Next photo').click();
  await button(page, 'Make cover').click();
  await button(page, 'Photo 2 of 10').click();
  await button(page, 'Remove').click();
  await field(page, 'Name').fill('Stamps');
  await button(page, 'Save').click();
  await expect.poll(() => stored(page)).toHaveLength(18);
  await visit(page);
  await expect.poll(() => shownWidth(page)).toBe(103);
});

test('a HEIC among picked photos is named, and the others are kept', async ({ page }, testInfo) => {
  await openApp(page, '/item/new');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  const files = {
    'IMG_1.HEIC': heic,
    'good.jpg': (await jpeg(page, 200, 100)).buffer,
    IMG_2: heic,
  };
  const paths = Object.entries(files).map(([name, content]) => {
    writeFileSync(testInfo.outputPath(name), content);
    return testInfo.outputPath(name);
  });
  await upload(page, GALLERY, paths);
  await expect(text(page, /“IMG_1\.HEIC”, “IMG_2”\. HEIC .* as JPEG/)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
});

test('a JPEG of 33 MB is taken as an invoice, under its whole name', async ({ page }, testInfo) => {
  await openApp(page, '/item/new');
  const path = testInfo.outputPath('Invoice 2024.03.Shop');
  writeFileSync(path, Buffer.concat([(await jpeg(page, 200, 100)).buffer], 33 * 2 ** 20));
  await button(page, 'More details').click();
  await upload(page, 'Attach a file', [path]);
  await expect(button(page, 'Invoice 2024.03.Shop.jpg')).toBeVisible();
});

test('a cancelled edit keeps the old files and none of the new; a duplicate outlives its original', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() => testTools.capture.fillWithPhotos(1));
  const before = (await stored(page)).sort();
  await cards(page).click();
  await button(page, 'Edit').click();
  await upload(page, GALLERY, [await jpeg(page, 200, 100)]);
  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Remove').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect.poll(async () => (await stored(page)).sort()).toEqual(before);

  async function deleteOpenItem() {
    await button(page, 'More').click();
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }
  const original = page.url();
  await button(page, 'More').click();
  await button(page, 'Duplicate').click();
  await expect(text(page, 'This is the copy')).toBeVisible();
  await visit(page, original);
  await deleteOpenItem();
  await expect(cards(page)).toHaveCount(1);
  await cards(page).click();
  await expect.poll(() => shownWidth(page)).toBe(320);
  await deleteOpenItem();
  await expect.poll(() => stored(page)).toEqual([]);
});

test('a launch sweeps the files of an editor that never closed, and a lost file shows a placeholder', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(async () => {
    await testTools.capture.fillWithPhotos(1);
    for (const path of await testTools.capture.storedFiles())
      await testTools.context.files.remove(path);
  });
  await visit(page, '/item/new');
  await upload(page, GALLERY, [await jpeg(page, 200, 100)]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  page.on('dialog', (dialog) => dialog.accept());
  await visit(page);
  await expect(page.getByRole('img', { name: 'Photo missing' })).toBeVisible();
  await expect.poll(() => stored(page)).toEqual([]);
});

test('invoices open from Item Detail, and a bad file or a full disk leaves the form as it was', async ({
  page,
  context,
  site,
}) => {
  await openApp(page, '/item/new');
  await field(page, 'Name').fill('Oven');
  await button(page, 'More details').click();
  await upload(page, 'Attach a file', [PDF]);
  await upload(page, 'Attach a file', [await jpeg(page, 1600, 2200)]);
  await page.getByRole('radiogroup', { name: 'Kind of photo.jpg' }).getByText('Document').click();

  await upload(page, 'Attach a file', [{ ...PDF, buffer: Buffer.alloc(26 * 2 ** 20, '%PDF-') }]);
  await expect(text(page, /26 MB.*limit is 25 MB/)).toBeVisible();
  await upload(page, GALLERY, [{ ...PDF, name: 'broken.jpg', mimeType: 'image/jpeg' }]);
  await expect(text(page, /broken\.jpg.*can’t be read/)).toBeVisible();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: 1 });
  await upload(page, 'Attach a file', [{ ...PDF, buffer: Buffer.alloc(2 ** 22, '%PDF-') }]);
  await expect(text(page, 'storage is full')).toBeVisible();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: site });

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Oven' })).toBeVisible();
  await expect.poll(() => stored(page)).toHaveLength(2);
  const downloading = page.waitForEvent('download');
  await button(page, PDF.name).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(PDF.name);
  expect(readFileSync(await download.path())).toEqual(PDF.buffer);
  await expect(button(page, 'photo.jpg')).toContainText('Document');
  await button(page, 'photo.jpg').click();
  await expect.poll(() => shownWidth(page)).toBe(1600);
});
