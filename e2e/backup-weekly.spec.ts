import { button, expect, openApp, test, text, visit } from './fixtures';

const advisory = (page) => page.getByRole('button', { name: /^Weekly backup/ });
const makeUploads = (page, outcome) =>
  page.evaluate((next) => testTools.backup.makeUploads(next), outcome);
const uploaded = (page) => page.evaluate(async () => (await testTools.context.drive.list()).length);
const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** As the browser's Network Information API reports it. */
const setMetered = (page, value) =>
  page.evaluate((saveData) => {
    Object.defineProperty(navigator.connection, 'saveData', {
      value: saveData,
      configurable: true,
    });
    navigator.connection.dispatchEvent(new Event('change'));
  }, value);

const letAWeekPass = (page) =>
  page.evaluate(async () => {
    await testTools.fill([{ name: 'Toaster' }]);
    await testTools.backup.backdateDriveBackup(8);
  });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/backup');
  await page.evaluate(async () => {
    await testTools.buyPremium();
    await testTools.fill([{ name: 'Kettle' }]);
  });
  await button(page, 'Connect Google Drive').click();
  await page.getByRole('switch', { name: 'Automatic weekly backup' }).click();
  await expect(text(page, /^Last Drive backup/)).toBeVisible();
  await visit(page);
});

test('a weekly backup that failed shows on the list, and is tried again on return', async ({
  page,
}) => {
  await makeUploads(page, 'fail');
  await letAWeekPass(page);
  await expect(advisory(page)).toHaveText('Weekly backup failed');
  await makeUploads(page, 'work');
  await returnToApp(page);
  await expect(advisory(page)).toBeHidden();
  expect(await uploaded(page)).toBe(2);
});

test('revoked access stays on the list until Drive is connected again', async ({ page }) => {
  await makeUploads(page, 'loseAccess');
  await letAWeekPass(page);
  await expect(advisory(page)).toContainText('connect Google Drive again');
  await visit(page);
  await advisory(page).click();
  await expect(text(page, 'Access to Google Drive has ended')).toBeVisible();
  await button(page, 'Connect Google Drive').click();
  await expect(text(page, /^Last Drive backup/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Add item')).toBeVisible();
  await expect(advisory(page)).toBeHidden();
});

test('it waits for an unmetered connection, and then runs in sight', async ({ page }) => {
  await setMetered(page, true);
  await makeUploads(page, 'stall');
  await letAWeekPass(page);
  await expect(advisory(page)).toHaveText('Weekly backup is overdue');
  await setMetered(page, false);
  await button(page, 'Weekly backup under way').click();
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();
  await expect(button(page, 'Back up now')).toBeDisabled();
  await makeUploads(page, 'work');
  await expect(button(page, 'Back up now')).toBeEnabled();
  expect(await uploaded(page)).toBe(2);
});
