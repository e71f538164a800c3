import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_LIMITS } from '@/core/backup/format';
import { LIMITS } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';

import { createLocalBackup } from '../local';
import { readDirectory } from '@/formats/zip/directory';
import { joinChunks, zipInto } from '@/formats/zip/writer';

const STRANGER = '00000000-0000-4000-8000-000000000000';
let backup;
let target;
let before;

beforeAll(async () => {
  const source = await createTestContext({ premium: true });
  await furnish(source);
  backup = await backUp(source);
  target = await createTestContext();
  await fill(target, [{ name: 'Mine', category: 'Kept' }]);
  before = await contentsOf(target);
});

const repacked = (change) => () => {
  const entries = unzipSync(backup);
  change(entries);
  return zipSync(entries);
};
const edited = (path, change) =>
  repacked((entries) => {
    const json = JSON.parse(strFromU8(entries[path]));
    change(json);
    entries[path] = strToU8(JSON.stringify(json));
  });
const manifest = (change) => edited('manifest.json', change);
const item = (fields) => edited('data/items-1.json', ([first]) => Object.assign(first, fields));
const withEntry = (path) => repacked((entries) => (entries[path] = strToU8('x')));
const aFile = (entries) => Object.keys(entries).find((path) => path.startsWith('files/'));
/** Changes the directory's record of the manifest, which is its last. */
const listed = (change) => () => {
  const copy = Buffer.from(backup);
  change(copy.subarray(copy.lastIndexOf('PK\x01\x02')));
  return copy;
};

test.each([
  [
    'a newer version',
    manifest((m) => Object.assign(m, { version: 2, counts: 1 })),
    /Update the app/,
  ],
  ['an empty file', () => new Uint8Array(0), /not a Personal Inventory backup/],
  ['a photo', () => Buffer.alloc(100_000, 0xff), /not a Personal Inventory backup/],
  ['another ZIP', () => zipSync({ 'a.txt': strToU8('a') }), /not a Personal Inventory backup/],
  ['another app’s manifest', manifest((m) => delete m.format), /not a Personal Inventory backup/],
  ['half a backup', () => backup.subarray(0, backup.length / 2), /cut short/],
  ['a password', listed((record) => (record[8] |= 1)), /password/],
  ['an entry above its folder', withEntry('files/../../inventory.db'), /outside its folder/],
  ['an absolute entry', withEntry('/inventory.db'), /outside its folder/],
  ['a Windows entry above its folder', withEntry('..\\inventory.db'), /outside its folder/],
  ['too many items', manifest((m) => (m.counts.items = LIMITS.items + 1)), /limit is 200,000/],
  ['a huge entry', listed((record) => record.writeUInt32LE(2e9, 24)), /limit is 32 MB/],
  ['an entry larger than listed', listed((record) => record.writeUInt32LE(9, 24)), /can’t be read/],
  ['fewer items than stated', manifest((m) => (m.counts.items += 1)), /number of items/],
  ['more photos than stated', manifest((m) => (m.counts.photos = 0)), /number of photos/],
  ['a missing part', repacked((all) => delete all['data/items-1.json']), /items-1.json is missing/],
  ['a missing file', repacked((all) => delete all[aFile(all)]), /files\/.* is missing/],
  ['a long name', item({ name: 'x'.repeat(121) }), /record 1 of data\/items-1.json .* name/],
  ['a NUL in a note', item({ notes: 'a\0b' }), /invalid notes/],
  ['30 February', item({ warrantyEnd: '2027-02-30' }), /invalid warrantyEnd/],
  ['a fraction of a cent', item({ purchasePriceMinor: 1.5 }), /invalid purchasePriceMinor/],
  ['an unknown category', item({ categoryId: STRANGER }), /invalid categoryId/],
  ['an unknown property', item({ properties: { [STRANGER]: 'x' } }), /invalid property value/],
  ['an inexact total', item({ quantity: 9999, currentValueMinor: LIMITS.amountMinor }), /total/],
  [
    'a photo outside the store',
    edited('data/items-1.json', ([first]) => (first.photos[0].filePath = '../inventory.db')),
    /invalid photos.0.filePath/,
  ],
  [
    'one id twice',
    edited('data/items-1.json', ([a, b]) => (b.id = a.id)),
    /record 2 .* invalid id/,
  ],
  [
    'locations inside each other',
    edited('data/locations-1.json', ([house, garage]) => (house.parentId = garage.id)),
    /not inside a top-level one/,
  ],
  [
    'a reminder of an unknown item',
    edited('data/reminders-1.json', ([first]) => (first.itemId = STRANGER)),
    /invalid itemId/,
  ],
])('%s is refused with its cause, and nothing changes', async (_, make, cause) => {
  await expect(restore(target, make())).rejects.toThrow(cause);
  expect(await contentsOf(target)).toEqual(before);
  expect([
    ...(await target.files.list('stored')),
    ...(await target.files.list('temporary')),
  ]).toEqual([]);
});

test('a flipped byte anywhere is either refused or harmless', async () => {
  const context = await createTestContext();
  await restore(context, backup);
  const whole = await contentsOf(context);
  let refused = 0;
  for (let at = 0; at < backup.length; at += 61) {
    const copy = Buffer.from(backup);
    copy[at] ^= 0x10;
    await restore(context, copy).catch((error) => {
      expect(error).toBeInstanceOf(Refusal);
      refused += 1;
    });
    expect(await contentsOf(context)).toEqual(whole);
  }
  expect(refused).toBeGreaterThan(50);
});

test('a backup past the limit is refused before any file is copied', async () => {
  const source = await createTestContext();
  const photos = (index) =>
    Array.from({ length: 10 }, (_, at) => `${index}-${at}.jpg`).map((path) => ({
      filePath: path,
      thumbPath: `t${path}`,
      width: 4,
      height: 3,
    }));
  await fill(
    source,
    Array.from({ length: 101 }, (_, index) => ({ name: 'Big', photos: photos(index) })),
  );
  source.files.size = async () => BACKUP_LIMITS.entryBytes;
  await expect(createLocalBackup(source)).rejects.toThrow(/has 64.7 GB, and the limit is 64 GB/);
  expect(source.sharing.shared).toEqual([]);
  expect(await source.files.list('temporary')).toEqual([]);
});

test('an archive past 65,535 entries lists every one', async () => {
  const chunks = [];
  const zip = zipInto({ write: async (chunk) => void chunks.push(chunk) });
  for (let index = 0; index < 65_600; index += 1) await zip.add(`${index}`, async () => undefined);
  await zip.end();
  const bytes = joinChunks(chunks);
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  expect((await readDirectory({ size: bytes.length, read })).size).toBe(65_600);
});
