import { readFileSync } from 'node:fs';

import { extractText, renderPageAsImage } from 'unpdf';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { showToCamera, WITH_FAKE_CAMERA } from '@/testing/browser/fakeCamera';

import { button, cards, expect, field, openApp, pick, test, text, visit } from './fixtures';
import { choose, shows } from './listSteps';

test.use({ launchOptions: WITH_FAKE_CAMERA, permissions: ['camera'] });

const wasm = readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

// PDF.js cuts its fonts' buffers to length with this, which Node has only from version 21.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

/** Prints a real PDF, and reads each page's words and codes back from it. */
async function print(page, count, path) {
  const printing = await page.evaluateHandle(() => ({ html: testTools.reports.nextPrint() }));
  await button(page, `Print ${count}`).click();
  const html = await printing.evaluate((next) => next.html);
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();
  const pages = [];
  for (const words of (await extractText(new Uint8Array(pdf))).text) {
    const png = await renderPageAsImage(new Uint8Array(pdf), pages.length + 1, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: 2,
    });
    const codes = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
    pages.push({ words, links: codes.map((code) => code.text) });
  }
  return pages;
}

async function linksByName(page) {
  const places = await page.evaluate(() =>
    testTools.context.db.read((sql) => sql.all('SELECT id, name FROM locations')),
  );
  return Object.fromEntries(
    places.map(({ id, name }) => [name, `personal-inventory:///place/${id}`]),
  );
}

async function stock(page, boxes) {
  await openApp(page, '/organize');
  await page.evaluate(
    (names) =>
      testTools.fill(names.map((box) => ({ name: `Toy of ${box}`, location: `Attic › ${box}` }))),
    boxes,
  );
  await choose(page, 'Locations');
  return linksByName(page);
}

test('every chosen place gets a readable label, and none is cut by a page’s end', async ({
  page,
}, info) => {
  const long = 'Großmutters Weihnachtsschmuck & Lichterketten, zerbrechlich';
  const numbered = Array.from({ length: 16 }, (_, n) => `Box ${n + 1}`);
  const links = await stock(page, [long, ...numbered]);
  await button(page, 'Labels').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Box 2', exact: true }).click();
  delete links['Box 2'];
  const pages = await print(page, '17 labels', info.outputPath('labels.pdf'));
  expect(pages.map((each) => each.links.length)).toEqual([14, 3]);
  expect(pages.flatMap((each) => each.links).sort()).toEqual(Object.values(links).sort());
  expect(pages[1].words.replace(/\s+/g, ' ')).toContain(`Attic ${long}`);
});

test('a printed label opens its place after a move, and says when it is gone', async ({
  page,
}, info) => {
  await stock(page, ['Box 1', 'Box 2']);
  await page.evaluate(() => testTools.fill([{ name: 'Wine', location: 'Cellar' }]));
  for (const name of [/^Attic 2 items/, /^Box 2/, 'Labels']) await button(page, name).click();
  const [{ words, links }] = await print(page, '1 label', info.outputPath('label.pdf'));
  expect(words).toMatch(/^Attic\s+Box 2$/);

  await button(page, 'Back').click();
  await button(page, 'Edit Attic › Box 2').click();
  await field(page, 'Name').fill('Crate');
  await pick(page, 'Inside', 'Cellar');
  await button(page, 'Save').click();
  await expect(button(page, 'In Cellar')).toBeVisible();

  await showToCamera(links, 'QRCode');
  await visit(page);
  await button(page, 'Find by barcode').click();
  await expect(page.getByRole('heading', { name: 'Crate' })).toBeVisible();
  await shows(page, 'Toy of Box 2');

  await visit(page, '/capture/barcode');
  for (const name of ['Edit Cellar › Crate', 'Delete', 'Clear and delete'])
    await button(page, name).click();
  await button(page, 'Find by barcode').click();
  await expect(text(page, 'This location has been deleted')).toBeVisible();
});

test('among labels the owner chooses by name, and none becomes a barcode', async ({ page }) => {
  const links = await stock(page, ['Box 1', 'Box 2']);
  await showToCamera([links['Box 1'], links['Box 2']], 'QRCode');
  await visit(page);
  await button(page, 'Find by barcode').click();
  await button(page, 'Attic › Box 1').click();
  await shows(page, 'Toy of Box 1');

  await showToCamera(links['Box 1'], 'QRCode');
  await visit(page, '/item/new');
  await button(page, 'More details').click();
  await button(page, 'Scan a code').click();
  await expect(text(page, 'That is a location’s label')).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Barcode')).toHaveValue('');
});

test('while selecting, a label lists its place and a tag selects its item', async ({ page }) => {
  const links = await stock(page, ['Box 1', 'Box 2']);
  await page.evaluate(() => testTools.fill([{ name: 'Projector', barcode: 'TAG-7' }]));
  async function scanWhileSelecting(code) {
    await showToCamera(code, 'QRCode');
    await visit(page);
    await button(page, 'Select').click();
    await cards(page).filter({ hasText: 'Toy of Box 1' }).click();
    await button(page, 'Find by barcode').click();
  }
  await scanWhileSelecting(links['Box 2']);
  await shows(page, 'Toy of Box 2');
  await expect(text(page, '1 not listed here')).toBeVisible();
  await scanWhileSelecting('TAG-7');
  await expect(text(page, '2 selected')).toBeVisible();
});
