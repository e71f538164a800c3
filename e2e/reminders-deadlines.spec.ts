import type { Page } from '@playwright/test';

import { encodeQuery } from '@/core/query/codec';
import { DISCOVER_QUERIES } from '@/repositories/discover';

import { button, cards, expect, field, openTab, test, text, visit } from './fixtures';
import { heading, pending, pendingDays, reopenOn, rows, start } from './reminderFixtures';

const fill = (page: Page, seeds) => page.evaluate((all) => testTools.fill(all), seeds);
const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: `Done: ${name}` }).click();

async function editDates(page: Page, values: Record<string, string>) {
  await button(page, 'Edit').click();
  await button(page, 'More details').click();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test.beforeEach(({ page }) => start(page, 'granted'));

test('a contract renews by itself, until it is cancelled', async ({ page }) => {
  await fill(page, [{ name: 'Gym' }]);
  await cards(page).click();
  await editDates(page, {
    'Contract end': '2027-12-31',
    'Renews every (months)': '12',
    'Notice period': '3',
  });
  await button(page, 'Save').click();
  await expect(text(page, 'Every 12 months')).toBeVisible();
  await expect(rows(page)).toHaveText([
    /Last day to cancel Thu, Sep 30, 2027Renews after Dec 31, 2027.*Alerts Aug 31 and Sep 29/,
  ]);
  await tick(page, 'Contract');
  await expect(rows(page)).toHaveText([/Sep 30, 2028/]);
  expect(await pendingDays(page)).toEqual(['2028-08-31', '2028-09-29']);
  expect(await pending(page)).toContainEqual(
    expect.objectContaining({ id: 'refill', moment: '2029-08-31T09:00' }),
  );

  await reopenOn(page, '2029-01-10');
  await rows(page)
    .getByText(/Sep 30, 2029/)
    .click();
  await button(page, 'Cancelled').click();
  await button(page, 'After Sep 30, 2028').click();
  await expect(rows(page)).toHaveText([/Contract ends Mon, Dec 31, 2029/]);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/Last day to cancel/]);
});

test('a cancellation that is entered late ends the term for which it was made', async ({
  page,
}) => {
  const [itemId] = await fill(page, [
    { name: 'Gym', contractEnd: '2027-03-31', renewalMonths: 12 },
  ]);
  await page.evaluate(
    (id) => testTools.reminders.add({ title: 'Hand in the key', itemId: id, leadKind: 'contract' }),
    itemId,
  );
  await reopenOn(page, '2027-04-02');
  await rows(page)
    .getByText(/Last day to cancel Fri, Mar 31, 2028/)
    .click();
  await button(page, 'Cancelled').click();
  await button(page, 'By Mar 31, 2027').click();
  await expect(text(page, /ended Mar 31, 2027.*“Hand in the key” moved to Feb 28/)).toBeVisible();
  expect(await pendingDays(page)).toEqual([]);
});

test('a return date takes one tap, and Settings sets its lead times', async ({ page }) => {
  await fill(page, [{ name: 'Boots', purchaseDate: '2027-01-04' }]);
  await cards(page).click();
  await editDates(page, {});
  await button(page, '14 days from purchase').click();
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Return by Mon, Jan 18, 2027.*Alerts Jan 15 and Jan 17/]);

  await visit(page, '/settings');
  await button(page, 'Return alerts').click();
  for (const name of ['3 days', '7 days']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(text(page, '7 days and 1 day before')).toBeVisible();
  expect(await pendingDays(page)).toEqual(['2027-01-11', '2027-01-17']);
});

test('Discover counts what has expired and drops what is done, which the filter keeps', async ({
  page,
}) => {
  await fill(page, [
    { name: 'Yeast', expiryDate: '2027-01-05' },
    { name: 'Milk', expiryDate: '2027-01-06' },
    { name: 'Drill', warrantyEnd: '2027-01-20' },
  ]);
  await expect(cards(page).filter({ hasText: 'Expired' })).toHaveText([/Yeast/]);
  await openTab(page, 'Reminders');
  await tick(page, 'Drill');
  await openTab(page, 'Discover');
  await expect(button(page, 'Milk, Today')).toBeVisible();
  await expect(button(page, 'Drill, In 14 days')).toHaveCount(0);
  await button(page, 'Show all in Reminders').click();
  await expect(rows(page)).toHaveText([/Milk/]);
  await visit(page, `/?q=${encodeURIComponent(encodeQuery(DISCOVER_QUERIES.due))}`);
  await expect(cards(page)).toHaveText([/Milk/, /Drill/]);
  await openTab(page, 'Discover');
  await button(page, '1 item has expired').click();
  await expect(cards(page)).toHaveText([/Yeast/]);
});

