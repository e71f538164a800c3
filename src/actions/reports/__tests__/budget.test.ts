import { printToFileAsync } from 'expo-print';

import { ALL_ITEMS } from '@/core/query/query';
import { BLANK_CLAIM } from '@/core/reports/model';
import { fitWithin } from '@/services/images/fit';
import { createPrinter } from '@/services/printer';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName } from '@/testing/inventory';
import { scratchFile } from '@/testing/standIns/files';

import { exportReport } from '../exportReport';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printed = [];
// As on Android, where the HTML becomes a data URL that is dropped without a word above 20 MiB.
jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
  printed.push(Buffer.from(html).toString('base64').length > 20 * 1024 ** 2 ? '' : html);
  return { uri: scratchFile('print.pdf', 'PDF') };
});

beforeEach(() => void printed.splice(0));

/** Its JPEGs weigh what real ones do: a header, and a share of a byte for each pixel. */
async function phoneWith(seeds, bytesPerPixel) {
  const base64 = async ({ longEdge }) => {
    const size = fitWithin({ width: 1400, height: 1050 }, longEdge);
    const bytes = 600 + size.width * size.height * bytesPerPixel;
    return { ...size, base64: `w${size.width}`.padEnd((bytes * 4) / 3, 'A') };
  };
  const context = {
    ...(await createTestContext()),
    printer: createPrinter(),
    images: { decode: (_, job) => job({ base64 }) },
  };
  jest.spyOn(context.files, 'uri').mockImplementation(async (path) => path);
  await fill(context, seeds);
  return context;
}

const things = (count, { photos = 1, shared = false, ...fields } = {}) =>
  Array.from({ length: count }, (_, item) => ({
    name: `Thing ${item}`,
    photos: Array.from({ length: photos }, (_, at) => {
      const filePath = `${shared ? 0 : item}-${at}.jpg`;
      return { filePath, thumbPath: filePath, width: 4, height: 3 };
    }),
    ...fields,
  }));

async function widthsIn(context, kind) {
  await exportReport(context, {
    kind,
    selection: { query: ALL_ITEMS },
    photos: true,
    locations: false,
    propertyIds: Object.values(await idsByName(context)),
    claim: BLANK_CLAIM,
  });
  expect(Buffer.byteLength(printed[0])).toBeLessThanOrEqual(14_000_000);
  return [...printed[0].matchAll(/base64,w(\d+)/g)].map(([, width]) => Number(width));
}

test.each([
  ['a small claim keeps its photos at full size', 'claim', things(10, { photos: 10 }), 100, 640],
  ['a claim of 500 detailed photos fits', 'claim', things(50, { photos: 10 }), 500, 280],
  ['copies that share photos fit', 'claim', things(50, { photos: 10, shared: true }), 500, 280],
  ['an inventory of 2,000 photos fits', 'inventory', things(2000), 2000, 120],
])('%s', async (_, kind, seeds, count, leastWidth) => {
  const widths = await widthsIn(await phoneWith(seeds, 0.25), kind);
  expect(widths).toHaveLength(count);
  expect(Math.min(...widths)).toBeGreaterThanOrEqual(leastWidth);
});

test('photos that do not fit at their smallest are refused', async () => {
  const context = await phoneWith(things(50, { photos: 10 }), 1);
  await expect(widthsIn(context, 'claim')).rejects.toThrow(/don’t fit in one PDF.*turn off Photos/);
  expect(printed).toEqual([]);
});

test('text counts by its bytes, and too much of it is refused', async () => {
  const values = Object.fromEntries([...'ABCDEFGHIJ'].map((name) => [name, '€'.repeat(500)]));
  const context = await phoneWith(things(950, { photos: 0, values }), 0.25);
  await expect(widthsIn(context, 'inventory')).rejects.toThrow(/more text than one PDF holds/);
  expect(printed).toEqual([]);
});
