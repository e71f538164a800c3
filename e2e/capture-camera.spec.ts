import type { Page, Route } from '@playwright/test';

import { showToCamera, WITH_FAKE_CAMERA } from '@/testing/browser/fakeCamera';
import { jpeg } from '@/testing/browser/photos';

import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';
import { goOffline } from './offline';

const CODE = '2000000000015';
const PRODUCTS = 'https://world.openfoodfacts.org/api/v2/product/**';
const PICTURE = 'https://images.openfoodfacts.org/front.jpg';
const HIT = { status: 1, product: { product_name: 'Hazelnut spread', brands: 'Acme,Acme Group' } };

test.use({
  launchOptions: WITH_FAKE_CAMERA,
  permissions: ['camera'],
  expectedErrors: /status of (404|429)/,
});
test.beforeEach(() => showToCamera(CODE, 'EAN13'));

async function scanToAdd(page: Page) {
  await button(page, 'Add item').click();
  await button(page, 'Barcode').click();
}

test('acceptance 6: a scan prefills name and brand online, and only the barcode offline', async ({
  page,
  context,
}) => {
  await openApp(page);
  const asked: string[] = [];
  const { buffer } = await jpeg(page, 300, 400);
  await page.route(PICTURE, (route) => route.fulfill({ body: buffer }));
  await page.route(PRODUCTS, (route) => {
    asked.push(new URL(route.request().url()).pathname);
    return route.fulfill({ json: { ...HIT, product: { ...HIT.product, image_url: PICTURE } } });
  });
  await scanToAdd(page);
  await expect(field(page, 'Name')).toHaveValue('Hazelnut spread');
  await expect(field(page, 'Brand')).toHaveValue('Acme');
  await expect(field(page, 'Barcode')).toHaveValue(CODE);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await expect(button(page, 'View on Open Food Facts')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await goOffline(page);
  await scanToAdd(page);
  await expect(text(page, 'Needs internet')).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue(CODE);
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Brand')).toHaveValue('');
  expect(asked).toEqual([`/api/v2/product/${CODE}.json`]);
});

/** Gives the function that lets the picture arrive. */
async function saveBeforePicture(page: Page, save: string) {
  await openApp(page);
  const { buffer } = await jpeg(page, 300, 400);
  const asked = new Promise<Route>((resolve) => void page.route(PICTURE, resolve));
  await page.route(PRODUCTS, (route) =>
    route.fulfill({ json: { ...HIT, product: { ...HIT.product, image_url: PICTURE } } }),
  );
  await scanToAdd(page);
  await expect(text(page, 'Fetching the photo')).toBeVisible();
  await button(page, save).click();
  await expect(text(page, 'Fetching the photo')).toBeHidden();
  return async () => (await asked).fulfill({ body: buffer });
}

for (const save of ['Save', 'Save and add another']) {
  test(`a product’s picture that arrives after “${save}” goes to the saved item`, async ({
    page,
  }) => {
    const sendPicture = await saveBeforePicture(page, save);
    await sendPicture();
    await button(page, 'Back').click();
    await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 240);
  });
}

test('a product’s picture that arrives during an edit outlasts its Save', async ({ page }) => {
  const sendPicture = await saveBeforePicture(page, 'Save');
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('My jar');
  await sendPicture();
  await expect(text(page, 'Photos · 1 / 10')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'My jar' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 240);
});

test('a refused lookup can be retried, and its late answer never overwrites typing', async ({
  page,
}) => {
  await page.route(PRODUCTS, (route) => route.fulfill({ status: 429, body: '<html></html>' }));
  await openApp(page);
  await scanToAdd(page);
  await expect(text(page, 'is busy')).toBeVisible();
  await page.route(PRODUCTS, async (route) => {
    await field(page, 'Name').fill('My jar');
    await route.fulfill({ json: HIT });
  });
  await button(page, 'Retry').click();
  await expect(field(page, 'Brand')).toHaveValue('Acme');
  await expect(field(page, 'Name')).toHaveValue('My jar');
});

test('a barcode that is owned offers its item, and a typed one is checked', async ({ page }) => {
  await page.route(PRODUCTS, (route) => route.fulfill({ status: 404, json: { status: 0 } }));
  await openApp(page);
  await page.evaluate((barcode) => testTools.fill([{ name: 'Spread', barcode }]), CODE);
  await scanToAdd(page);
  await expect(text(page, 'already in your inventory')).toBeVisible();
  await expect(cards(page)).toHaveText([/Spread/]);
  await field(page, 'Or type the number').fill('036000291453');
  await button(page, 'Look up').click();
  await expect(text(page, 'may be mistyped')).toBeVisible();
  await field(page, 'Or type the number').fill('0 36000 29145 2');
  await button(page, 'Look up').click();
  await expect(text(page, 'isn’t in the product database')).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue('0036000291452');
});

test('the search field’s scan button finds an item by EAN-8, UPC-A and UPC-E', async ({ page }) => {
  const codes = [
    ['96385074', 'EAN8'],
    ['036000291452', 'UPCA'],
    ['04252614', 'UPCE'],
  ] as const;
  await openApp(page);
  await page.evaluate(
    (seeds) => testTools.fill(seeds),
    codes.map(([barcode, name]) => ({ barcode, name })),
  );
  await button(page, 'Find by barcode').click();
  await expect(text(page, `No item has the barcode ${CODE}`)).toBeVisible();
  for (const [code, format] of codes) {
    await visit(page);
    await showToCamera(code, format);
    await button(page, 'Find by barcode').click();
    await expect(page.getByRole('heading', { name: format })).toBeVisible();
  }
});

test('the camera photographs a new item and its invoice', async ({ page }) => {
  async function shoot() {
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await button(page, 'Take photo').click();
  }
  await openApp(page, '/capture/photo');
  await shoot();
  await field(page, 'Name').fill('Kettle');
  await button(page, 'More details').click();
  await button(page, 'Attach a photo').click();
  await shoot();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'View the cover photo')).toBeVisible();
  await expect(button(page, /^Receipt, Kettle, /)).toContainText('Invoice');
});
