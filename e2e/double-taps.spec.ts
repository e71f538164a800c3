import { jpeg, upload } from '@/testing/browser/photos';

import { boxOf, quickTaps, tapTwice } from './doubleTap';
import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const sheet = (page, name) => page.getByRole('dialog', { name });
const shows = (locator) => () => expect(locator).toBeVisible();

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

async function openWithTools(page, path) {
  await openApp(page, path);
  return page.evaluate(() =>
    testTools.fill([
      { name: 'Drill', category: 'Tools', values: { Power: 'strong' } },
      { name: 'Rake', category: 'Yard' },
      { name: 'Vase' },
    ]),
  );
}

test.describe('in Organize', () => {
  test.beforeEach(({ page }) => openWithTools(page, '/organize'));

  for (const [tab, opener] of [
    ['Categories', 'Edit Tools'],
    ['Properties', 'Power, 1 item'],
  ]) {
    test(`Delete under ${tab} does not clear what is in use`, async ({ page }) => {
      await radio(page, tab).click();
      await button(page, opener).click();
      await tapTwice({
        first: button(page, 'Delete'),
        second: button(page, 'Clear and delete'),
        expectOneTap: shows(text(page, '1 item uses it')),
        after: () => press(page, 'Close'),
      });
    });
  }

  test('the last option under "Reassign to" does not clear', async ({ page }) => {
    await press(page, 'Edit Tools', 'Delete');
    await tapTwice({
      before: () => press(page, /^Reassign to: /),
      first: radio(page, /Yard/),
      second: button(page, 'Clear and delete'),
      expectOneTap: shows(button(page, /^Reassign to: .*Yard/)),
    });
  });

  test('Save on a property with a new type does not clear its values', async ({ page }) => {
    await radio(page, 'Properties').click();
    await press(page, 'Power, 1 item');
    await radio(page, 'Number').click();
    const clear = button(page, 'Clear from 1 item and save');
    await tapTwice({
      first: button(page, 'Save'),
      second: clear,
      expectOneTap: shows(clear),
      after: () => press(page, 'Close'),
    });
  });

  test('a preset adds one preset', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1400 });
    const tiles = page.getByRole('button', { name: /^Edit / });
    const preset = page.getByRole('button', { name: /^Add / }).first();
    await tapTwice({
      // With half a row of tiles free, the presets stay at their height.
      async before(round) {
        await page.evaluate(
          (category) => testTools.fill([{ name: 'Box', category }]),
          `Odd ${round}`,
        );
        await expect(tiles).toHaveCount(3 + 2 * round);
      },
      first: preset,
      second: preset,
      expectOneTap: (round) => expect(tiles).toHaveCount(4 + 2 * round),
    });
  });

  test('a control that opens a sheet leaves it open', async ({ page }) => {
    await tapTwice({
      first: button(page, 'Edit Tools'),
      second: sheet(page, 'Edit category'),
      expectOneTap: shows(sheet(page, 'Edit category')),
      after: () => press(page, 'Close'),
    });
  });
});

