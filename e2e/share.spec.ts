import { readFileSync } from 'node:fs';

import { button, cards, expect, openApp, test } from './fixtures';

test('an image shows no private facts, and the value only on request', async ({ page }, info) => {
  await openApp(page);
  const name = 'Hand-painted porcelain teapot with gilded handle '.repeat(3).slice(0, 120);
  await page.evaluate((seed) => testTools.fill([seed]), {
    name,
    brand: 'Lumo',
    currentValueMinor: 4000,
    location: 'Safe',
    barcode: '4006381333931',
    values: { Serial: 'SN-77' },
  });
  await cards(page).click();
  await button(page, 'More').click();
  await button(page, 'Share').click();
  const preview = page.getByRole('img', { name: /^Preview/ });
  await expect(preview).toHaveText(`${name}Lumo`);
  await page.getByRole('switch', { name: 'Show the value' }).click();
  await expect(preview).toHaveText(`${name}Lumo$40.00`);

  const images = new Set<string>();
  for (const template of ['Banner', 'Print', 'Poster']) {
    await page.getByRole('radio', { name: template }).click();
    const download = page.waitForEvent('download');
    await button(page, 'Share image').click();
    const path = info.outputPath(`${template}.jpg`);
    await (await download).saveAs(path);
    images.add(readFileSync(path, 'base64'));
  }
  expect(images.size).toBe(3);
});

test('the image has the photo in it, at full size', async ({ page }, info) => {
  await openApp(page);
  await page.evaluate(() => testTools.capture.fillWithPhotos(1));
  await cards(page).click();
  await button(page, 'More').click();
  await button(page, 'Share').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share image').click();
  const path = info.outputPath('photo.jpg');
  await (await download).saveAs(path);
  const image = await page.evaluate(
    async (base64) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
      );
      const pen = new OffscreenCanvas(20, 20).getContext('2d')!;
      pen.drawImage(bitmap, 0, 0);
      const [red = 0, green = 0] = pen.getImageData(10, 10, 1, 1).data;
      return { width: bitmap.width, height: bitmap.height, redCorner: red - green > 200 };
    },
    readFileSync(path, 'base64'),
  );
  expect(image).toEqual({ width: 1080, height: 1350, redCorner: true });
});
