import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';

import type { AssistRequest } from '@/core/assist/wire';

import { startCreditServer } from '../server/src';
import { tapTwice } from './doubleTap';
import { button, expect, field, openApp, openTab, test as base, text, visit } from './fixtures';
import { goOffline } from './offline';

const BUTTONS = ['Recognize', 'Evaluate invoice', 'Estimate value'];
const UNREADABLE = "Couldn't read this, try again";

const test = base.extend<{ standIn: string; server: { url: string; sent: AssistRequest[] } }>({
  standIn: ['answer', { option: true }],
  /** The real server, which the page reaches as its own origin's `/v1`. */
  server: [
    async ({ context, site, standIn }, provide, { outputDir }) => {
      const settings = { PORT: '0', DATA_DIR: outputDir, ALLOWED_ORIGINS: site, STAND_IN: standIn };
      const { url, close } = await startCreditServer(settings);
      const sent: AssistRequest[] = [];
      await context.route(`${site}/v1/*`, async (route) => {
        sent.push(route.request().postDataJSON());
        const response = await route.fetch({ url: route.request().url().replace(site, url) });
        await route.fulfill({ response });
      });
      await provide({ url, sent });
      await context.unrouteAll({ behavior: 'wait' });
      await close();
    },
    { auto: true },
  ],
});

const suggestions = (page: Page) => page.getByRole('group', { name: 'Suggestions' });

async function editLamp(page: Page, { aiEnabled = true, invoices = ['Receipt.pdf'] } = {}) {
  await openApp(page);
  const id = await page.evaluate(
    async (given) => {
      await testTools.changeSettings({ aiEnabled: given.aiEnabled });
      const lamp = {
        name: 'My lamp',
        location: 'Study',
        notes: 'A gift.',
        currentValueMinor: 1000,
      };
      return testTools.assistant.addWithFiles(lamp, given.invoices);
    },
    { aiEnabled, invoices },
  );
  await visit(page, `/item/${id}/edit`);
  await expect(field(page, 'Name')).toHaveValue('My lamp');
}

async function spendAllButOne(page: Page, server: { url: string; sent: AssistRequest[] }) {
  await expect(text(page, 'Balance: 10 credits')).toBeVisible();
  for (let spent = 0; spent < 9; spent += 1) {
    const data = { task: 'value', currency: 'USD', text: 'Chair', requestId: crypto.randomUUID() };
    await page.request.post(`${server.url}/v1/assist`, { data: { ...server.sent[0], ...data } });
  }
}

test('acceptance 4: with AI off the buttons are hidden, and a whole visit sends nothing', async ({
  page,
  server,
}) => {
  await editLamp(page, { aiEnabled: false });
  await button(page, 'More details').click();
  await expect(field(page, 'Notes')).toBeVisible();
  for (const name of BUTTONS) await expect(button(page, name)).toHaveCount(0);
  await button(page, 'Save').click();
  await visit(page);
  for (const tab of ['Organize', 'Discover', 'Reminders', 'Items']) await openTab(page, tab);
  await page.evaluate(() => testTools.buyPremium());
  await button(page, 'Settings').click();
  const toggle = page.getByRole('switch', { name: 'Allow AI assistant' });
  await expect(toggle).not.toBeChecked();
  expect(server.sent).toEqual([]);

  await toggle.click();
  await expect(text(page, 'Balance: 200 credits')).toBeVisible();
});

