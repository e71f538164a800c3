import { DAY } from '@/core/reminders/localTime';

import { button, cards, expect, field, openTab, test, text, visit } from './fixtures';
import { heading, pending, rows, shown, start } from './reminderFixtures';

test('acceptance 8: "New reminder" is locked until Premium, and then a notification arrives', async ({
  page,
}) => {
  await start(page, 'default', { premium: false });
  await page.evaluate(() => testTools.fill([{ name: 'Drill', warrantyEnd: '2027-06-30' }]));
  await openTab(page, 'Reminders');
  await expect(rows(page)).toHaveText([
    /Drill.*Warranty ends Wed, Jun 30, 2027Alerts need Premium/,
  ]);
  expect(await pending(page)).toEqual([]);
  await button(page, /^New reminder, locked/).click();
  await button(page, 'Buy Premium').click();
  await expect(text(page, 'Welcome to Premium')).toBeVisible();

  await visit(page, '/reminders');
  await expect(rows(page)).toHaveText([/Alerts May 31 and Jun 29/]);
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill('Call the insurer');
  await field(page, 'Date').fill('2027-01-06');
  await field(page, 'Time').fill('13:58');
  await button(page, 'Save').click();
  await expect(text(page, /This is in the past/)).toBeVisible();
  await field(page, 'Time').fill('14:02');
  await button(page, 'Save').click();
  await expect(text(page, 'Get this as a notification?')).toBeVisible();
  await button(page, 'Allow notifications').click();
  await button(page, /set through Jun 29, 2027/).click();
  await expect(text(page, /only while the app is open/)).toBeVisible();
  expect(await shown(page)).toEqual([]);

  await page.clock.fastForward('02:00');
  await expect
    .poll(() => shown(page))
    .toEqual([expect.stringMatching(/^Call the insurer \| Jan 6, 2027, 2:02/)]);
  await expect(heading(page, 'Overdue')).toBeVisible();
  await expect(page.getByRole('tab', { name: /Reminders.*1/ })).toBeVisible();
  await page.evaluate(() => notifications[0].onclick());
  await expect(page.getByRole('heading', { name: 'Call the insurer' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveText([/Drill/]);
  await page.clock.fastForward('30:00');
  expect(await shown(page)).toHaveLength(1);
});

test('denied, the reminders stay listed under a banner; lapsed, they can still be finished', async ({
  page,
}) => {
  await start(page, 'denied');
  await page.evaluate(() => testTools.reminders.add({ title: 'Water the fern' }));
  await openTab(page, 'Reminders');
  await expect(text(page, /Notifications are turned off/)).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(text(page, /site settings/)).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
  expect(await pending(page)).toEqual([]);

  await page.evaluate(() => (Notification.permission = 'granted'));
  expect(await pending(page)).toHaveLength(1);
  await expect(button(page, 'Send a test notification')).toHaveCount(0);
  await button(page, /^Notifications are set/).click();
  await button(page, 'Send a test notification').click();
  await expect.poll(() => shown(page)).toEqual([expect.stringMatching(/^Test notification/)]);

  await page.evaluate(() => testTools.lapsePremium());
  await expect(text(page, /Notifications have stopped/)).toBeVisible();
  expect(await pending(page)).toEqual([]);
  await page.getByRole('checkbox', { name: 'Done: Water the fern' }).click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await page.evaluate(() => testTools.buyPremium());
  await expect(text(page, /set through Jan 7, 2027/)).toBeVisible();
});

test('a repeat is previewed, snoozed, completed, found and deleted', async ({ page }) => {
  await start(page, 'granted');
  await page.evaluate(() =>
    testTools.fill([{ name: 'Café machine' }, { name: 'Milk', expiryDate: '2027-01-09' }]),
  );
  await openTab(page, 'Reminders');
  await button(page, 'New reminder').click();
  await field(page, 'Title').fill('Descale');
  await button(page, /^Item: /).click();
  await field(page, 'Find an item').fill('cafe');
  await page.getByRole('dialog').last().getByText('Café machine').click();
  await field(page, 'Date').fill('2027-01-31');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByTestId('coming-up')).toHaveText([/Jan 31/, /Feb 28/, /Mar 31/]);
  await button(page, 'Save').click();

  await field(page, 'Find a reminder').fill('cafe');
  await expect(rows(page)).toHaveText([/Descale.*Jan 31.*Monthly.*Café machine/]);
  await button(page, 'Options for Descale').click();
  await button(page, 'A day later').click();
  await expect(rows(page)).toHaveText([/Snoozed until Mon, Feb 1/]);
  await page.getByRole('checkbox', { name: 'Done: Descale' }).dblclick({ delay: 60 });
  await expect(rows(page)).toHaveText([/Feb 28.*Last done Jan 6/]);
  await button(page, 'Options for Descale').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Delete “Descale”?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(text(page, 'No reminder matches')).toBeVisible();
});

test('a reminder added on an item follows that item’s contract', async ({ page }) => {
  await start(page, 'granted');
  await page.evaluate(() => testTools.fill([{ name: 'Router', contractEnd: '2027-09-30' }]));
  await cards(page).click();
  await button(page, 'Add reminder').click();
  await field(page, 'Title').fill('Give notice');
  await page.getByRole('radio', { name: 'Before the contract ends' }).click();
  await field(page, 'How long before').fill('3');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Give notice.*Jun 30, 2027.*3 months before/, /Contract/]);
  await button(page, 'Edit').click();
  await button(page, 'More details').click();
  await field(page, 'Contract end').fill('2027-12-15');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Give notice.*Sep 15, 2027/, /Dec 15, 2027/]);
});

