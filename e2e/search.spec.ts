import type { Page } from '@playwright/test';

import { button, cards, expect, field, openApp, openTab, test, text, visit } from './fixtures';
import { shows } from './listSteps';

const HOUSEHOLD = [
  { name: 'Cordless drill', brand: 'Makita', location: 'House › Garage', category: 'Tools' },
  { name: 'Hand drill', location: 'Cabin' },
  { name: 'Café grinder' },
  { name: 'Compressor', values: { 'Serial number': 'K774-2291' } },
  { name: '電気ケトル' },
];
const BOXES = Array.from({ length: 75 }, (_, index) => ({
  name: `Box ${index + 1}`,
  currentValueMinor: 200,
}));

async function start(page: Page, seeds = [...HOUSEHOLD, ...BOXES]) {
  await openApp(page);
  await page.evaluate((all) => testTools.fill(all), seeds);
  await expect(cards(page).first()).toBeVisible();
  return field(page, 'Search');
}
const matches = (page: Page) => page.getByTestId('match').filter({ visible: true });

async function scrollTo(page: Page, name: string) {
  const card = cards(page).filter({ has: page.getByText(name, { exact: true }) });
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 15_000, intervals: [50] });
  return card;
}

test('results follow each key without a blank, and show why they match', async ({ page }) => {
  const search = await start(page);
  const blanks = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    new MutationObserver(() => {
      if (!document.querySelector('[data-testid=item-card]')) seen.count += 1;
    }).observe(document.body, { childList: true, subtree: true });
    return seen;
  });
  await search.pressSequentially('garage dri');
  await expect(cards(page)).toHaveText([/Cordless drill/]);
  await expect(matches(page)).toHaveText(['dri', 'Garage']);

  await search.fill('cafe');
  await expect(matches(page)).toHaveText(['Café']);
  await search.fill('2291');
  await expect(cards(page)).toHaveText([/Serial number: K774-2291/]);
  await expect(matches(page)).toHaveText(['2291']);
  expect(await blanks.evaluate(({ count }) => count)).toBe(0);
});

test('a match at the end of a long name is not cut off', async ({ page }) => {
  const name =
    'Cordless brushless hammer drill with two batteries, a charger and a case, turquoise';
  const search = await start(page, [{ name }]);
  await search.fill('turquoise');
  await expect(matches(page)).toBeInViewport();
});

test('an input method finds items while it composes', async ({ page }) => {
  const search = await start(page);
  await search.focus();
  const keyboard = await page.context().newCDPSession(page);
  for (const composed of ['け', 'けと']) {
    const end = composed.length;
    await keyboard.send('Input.imeSetComposition', {
      text: composed,
      selectionStart: end,
      selectionEnd: end,
    });
    await expect(matches(page)).toHaveText(['ケト'.slice(0, end)]);
  }
  await keyboard.send('Input.insertText', { text: 'ケトル' });
  await expect(search).toHaveValue('ケトル');
  await expect(cards(page)).toHaveText([/電気ケトル/]);
});

