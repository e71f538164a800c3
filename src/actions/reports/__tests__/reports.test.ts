import fc from 'fast-check';

import { addDays } from '@/core/days';
import { ALL_ITEMS, queryOf } from '@/core/query/query';
import { sumOf } from '@/core/reports/bars';
import { BLANK_CLAIM, paperFor, USUAL_PARTS, type ReportRequest } from '@/core/reports/model';
import { readDiscovery } from '@/repositories/discover';
import { findTotals } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { createTestContext, type TestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName } from '@/testing/inventory';
import { fakeImage } from '@/testing/standIns/images';

import { exportReport } from '../exportReport';

const CLAIM: ReportRequest = {
  kind: 'claim',
  selection: { query: ALL_ITEMS },
  ...USUAL_PARTS,
  propertyIds: [],
  claim: BLANK_CLAIM,
};
const photoAt = (filePath: string) => ({ filePath, thumbPath: filePath, width: 4, height: 3 });

async function htmlOf(context: TestContext, changes: Partial<ReportRequest> = {}) {
  await exportReport(context, { ...CLAIM, ...changes });
  return context.printer.printed.at(-1)!.html;
}

const discover = ({ db, clock }: TestContext, kind?) =>
  db.read(async (sql) => readDiscovery(sql, await readScope(sql, clock.now()), kind));

test('Discover, its bars, their lists and the PDF agree on any inventory', () => {
  const amount = fc.option(fc.nat(10_000_000));
  const seed = fc.record({
    name: fc.constant('Thing'),
    category: fc.option(fc.constantFrom(...'ABCDEFGHIJKL'), { nil: undefined }),
    location: fc.option(
      fc.constantFrom(...[...'ABCDEFGHIJ'].flatMap((room) => [room, `${room} › Box`])),
      { nil: undefined },
    ),
    quantity: fc.integer({ min: 1, max: 9 }),
    currentValueMinor: amount,
    purchasePriceMinor: amount,
  });
  const agrees = fc.asyncProperty(
    fc.array(seed, { minLength: 1, maxLength: 40, size: 'max' }),
    fc.constantFrom('category', 'location'),
    async (seeds, kind) => {
      const context = await createTestContext();
      await fill(context, [...seeds, { ...seeds[0], goneReason: 'sold', goneOn: '2026-05-01' }]);
      const totalMinor = seeds.reduce(
        (sum, each) =>
          sum + (each.currentValueMinor ?? each.purchasePriceMinor ?? 0) * each.quantity,
        0,
      );
      const found = await discover(context, kind);
      const { bars } = found.chart;
      const tops = new Set(seeds.map((each) => each[kind]?.[0]));
      expect(bars.flatMap(({ groupIds }) => groupIds)).toHaveLength(tops.size);
      expect(found.totalMinor).toBe(totalMinor);
      expect(sumOf(bars)).toEqual({ count: seeds.length, totalMinor });
      for (const bar of bars) {
        const listed = await context.db.read(async (sql) =>
          findTotals(sql, bar.query, await readScope(sql, 0)),
        );
        expect(bar).toMatchObject({ ...listed });
      }
      const total = (totalMinor / 100).toLocaleString('en-US', {
        style: 'currency',
        currency: 'USD',
      });
      expect(await htmlOf(context)).toContain(`<span>${total}</span>`);
    },
  );
  return fc.assert(agrees, { numRuns: 20 });
});

test('deadlines run from today to the 30th day, nearest first', async () => {
  const context = await createTestContext();
  const day = (days: number) => addDays('2027-01-06', days);
  await fill(context, [
    { name: 'Outside', expiryDate: day(-1), contractEnd: day(31) },
    { name: 'Inside', warrantyEnd: day(30), contractEnd: day(0) },
  ]);
  expect(await discover(context)).toMatchObject({
    dueItems: 1,
    deadlines: [{ source: 'contract' }, { source: 'warranty' }],
  });
});

test('the list is not offered where it has as many items as the deadlines, but others', async () => {
  const context = await createTestContext();
  const terms = { renewalMonths: 12, noticeAmount: 3 };
  await fill(context, [
    { name: 'To cancel', contractEnd: '2027-04-20', ...terms },
    { name: 'Too late', contractEnd: '2027-01-20', ...terms },
  ]);
  expect(await discover(context)).toMatchObject({
    dueItems: null,
    deadlines: [{ title: 'To cancel' }],
  });
});

test('locations, properties, barcodes and notes print only where ticked, and text stays text', async () => {
  const context = await createTestContext();
  const attachments = [
    {
      kind: 'invoice' as const,
      name: '<x>Bill',
      filePath: 'a.pdf',
      mime: 'application/pdf',
      extracted: null,
    },
  ];
  await fill(context, [
    {
      name: '<x>Ring',
      brand: '<x>',
      location: '<x>Safe',
      notes: '<x>Under the bed',
      barcode: 'QR-55',
      attachments,
      values: { Serial: '<x>SN1', Code: 'Secret' },
    },
  ]);
  expect(await htmlOf(context)).not.toMatch(/Safe|SN1|Secret|bed|QR-55/);
  const html = await htmlOf(context, {
    locations: true,
    barcodes: true,
    notes: true,
    propertyIds: [(await idsByName(context)).Serial!],
    claim: { ...BLANK_CLAIM, name: '<x>Owner' },
  });
  expect(html).toMatch(/Owner.*Ring.*Safe.*SN1.*QR-55.*Bill.*Under the bed/s);
  expect(html).not.toMatch(/<x>|Secret/);
});