test('acceptance 5: the last credit gives an estimate, then the buttons are disabled', async ({
  page,
  server,
}) => {
  await editLamp(page);
  await spendAllButOne(page, server);
  await page.reload();
  await expect(text(page, 'Balance: 1 credit.')).toBeVisible();

  await button(page, 'Estimate value').click();
  await expect(text(page, 'This is a sample answer')).toBeVisible();
  await expect(suggestions(page)).toContainText(/\$35\.00.*Now: \$10\.00/);
  await expect(field(page, 'Current value')).toHaveValue('10.00');
  await button(page, 'Accept Current value').click();
  await expect(field(page, 'Current value')).toHaveValue('35.00');
  await button(page, 'Done').click();
  await expect(text(page, 'Balance: 0 credits')).toBeVisible();
  await expect(text(page, /^No credits left until \w+ \d+, \d{4}, \d+:\d\d\s[AP]M$/)).toBeVisible();
  for (const name of BUTTONS) await expect(button(page, name)).toBeDisabled();

  await page.evaluate(() => testTools.buyPremium());
  await expect(text(page, 'Balance: 190 credits')).toBeVisible();
  await expect(button(page, 'Estimate value')).toBeEnabled();
});

test('Recognize sends a 1024 px photo, and changes only the accepted fields', async ({
  page,
  server,
}) => {
  await editLamp(page);
  await button(page, 'Recognize').click();
  await expect(suggestions(page)).toContainText(/Sample desk lamp.*Now: My lamp/);
  await button(page, 'Accept Category').click();
  await button(page, 'Accept Notes').click();
  await expect(button(page, /^Category: .*Lighting/)).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('My lamp');
  await button(page, 'More details').click();
  await expect(field(page, 'Notes')).toHaveValue(/^A gift\.\n\nSample description/);

  const { file, ...rest } = server.sent.find(({ task }) => task)!;
  expect(Object.keys(rest).sort()).toEqual(['currency', 'deviceId', 'requestId', 'task']);
  const jpeg = Buffer.from(file!.data, 'base64');
  expect(jpeg.includes('Exif')).toBe(false);
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return [width, height];
    },
    [...jpeg],
  );
  expect(size).toEqual([1024, 512]);
});

test('the chosen invoice is sent as it is, and its facts are saved', async ({ page, server }) => {
  await editLamp(page, { invoices: ['Bulb.pdf', 'Lamp.pdf'] });
  await button(page, 'Evaluate invoice “Lamp.pdf”').click();
  for (const label of ['Invoice details', 'Purchase date', 'Current value']) {
    await button(page, `Accept ${label}`).click();
  }
  await expect(field(page, 'Current value')).toHaveValue('59.00');
  await button(page, 'Save').click();

  expect(atob(server.sent.find(({ task }) => task)!.file!.data)).toBe('%PDF-1.4 Lamp.pdf');
  await expect(text(page, /From the invoice[^]*Sample Store/)).toBeVisible();
  await expect(text(page, 'Mar 15, 2024')).toBeVisible();
});

test('a long receipt is sent in parts that lie side by side', async ({ page, server }) => {
  await editLamp(page, { invoices: ['Till roll.jpg'] });
  await button(page, 'Evaluate invoice').click();
  await expect(suggestions(page)).toBeVisible();
  const sent = await loadImage(
    Buffer.from(server.sent.find(({ task }) => task)!.file!.data, 'base64'),
  );
  expect([sent.width, sent.height]).toEqual([670, 1024]);
  const pen = createCanvas(670, 1024).getContext('2d');
  pen.drawImage(sent, 0, 0);
  const isDark = (x: number) => pen.getImageData(x, 500, 1, 1).data[0]! < 128;
  expect([isDark(170), isDark(500)]).toEqual([true, false]);
});

test('the answer scrolls into view, and Accept all creates its category only on Save', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 700 });
  await editLamp(page);
  const editor = new URL(page.url()).pathname;
  async function acceptAll() {
    await button(page, 'Recognize').click();
    await expect(button(page, 'Accept Notes')).toBeInViewport();
    await button(page, 'Accept all').click();
    await expect(field(page, 'Name')).toHaveValue('Sample desk lamp');
    await expect(button(page, 'Category: Lighting')).toBeVisible();
  }
  await acceptAll();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await openTab(page, 'Organize');
  await expect(text(page, 'No categories yet')).toBeVisible();

  await visit(page, editor);
  await acceptAll();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await visit(page, '/organize');
  await expect(button(page, /Lighting.*1 item/)).toBeVisible();
});