test('guesses are announced, and what is not owned can be added', async ({ page }) => {
  const search = await start(page);
  await search.fill('cordless drlil');
  await expect(text(page, 'Showing results for “cordless drill”')).toBeVisible();
  await button(page, 'Use this spelling').click();
  await expect(search).toHaveValue('cordless drill');
  await expect(page.getByTestId('list-totals')).toContainText('1 item');

  await search.fill('makita grinder');
  await expect(text(page, 'Close matches')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await expect(page.getByTestId('list-totals')).toHaveCount(0);

  await search.fill(`"%_ 🎸 ${'x '.repeat(5000)}`);
  await expect(cards(page)).toHaveCount(0);
  await search.fill('Trampoline');
  await button(page, /Add .*Trampoline/).click();
  await expect(page.getByRole('textbox', { name: /^Name/ })).toHaveValue('Trampoline');
});

test('another name is a match, and related items are listed but never counted', async ({
  page,
}) => {
  const names = ['Couch', 'Sofa', 'Loveseat', 'Dining table', 'Kettle'];
  const search = await start(
    page,
    names.map((name) => ({ name })),
  );
  const totals = page.getByTestId('list-totals');
  await search.fill('sofa');
  await shows(page, 'Sofa', 'Couch.*Another name for sofa', 'Loveseat.*A kind of sofa');
  await expect(matches(page)).toHaveText(['Sofa', 'Couch']);
  await expect(page.getByRole('heading', { name: 'Related' })).toBeVisible();
  await expect(totals).toContainText('2 items');

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await expect(text(page, '2 selected')).toBeVisible();
  await expect(cards(page).last()).not.toBeChecked();
  await cards(page).last().click();
  await expect(text(page, '3 selected')).toBeVisible();
  await button(page, 'Stop selecting').click();

  await search.fill('furniture');
  await expect(text(page, 'Nothing matches “furniture”')).toBeVisible();
  await expect(cards(page)).toHaveCount(4);
  await expect(totals).toHaveCount(0);
  await expect(button(page, /Add .*furniture/)).toBeVisible();
});

test('the item picker offers related items under their heading', async ({ page }) => {
  await start(page, [{ name: 'Dishwasher' }, { name: 'Tent' }]);
  await page.evaluate(() => testTools.buyPremium());
  await openTab(page, 'Reminders');
  await button(page, 'New reminder').click();
  await button(page, /^Item: /).click();
  await field(page, 'Find an item').fill('appliance');
  const picker = page.getByRole('dialog').last();
  await expect(picker.getByRole('heading', { name: 'Related' })).toBeVisible();
  await picker.getByTestId('item-card').click();
  await expect(button(page, 'Item: Dishwasher')).toBeVisible();
});

test('every item of a kind is reached', async ({ page }) => {
  const search = await start(page, BOXES);
  await search.fill('container');
  await expect(cards(page).first()).toContainText('A kind of container');
  await scrollTo(page, 'Box 1');
});

test('matches that a filter hides are announced, and shown in one tap', async ({ page }) => {
  await start(page, [
    { name: 'Cordless drill', currentValueMinor: 12_000 },
    { name: 'Drill bits', currentValueMinor: 1500 },
  ]);
  const conditions = [{ subject: 'value', op: 'range', min: null, max: '50' }];
  const query = { version: 1, text: 'drill', conditions, sort: null };
  await visit(page, `/?q=${encodeURIComponent(JSON.stringify(query))}`);
  await shows(page, 'Drill bits');
  await expect(text(page, '1 match outside the filters')).toBeVisible();
  await button(page, 'Show the matches outside the filters').click();
  await shows(page, 'Cordless drill', 'Drill bits');
  await expect(field(page, 'Search')).toHaveValue('drill');
  await expect(text(page, 'outside the filters')).toHaveCount(0);
});

test('the editor offers a category for a name, and sets it only on a tap', async ({ page }) => {
  await start(page, HOUSEHOLD);
  await visit(page, '/item/new');
  const name = page.getByRole('textbox', { name: /^Name/ });
  await name.fill('Claw hammer');
  await expect(button(page, 'File under Tools')).toBeVisible();
  await name.fill('Grey couch');
  await button(page, 'File under Furniture').click();
  await expect(button(page, /^File under/)).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(name).toHaveCount(0);
  await visit(page, '/');
  await expect(cards(page).first()).toHaveText(/Grey couch.*Furniture/);
});

test('every match is counted and reached, and the list waits as it was left', async ({ page }) => {
  const search = await start(page);
  await search.fill('box');
  const totals = page.getByTestId('list-totals');
  await expect(totals).toHaveText(/75 items.*\$150/);
  await expect(totals).toHaveAttribute('aria-live', 'polite');

  await (await scrollTo(page, 'Box 1')).click();
  await button(page, /^Edit/).click();
  await page.getByRole('textbox', { name: /^Name/ }).fill('Box first');
  await button(page, /^Save/).click();
  await expect(button(page, /^Edit/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(search).toHaveValue('box');
  await expect(cards(page).filter({ hasText: 'Box first' })).toBeInViewport();
});

test('recent searches can be repeated and removed', async ({ page }) => {
  const search = await start(page);
  for (const typed of ['drill', 'grinder', 'Drill']) {
    await search.fill(typed);
    await search.press('Enter');
  }
  await search.fill('');
  const recent = page.getByRole('group', { name: 'Recent searches' });
  await expect(recent).toHaveText('Drillgrinder');
  await button(page, 'Remove Drill').click();
  await expect(recent).toHaveText('grinder');
  await button(page, 'grinder').click();
  await expect(cards(page)).toHaveText([/Café grinder/]);
});

test('an index of other rules is rebuilt at launch, with progress', async ({ page }) => {
  await start(page);
  await page.evaluate(() => testTools.search.outdateIndex());
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('[aria-label="Reading your items"]')) sessionStorage.shown = 'yes';
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.waitForFunction(() => sessionStorage.shown);
  await field(page, 'Search').fill('makita');
  await expect(cards(page)).toHaveText([/Cordless drill/]);
});
