import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { deleteItems } from '@/actions/deleting/deleteItems';
import { addItem } from '@/actions/items';
import { syncNotifications } from '@/actions/reminders/syncing';
import { changeSettings } from '@/actions/settings';
import { UPGRADES } from '@/core/backup/format';
import { BLANK_ITEM } from '@/core/item';
import { LIMITS } from '@/core/limits';
import { queryOf } from '@/core/query/query';
import { PremiumNeeded } from '@/core/refusal';
import { clipLine } from '@/core/text';
import { eachItemBatch } from '@/repositories/backup/inventory';
import { readCredits, writeCredits } from '@/repositories/credits';
import { readEntitlement } from '@/repositories/entitlement';
import { findAllIds } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { readSettings } from '@/repositories/settings';
import { furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { fillGenerated } from '@/testing/generate';
import { addReminder, addRepeats } from '@/testing/reminders/fill';
import { scratchFile } from '@/testing/standIns/files';

import { withFiles } from '../../files/release';
import { createLocalBackup } from '../local';
import { openBackup } from '../opening';
import { stageBackup } from '../staging';

async function furnished() {
  const context = await createTestContext({ premium: true });
  await furnish(context);
  return context;
}

const search = ({ db, clock }, text) =>
  db.read(async (sql) => findAllIds(sql, queryOf({ text }), await readScope(sql, clock.now())));

test('restore(backup(x)) is x, file bytes included', async () => {
  const line = (limit) =>
    fc
      .string({ unit: 'binary', maxLength: limit, size: 'max' })
      .map((t) => clipLine(t, limit) || 'x');
  const content = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    // Across a chunk's edge, and full of what looks like the end of a ZIP entry.
    fc.integer({ min: 262_140, max: 262_150 }).map((size) => Buffer.alloc(size, 'PK\x07\x08')),
  );
  const item = fc.record({
    name: line(LIMITS.nameLength),
    notes: fc.option(line(400)),
    category: fc.option(fc.constantFrom('Tools', 'Café', '本'), { nil: undefined }),
    quantity: fc.integer({ min: 1, max: 50 }),
    purchasePriceMinor: fc.option(fc.integer({ min: 0, max: LIMITS.amountMinor })),
    expiryDate: fc.option(fc.constantFrom('1000-01-01', '2028-02-29', '9999-12-31')),
    values: fc.record({ Remark: line(LIMITS.propertyTextLength) }),
    files: fc.array(content, { maxLength: 2 }),
  });
  const inventories = fc.tuple(fc.array(item, { maxLength: 5 }), fc.nat(40), fc.nat());
  const property = fc.asyncProperty(inventories, async ([drawn, generated, seed]) => {
    const source = await furnished();
    await fillGenerated(source, generated, seed);
    await addRepeats(source, seed % 4, seed);
    for (const { files, ...fields } of drawn) {
      const paths = await Promise.all(files.map((bytes) => source.files.put('jpg', bytes)));
      const photos = paths.map((path) => ({
        filePath: path,
        thumbPath: path,
        width: 4,
        height: 3,
      }));
      await fill(source, [{ ...fields, photos }]);
    }
    const target = await createTestContext();
    await fillGenerated(target, seed % 5, seed + 1);
    await restore(target, await backUp(source));
    expect(await contentsOf(target)).toEqual(await contentsOf(source));
  });
  await fc.assert(property, { numRuns: 12 });
});

test('an inventory of many parts returns whole to a free user, who still cannot add', async () => {
  const source = await createTestContext();
  await fillGenerated(source, 1250);
  const target = await createTestContext();
  const manifest = await restore(target, await backUp(source));
  expect(manifest.parts.items).toBeGreaterThan(2);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
  await expect(addItem(target, { ...BLANK_ITEM, name: 'One more' })).rejects.toThrow(PremiumNeeded);
});

test('what belongs to the phone is in no backup, and outlives a restore', async () => {
  const phoneOf = ({ db }) =>
    db.read(async (sql) => {
      const { deviceId, aiEnabled, driveConnected } = await readSettings(sql);
      return [
        deviceId,
        aiEnabled,
        driveConnected,
        await readEntitlement(sql),
        await readCredits(sql),
      ];
    });
  const source = await furnished();
  await syncNotifications(source);
  const backup = await backUp(source);
  const [deviceId, , , { paymentRef }] = await phoneOf(source);
  const [notice] = await source.notifier.pending();
  for (const secret of [deviceId, paymentRef, notice.id, 'aiEnabled', 'driveConnected']) {
    expect(backup.includes(secret)).toBe(false);
  }

  const target = await createTestContext({ premium: true });
  await changeSettings(target, { aiEnabled: true, driveConnected: true });
  await target.db.write((sql) => writeCredits(sql, { remaining: 7, periodEnd: '2027-02-01' }));
  const before = await phoneOf(target);
  await restore(target, backup);
  expect(await phoneOf(target)).toEqual(before);
});

