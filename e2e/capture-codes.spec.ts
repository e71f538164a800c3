import { showToCamera, WITH_FAKE_CAMERA } from '@/testing/browser/fakeCamera';

import { button, expect, field, openApp, test, text, visit } from './fixtures';

test.use({ launchOptions: WITH_FAKE_CAMERA, permissions: ['camera'] });

let sent: string[];
test.beforeEach(({ context, site }) => {
  sent = [];
  context.on('request', (request) => request.url().includes(site) || sent.push(request.url()));
});
test.afterEach(({ context }) => {
  expect(sent).toEqual([]);
  expect(context.pages()).toHaveLength(1);
});

test('the search field’s scanner finds items by tag, serial number, GS1 code and ISBN', async ({
  page,
}) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Projector', barcode: 'https://tags.example/7' },
      { name: 'Laptop', values: { 'Serial number': 'C02-xk1' } },
      { name: 'Printer', barcode: 'ASSET 39' },
      { name: 'Plasters', barcode: '036000291452' },
      { name: 'Novel', barcode: '0-306-40615-2' },
    ]),
  );
  for (const [name, code, format, options] of [
    ['Projector', 'https://tags.example/7', 'QRCode'],
    ['Laptop', 'C02XK1', 'Code128'],
    ['Printer', 'ASSET-39', 'Code39'],
    ['Plasters', '(01)00036000291452(10)L7(21)99', 'DataMatrix', 'gs1'],
    ['Novel', '9780306406157', 'EAN13'],
  ] as const) {
    await showToCamera(code, format, options);
    await visit(page);
    await button(page, 'Find by barcode').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});

test('any other code is added as it is, and one that is too long says so', async ({ page }) => {
  const link = 'https://tags.example/a%20b?off=100%25&x=1+1#top';
  await showToCamera(link, 'QRCode');
  await openApp(page, '/capture/barcode');
  await button(page, 'Add as a new item').click();
  await expect(field(page, 'Barcode')).toHaveValue(link);

  await showToCamera('036000291452', 'Code128');
  await visit(page, '/capture/barcode');
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('036000291452');

  await showToCamera('x'.repeat(65), 'QRCode');
  await visit(page, '/capture/barcode');
  await expect(text(page, 'limit is 64 characters')).toBeVisible();
  await field(page, 'Or type the number').fill('SN 7');
  await button(page, 'Look up').click();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('SN 7');
});

test('the editor’s scan button fills the field, and asks which of several codes', async ({
  page,
}) => {
  await showToCamera(['MODEL-X1', 'SN-778'], 'Code128');
  await openApp(page, '/item/new');
  await field(page, 'Name').fill('Router');
  await button(page, 'More details').click();
  await button(page, 'Scan a code').click();
  await expect(button(page, 'MODEL-X1')).toBeVisible();
  await button(page, 'SN-778').click();
  await expect(field(page, 'Barcode')).toHaveValue('SN-778');
  await expect(field(page, 'Name')).toHaveValue('Router');
});
