import { jpeg, upload } from '@/testing/browser/photos';

import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';
import { choose } from './listSteps';
import { openPrinted, printPdf, readAsPdf } from './printPdf';

const tickOf = (page, name) => page.getByRole('checkbox', { name, exact: true });
const oneLine = (printed) => printed.replace(/\s+/g, ' ');

/** Each seed has `shots` photos of a `shape`, and `papers` that are a PDF or a picture of some size. */
async function fillWithEvidence(page, seeds) {
  await openApp(page);
  await page.evaluate(async (wanted) => {
    const hold = testTools.context.files.hold();
    let hue = 0;
    const store = (blob, ending) => hold.adopt('stored', ending, URL.createObjectURL(blob));
    const draw = async (width, height) =>
      store(await testTools.capture.drawPhoto(width, height, (hue += 37)), 'jpg');
    async function shot([width, height]) {
      const filePath = await draw(width, height);
      return { filePath, thumbPath: filePath, width, height };
    }
    async function paper({ size, kind = 'invoice', name }) {
      const filePath = await (size ? draw(...size) : store(new Blob(['%PDF-']), 'pdf'));
      return {
        kind,
        name,
        filePath,
        mime: size ? 'image/jpeg' : 'application/pdf',
        extracted: null,
      };
    }
    const items = [];
    for (const { shots = 0, shape = [800, 600], papers = [], ...fields } of wanted) {
      const photos = await Promise.all(Array.from({ length: shots }, () => shot(shape)));
      items.push({ ...fields, photos, attachments: await Promise.all(papers.map(paper)) });
    }
    await testTools.fill(items);
  }, seeds);
}

async function openClaim(page) {
  await button(page, 'Settings').click();
  await button(page, /^Export/).click();
  await choose(page, 'Damage claim');
}

test('a claim for one item shows its receipt and cites it', async ({ page }, info) => {
  await openApp(page);
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Laptop', currentValueMinor: 90_000, values: { 'serial number': 'C02-771' } },
    ]),
  );
  await cards(page).click();
  await button(page, 'Edit').click();
  await button(page, /^More details/).click();
  await button(page, 'Attach a photo').click();
  await upload(page, 'Choose from gallery', [await jpeg(page, 1200, 1800)]);
  await expect(button(page, /^Receipt, Laptop, \w+ \d+, \d{4}$/)).toBeVisible();
  await choose(page, 'Document');
  await button(page, /^Rename Document, Laptop, /).click();
  await field(page, 'Attachment name').fill(' Warranty  card ');
  await field(page, 'Attachment name').press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Save').click();
  await button(page, 'More').click();
  await button(page, 'Export PDF').click();
  await choose(page, 'Damage claim');

  const { pages, images } = await printPdf(page, info.outputPath('one.pdf'));
  expect(pages.map(oneLine)).toEqual([
    expect.stringMatching(
      /Laptop.*C02-771.*Warranty card \(Appendix 1\).*Total for 1 item.*Signature/,
    ),
    expect.stringContaining('Appendix 1: Warranty card Document for item 1, Laptop'),
  ]);
  expect(images).toEqual(['1000x1500']);
});

test('a claim for three items holds what proves them', async ({ page }, info) => {
  await fillWithEvidence(page, [
    {
      name: 'Camera',
      brand: 'Lumo',
      purchaseDate: '2024-03-02',
      purchasePriceMinor: 64_900,
      values: { 'Serial number': 'SN-77', Model: 'Z50', 'Safe code': '4711' },
      barcode: '4006381333931',
      notes: 'Scratch on the lens cap',
      shots: 3,
      papers: [{ name: 'Till roll', size: [1000, 3000] }],
    },
    {
      name: 'Laptop',
      currentValueMinor: 120_000,
      location: 'Study',
      shots: 1,
      papers: [{ name: 'Order 55.pdf' }],
    },
    {
      name: 'Ring',
      currentValueMinor: 30_000,
      shots: 2,
      papers: [
        { name: 'Valuation', kind: 'document', size: [1800, 1200] },
        { name: 'Certificate.pdf', kind: 'document' },
      ],
    },
  ]);
  await openClaim(page);
  await choose(page, 'Theft');
  await field(page, 'Police reference').fill('PR 2027/114');
  await tickOf(page, 'Barcode').click();
  await tickOf(page, 'Notes').click();

  const { all, pages, images } = await printPdf(page, info.outputPath('three.pdf'));
  for (const part of [
    /Kind of loss Theft.*Police reference PR 2027\/114/,
    /Camera.*Z50.*4006381333931.*Till roll \(Appendix 1\).*Scratch on the lens cap.*Laptop/,
    /Serial number: SN-77/,
    /Laptop.*Order 55.pdf \(Enclosure 1\).*Ring.*\(Appendix 2\).*\(Enclosure 2\)/,
    /Total for 3 items \$2,149\.00.*Enclosure 1: Order 55.pdf.*Enclosure 2: Certificate.pdf/,
  ]) {
    expect(oneLine(all)).toMatch(part);
  }
  expect(all).not.toMatch(/4711|Study/);
  expect(images).toEqual([...Array(6).fill('640x480'), '1000x3000', '1500x1000']);
  expect(pages.slice(-2).join()).toMatch(/Appendix 1: Till roll.*Appendix 2: Valuation/s);
});

