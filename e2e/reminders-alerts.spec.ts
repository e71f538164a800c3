import type { Page } from '@playwright/test';

import { DAY, HOUR } from '@/core/reminders/localTime';

import { button, cards, expect, field, openTab, test, text } from './fixtures';
import { heading, pending, pendingDays, reopenOn, rows, shown, start } from './reminderFixtures';

/** Lets time pass with the page open, between two passes. */
async function wait(page: Page, span: number) {
  await pending(page);
  await page.clock.fastForward(span);
  await pending(page);
}

test.beforeEach(({ page }) => start(page, 'granted'));

test('a daily chore takes one place for good, and each day’s notification opens it', async ({
  page,
}) => {
  await page.evaluate(() => testTools.reminders.add({ title: 'Pills', repeat: 'daily' }));
  await openTab(page, 'Reminders');
  await expect(button(page, /set, with no end date/)).toBeVisible();
  expect(await pending(page)).toMatchObject([{ repeats: 'daily' }]);

  await wait(page, DAY);
  await wait(page, DAY);
  expect(await shown(page)).toEqual(Array(2).fill(expect.stringMatching(/^Pills \| 9:00\sAM$/)));
  await page.evaluate(() => notifications[1].onclick());
  await expect(heading(page, 'Pills')).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveText([/Tomorrow, 9:00/]);
  expect(await pending(page)).toMatchObject([{ repeats: 'daily', moment: '2027-01-09T09:00' }]);
});

test('a daily chore that is snoozed for a week is quiet until then', async ({ page }) => {
  await page.evaluate(() => testTools.reminders.add({ title: 'Pills', repeat: 'daily' }));
  await openTab(page, 'Reminders');
  await button(page, 'Options for Pills').click();
  await button(page, 'A week later').click();
  await expect(rows(page)).toHaveText([/Snoozed until .*Jan 14/]);

  await wait(page, 7 * DAY);
  await expect(rows(page)).toHaveText([/Snoozed until tomorrow/]);
  await expect(heading(page, 'Next 7 days')).toBeVisible();
  expect(await shown(page)).toEqual([]);
  await wait(page, DAY);
  expect(await shown(page)).toHaveLength(1);
  await expect(heading(page, 'Overdue')).toBeVisible();
});

test('a reminder comes again each day until it is done', async ({ page }) => {
  await page.evaluate(() =>
    testTools.reminders.add({ title: 'Filter', notes: 'Part AX-200', untilDone: true }),
  );
  await openTab(page, 'Reminders');
  await wait(page, DAY);
  await wait(page, DAY);
  await page.getByRole('checkbox', { name: 'Done: Filter' }).click();
  await expect(rows(page)).toHaveCount(0);
  await wait(page, DAY);
  expect(await shown(page)).toEqual([
    expect.stringMatching(/^Filter \| .*Jan 7, 2027.*\nPart AX-200$/),
    expect.stringMatching(/^Filter \| Still to do since .*Jan 7, 2027/),
  ]);
});

test('the status says how far a full home reaches, and that it cannot remind again', async ({
  page,
}) => {
  await page.evaluate(async () => {
    await testTools.reminders.add({ title: 'Water', repeat: 'daily', times: '300' });
    await testTools.reminders.add({ title: 'Filter', untilDone: true });
  });
  await openTab(page, 'Reminders');
  await button(page, /From Jan 8, 2027, only first alerts/).click();
  await expect(text(page, /set through Sep 10, 2027.*reminding you again/)).toBeVisible();
});

test('an alert that was seen stays seen when the alert time moves later', async ({ page }) => {
  await page.evaluate(() => testTools.fill([{ name: 'Drill', warrantyEnd: '2027-02-06' }]));
  await openTab(page, 'Reminders');
  await wait(page, 20 * HOUR);
  await page.evaluate(() => notifications[0].onclick());
  await expect(page).toHaveURL(/\/item\//);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await field(page, 'Time of deadline alerts').fill('18:00');
  await expect.poll(() => pending(page)).toMatchObject([{ moment: '2027-02-05T18:00' }]);

  await reopenOn(page, '2027-01-08');
  await expect(rows(page)).toHaveText([/Drill/]);
  await expect(rows(page)).not.toContainText('missed the alert');
  await expect(heading(page, 'Overdue')).toHaveCount(0);
});

test.describe(() => {
  // Chromium takes a zone from only one party at a time.
  test.use({ timezoneId: '' });

  test('an alert that was seen stays seen after a flight west', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    const flyTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Europe/Berlin');
    await page.evaluate(() => testTools.fill([{ name: 'Drill', warrantyEnd: '2027-02-06' }]));
    await wait(page, 20 * HOUR);
    await page.evaluate(() => notifications[0].onclick());
    await expect(page).toHaveURL(/\/item\//);

    await flyTo('America/New_York');
    expect(await pending(page)).toMatchObject([{ at: Date.parse('2027-02-05T09:00-05:00') }]);
    await reopenOn(page, '2027-01-08');
    await expect(rows(page)).toHaveText([/Drill/]);
    await expect(rows(page)).not.toContainText('missed the alert');
  });
});

test('what is no longer owned is quiet, and notifies again once it is', async ({ page }) => {
  const [itemId] = await page.evaluate(() =>
    testTools.fill([{ name: 'Bike', contractEnd: '2027-01-31', renewalMonths: 12 }]),
  );
  await page.evaluate(
    (id) => testTools.reminders.add({ title: 'Oil', itemId: id, repeat: 'daily' }),
    itemId,
  );
  await cards(page).click();
  await button(page, 'More').click();
  await button(page, /^No longer mine/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Still mine')).toBeVisible();
  expect(await pending(page)).toEqual([]);

  await reopenOn(page, '2027-02-10', `/item/${itemId}`);
  await button(page, 'Still mine').click();
  await expect(rows(page)).toHaveText([/Oil/, /Last day to cancel Mon, Jan 31, 2028/]);
  expect((await pendingDays(page)).slice(0, 2)).toEqual(['2027-02-11', '2028-01-01']);
});