test('the tab groups by month, finds by a row’s words, and a row opens its reminder', async ({
  page,
}) => {
  await fill(page, [
    { name: 'Drill', warrantyEnd: '2027-01-26' },
    { name: 'Flour', expiryDate: '2027-03-02' },
  ]);
  await page.evaluate(() => testTools.reminders.add({ title: 'Bins', repeat: 'weekly' }));
  await openTab(page, 'Reminders');
  await expect(page.getByRole('heading', { name: /2027/ })).toHaveText([
    'January 2027',
    'March 2027',
  ]);
  for (const [words, found] of [
    ['weekly', /Bins/],
    ['expires mar', /Flour/],
    ['Warranty', /Tue, Jan 26, 2027, in 20 daysAlert Jan 25$/],
  ] as const) {
    await field(page, 'Find a reminder').fill(words);
    await expect(rows(page)).toHaveText([found]);
  }
  await rows(page).getByText('Drill').click();
  await expect(page).toHaveURL(/\/reminder\//);
  await button(page, 'Drill').click();
  await expect(page).toHaveURL(/\/item\//);
  await page.evaluate(() => testTools.lapsePremium());
  await expect(rows(page)).toHaveText([/in 20 daysAlerts need Premium$/]);
});

test('a loan whose first alert is shared does not give its second as the next', async ({
  page,
}) => {
  await fill(page, [
    { name: 'Boots', returnBy: '2027-01-12' },
    { name: 'Ladder', lentTo: 'A neighbour', dueBack: '2027-01-14' },
  ]);
  expect(await pendingDays(page)).toEqual(['2027-01-09', '2027-01-11', '2027-01-13']);
  await openTab(page, 'Reminders');
  await button(page, 'Options for Ladder').click();
  await expect(page.getByRole('dialog')).toContainText('Alerts Jan 11 and Jan 13');
  // A pass queues behind the sheet's reads.
  await pendingDays(page);
  await expect(page.getByRole('dialog')).not.toContainText('is set for');
});

test('a snooze beyond a deadline says that it ends first', async ({ page }) => {
  await fill(page, [{ name: 'Drill', warrantyEnd: '2027-01-09' }]);
  await openTab(page, 'Reminders');
  await button(page, 'Options for Drill').click();
  await button(page, 'A week').click();
  await expect(page.getByRole('alert')).toContainText('but the warranty ends first');
  await expect(rows(page)).toHaveText([/Snoozed until Wed, Jan 13.*ends first/]);
});

test('a save says when it reopens a reminder or moves it into the past', async ({ page }) => {
  const [itemId] = await fill(page, [{ name: 'Router', contractEnd: '2027-09-30' }]);
  await page.evaluate(
    (id) => testTools.reminders.add({ title: 'Compare', itemId: id, leadKind: 'contract' }),
    itemId,
  );
  await cards(page).click();
  await tick(page, 'Compare');
  await editDates(page, { 'Contract end': '2027-10-15' });
  await button(page, 'Save').click();
  await expect(text(page, /“Compare” was done, and is open again for Sep 15/)).toBeVisible();
  await editDates(page, { 'Contract end': '2027-01-20' });
  await button(page, 'Save').click();
  await expect(text(page, /“Compare” moved to Dec 20, 2026.*overdue/)).toBeVisible();
});

test('a deadline entered while the clock was a year ahead opens once it is right', async ({
  page,
}) => {
  await reopenOn(page, '2028-01-06');
  await fill(page, [{ name: 'Drill', warrantyEnd: '2027-06-30' }]);
  await expect(button(page, 'Done')).toBeVisible();
  await reopenOn(page, '2027-01-07');
  await expect(heading(page, 'Later')).toBeVisible();
  await expect(rows(page)).toHaveText([/Warranty ends Wed, Jun 30, 2027/]);
});
