import { cards, expect, openApp, test, text } from './fixtures';

test.use({ viewport: { width: 320, height: 844 } });

async function openItem(page, seed) {
  await openApp(page);
  await page.evaluate((item) => testTools.fill([item]), seed);
  await cards(page).click();
  await expect(page.getByRole('heading').first()).toHaveText(seed.name);
}

test('one piece has a plain price, its warranty once, and a barcode that fits', async ({
  page,
}) => {
  const barcode = 'W'.repeat(64);
  await openItem(page, {
    name: 'Router',
    purchasePriceMinor: 4000,
    warrantyEnd: '2099-06-30',
    barcode,
  });
  await expect(text(page, /^\$40\.00$/)).toBeVisible();
  await expect(text(page, /^Warranty ends/)).toBeVisible();
  await expect(page.getByText('Jun 30, 2099')).toHaveCount(1);
  await expect(text(page, 'Quantity')).toBeHidden();
  const { x, width } = await text(page, barcode).boundingBox();
  expect(x + width).toBeLessThan(320);
});

test('several pieces tell the price of each from the total', async ({ page }) => {
  await openItem(page, {
    name: 'Chair',
    quantity: 6,
    purchasePriceMinor: 4000,
    currentValueMinor: 2500,
  });
  for (const fact of ['Quantity', '$25.00 each $150.00 in total', '$40.00 each $240.00 in total'])
    await expect(text(page, fact)).toBeVisible();
});

test('large text breaks no amount or name', async ({ page }) => {
  await openItem(page, { name: 'Laptop', currentValueMinor: 120_000, lentTo: 'Neighbour' });
  await page.addStyleTag({ content: '[dir=auto] { font-size: 26px !important }' });
  for (const word of ['$1,200.00', 'Neighbour']) {
    const lines = await text(page, word).evaluate(({ lastChild }, { length }) => {
      const range = new Range();
      range.selectNodeContents(lastChild);
      range.setStart(lastChild, lastChild.length - length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size;
    }, word);
    expect(lines, word).toBe(1);
  }
});
