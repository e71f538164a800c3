import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_LIMITS } from '@/core/backup/format';
import { LIMITS } from '@/core/limits';
import { queryOf } from '@/core/query/query';
import { Refusal } from '@/core/refusal';
import { readDirectory } from '@/formats/zip/directory';
import { joinChunks, zipInto } from '@/formats/zip/writer';
import { writeViews } from '@/repositories/views';
import { furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';

import { addView } from '../../views';
import { createLocalBackup } from '../local';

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
const withText = (path, make) =>
  repacked((entries) => (entries[path] = [strToU8(make()), { level: 0 }]));
const blanks = (count) => `[${'{},'.repeat(count)}{}]`;
const many = (entry) => Array(100_000).fill(entry);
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
    manifest((m) => Object.assign(m, { version: m.version + 1, counts: 1 })),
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
  ['a huge entry', listed((record) => record.writeUInt32LE(2e9, 24)), /limit is 4 MB/],
  ['an entry larger than listed', listed((record) => record.writeUInt32LE(9, 24)), /can’t be read/],
  ['fewer items than stated', manifest((m) => (m.counts.items += 1)), /number of items/],
  ['more photos than stated', manifest((m) => (m.counts.photos = 0)), /number of photos/],
  [
    'a missing part',
    repacked((all) => delete all['data/items-1.json']),
    /some of its items are missing/,
  ],
  [
    'a huge photo',
    repacked((all) => (all[aFile(all)] = [new Uint8Array(33e6), { level: 0 }])),
    /photo or document .* limit is 32 MB/,
  ],
  [
    'a part of 30 MB',
    withText('data/items-1.json', () => blanks(1e7)),
    /list of items is too large: it has 30.1 MB/,
  ],
  [
    'a part of a million records',
    withText('data/settings-1.json', () => blanks(1e6)),
    /some of its settings can’t be read/,
  ],
  ['endless attachments', item({ attachments: many({}) }), /more in the item “Drill/],
  [
    'the longest list, all wrong',
    item({ attachments: Array(BACKUP_LIMITS.listLength).fill({}) }),
    /the attachments of the item/,
  ],
  ['endless photos', item({ photos: many({}) }), /more in the item “Drill/],
  [
    'lists within lists',
    item({ extra: Array(200).fill(Array(200).fill(0)) }),
    /more in the item “Drill/,
  ],
  [
    'a view of endless conditions',
    edited('data/views-1.json', ([view]) => (view.query.conditions = many({}))),
    /more in the view “Recent”/,
  ],
  [
    'a reminder of endless history',
    edited('data/reminders-1.json', ([first]) => (first.history = many(0))),
    /more in .* reminder/,
  ],
  [
    'endless lost files',
    manifest((m) => (m.missingFiles = many({}))),
    /list of contents can’t be read/,
  ],
  ['endless parts', manifest((m) => (m.parts.items = 1e15)), /some of its items are missing/],
  [
    'views that would fill the memory together',
    repacked((all) => {
      const json = JSON.parse(strFromU8(all['manifest.json']));
      all['manifest.json'] = strToU8(JSON.stringify({ ...json, parts: { views: 9 } }));
      for (let n = 1; n <= 9; n += 1)
        all[`data/views-${n}.json`] = [new Uint8Array(3.9e6), { level: 0 }];
    }),
    /^This backup’s list of views is too large/,
  ],
  ['a long name', item({ name: 'x'.repeat(121) }), /the name of the item “x+” can’t be read/],
  ['a NUL in a note', item({ notes: 'a\0b' }), /the notes of the item “Drill/],
  ['30 February', item({ warrantyEnd: '2027-02-30' }), /the warranty end of the item/],
  ['a fraction of a cent', item({ purchasePriceMinor: 1.5 }), /the purchase price of the item/],
  ['an unknown category', item({ categoryId: STRANGER }), /the category of the item/],
  ['an unknown property', item({ properties: { [STRANGER]: 'x' } }), /the properties of the item/],
  ['an inexact total', item({ quantity: 9999, currentValueMinor: LIMITS.amountMinor }), /total/],
  [
    'a photo outside the store',
    edited('data/items-1.json', ([first]) => (first.photos[0].filePath = '../inventory.db')),
    /the photos of the item/,
  ],
  [
    'one id twice',
    edited('data/items-1.json', ([a, b]) => (b.id = a.id)),
    /the item “茶碗” is in it twice/,
  ],
  [
    'locations inside each other',
    edited('data/locations-1.json', ([house, garage]) => (house.parentId = garage.id)),
    /not inside a top-level one/,
  ],
  [
    'a reminder of an unknown item',
    edited('data/reminders-1.json', ([first]) => (first.itemId = STRANGER)),
    /the item of .* reminder/,
  ],
])('%s is refused with its cause, and nothing changes', async (_, make, cause) => {
  const restoring = restore(target, make());
  await expect(restoring).rejects.toThrow(cause);
  await expect(restoring).rejects.not.toThrow(/\.json|\w\/\w|[a-z][A-Z]/);
  expect(await contentsOf(target)).toEqual(before);
  expect([
    ...(await target.files.list('stored')),
    ...(await target.files.list('temporary')),
  ]).toEqual([]);
});

test('a flipped byte anywhere is refused, asked about or harmless', async () => {
  const context = await createTestContext();
  await restore(context, backup);
  // A photo stands in for its damaged thumbnail.
  const withoutThumbnails = async () =>
    JSON.stringify(await contentsOf(context), (key, value) => (key === 'thumbPath' ? '' : value));
  const whole = await withoutThumbnails();
  const approve = async ({ losses }) => !losses;
  let refused = 0;
  for (let at = 0; at < backup.length; at += 61) {
    const copy = Buffer.from(backup);
    copy[at] ^= 0x10;
    await restore(context, copy, { approve }).catch((error) => {
      expect(error).toBeInstanceOf(Refusal);
      refused += 1;
    });
    expect(await withoutThumbnails()).toEqual(whole);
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
  source.files.size = async () => BACKUP_LIMITS.fileBytes;
  await expect(createLocalBackup(source)).rejects.toThrow(/has 64.7 GB, and the limit is 64 GB/);
  expect(source.sharing.shared).toEqual([]);
  expect(await source.files.list('temporary')).toEqual([]);
});

test('a part that is too large is refused before the owner is asked', async () => {
  const approve = jest.fn();
  const bomb = repacked((all) => (all['data/items-1.json'] = strToU8(blanks(1.4e6))))();
  expect(bomb.length).toBeLessThan(31_000);
  await expect(restore(target, bomb, { approve })).rejects.toThrow(/too large/);
  expect(approve).not.toHaveBeenCalled();
});

test('a record that no restore would take is neither saved nor written into a backup', async () => {
  const source = await createTestContext();
  const conditions = [{ subject: 'brand', op: 'anyOf', values: many('Acme') }];
  const view = { id: STRANGER, name: 'Brands', query: queryOf({ conditions }) };
  await expect(addView(source, view.name, view.query)).rejects.toThrow(/more than a backup/);
  await expect(addView(source, 'Pasted', queryOf({ text: 'x'.repeat(2e6) }))).rejects.toThrow(
    /more than a backup/,
  );
  await source.db.write((sql) => writeViews(sql, [view]));
  await expect(createLocalBackup(source)).rejects.toThrow(/more in the view “Brands”/);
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
