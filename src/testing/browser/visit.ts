import type { Page } from '@playwright/test';

import type { TestTools } from '../tools';

declare global {
  var testTools: TestTools;
}

/** Loads a path and waits until `testTools` can be used in `page.evaluate`. */
export async function visit(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await page.waitForFunction(() => 'testTools' in globalThis, undefined, { polling: 20 });
}

/** Opens the app past onboarding. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await visit(page, path);
  await page.evaluate(() => testTools.changeSettings({ onboarded: true }));
}
