import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { xlsxOf } from '@/testing/xlsx';

import { button, cards, expect, openApp, test, text, visit } from './fixtures';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function choose(page: Page, content: Uint8Array | string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  const file = { name: 'Household.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

test('a spreadsheet is previewed, corrected, imported and undone', async ({ page }) => {
  const file = Buffer.from(
    'Our home\r\nName;Qty;Spot;Bought;Price\r\nStühle;6;Küche;03/04/2022;84,50\r\nLamp;some;Hall;;\r\n',
    'latin1',
  );
  await openApp(page);
  await button(page, 'Import a spreadsheet').click();
  await choose(page, '%PDF-1.7');
  await expect(text(page, 'not a spreadsheet')).toBeVisible();
  await choose(page, file);
  await expect(text(page, 'Row 4: Qty “some” goes into the notes')).toBeVisible();
  const first = page.getByTestId('import-item').first();
  await expect(first).toHaveText('Stühle× 6 · Mar 4, 2022 · $84.50 each');
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await radio(page, 'Day first').click();
  await expect(first).toContainText('Apr 3, 2022');
  await button(page, 'Spot, A property').click();
  await radio(page, 'Location').click();
  await expect(first).toContainText('Küche · Apr 3, 2022');
  await expect(text(page, 'New locations')).toBeVisible();

  await button(page, 'Import 2 items').click();
  await button(page, 'Undo import').click();
  await expect(text(page, 'The import was undone.')).toBeVisible();
  await button(page, 'Import 2 items').click();
  await expect(text(page, 'Imported 2 items')).toBeVisible();
  await button(page, 'Show items').click();
  await expect(cards(page)).toHaveCount(2);

  await button(page, 'Settings').click();
  await button(page, 'Import a spreadsheet').click();
  await expect(text(page, 'You imported 2 items from “Household.csv”')).toBeVisible();
  await button(page, 'Undo import').click();
  await button(page, 'Take out').click();
  await expect(text(page, 'You imported 2 items')).toBeHidden();
  await visit(page);
  await expect(text(page, 'No items yet')).toBeVisible();
});

test('a free owner is told what fits of an .xlsx, and Premium makes room for all', async ({
  page,
}) => {
  await openApp(page, '/settings');
  await button(page, 'Import a spreadsheet').click();
  const rows = Array.from({ length: 120 }, (_, n) => [
    `Book ${n}`,
    n ? null : new Date('2024-03-01'),
  ]);
  await choose(page, xlsxOf({ Books: [['Title', 'Sold on'], ...rows] }));
  await expect(text(page, 'room for 100 of these 120')).toBeVisible();
  await expect(text(page, '1 item would arrive as no longer yours')).toBeVisible();
  await expect(button(page, 'Import the first 100')).toBeVisible();
  await button(page, 'See Premium').click();
  await button(page, 'Buy Premium').click();
  await expect(button(page, 'Buy Premium')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Import 120 items').click();
  await expect(text(page, 'Imported 120 items')).toBeVisible();
});

test('an export with a row added brings in just that row', async ({ page }) => {
  await openApp(page, '/export');
  await page.evaluate(() => testTools.fill([{ name: '=1+1' }, { name: '-5 °C sleeping bag' }]));
  await radio(page, 'Spreadsheet (CSV)').click();
  await expect(page.getByTestId('export-totals')).toHaveText('2 items');
  const download = page.waitForEvent('download');
  await button(page, 'Create CSV').click();
  expect((await download).suggestedFilename()).toMatch(/^Inventory [\d-]+\.csv$/);
  const file = readFileSync(await (await download).path(), 'utf8');
  expect(file).toContain("\n'=1+1,");

  await visit(page, '/import');
  await choose(page, `${file}Rug\r\n`);
  await expect(text(page, '2 rows are already in your inventory')).toBeVisible();
  await button(page, 'Import 1 item').click();
  await button(page, 'Show items').click();
  await expect(cards(page)).toHaveCount(3);
});
