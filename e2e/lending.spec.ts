import { button, cards, expect, field, openTab, test, text } from './fixtures';
import { choose, shows, unfold } from './listSteps';
import { rows, start } from './reminderFixtures';

test.beforeEach(async ({ page }) => {
  await start(page, 'granted', { premium: false });
  await page.evaluate(() =>
    testTools.fill([{ name: 'Saw' }, { name: 'Drill', location: 'Garage' }]),
  );
  await cards(page).filter({ hasText: 'Drill' }).click();
  await button(page, 'More').click();
  await button(page, 'Lend to…').click();
  await field(page, 'Lent to').fill('Anna');
  await button(page, 'In 2 weeks').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Lent to Anna Due back Jan 20, 2027')).toBeVisible();
});

test('what is out is found by name, question, filter and view, until it is back', async ({
  page,
}) => {
  await button(page, 'Back').click();
  await shows(page, 'Drill.*Garage.*Lent to Anna', '^Saw$');
  for (const typed of ['anna', 'what did I lend to Anna?']) {
    await field(page, 'Search').fill(typed);
    await shows(page, 'Lent to Anna');
    await field(page, 'Search').fill('');
    await expect(cards(page)).toHaveCount(2);
  }
  await button(page, 'Filters').click();
  await unfold(page, 'Lent to');
  await choose(page, 'No one');
  await button(page, 'Show 1 item').click();
  await shows(page, 'Saw');

  await button(page, 'Views').click();
  await button(page, 'Add Lent out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Lent out/ })
    .click();
  await shows(page, 'Drill');
  await cards(page).click();
  await button(page, 'Returned').click();
  await button(page, 'Undo').click();
  await button(page, 'Returned').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Lent out 0')).toBeVisible();
});

test('the due day is a deadline, and its reminder can end the loan', async ({ page }) => {
  await button(page, /^Lent to Anna/).click();
  await field(page, 'Due back').fill('2027-01-15');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await button(page, 'Filters').click();
  await unfold(page, 'Deadline');
  await choose(page, 'Loan');
  await choose(page, '14 days');
  await button(page, 'Show 1 item').click();
  await openTab(page, 'Discover');
  await expect(text(page, /Due back/)).toBeVisible();
  await openTab(page, 'Reminders');
  await expect(rows(page)).toHaveText([/Drill.*Due back Fri, Jan 15, 2027.*Alerts need Premium/]);
  await button(page, 'Options for Drill').click();
  await button(page, 'Returned').click();
  await expect(text(page, '“Drill” is back')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});