test('afterwards search, notifications and files are those of the backup alone', async () => {
  const source = await createTestContext({ premium: true });
  await fill(source, [{ name: 'Kettle' }]);
  await addReminder(source, { title: 'Descale', day: '2027-03-01' });
  const target = await furnished();
  await syncNotifications(target);

  await restore(target, await backUp(source));
  await syncNotifications(target);
  expect((await target.notifier.pending()).map(({ title }) => title)).toEqual(['Descale']);
  expect(await search(target, 'kettle')).toHaveLength(1);
  expect(await search(target, 'drill')).toEqual([]);
  expect(await target.files.list('stored')).toEqual([]);
  expect(await target.files.list('temporary')).toEqual([]);
});

test('the owner sees both counts first, and a no changes nothing', async () => {
  const target = await createTestContext();
  await fill(target, [{ name: 'Kettle' }]);
  const before = await contentsOf(target);
  const approve = jest.fn(async () => false);
  expect(await restore(target, await backUp(await furnished()), { approve })).toBeNull();
  expect(approve.mock.calls[0][0]).toMatchObject({
    current: { items: 1, photos: 0 },
    manifest: { counts: { items: 3, photos: 2, attachments: 2, views: 1, reminders: 2 } },
  });
  expect(await contentsOf(target)).toEqual(before);
});

test('the size that the owner sees is the unpacked one', async () => {
  const entries = unzipSync(await backUp(await furnished()));
  const approve = jest.fn(async () => false);
  await restore(await createTestContext(), zipSync(entries), { approve });
  delete entries['manifest.json'];
  const total = Object.values(entries).reduce((sum, { length }) => sum + length, 0);
  expect(approve.mock.calls[0][0].unpackedBytes).toBe(total);
});

test('items with long texts go in smaller batches, each item once and in order', async () => {
  const source = await createTestContext();
  const long = { name: 'Long', notes: 'é '.repeat(LIMITS.notesLength / 2).trim() };
  await fill(source, [...Array(70).fill(long), ...Array(600).fill({ name: 'Short' })]);
  const batches = [];
  await source.db.read((sql) => eachItemBatch(sql, async (seqs) => void batches.push(seqs)));
  expect(batches.map(({ length }) => length)).toEqual([33, 33, 500, 104]);
  expect(batches.flat()).toEqual([...new Set(batches.flat())].sort((a, b) => a - b));
  const target = await createTestContext();
  await restore(target, await backUp(source));
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
  expect(await search(target, 'long')).toHaveLength(70);
});

test('an item that was added just before is in the backup, and the time is noted', async () => {
  const source = await createTestContext();
  const adding = addItem(source, { ...BLANK_ITEM, name: 'Last minute' });
  expect((await backUp(source)).includes('Last minute')).toBe(true);
  await adding;
  expect(Date.parse((await source.db.read(readSettings)).lastBackupAt)).toBe(source.clock.now());
});

test.each(['reading', 'packing'])('a delete while %s leaves one whole moment', async (during) => {
  const source = await furnished();
  const before = await contentsOf(source);
  let deleting;
  await createLocalBackup(source, {
    onProgress({ step }) {
      if (step === during)
        deleting ??= deleteItems(
          source,
          before.items.map(({ id }) => id),
        );
    },
  });
  await deleting;
  const target = await createTestContext();
  await restore(target, readFileSync(source.sharing.shared[0].uri));
  expect(await contentsOf(target)).toEqual(
    during === 'reading' ? await contentsOf(source) : before,
  );
});

test('a file that the device has lost costs neither the backup nor the restore', async () => {
  const source = await furnished();
  const [lost] = await source.files.list('stored');
  await source.files.remove(lost);
  const target = await createTestContext();
  expect((await restore(target, await backUp(source))).missingFiles).toEqual([lost]);
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});

test.each(['/', '\\'])('a backup zipped again inside a folder restores (%s)', async (slash) => {
  const source = await furnished();
  await fillGenerated(source, 300);
  const entries = Object.entries(unzipSync(await backUp(source))).flatMap(([path, bytes]) => [
    [`My bäckup/${path}`.replaceAll('/', slash), bytes],
    [`__MACOSX/My bäckup/${path.replace(/[^/]+$/, '._$&')}`, strToU8('resource fork')],
  ]);
  const target = await createTestContext();
  await restore(target, zipSync(Object.fromEntries(entries.reverse())));
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});

test('records of an older format are upgraded in staging', async () => {
  const context = await createTestContext();
  context.files.nextPick = scratchFile('old.zip', await backUp(await furnished()));
  const shout = (recordKind, record) =>
    recordKind === 'categories' ? { ...record, name: record.name.toUpperCase() } : record;
  const staged = await withFiles(context, async (hold) => {
    const file = await context.files.open((await hold.pick([])).path);
    return stageBackup(context, hold, await openBackup(file, [...UPGRADES, shout]), {}).finally(
      file.close,
    );
  });
  expect(staged.categories.map(({ name }) => name)).toEqual(['TOOLS']);
});
