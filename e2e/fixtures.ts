import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { spaceOutClicks } from '@/testing/browser/clicks';
import { serveTestBuild } from '@/testing/browser/site';

export { openApp, visit } from '@/testing/browser/visit';
export { expect };

const isLoopback = ({ protocol, hostname }: URL) =>
  !protocol.startsWith('http') || ['127.0.0.1', 'localhost'].includes(hostname);

/** Paces clicks, blocks every request that would leave the machine, and collects console errors. */
export async function guard(context: BrowserContext, errors: string[]) {
  await spaceOutClicks(context);
  await context.route(
    (url) => !isLoopback(url),
    (route) => route.abort('internetdisconnected'),
  );
  context.on('weberror', (error) => errors.push(String(error.error())));
  context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
}

export const test = base.extend<
  { consoleErrors: string[]; expectedErrors: RegExp | null },
  { site: string }
>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const { url, close } = await serveTestBuild();
      await provide(url);
      close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site),
  /** Set with `test.use` where a test provokes errors, such as a failed request. */
  expectedErrors: [null, { option: true }],
  consoleErrors: [
    async ({ context, expectedErrors }, provide) => {
      const errors: string[] = [];
      await guard(context, errors);
      await provide(errors);
      expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});

// Screens lower in the stack stay in the page, so these look only at what shows.
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted).filter({ visible: true }).first();
export const cards = (page: Page) => page.getByTestId('item-card').filter({ visible: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Chooses in a picker field. */
export async function pick(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radio', { name: option, exact: true }).last().click();
}
