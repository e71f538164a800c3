import { DRIVER_CONTRACT } from '@/testing/driverContract';

import { button, cards, expect, openApp, test, text, visit } from './fixtures';

for (const [name, { expected }] of Object.entries(DRIVER_CONTRACT)) {
  test(`expo-sqlite: ${name}`, async ({ page }) => {
    await visit(page);
    expect(await page.evaluate((clause) => testTools.observeDriverClause(clause), name)).toEqual(
      expected,
    );
  });
}

test('a second tab says so, and takes over once the first is closed', async ({ page, context }) => {
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'This is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Retry').click();
  await expect(cards(second)).toHaveText(['Lamp']);
});

test('a database from a newer version is refused', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.context.db.write((sql) => sql.exec('PRAGMA user_version = 99')),
  );
  await page.reload();
  await expect(text(page, 'Update the app')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'It has been left untouched')).toBeVisible();
});

test('a failed read looks like a failure, not like an empty inventory', async ({ page }) => {
  const rename = (from, to) =>
    page.evaluate(
      (script) => testTools.context.db.write((sql) => sql.exec(script)),
      `ALTER TABLE ${from} RENAME TO ${to}`,
    );
  await openApp(page);
  await page.evaluate(() => testTools.fill([{ name: 'Lamp' }]));
  await rename('photos', 'elsewhere');
  await page.reload();
  await expect(text(page, 'Couldn’t load this')).toBeVisible();
  await rename('elsewhere', 'photos');
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveText(['Lamp']);
});
