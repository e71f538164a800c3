import { extractText } from 'unpdf';

import { PHONE } from '@/testing/browser/chromium';
import { jpeg, upload } from '@/testing/browser/photos';

import { button, cards, expect, field, guard, openTab, test, text, visit } from './fixtures';
import { goOffline } from './offline';

const INVOICE = {
  name: 'Invoice 7.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4'),
};

/** On the page's calendar, which may be a day from this process's. */
function dayIn(days) {
  const day = new Date();
  day.setDate(day.getDate() + days);
  return day.toLocaleDateString('sv');
}

async function install(page) {
  await visit(page);
  await button(page, 'Next').click();
  await button(page, 'Get started').click();
  await expect(text(page, 'No items yet')).toBeVisible();
  await goOffline(page);
}

test('a new owner does the five jobs offline', async ({
  page,
  browser,
  baseURL,
  consoleErrors,
}, info) => {
  await install(page);

  await test.step('catalogue a purchase', async () => {
    await button(page, 'Add item').click();
    await button(page, 'Manual').click();
    await upload(page, 'Add photos from the gallery', [await jpeg(page, 1200, 900)]);
    await field(page, 'Name').fill('Cordless drill');
    await field(page, 'Current value').fill('129');
    await button(page, 'Location: None').click();
    await field(page, 'Find or create').fill('Garage');
    await button(page, 'Create “Garage”').click();
    await button(page, /^More details/).click();
    await field(page, 'Warranty end').fill(await page.evaluate(dayIn, 20));
    await upload(page, 'Attach a file', [INVOICE]);
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Cordless drill' })).toBeVisible();
    await expect(text(page, INVOICE.name)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('find where it is', async () => {
    await field(page, 'Search').fill('drill');
    await expect(cards(page)).toHaveText([/Cordless drill.*Garage/]);
  });

  await test.step('prove a loss', async () => {
    await cards(page).click();
    await button(page, 'More').click();
    await button(page, 'Export PDF').click();
    await page.getByRole('radio', { name: 'Damage claim' }).click();
    await field(page, 'What happened').fill('A pipe burst.');
    const printing = await page.evaluateHandle(() => ({ html: testTools.reports.nextPrint() }));
    await button(page, 'Create PDF').click();
    const paper = await page.context().newPage();
    await paper.setContent(await printing.evaluate(({ html }) => html));
    await expect(paper.locator('img')).toHaveCount(1);
    const pdf = await paper.pdf({ path: info.outputPath('claim.pdf'), preferCSSPageSize: true });
    await paper.close();
    const { text: printed } = await extractText(new Uint8Array(pdf), { mergePages: true });
    expect(printed).toMatch(
      /A pipe burst.*Cordless drill.*Invoice 7.*Total for 1 item\s+\$129\.00/s,
    );
    await expect(button(page, 'Create PDF')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('meet a deadline', async () => {
    await openTab(page, 'Discover');
    await expect(button(page, 'Cordless drill, In 20 days')).toHaveAccessibleDescription(
      /Warranty/,
    );
    await openTab(page, 'Reminders');
    await expect(text(page, 'Cordless drill')).toBeVisible();
  });

  await test.step('move to a new phone', async () => {
    await page.getByRole('tab').first().click();
    await button(page, 'Settings').click();
    await button(page, 'Backup & Restore').click();
    const downloading = page.waitForEvent('download');
    await button(page, 'Create local backup').click();
    const backup = info.outputPath('backup.zip');
    await (await downloading).saveAs(backup);

    const phone = await browser.newContext({ ...PHONE, baseURL });
    await guard(phone, consoleErrors);
    const fresh = await phone.newPage();
    await install(fresh);
    await button(fresh, 'Settings').click();
    await button(fresh, 'Backup & Restore').click();
    const choosing = fresh.waitForEvent('filechooser');
    await button(fresh, 'Restore from file').click();
    await (await choosing).setFiles(backup);
    await button(fresh, 'Replace my data').click();
    await expect(text(fresh, '1 item restored')).toBeVisible();
    await button(fresh, 'Back').click();
    await button(fresh, 'Back').click();
    await expect(cards(fresh)).toHaveText([/Cordless drill.*Garage/]);
    await cards(fresh).click();
    await expect(text(fresh, INVOICE.name)).toBeVisible();
    await phone.close();
  });
});
