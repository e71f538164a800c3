import { printToFileAsync } from 'expo-print';

import { ALL_ITEMS } from '@/core/query/query';
import { BLANK_CLAIM, USUAL_PARTS } from '@/core/reports/model';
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

const thumbnailOf = (size) => Buffer.from('ffd8'.padEnd(size * 2 - 4, '0') + 'ffd9', 'hex');

/** Its JPEGs weigh what real ones do: a header, and a share of a byte for each pixel. */
async function phoneWith(seeds, bytesPerPixel, thumbnail = thumbnailOf(320 * 240 * bytesPerPixel)) {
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
  jest.spyOn(context.files, 'open').mockResolvedValue({
    size: thumbnail.length,
    read: async () => new Uint8Array(thumbnail),
    close: async () => undefined,
  });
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
    ...USUAL_PARTS,
    propertyIds: Object.values(await idsByName(context)),
    claim: BLANK_CLAIM,
  });
  expect(Buffer.byteLength(printed[0])).toBeLessThanOrEqual(14_000_000);
  return [...printed[0].matchAll(/base64,(?:w(\d+))?/g)].map(([, width = 320]) => Number(width));
}

test.each([
  ['a small claim keeps its photos at full size', 'claim', things(10, { photos: 10 }), 100, 640],
  ['an inventory of 500 takes its thumbnails as stored', 'inventory', things(500), 500, 320],
  ['copies that share a photo fit', 'inventory', things(2000, { shared: true }), 2000, 120],
  ['an inventory of 2,000 photos fits', 'inventory', things(2000), 2000, 120],
])('%s', async (_, kind, seeds, count, leastWidth) => {
  const widths = await widthsIn(await phoneWith(seeds, 0.25), kind);
  expect(widths).toHaveLength(count);
  expect(Math.min(...widths)).toBeGreaterThanOrEqual(leastWidth);
});

test('an inventory shrinks only as many thumbnails as it must', async () => {
  const widths = await widthsIn(await phoneWith(things(600), 0.25), 'inventory');
  expect(new Set(widths)).toEqual(new Set([200, 320]));
  expect(widths.filter((width) => width === 320).length).toBeGreaterThan(400);
});

test('a thumbnail that is cut short is not embedded as it is', async () => {
  const context = await phoneWith(things(1), 0.25, thumbnailOf(900).subarray(0, 500));
  expect(await widthsIn(context, 'inventory')).toEqual([200]);
});

test.each([false, true])(
  'a claim that is too large says what fits (shared: %s)',
  async (shared) => {
    const claimOf = async (items) =>
      widthsIn(await phoneWith(things(items, { photos: 10, shared }), 0.25), 'claim');
    await expect(claimOf(50)).rejects.toThrow(/Only 134 of these 500 .* the first 13 items/);
    await expect(claimOf(14)).rejects.toThrow(/the first 13 items/);
    expect(printed).toEqual([]);
    expect(await claimOf(13)).toEqual(Array(130).fill(640));
  },
);

test('photos that do not fit at their smallest are refused', async () => {
  const context = await phoneWith(things(1000), 3);
  await expect(widthsIn(context, 'inventory')).rejects.toThrow(
    /don’t fit in one PDF.*turn off Photos/,
  );
  expect(printed).toEqual([]);
});

test('text counts by its bytes, and too much of it is refused', async () => {
  const values = Object.fromEntries([...'ABCDEFGHIJ'].map((name) => [name, '€'.repeat(500)]));
  const context = await phoneWith(things(950, { photos: 0, values }), 0.25);
  await expect(widthsIn(context, 'inventory')).rejects.toThrow(/more text than one PDF holds/);
  expect(printed).toEqual([]);
});
