import { createCipheriv } from 'node:crypto';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { readDirectory } from '../directory';
import { readEntry } from '../reader';
import { CHUNK_BYTES } from '../writer';

async function chunksOf(path, content, level) {
  const zip = zipSync({ [path]: [content, { level }] });
  const file = { size: zip.length, read: async (at, length) => zip.slice(at, at + length) };
  const entry = (await readDirectory(file)).get(path);
  const chunks = [];
  expect(await readEntry(file, entry, async (chunk) => void chunks.push(chunk))).toBe(true);
  return chunks;
}

test('an entry comes back whole, whatever its size, name and compression', async () => {
  const key = Buffer.alloc(16);
  const noise = createCipheriv('aes-128-ctr', key, key).update(Buffer.alloc(3 * CHUNK_BYTES));
  const size = fc
    .tuple(fc.nat(2), fc.nat(600))
    .map(([n, more]) => Math.max(0, n * CHUNK_BYTES + more - 300));
  const property = fc.asyncProperty(size, fc.nat(400), fc.nat(1), async (length, name, level) => {
    const content = noise.subarray(0, length);
    const chunks = await chunksOf('a'.repeat(name + 1), content, level);
    expect(Buffer.concat(chunks).equals(content)).toBe(true);
  });
  await fc.assert(property, { numRuns: 25 });
});

test('what deflates a thousandfold still comes a few megabytes at a time', async () => {
  const chunks = await chunksOf('zeros', new Uint8Array(20e6), 1);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(5e6);
});