test('a claim for 60 items keeps each with its photo', async ({ page }, info) => {
  await fillWithEvidence(
    page,
    Array.from({ length: 60 }, (_, n) => ({
      name: `Thing ${n + 1}`,
      currentValueMinor: 1000,
      values: { 'Serial number': `SN-${n + 1}` },
      shots: 1,
      papers: n % 20 === 19 ? [{ name: `Bill ${n + 1}`, size: [1000, 1200] }] : [],
    })),
  );
  await openClaim(page);
  const { all, pages, images } = await printPdf(page, info.outputPath('sixty.pdf'));
  expect(images).toHaveLength(63);
  for (const sheet of pages.slice(0, -3)) {
    const things = sheet.match(/(?<=Thing )\d+/g);
    expect(sheet.match(/(?<=SN-)\d+/g)).toEqual(things);
    expect(sheet.match(/\d+(?=, photo 1 of 1)/g)).toEqual(things);
  }
  expect(oneLine(all)).toMatch(
    /Total for 60 items \$600\.00.*Appendix 3: Bill 60 Invoice for item 60/,
  );
});

test('an upright photo prints as large as a wide one, above its caption', async ({ page }) => {
  await fillWithEvidence(page, [
    { name: 'Bike', shots: 1 },
    { name: 'Vase', shots: 1, shape: [600, 800] },
  ]);
  await openClaim(page);
  const paper = await openPrinted(page);
  const { width, height } = await paper.locator('img').first().boundingBox();
  const upright = await paper.locator('img').last().boundingBox();
  expect(upright.width).toBeCloseTo(height, 0);
  expect(upright.height).toBeCloseTo(width, 0);
  expect(upright.x).toBe((await paper.getByText('Item 2, photo 1').boundingBox()).x);
});

for (const [what, last] of [
  ['photo 10 of 10', { shots: 10 }],
  ['The last line', { notes: `${'A line\n'.repeat(70)}The last line` }],
]) {
  test(`wherever a page ends, the total and the signature stay with "${what}"`, async ({
    page,
  }) => {
    await fillWithEvidence(page, [{ name: 'Vase', ...last }]);
    await openClaim(page);
    await tickOf(page, 'Notes').click();
    const paper = await openPrinted(page);
    // The steps are lower than the total and the signature, so one of them meets a page's end.
    for (let points = 0; points < 720; points += 90) {
      await paper.addStyleTag({
        content: `h1 { padding-top: ${points}pt } img { visibility: hidden }`,
      });
      const { pages } = await readAsPdf(paper);
      expect(oneLine(pages.at(-1))).toMatch(new RegExp(`${what} Total for 1 item.*Signature`));
    }
  });
}

test('a claim waits while an item is mended, until its PDF is made', async ({ page }) => {
  await fillWithEvidence(page, [{ name: 'Bike' }, { name: 'Helmet' }, { name: 'Sofa' }]);
  await openClaim(page);
  await choose(page, 'Picked items');
  for (const name of [/Bike/, /Helmet/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done, 2 picked').click();
  await field(page, 'Claimant').fill('The Owner');
  await tickOf(page, 'Notes').click();
  await field(page, 'Incident date').fill('2099-01-01');
  await button(page, 'Create PDF').click();
  await expect(text(page, 'can’t be in the future')).toBeVisible();
  await field(page, 'Incident date').fill('2025-02-03');
  await expect(text(page, 'can’t be in the future')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await cards(page).filter({ hasText: 'Bike' }).click();
  await button(page, 'Edit').click();
  await field(page, 'Current value').fill('450');
  await button(page, 'Save').click();
  const exportItem = async () => {
    await button(page, 'More').click();
    await button(page, 'Export PDF').click();
  };
  await exportItem();
  await expect(tickOf(page, 'Notes')).toBeChecked();
  const { all } = await printPdf(page);
  expect(oneLine(all)).toMatch(/Damage claim.*The Owner.*Feb 3, 2025.*Total for 2 items \$450\.00/);

  await expect(button(page, 'Create PDF')).toBeVisible();
  await button(page, 'Back').click();
  await exportItem();
  await expect(page.getByTestId('export-totals')).toHaveText('1 item · $450.00');
  await choose(page, 'Damage claim');
  await expect(field(page, 'Claimant')).toBeEmpty();
});

test('picks that were given up do not join an item’s own PDF', async ({ page }) => {
  await fillWithEvidence(page, [{ name: 'Bike' }, { name: 'Helmet' }]);
  await openClaim(page);
  await choose(page, 'Picked items');
  for (const name of [/Bike/, /Helmet/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done, 2 picked').click();
  await choose(page, 'All items');
  for (const name of ['Back', 'Back', 'Bike', 'More', 'Export PDF'])
    await button(page, name).click();
  await expect(page.getByTestId('export-totals')).toHaveText('1 item · $0.00');
});

test('Start over and closing the app both forget the claimant', async ({ page }) => {
  await fillWithEvidence(page, [{ name: 'Bike' }]);
  await openClaim(page);
  await field(page, 'Claimant').fill('The Owner');
  await button(page, 'Back').click();
  await button(page, /^Export/).click();
  await button(page, 'Start over').click();
  await button(page, 'Discard').click();
  await choose(page, 'Damage claim');
  await expect(field(page, 'Claimant')).toBeEmpty();

  await field(page, 'Claimant').fill('The Owner');
  await button(page, 'Back').click();
  await expect(button(page, /^Export/)).toBeVisible();
  await visit(page, '/export');
  await choose(page, 'Damage claim');
  await expect(field(page, 'Claimant')).toBeEmpty();
});
