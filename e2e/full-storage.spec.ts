import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from '@/testing/browser/chromium';

import { expect, guard, openApp, test, visit } from './fixtures';

test.use({ expectedErrors: /QuotaExceededError/ });

test('saves that fill the storage fail whole, and leave the database sound', async ({
  site,
  consoleErrors,
}) => {
  // A profile on disk, since only its files throw where those of a private window come up short.
  const profile = await chromium.launchPersistentContext('', {
    ...LAUNCH_OPTIONS,
    ...PHONE,
    baseURL: site,
  });
  await guard(profile, consoleErrors);
  const page = await profile.newPage();
  const browser = await profile.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: 13e6 });
  await openApp(page);

  const { saved, failures } = await page.evaluate(async () => {
    const outcome = { saved: 0, failures: [] };
    for (let size = 256, seed = 0; size >= 1 && seed < 200; seed += 1) {
      try {
        outcome.saved += await testTools.fillGenerated(size, seed);
      } catch (error) {
        outcome.failures.push(String(error));
        size >>= 1;
      }
    }
    return outcome;
  });
  expect(failures).toEqual(Array(9).fill(expect.stringContaining('QuotaExceeded')));

  const inspect = () =>
    page.evaluate(() =>
      testTools.context.db.read((sql) =>
        sql.all(`SELECT integrity_check, foreign_keys, (SELECT count(*) FROM items) AS items
          FROM pragma_integrity_check, pragma_foreign_keys`),
      ),
    );
  const sound = [{ integrity_check: 'ok', foreign_keys: 1, items: saved }];
  expect(await inspect()).toEqual(sound);
  await visit(page);
  expect(await inspect()).toEqual(sound);
  await profile.close();
});