test('leaving asks first while a call is under way, or its answer is not reviewed', async ({
  page,
}) => {
  await editLamp(page);
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/v1/assist', (route) => released.then(() => route.fallback()));
  await button(page, 'Estimate value').click();
  await button(page, 'Back').click();
  await expect(text(page, 'The assistant is still working')).toBeVisible();
  await button(page, 'Keep editing').click();

  release();
  await expect(suggestions(page)).toBeVisible();
  for (const way of ['Back', 'Save']) {
    await button(page, way).click();
    await expect(text(page, 'Skip the suggestions?')).toBeVisible();
    await button(page, 'Keep editing').click();
  }
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Estimate value')).toHaveCount(0);
});

test.describe('over a poor connection', () => {
  test.use({ expectedErrors: /Failed to load resource/ });

  const loseAnswers = (page: Page, server: { url: string }, times: number) =>
    page.route(
      '**/v1/assist',
      async (route) => {
        await route.fetch({ url: `${server.url}/v1/assist` });
        await route.abort('connectionreset');
      },
      { times },
    );

  test('two answers that are lost in a row cost two credits', async ({ page, server }) => {
    await editLamp(page);
    await loseAnswers(page, server, 2);
    await button(page, 'Recognize').click();
    await expect(text(page, 'The answer to “Recognize”')).toBeVisible();
    await button(page, 'Estimate value').click();
    for (const task of ['Estimate value', 'Recognize']) {
      await expect(text(page, `The answer to “${task}”`)).toBeVisible();
      await button(page, 'Get the answer again').click();
      await button(page, 'Done').click();
    }
    await expect(text(page, 'Balance: 8 credits')).toBeVisible();
  });

  test('a lost answer is fetched again uncharged, also after the last credit', async ({
    page,
    server,
  }) => {
    await editLamp(page);
    await spendAllButOne(page, server);
    await loseAnswers(page, server, 1);
    await button(page, 'Estimate value').click();
    await expect(text(page, 'Balance: 0 credits')).toBeVisible();
    await expect(button(page, 'Estimate value')).toBeDisabled();

    await button(page, 'Get the answer again').click();
    await expect(suggestions(page)).toContainText('$35.00');
    await expect(text(page, 'Needs internet')).toHaveCount(0);
    await button(page, 'Done').click();
    await expect(button(page, 'Get the answer again')).toHaveCount(0);
  });
});

test.describe('without a usable answer', () => {
  test.use({ standIn: 'malformed', expectedErrors: /Failed to load resource/ });

  test('malformed, offline or slow: a message shows and nothing changes', async ({
    page,
    context,
  }) => {
    await page.clock.install();
    await editLamp(page);
    await button(page, 'Estimate value').click();
    await expect(text(page, UNREADABLE)).toBeVisible();

    await goOffline(page);
    await button(page, 'Estimate value').click();
    await expect(text(page, 'Needs internet')).toBeVisible();
    await context.setOffline(false);

    await page.route('**/v1/assist', () => undefined);
    await Promise.all([
      page.waitForRequest('**/v1/assist'),
      button(page, 'Estimate value').click(),
    ]);
    await page.clock.fastForward(15_000);
    await expect(text(page, UNREADABLE)).toBeVisible();
    await expect(field(page, 'Current value')).toHaveValue('10.00');
    await expect(text(page, 'Balance: 10 credits')).toBeVisible();
  });
});

test('a double tap on Done spends no second credit', async ({ page, server }) => {
  await editLamp(page);
  await tapTwice({
    async before() {
      await button(page, 'Estimate value').click();
      await button(page, 'Done').evaluate((done) => done.scrollIntoView());
    },
    first: button(page, 'Done'),
    second: button(page, 'Evaluate invoice'),
    async expectOneTap(round) {
      await expect(button(page, 'Evaluate invoice')).toBeEnabled();
      expect(server.sent.filter((request) => request?.task)).toHaveLength(round + 1);
    },
  });
});
