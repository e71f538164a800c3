import { Buffer } from 'node:buffer';

import { createTestContext } from '@/testing/context';
import { previewOf } from '@/testing/spreadsheets';
import { xlsxOf } from '@/testing/xlsx';

// Hermes has no workers, so fflate cannot unpack anything large in the background.
jest.mock('worker_threads', () => ({}));

async function namesIn(file) {
  const app = await createTestContext({ premium: true });
  const { items } = await previewOf(app, file);
  return items.map(({ name }) => name);
}

test('the runtime is as poor as a phone’s', () => {
  expect(() => new TextDecoder('utf-16le')).toThrow(RangeError);
  expect([globalThis.Worker, globalThis.DOMParser]).toEqual([undefined, undefined]);
});

test.each([
  ['utf8', ''],
  ['latin1', ''],
  ['utf16le', '\ufeff'],
])('text in %s is decoded', async (encoding, mark) => {
  const file = Buffer.from(`${mark}Name;Ort\r\nStühle;Küche\r\n`, encoding);
  expect(await namesIn(file)).toEqual(['Stühle']);
});

test('an .xlsx that unpacks to a megabyte is read', async () => {
  const rows = Array.from({ length: 500 }, (_, n) => [
    `Stühle ${n}`,
    `${n} ${'word '.repeat(400)}`,
  ]);
  const file = xlsxOf({ All: [['Name', 'Notes'], ...rows] });
  expect(await namesIn(file)).toEqual(rows.map(([name]) => name));
});
