import type { Page } from '@playwright/test';

import { button, cards, expect, field, openApp, openTab, test, text, visit } from './fixtures';
import { saveView } from './listSteps';
import { printPdf } from './printPdf';

const ODD_NAME = `<img src=x> & "5'"`;
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('acceptance 9: a claim for three selected items lists them with their total', async ({
  page,
}, info) => {
  await openApp(page);
  await page.evaluate(async (name) => {
    await testTools.capture.fillWithPhotos(1);
    await testTools.fill([
      {
        name: 'Camera',
        brand: 'Lumo',
        quantity: 2,
        currentValueMinor: 100,
        location: 'Safe',
        values: { Serial: 'SN-77' },
      },
      { name, quantity: 5, purchasePriceMinor: 500, purchaseDate: '2024-03-02' },
      { name: 'Sofa', currentValueMinor: 90_000 },
    ]);
  }, ODD_NAME);
  await button(page, 'Select').click();
  for (const name of ['Camera', ODD_NAME, 'Photographed'])
    await cards(page).filter({ hasText: name }).click();
  await button(page, 'Export').click();
  await radio(page, 'Damage claim').click();
  await field(page, 'Claimant').fill('The Owner');
  await field(page, 'Incident date').fill('2025-02-03');
  await field(page, 'What happened').fill('A pipe burst.');
  await expect(page.getByRole('checkbox', { name: 'Serial' })).toBeChecked();

  const { all, images } = await printPdf(page, info.outputPath('claim.pdf'));
  for (const part of [
    'Camera',
    'Lumo',
    ODD_NAME,
    'Photographed 1',
    'Mar 2, 2024',
    '$25.00',
    'SN-77',
    'The Owner',
    'Feb 3, 2025',
    'A pipe burst.',
    'Signature',
  ]) {
    expect(all).toContain(part);
  }
  expect(all).toMatch(/Total for 3 items\s+\$27\.00/);
  expect(all).not.toMatch(/Sofa|Safe/);
  expect(images).toHaveLength(1);
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('the list, Discover and a long PDF agree, and no item is cut across pages', async ({
  page,
}, info) => {
  await openApp(page);
  await page.evaluate(async () => {
    await testTools.capture.fillWithPhotos(3);
    await testTools.fill(
      Array.from({ length: 60 }, (_, n) => ({
        name: `Thing ${n}`,
        brand: `Maker ${n}`,
        quantity: 2,
        currentValueMinor: n * 100,
      })),
    );
  });
  await expect(page.getByTestId('list-totals')).toContainText('$3,540.00');
  await openTab(page, 'Discover');
  await expect(page.getByTestId('discover-total')).toHaveText('$3,540.00');
  await visit(page, '/export');
  const { pages, all } = await printPdf(page, info.outputPath('inventory.pdf'));
  expect(all).toMatch(/Total for 63 items\s+\$3,540\.00/);
  expect(pages.length).toBeGreaterThan(2);
  for (const sheet of pages.filter((each) => each.includes('Thing'))) {
    expect(sheet).toContain('Line total');
    expect(sheet.match(/(?<=Thing )\d+/g)).toEqual(sheet.match(/(?<=Maker )\d+/g));
  }
});

test('Export offers the current filter and its own picker', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Drill', category: 'Tools', currentValueMinor: 8000 },
      { name: 'Sofa', currentValueMinor: 500 },
    ]),
  );
  await openTab(page, 'Discover');
  await button(page, /^Tools, 1 item/).click();
  await button(page, 'Settings').click();
  await expect(button(page, 'Export PDF')).toHaveAccessibleDescription(/claim.*spreadsheet/);
  await button(page, /^Export/).click();
  const totals = page.getByTestId('export-totals');
  await expect(totals).toHaveText('2 items · $85.00');
  await radio(page, 'Current filter').click();
  await expect(totals).toHaveText('1 item · $80.00');

  await radio(page, 'Picked items').click();
  await button(page, 'Done, 0 picked').click();
  await button(page, 'Create PDF').click();
  await expect(text(page, 'There are no items to export')).toBeVisible();
  await button(page, 'Pick items').click();
  await page.getByRole('checkbox', { name: /Sofa/ }).click();
  await button(page, 'Done, 1 picked').click();
  await expect(totals).toHaveText('1 item · $5.00');
  await expect(text(page, 'There are no items to export')).toBeHidden();
});

test('a report takes the name of a saved view, unless the view was changed', async ({ page }) => {
  async function headingOfFilter() {
    await button(page, 'Settings').click();
    await button(page, /^Export/).click();
    await radio(page, 'Current filter').click();
    const { all } = await printPdf(page);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    return /Inventory report.*/.exec(all)?.[0];
  }
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Red drill' }, { name: 'Blue drill' }]));
  await field(page, 'Search').fill('drill');
  await saveView(page, 'Workshop');
  expect(await headingOfFilter()).toBe('Inventory report – Workshop');
  await field(page, 'Search').fill('red drill');
  await expect(cards(page).first()).toContainText('Red drill');
  expect(await headingOfFilter()).toBe('Inventory report');
});
