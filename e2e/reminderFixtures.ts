import type { Page } from '@playwright/test';

import { openApp, visit } from './fixtures';

export const rows = (page: Page) => page.getByTestId('reminder-row').filter({ visible: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const shown = (page: Page) =>
  page.evaluate(() => notifications.map(({ title, body }) => `${title} | ${body}`));
export const pending = (page: Page) => page.evaluate(() => testTools.reminders.pending());

/** A headless browser shows no notifications, so the API is replaced by one that keeps them. */
export async function start(page: Page, permission: string, { premium = true } = {}) {
  await page.clock.install({ time: new Date('2027-01-06T14:00:00+01:00') });
  await page.addInitScript((initial) => {
    globalThis.notifications = [];
    globalThis.Notification = class {
      static permission = initial;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        notifications.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);
  await openApp(page);
  if (premium) await page.evaluate(() => testTools.buyPremium());
}

export const pendingDays = async (page: Page) =>
  (await pending(page))
    .filter(({ id }) => id !== 'refill')
    .map(({ moment }) => moment.slice(0, 10))
    .sort();

/** Closes the app, and opens it at noon on another day. */
export async function reopenOn(page: Page, day: string, path = '/reminders') {
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date(`${day}T12:00:00+01:00`));
  await visit(page, path);
}