test('an alert that fell due while the page was closed is overdue until it is dismissed', async ({
  page,
}) => {
  await start(page, 'granted');
  await page.evaluate(() => testTools.fill([{ name: 'Drill', warrantyEnd: '2027-02-08' }]));
  expect(await pending(page)).toHaveLength(2);
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date('2027-01-11T08:00:00+01:00'));
  await visit(page, '/reminders');
  await expect(heading(page, 'Overdue')).toBeVisible();
  await expect(rows(page)).toHaveText([/Feb 8, 2027, in 28 days.*missed the alert of Jan 9/]);
  await expect(page.getByRole('tab', { name: /Reminders.*1/ })).toBeVisible();
  await button(page, 'Got it: Drill').click();
  await expect(heading(page, 'Later')).toBeVisible();

  await page.clock.fastForward(27 * DAY);
  await page.clock.fastForward('02:00:00');
  await expect.poll(() => shown(page)).toEqual(['Drill | Warranty ends Feb 8, 2027']);
  await expect(heading(page, 'Next 7 days')).toBeVisible();
  await expect(rows(page)).toHaveText([/Warranty ends tomorrow/]);
  await page.evaluate(() => notifications[0].onclick());
  await expect(page).toHaveURL(/\/item\//);
});

test('a reminder is edited, skipped and snoozed to a chosen time', async ({ page }) => {
  await start(page, 'granted');
  await page.evaluate(() => testTools.reminders.add({ title: 'Bins', repeat: 'weekly' }));
  await openTab(page, 'Reminders');
  await expect(rows(page)).toHaveText([/Tomorrow, 9:00.*Weekly/]);
  await rows(page).getByText('Bins').click();
  await button(page, 'Edit').click();
  await field(page, 'Number of weeks between repeats').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByTestId('coming-up')).toHaveCount(0);
  await field(page, 'Number of weeks between repeats').fill('2');
  await button(page, 'Save').click();
  await button(page, 'Skip this one').click();
  await expect(rows(page)).toHaveText([/Jan 21.*Every 2 weeks/]);

  await button(page, 'Options for Bins').click();
  await button(page, 'Choose a time').click();
  await field(page, 'Date').fill('2027-01-20');
  await button(page, 'Snooze until then').click();
  await expect(text(page, /A snooze ends after the reminder is due/)).toBeVisible();
  await field(page, 'Date').fill('2027-01-23');
  await button(page, 'Snooze until then').click();
  await expect(rows(page)).toHaveText([/Snoozed until Sat, Jan 23/]);
  const [first, second] = await pending(page).then((all) => all.map(({ moment }) => moment).sort());
  expect([first, second]).toEqual(['2027-01-23T09:00', '2027-02-04T09:00']);
});

test('deadlines follow the alert time, fold away when done, and say when they stop', async ({
  page,
}) => {
  await start(page, 'granted');
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Drill', warrantyEnd: '2027-06-30' },
      { name: 'Milk', expiryDate: '2020-01-01' },
    ]),
  );
  await openTab(page, 'Reminders');
  await button(page, 'Settings').click();
  await field(page, 'Time of deadline alerts').fill('07:15');
  await expect
    .poll(async () => (await pending(page)).map(({ moment }) => moment))
    .toEqual(['2027-05-31T07:15', '2027-06-29T07:15']);
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/Drill/]);
  await button(page, 'Done').click();
  await expect(rows(page)).toHaveText([/Drill/, /Milk.*Expired Wed, Jan 1, 2020/]);
  await page.getByRole('radio', { name: 'Warranty' }).click();
  await expect(rows(page)).toHaveText([/Drill/]);
  await page.evaluate(() => testTools.lapsePremium());
  await expect(text(page, /Notifications have stopped/)).toBeVisible();
});

test('a tick stays with its reminder when a row arrives above it', async ({ page }) => {
  await start(page, 'granted');
  const add = (title, day) => page.evaluate((it) => testTools.reminders.add(it), { title, day });
  await add('Descale', '2090-01-15');
  await openTab(page, 'Reminders');
  const tick = page.getByRole('checkbox', { name: 'Done: Descale' });
  await tick.focus();
  await add('Oil', '2090-01-14');
  await expect(rows(page)).toHaveText([/Oil/, /Descale/]);
  await expect(tick).toBeFocused();
});