test.describe('in the editor', () => {
  for (const [action, left] of [
    ['Remove', 1],
    ['Make cover', 2],
  ] as const) {
    test(`${action} in the photo viewer does not save`, async ({ page }) => {
      await openApp(page);
      await page.evaluate(() => testTools.capture.fillWithPhotos(1));
      const photo = await jpeg(page, 200, 100);
      await cards(page).click();
      await tapTwice({
        async before() {
          await press(page, 'Edit');
          await upload(page, 'Add photos from the gallery', [photo]);
          await press(page, 'Photo 2 of 2');
        },
        first: button(page, action),
        second: button(page, 'Save'),
        expectOneTap: shows(button(page, `Photo 1 of ${left}`)),
        async after() {
          await field(page, 'Name').fill('Still open');
          await press(page, 'Back', 'Discard');
        },
      });
    });
  }

  test('the bottom option of a picker does not save', async ({ page }) => {
    await openWithTools(page, '/item/new');
    await field(page, 'Name').fill('Hose');
    await tapTwice({
      // Typing takes away the presets beneath the options.
      async before() {
        await press(page, /^Category: /);
        await sheet(page, 'Category').locator('input').fill('Yard');
        await expect(sheet(page, 'Category').getByRole('radio')).toHaveCount(1);
      },
      first: radio(page, /Yard/),
      second: button(page, 'Save and add another'),
      expectOneTap: () => expect(field(page, 'Name')).toHaveValue('Hose'),
    });
  });

  test('"Save and add another" does not complain of the empty form', async ({ page }) => {
    await openApp(page, '/item/new');
    const save = button(page, 'Save and add another');
    await tapTwice({
      before: (round) => field(page, 'Name').fill(`Cup ${round}`),
      first: save,
      second: save,
      expectOneTap: (round) => expect(page.getByRole('alert')).toHaveText([RegExp(`Cup ${round}`)]),
    });
  });

  test('the bin of the last of three attachments removes one', async ({ page }) => {
    async function attach(name) {
      const buffer = Buffer.from('%PDF-1.4');
      await upload(page, 'Attach a file', [{ name, mimeType: 'application/pdf', buffer }]);
      await button(page, `Remove ${name}`).evaluate((bin) => bin.scrollIntoView());
    }
    const bins = page.getByRole('button', { name: /^Remove .\.pdf$/ });
    await openApp(page, '/item/new');
    await press(page, 'More details');
    await attach('A.pdf');
    await attach('B.pdf');
    await tapTwice({
      before: () => attach('C.pdf'),
      first: button(page, 'Remove C.pdf'),
      second: button(page, 'Remove B.pdf'),
      expectOneTap: () => expect(bins).toHaveCount(2),
    });
  });
});

test('Duplicate makes one copy, and presses nothing on it', async ({ page }) => {
  // At this height the copy has a button where Duplicate was.
  await page.setViewportSize({ width: 390, height: 470 });
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Vase' }]));
  let vases = 1;
  let original;
  await tapTwice({
    async before() {
      await cards(page).last().click();
      await page.waitForURL(/item/);
      original = page.url();
      await press(page, 'More');
    },
    first: button(page, 'Duplicate'),
    second: button(page, /^Add reminder/),
    async expectOneTap() {
      await expect(page).not.toHaveURL(original);
      await expect(button(page, 'More')).toBeVisible();
    },
    async after() {
      vases += 1;
      await visit(page);
      await expect(cards(page)).toHaveCount(vases);
    },
  });
});

test('a monthly reminder’s tick completes one month', async ({ page }) => {
  await openApp(page, '/reminders');
  await page.evaluate(async () => {
    await testTools.buyPremium();
    await testTools.reminders.add({ title: 'Descale', day: '2090-01-15', repeat: 'monthly' });
  });
  const tick = page.getByRole('checkbox', { name: 'Done: Descale' });
  await tapTwice({
    first: tick,
    second: tick,
    expectOneTap: (round) =>
      expect(page.getByTestId('reminder-row')).toContainText(
        `${['Feb', 'Mar', 'Apr', 'May'][round]} 15, 2090`,
      ),
  });
});

