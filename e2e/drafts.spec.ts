import { closeApp } from './browserStorage';
import { button, cards, expect, field, openApp, pick, test, text, visit } from './fixtures';

const storedDrafts = (page) =>
  page.evaluate(async () =>
    JSON.stringify(await testTools.context.db.read((sql) => sql.all('SELECT * FROM drafts'))),
  );
const storedFiles = (page) => page.evaluate(() => testTools.capture.storedFiles());

async function addPhoto(page) {
  const buffer = Buffer.from(
    await page.evaluate(() => testTools.capture.photoBase64(320, 240)),
    'base64',
  );
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos from the gallery').click();
  await (await choosing).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await expect(text(page, 'Photos · 1 / 10')).toBeVisible();
}

/** Types, and ends the app as the system would: nothing of it runs on the way out. */
async function typeAndEnd(page, label, typed, nextPath = '/') {
  await field(page, label).fill(typed);
  await expect.poll(() => storedDrafts(page)).toContain(typed);
  const next = await page.context().newPage();
  await page.close();
  await closeApp(next);
  await visit(next, nextPath);
  return next;
}

test('a half-typed item is offered by its name, photo included', async ({ page }) => {
  await openApp(page, '/item/new');
  await addPhoto(page);
  const next = await typeAndEnd(page, 'Name', 'Desk la');
  await next.evaluate(() => testTools.capture.sweep());
  await button(next, 'Unsaved item: Desk la').click();
  await expect(text(next, 'Photos · 1 / 10')).toBeVisible();
  await expect(field(next, 'Name')).toHaveValue('Desk la');
  await button(next, 'Save').click();
  await expect(next.getByRole('heading', { name: 'Desk la' })).toBeVisible();
  await expect.poll(() => storedDrafts(next)).toBe('[]');
  await next.evaluate(() => testTools.capture.sweep());
  expect(await storedFiles(next)).toHaveLength(2);
  await button(next, 'Back').click();
  await expect(cards(next)).toHaveText(['Desk la']);
  await expect(text(next, 'Unsaved')).toBeHidden();
});

test('a draft is offered at its own address too, and discarding it removes its photo', async ({
  page,
}) => {
  await openApp(page, '/item/new');
  await addPhoto(page);
  const next = await typeAndEnd(page, 'Name', 'Lamp', '/item/new');
  await button(next, 'Continue').click();
  await expect(field(next, 'Name')).toHaveValue('Lamp');
  await button(next, 'Back').click();
  await button(next, 'Discard').click();
  await expect.poll(() => storedFiles(next)).toEqual([]);
  expect(await storedDrafts(next)).toBe('[]');
});

test('a resumed edit undoes nothing that was saved since, and needs no deleted category', async ({
  page,
}) => {
  await openApp(page);
  const [id] = await page.evaluate(() =>
    testTools.fill([{ name: 'Lamp' }, { name: 'Saw', category: 'Tools' }]),
  );
  await visit(page, `/item/${id}/edit`);
  await pick(page, 'Category', 'Tools');
  const next = await typeAndEnd(page, 'Name', 'Desk lamp');
  await next.evaluate(() =>
    testTools.context.db.write(async (sql) => {
      await sql.run(`UPDATE items SET categoryId = NULL, notes = 'Saved since'`);
      await sql.run('DELETE FROM categories');
    }),
  );
  await button(next, 'Unsaved item: Desk lamp').click();
  await button(next, 'Save').click();
  await expect(next.getByRole('heading', { name: 'Desk lamp' })).toBeVisible();
  await expect(text(next, 'Saved since')).toBeVisible();
});

test('an item that is saved to add another leaves no draft', async ({ page }) => {
  await openApp(page, '/item/new');
  await field(page, 'Name').fill('Lamp');
  await expect.poll(() => storedDrafts(page)).toContain('Lamp');
  await button(page, 'Save and add another').click();
  await expect.poll(() => storedDrafts(page)).toBe('[]');
});

test('a half-typed reminder is offered by its title', async ({ page }) => {
  await openApp(page, '/reminder/new');
  await page.evaluate(() => testTools.buyPremium());
  const next = await typeAndEnd(page, 'Title', 'Oil the chain');
  await button(next, 'Unsaved reminder: Oil the chain').click();
  await expect(field(next, 'Title')).toHaveValue('Oil the chain');
  await button(next, 'Save').click();
  await expect.poll(() => storedDrafts(next)).toBe('[]');
  await visit(next, '/reminders');
  await expect(text(next, 'Oil the chain')).toBeVisible();
});