test('photos are downscaled, unreadable ones are marked, and no file stays', async () => {
  const context = await createTestContext();
  const good = await context.files.put('jpg', fakeImage({ width: 1280, height: 960 }));
  const broken = await context.files.put('jpg', 'no image');
  await fill(context, [{ name: 'Vase', photos: [good, broken, 'gone.jpg'].map(photoAt) }]);
  expect(await exportReport(context, CLAIM)).toEqual({ missingPhotos: 2 });
  const { html } = context.printer.printed[0]!;
  expect(html).toContain(btoa(fakeImage({ width: 640, height: 480 })));
  expect(html.match(/Photo missing/g)).toHaveLength(2);
  expect(context.sharing.shared).toMatchObject([{ name: 'Damage claim 2027-01-06.pdf' }]);
  expect(await context.files.list('temporary')).toEqual([]);
});

describe('attachments', () => {
  async function household() {
    const context = await createTestContext();
    const scan = async (kind, name, size) => {
      const filePath = await context.files.put('jpg', fakeImage(size, name));
      return { kind, name, filePath, mime: 'image/jpeg', extracted: null };
    };
    const roll = await scan('invoice', 'Roll', { width: 1100, height: 5500 });
    const deed = await scan('document', 'Deed', { width: 2800, height: 2000 });
    const pdf = { ...deed, name: 'Valuation.pdf', filePath: 'a.pdf', mime: 'application/pdf' };
    const ids = await fill(context, [
      { name: 'Ring', attachments: [roll, pdf] },
      { name: 'Watch', attachments: [deed, roll], goneReason: 'lost', goneOn: '2027-01-02' },
    ]);
    return (changes = {}) => htmlOf(context, { selection: { ids }, ...changes });
  }

  test('are numbered once, cited by each item, and appended 1,000 px across', async () => {
    const html = await (await household())();
    expect(html).toMatch(
      /Ring.*Appendix 1.*Enclosure 1.*Watch.*Lost or stolen, Jan 2.*Appendix 2.*Appendix 1.*Signature/s,
    );
    expect(html).toMatch(
      /Enclosure 1: Valuation.pdf.*Appendix 1: Roll.*Invoice for items 1, 2.*Appendix 2: Deed.*Document for item 2, Watch/s,
    );
    expect([...html.matchAll(/base64,([^"]+)/g)].map(([, jpeg]) => atob(jpeg))).toEqual([
      'image 1000x5000 Roll',
      'image 1400x1000 Deed',
    ]);
  });

  test.each([{ attachments: false }, { kind: 'inventory' }])(
    'are only named, and only invoices, with %j',
    async (changes) => {
      const html = await (await household())(changes);
      expect(html).toContain('Invoice: Roll');
      expect(html).not.toMatch(/Deed|Valuation|Appendix|<img/);
    },
  );
});

test('a view gives its name to the heading and the file', async () => {
  const context = await createTestContext();
  await fill(context, [{ name: 'Drill' }]);
  const html = await htmlOf(context, { kind: 'inventory', viewName: 'Tools' });
  expect(html).toContain('<h1>Inventory report – Tools</h1>');
  expect(context.sharing.shared).toMatchObject([
    { name: 'Inventory report – Tools 2027-01-06.pdf' },
  ]);
});

test('what cannot be printed is refused with its cause, and a stop prints nothing', async () => {
  const context = await createTestContext();
  const [lamp] = await fill(
    context,
    Array.from({ length: 2001 }, () => ({ name: 'Lamp', photos: [photoAt('lamp.jpg')] })),
  );
  await expect(htmlOf(context, { kind: 'inventory' })).rejects.toThrow(
    /up to 2,000 photos, and this has 2,001. Filter/,
  );
  // Search's guesses are not matches.
  await expect(
    htmlOf(context, { selection: { query: queryOf({ text: 'lmap' }) } }),
  ).rejects.toThrow(/no items/);
  await expect(
    htmlOf(context, { claim: { ...BLANK_CLAIM, incidentDate: '2027-01-07' } }),
  ).rejects.toThrow(/future/);
  const stop = new AbortController();
  const controls = { signal: stop.signal, onProgress: () => stop.abort() };
  expect(
    await exportReport(context, { ...CLAIM, selection: { ids: [lamp] } }, controls),
  ).toBeNull();
  expect(context.printer.printed).toEqual([]);
});

test('paper is Letter or A4 by region', () => {
  expect(['US', 'CA', 'DE', null].map((region) => paperFor(region).height)).toEqual([
    792, 792, 842, 842,
  ]);
});

test('more than 10,000 items are refused, with a way to narrow them', async () => {
  const context = await createTestContext();
  await fill(
    context,
    Array.from({ length: 10_001 }, () => ({ name: 'Stamp' })),
  );
  await expect(htmlOf(context)).rejects.toThrow(/up to 10,000 items, and this has 10,001. Filter/);
  expect(context.printer.printed).toEqual([]);
}, 30_000);