test.describe('a long job is not stopped', () => {
  /** Jobs then wait at their next file, so that they are still running at the second tap. */
  const holdFiles = (page) =>
    page.evaluateHandle(() => {
      const { files } = testTools.context;
      const free = { ...files };
      const { promise, resolve } = Promise.withResolvers();
      for (const name of ['uri', 'open'])
        files[name] = (...given) => promise.then(() => free[name](...given));
      return () => resolve(Object.assign(files, free));
    });

  async function startTwice(page, { prepare = async () => {}, start, stop, finish }) {
    let release;
    await tapTwice({
      async before() {
        await prepare();
        await boxOf(button(page, start));
        release = await holdFiles(page);
      },
      startsJob: true,
      first: button(page, start),
      second: button(page, stop),
      expectOneTap: shows(button(page, stop)),
      after: () => finish(() => release.evaluate((go) => go())),
    });
  }

  async function openWithPhoto(page, path) {
    await openApp(page, path);
    await page.evaluate(() => testTools.capture.fillWithPhotos(1));
  }

  const downloadFrom = async (page, act) =>
    (await Promise.all([page.waitForEvent('download'), act()]))[0];

  test('by Create PDF', async ({ page }) => {
    await openWithPhoto(page, '/export');
    await expect(text(page, '1 item')).toBeVisible();
    async function finish(release) {
      const printing = await page.evaluateHandle(() => ({ html: testTools.reports.nextPrint() }));
      await release();
      expect(await printing.evaluate(({ html }) => html)).toContain('Photographed 1');
    }
    await startTwice(page, { start: 'Create PDF', stop: 'Cancel', finish });
  });

  test('by Create local backup', async ({ page }) => {
    await openWithPhoto(page, '/backup');
    const finish = (release) => downloadFrom(page, release);
    await startTwice(page, { start: 'Create local backup', stop: 'Stop', finish });
  });

  test('by Replace my data', async ({ page }) => {
    await openWithPhoto(page, '/backup');
    const backup = await downloadFrom(page, () => press(page, 'Create local backup'));
    page.on('filechooser', async (chooser) => chooser.setFiles(await backup.path()));
    async function prepare() {
      await page.evaluate(() => testTools.fill([{ name: 'Added since' }]));
      await press(page, 'Restore from file');
      await expect(page.getByLabel('Items: 2 now, 1 in the backup')).toBeVisible();
    }
    async function finish(release) {
      await release();
      await expect(button(page, 'Restore from file')).toBeEnabled();
      await expect(text(page, '1 item restored')).toBeVisible();
    }
    await startTwice(page, { prepare, start: 'Replace my data', stop: 'Stop', finish });
  });
});

test('Next in onboarding stops at the panel about AI', async ({ page }) => {
  await visit(page);
  await tapTwice({
    first: button(page, 'Next'),
    second: button(page, 'Get started'),
    expectOneTap: shows(page.getByRole('switch', { name: 'Allow AI assistant' })),
    after: () => press(page, 'Back'),
  });
});

test('a sheet’s last button does not open the tab beneath it', async ({ page }) => {
  await openWithTools(page, '/');
  await tapTwice({
    before: () => press(page, 'Filters'),
    first: button(page, 'Show 3 items'),
    second: page.getByRole('tab', { name: 'Discover' }),
    expectOneTap: shows(button(page, 'Filters')),
  });
});

test('quick taps on different controls all count', async ({ page }) => {
  await openApp(page, '/organize');
  await press(page, 'New category');
  const tap = await quickTaps(page);
  for (const place of [1, 2, 3]) {
    const colour = sheet(page, 'New category').getByRole('radio').nth(place);
    const { x, y } = await boxOf(colour);
    await tap({ x: x + 24, y: y + 24 }, place * 60);
    await expect(colour).toBeChecked();
  }
});

test('a switch that stays where it was takes both taps', async ({ page }) => {
  await visit(page);
  await press(page, 'Next');
  const toggle = page.getByRole('switch', { name: 'Allow AI assistant' });
  const { x, y } = await boxOf(toggle);
  const tap = await quickTaps(page);
  for (const ms of [0, 60]) {
    await tap({ x: x + 24, y: y + 24 }, ms);
    await expect(toggle).toBeChecked({ checked: ms === 0 });
  }
});

test('presses by keyboard all count', async ({ page }) => {
  await openApp(page, '/organize');
  await button(page, 'New category').press('Enter');
  await expect(button(page, 'Close')).toBeVisible();
  await button(page, 'Close').press('Enter');
  await expect(button(page, 'New category')).toBeFocused();
});
