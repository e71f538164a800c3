import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';

import { saveGroup } from '@/actions/groups';
import { mapFields } from '@/core/itemFields';
import { LIMITS } from '@/core/limits';
import { PROPERTY_TYPES } from '@/core/model';
import { ALL_ITEMS } from '@/core/query/query';
import { cleanText, clipLine, sameNameKey } from '@/core/text';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { LOCALES } from '@/testing/locales';
import { previewOf, storedItems } from '@/testing/spreadsheets';

import { exportSpreadsheet } from '../exporting';
import { importItems } from '../importing';

async function exported(app, selection = { query: ALL_ITEMS }) {
  await exportSpreadsheet(app, selection);
  return readFileSync(app.sharing.shared.at(-1).uri, 'utf8');
}

const awkward = fc.constantFrom(
  ...['=1+1', '-5 °C', '+49', '@home', "'", "'90s", '="007"', '007', '1/2', '1,5', '1e5', 'TRUE'],
  ...['Total', 'Name', 'Brand', ' (text)', '"', ',', ';', '\t', '\n', ' / ', ' › ', '>', '-', '😀'],
);
const anyText = fc
  .array(fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 5 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map((parts) => cleanText(parts.join('')))
  .filter(Boolean);
const anyLine = anyText.map((text) => clipLine(text, LIMITS.labelLength));
const anyDay = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const VALUES = {
  line: () => anyLine,
  text: () => anyText,
  whole: ({ min, max }) => fc.integer({ min, max }),
  amount: () => fc.nat(1e9),
  day: () => anyDay,
  id: () => fc.nat(1),
  option: ({ options }) => fc.constantFrom(...options),
};
const anyItem = fc.record({
  ...mapFields((spec) =>
    spec.blank === undefined
      ? fc.option(VALUES[spec.type](spec), { freq: 2 })
      : VALUES[spec.type](spec),
  ),
  held: fc.record(
    {
      text: anyLine,
      number: fc.integer({ min: -9999, max: 9999 }).map((n) => String(n / 1000)),
      date: anyDay,
      boolean: fc.constantFrom('yes', 'no'),
      choice: fc.constantFrom('=A', '007', 'Good'),
    },
    { requiredKeys: [] },
  ),
});

test('an export, imported into an empty app of any region, gives the same items', async () => {
  const locale = fc.constantFrom(...Object.values(LOCALES));
  const labels = fc.uniqueArray(anyLine, { minLength: 5, maxLength: 5, selector: sameNameKey });
  const items = fc.array(anyItem, { minLength: 1, maxLength: 6 });
  const survives = fc.asyncProperty(
    items,
    labels,
    locale,
    locale,
    async (drawn, names, from, to) => {
      const source = await createTestContext({ locale: from });
      const group = (kind, at, parentId) => saveGroup(source, kind, { name: names[at], parentId });
      const categories = [await group('category', 0), await group('category', 1)];
      const room = await group('location', 2);
      const locations = [room, await group('location', 3, room)];
      const nameOf = (type) => names[PROPERTY_TYPES.indexOf(type)];
      await fill(
        source,
        drawn.map(({ held, ...item }) => ({
          ...item,
          categoryId: categories[item.categoryId] ?? null,
          locationId: locations[item.locationId] ?? null,
          valueSource: item.currentValueMinor === null ? null : (item.valueSource ?? 'manual'),
          goneOn: item.goneReason && item.goneOn,
          dueBack: item.lentTo && item.dueBack,
          values: Object.fromEntries(
            Object.entries(held).map(([type, value]) => [nameOf(type), value]),
          ),
        })),
        PROPERTY_TYPES.map((type) => ({
          name: nameOf(type),
          type,
          choices: ['=A', '007', 'Good'],
        })),
      );
      const file = await exported(source);
      const formulas = Papa.parse(file.trim())
        .data.flat()
        .filter((cell) => /^(?!-[\d.,]+$)[=+\-@\t]/.test(cell));
      expect(formulas).toEqual([]);

      const target = await createTestContext({ locale: { ...to, currency: from.currency } });
      const preview = await previewOf(target, file);
      expect([...preview.remarks, ...preview.questions]).toEqual([]);
      await importItems(target, preview);
      expect(await storedItems(target)).toEqual(await storedItems(source));
      expect((await previewOf(target, file)).newCount).toBe(0);
    },
  );
  await fc.assert(survives, { numRuns: 60 });
});

test('the file has the region’s separator, and keeps text from being run or rounded', async () => {
  const app = await createTestContext({ locale: LOCALES.de });
  const values = { Serial: '0012345678901234567' };
  await fill(app, [
    { name: '=1+1', quantity: 6, category: 'Tools, garden', purchasePriceMinor: 8450, values },
  ]);
  const file = await exported(app);
  expect(file).toMatch(/^\ufeffName;Brand;Category;.*;Serial \(text\)\r\n/);
  expect(file).toMatch(/\n'=1\+1;;"Tools, garden";;6;;"84,50";.*;'0012345678901234567\r\n$/);
  const inDollars = await previewOf(await createTestContext(), file);
  expect(inDollars.remarks).toEqual([expect.stringContaining('another currency')]);
});

test('a filter or a pick narrows the export, and all items include those no longer owned', async () => {
  const app = await createTestContext();
  const [, desk] = await fill(app, [
    { name: 'Lamp' },
    { name: 'Desk' },
    { name: 'Bike', goneReason: 'sold' },
  ]);
  const namesIn = async (selection) => (await exported(app, selection)).match(/(?<=\n)\w+/g);
  expect(await namesIn()).toEqual(['Lamp', 'Desk', 'Bike']);
  expect(await namesIn({ query: { ...ALL_ITEMS, text: 'lamp' } })).toEqual(['Lamp']);
  expect(await namesIn({ ids: [desk] })).toEqual(['Desk']);
  await expect(exported(app, { ids: [] })).rejects.toThrow('no items');
});

test('of an export that was edited, only the typed and the copied rows are new', async () => {
  const app = await createTestContext();
  await fill(app, [{ name: 'Lamp' }, { name: 'Desk' }]);
  const [headings, lamp, desk] = (await exported(app)).split('\r\n');
  const edited = [
    headings,
    lamp.replace('Lamp', 'Light'),
    desk.replace('Desk', 'Shelf'),
    desk,
    'Rug',
  ];
  await importItems(app, await previewOf(app, edited.join('\r\n')));
  expect((await storedItems(app)).map(({ name }) => name)).toEqual([
    'Lamp',
    'Desk',
    'Shelf',
    'Rug',
  ]);
});
