import { basename } from 'node:path';

import { showToCamera, WITH_FAKE_CAMERA } from '@/testing/browser/fakeCamera';
import { xlsxOf } from '@/testing/xlsx';

import { button, cards, expect, field, openApp, openTab, test, text, visit } from './fixtures';
import { choose, shows } from './listSteps';
import { deferredFiles, goOffline } from './offline';

const CODE = '4006381333931';
const NOT_FETCHED = 'Part of the app couldn’t be downloaded';

test.use({
  launchOptions: WITH_FAKE_CAMERA,
  permissions: ['camera'],
  expectedErrors: /Failed to load resource/,
});

test.beforeEach(async ({ page }) => {
  await showToCamera(CODE, 'EAN13');
  await openApp(page);
  await page.evaluate(
    (seeds) => testTools.fill(seeds),
    [
      { name: 'Sofa', location: 'Attic', currentValueMinor: 90_000 },
      { name: 'Stapler', barcode: CODE, currentValueMinor: 500 },
    ],
  );
  await page.evaluate(() => testTools.buyPremium());
});

const search = (page, words) => field(page, 'Search').fill(words);
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function typeReminder(page) {
  await openTab(page, 'Reminders');
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill('Glass every Monday 6pm');
}

async function saveReminder(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Options for Glass')).toBeVisible();
}

test('all that the launch leaves out works after the connection drops', async ({ page }) => {
  await visit(page);
  await goOffline(page);
  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(request.url()));

  await test.step('the lexicon and questions', async () => {
    await search(page, 'couch');
    await shows(page, 'Sofa');
    await search(page, 'worth under 10');
    await shows(page, 'Stapler');
  });

  await test.step('the scanner and a shared image', async () => {
    await search(page, '');
    await button(page, 'Find by barcode').click();
    await expect(heading(page, 'Stapler')).toBeVisible();
    await button(page, 'More').click();
    await button(page, 'Share').click();
    const download = page.waitForEvent('download');
    await button(page, 'Share image').click();
    expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('a sentence and the chart', async () => {
    await typeReminder(page);
    await saveReminder(page);
    await openTab(page, 'Discover');
    await expect(page.getByTestId('category-chart')).toBeVisible();
  });

  await test.step('a label', async () => {
    await openTab(page, 'Organize');
    await choose(page, 'Locations');
    await button(page, 'Labels').click();
    await button(page, 'Select all').click();
    const printing = await page.evaluateHandle(() => ({ html: testTools.reports.nextPrint() }));
    await button(page, 'Print 1 label').click();
    expect(await printing.evaluate(({ html }) => html)).toMatch(/<svg.*Attic/s);
    await button(page, 'Back').click();
  });

  await test.step('an import', async () => {
    await button(page, 'Settings').click();
    await button(page, /^Import a spreadsheet/).click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    const buffer = Buffer.from(
      xlsxOf({
        Home: [
          ['Name', 'Brand'],
          ['Kettle', 'Lumo'],
        ],
      }),
    );
    await (await chooser).setFiles({ name: 'Home.xlsx', mimeType: 'application/zip', buffer });
    await button(page, 'Import 1 item').click();
    await expect(text(page, 'Imported 1 item')).toBeVisible();
  });
  // The shared image is drawn in a copy of the page, which asks for the fonts again.
  expect(failed.filter((url) => !url.endsWith('.ttf'))).toEqual([]);
});

test.describe('code that fails to arrive', () => {
  /** Launches without these files, and gives the function that lets them through again. */
  async function launchWithout(page, isBlocked, path = '/') {
    const blocked = deferredFiles().filter(isBlocked);
    await page.route(
      ({ pathname }) => blocked.includes(basename(pathname)),
      (route) => route.abort(),
    );
    await visit(page, path);
    return () => page.unrouteAll({ behavior: 'wait' });
  }

  test('stops a search, which works on retry', async ({ page }) => {
    const mend = await launchWithout(page, (name) => name.startsWith('rooms'));
    await search(page, 'couch');
    await expect(text(page, NOT_FETCHED)).toBeVisible();
    await expect(cards(page)).toHaveCount(0);
    await mend();
    await button(page, 'Retry').click();
    await shows(page, 'Sofa');
  });

  test('stops a save, so that no item is indexed without the lexicon', async ({ page }) => {
    const mend = await launchWithout(page, (name) => name.startsWith('rooms'));
    const save = () => page.evaluate(() => testTools.fill([{ name: 'Fridge' }]));
    await expect(save()).rejects.toThrow();
    await mend();
    await save();
    await search(page, 'refrigerator');
    await shows(page, 'Fridge');
  });

  test('stops a linked screen, which opens on retry', async ({ page }) => {
    const mend = await launchWithout(page, () => true, '/settings');
    await expect(text(page, NOT_FETCHED)).toBeVisible();
    await mend();
    await button(page, 'Retry').click();
    await expect(heading(page, 'Settings')).toBeVisible();
  });

  test('is fetched when the connection returns', async ({ page, context }) => {
    const mend = await launchWithout(page, () => true);
    await openTab(page, 'Discover');
    await expect(text(page, NOT_FETCHED)).toBeVisible();
    await context.setOffline(true);
    await mend();
    await context.setOffline(false);
    await expect(page.getByTestId('category-chart')).toBeVisible();
  });

  test('stops the scanner, which reads on retry', async ({ page }) => {
    const mend = await launchWithout(page, (name) => name.endsWith('.wasm'));
    await button(page, 'Find by barcode').click();
    await expect(text(page, NOT_FETCHED)).toBeVisible();
    await mend();
    await button(page, 'Retry').click();
    await expect(heading(page, 'Stapler')).toBeVisible();
  });

  test('stops a reminder from being saved with its sentence unread', async ({ page }) => {
    const mend = await launchWithout(page, (name) => name.startsWith('index'));
    await typeReminder(page);
    await button(page, 'Save').click();
    await expect(text(page, NOT_FETCHED)).toBeVisible();
    await expect(button(page, 'Save')).toBeEnabled();
    await mend();
    await saveReminder(page);
  });
});
