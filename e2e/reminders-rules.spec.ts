import type { Page } from '@playwright/test';

import { button, cards, expect, field, openTab, test, text, visit } from './fixtures';
import { heading, pendingDays, reopenOn, rows, start } from './reminderFixtures';

const comingUp = (page: Page) => page.getByTestId('coming-up');
const choose = (page: Page, role, name: string) =>
  page.getByRole(role, { name, exact: true }).click();
const add = (page: Page, fields) => page.evaluate((each) => testTools.reminders.add(each), fields);

async function newReminder(page: Page, title: string) {
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill(title);
}

test.beforeEach(async ({ page }) => {
  await start(page, 'granted');
  await openTab(page, 'Reminders');
});

test('a plain title and a time are saved with no scrolling', async ({ page }) => {
  await newReminder(page, 'Buy 3 sun hats');
  await expect(field(page, 'Time')).toBeInViewport({ ratio: 1 });
  await expect(comingUp(page)).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/^Buy 3 sun hatsTomorrow, 9:00/]);
});

test('a sentence fills the form and leaves the title, unless that is undone', async ({ page }) => {
  await newReminder(page, '');
  await field(page, 'Title').pressSequentially('Glass every Monday and Thursday 6pm');
  await expect(text(page, /“Glass”: Weekly on Monday and Thursday/)).toBeVisible();
  await expect(comingUp(page)).toHaveText([/Jan 7.*6:00.PM/, /Jan 11/, /Jan 14/]);
  await button(page, 'Save').click();

  await newReminder(page, 'Lend out Friday the 13th');
  await expect(field(page, 'Date')).not.toHaveValue('2027-01-07');
  await button(page, 'Undo').click();
  await expect(field(page, 'Date')).toHaveValue('2027-01-07');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([
    /^Lend out Friday the 13thTomorrow/,
    /^GlassTomorrow, 6:00/,
  ]);
});

test('weekdays, a weekday of the month, its last day, a season and a count are chosen', async ({
  page,
}) => {
  await newReminder(page, 'Hedge');
  await choose(page, 'radio', 'Weekly');
  await choose(page, 'checkbox', 'Tuesday');
  await choose(page, 'checkbox', 'Friday');
  await expect(comingUp(page)).toHaveText([/Fri, Jan 8/, /Tue, Jan 12/, /Fri, Jan 15/]);
  await choose(page, 'radio', 'Monthly');
  await choose(page, 'radio', 'Last day');
  await expect(comingUp(page)).toHaveText([/Jan 31/, /Feb 28/, /Mar 31/]);
  await choose(page, 'radio', 'A weekday');
  await choose(page, 'radio', 'Last');
  await choose(page, 'radio', 'Sat');
  await choose(page, 'switch', 'Only in some months');
  for (const month of ['May', 'June', 'July']) await choose(page, 'checkbox', month);
  await field(page, 'Number of times (optional)').fill('4');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Monthly on the last Saturday, May to July, 4 times to go/]);
  expect(await pendingDays(page)).toEqual(['2027-05-29', '2027-06-26', '2027-07-31', '2028-05-27']);
});

test('a reminder has notes, comes again until done, and is done on an earlier day', async ({
  page,
}) => {
  await newReminder(page, 'Filter');
  await button(page, 'Notes and more').click();
  await field(page, 'Notes').fill('Part AX-200');
  await choose(page, 'switch', 'Remind me again until it is done');
  await button(page, 'Save').click();
  await field(page, 'Find a reminder').fill('ax-200');
  await expect(rows(page)).toHaveText([/Filter.*Part AX-200/]);
  expect(await pendingDays(page)).toHaveLength(8);

  await button(page, 'Options for Filter').click();
  await button(page, 'Done on an earlier day').click();
  await field(page, 'Day it was done').fill('2027-01-07');
  await button(page, 'Mark as done that day').click();
  await expect(text(page, 'Choose today or an earlier day.')).toBeVisible();
  await field(page, 'Day it was done').fill('2027-01-03');
  await button(page, 'Mark as done that day').click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveText([/Last done Jan 3, 2027/]);
});

test('an item offers the chores that suit it', async ({ page }) => {
  await page.evaluate(() => testTools.fill([{ name: 'Hall smoke detector' }]));
  await openTab(page, 'Items');
  await cards(page).click();
  await button(page, 'Add reminder').click();
  await button(page, 'Test the alarm monthly').click();
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/^Test the alarmSat, Feb 6, 2027.*Monthly$/]);
});

test('changing only the time leaves a chore overdue', async ({ page }) => {
  const ids = [
    await add(page, { repeat: 'weekly' }),
    await add(page, { repeat: 'monthly', every: '3', fromCompletion: true }),
  ];
  for (const id of ids) {
    await reopenOn(page, '2027-01-09', `/reminder/${id}/edit`);
    await field(page, 'Time').fill('18:00');
    await button(page, 'Save').click();
    await expect(text(page, 'Reminder saved.')).toBeVisible();
  }
  await visit(page, '/reminders');
  await expect(heading(page, 'Overdue')).toBeVisible();
  await expect(rows(page)).toHaveText([/Thu, Jan 7, 2027, 6:00/, /Thu, Jan 7, 2027, 6:00/]);
});

test('a series on the 31st stays there when its step is changed in February', async ({ page }) => {
  await add(page, { title: 'Meter', day: '2027-01-31', repeat: 'monthly' });
  await choose(page, 'checkbox', 'Done: Meter');
  await rows(page)
    .getByText(/Feb 28/)
    .click();
  await button(page, 'Edit').click();
  await field(page, 'Number of months between repeats').fill('2');
  await expect(comingUp(page)).toHaveText([/Feb 28/, /Apr 30/, /Jun 30/]);
  await button(page, 'Save').click();
  await expect(text(page, /Every 2 months on the 31st/)).toBeVisible();
});

test('counted from completion, the preview is what will happen and a past date is overdue', async ({
  page,
}) => {
  await newReminder(page, 'Descale');
  await choose(page, 'radio', 'Monthly');
  await field(page, 'Number of months between repeats').fill('3');
  await choose(page, 'switch', 'Count from when I complete it');
  await field(page, 'Date').fill('2027-01-31');
  await expect(comingUp(page)).toHaveText([/Jan 31/, /Apr 30/, /Jul 30/]);
  await field(page, 'Date').fill('2026-08-06');
  await expect(text(page, /Overdue since Fri, Nov 6, 2026/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(heading(page, 'Overdue')).toBeVisible();
  await expect(rows(page)).toHaveText([/Nov 6, 2026/]);
});
