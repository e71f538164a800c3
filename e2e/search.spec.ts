import type { Page } from '@playwright/test';

import { button, cards, expect, field, openApp, test, text } from './fixtures';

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

test('every match is counted and reached, and the list waits as it was left', async ({ page }) => {
  const search = await start(page);
  await search.fill('box');
  const totals = page.getByTestId('list-totals');
  await expect(totals).toHaveText(/75 items.*\$150/);
  await expect(totals).toHaveAttribute('aria-live', 'polite');

  const last = cards(page).filter({ has: page.getByText('Box 1', { exact: true }) });
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 15_000, intervals: [50] });
  await last.click();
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
