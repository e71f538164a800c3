import { releaseFiles, sweepFiles } from '@/actions/files/release';
import { deleteGroup } from '@/actions/groups';
import { checkEntitlement } from '@/actions/premium';
import { saveProperty } from '@/actions/properties';
import { changeCurrency } from '@/actions/settings';
import { LIMITS } from '@/core/limits';
import { countItems } from '@/repositories/totals';
import { DRILL, furnish } from '@/testing/backup/household';
import { contentsOf } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName, itemsFor, namesFor } from '@/testing/inventory';
import { openNodeDriver } from '@/testing/nodeDriver';

import { deleteWithUndo } from '../deleteItems';

async function furnished(options = {}) {
  const app = await createTestContext({ premium: true, ...options });
  await furnish(app);
  return { app, ids: (await itemsFor(app)).map(({ id }) => id) };
}
const things = (length) => Array.from({ length }, (_, n) => ({ name: `Thing ${n}` }));

test('Undo brings back the items in their places, with files, reminders and history', async () => {
  const { app, ids } = await furnished();
  const history = JSON.stringify([{ occurrence: '2026-12-01T09:00', at: '2026-12-02T10:00' }]);
  await app.db.write((sql) => sql.run('UPDATE reminders SET history = ?', [history]));
  const before = await contentsOf(app);
  const { count, undo } = await deleteWithUndo(app, ids);
  expect([count, await namesFor(app)]).toEqual([3, []]);
  await sweepFiles(app);
  await undo.bringBack();
  expect(await contentsOf(app)).toEqual(before);
  expect(await namesFor(app, { text: 'drill garage' })).toEqual([DRILL, DRILL]);
});

test('files stay while Undo is on offer, and go after', async () => {
  const { app, ids } = await furnished();
  const { undo } = await deleteWithUndo(app, ids);
  expect(await app.files.list('stored')).toHaveLength(3);
  await undo.letGo();
  expect(await app.files.list('stored')).toEqual([]);
});

test('a sweep that began before the delete leaves the files that Undo needs', async () => {
  const { app, ids } = await furnished();
  const before = await contentsOf(app);
  let deletion;
  // A background read waits behind writes, so a delete can come between its asking and its running.
  const read = async (job) => {
    deletion = await deleteWithUndo(app, ids);
    return app.db.read(job);
  };
  await releaseFiles({ ...app, db: { ...app.db, read } }, await app.files.list('stored'));
  await deletion.undo.bringBack();
  expect(await contentsOf(app)).toEqual(before);
});

test('Undo passes the free limit, and leaves an item that took a deleted one’s key', async () => {
  const app = await createTestContext();
  const ids = await fill(app, things(103));
  const { undo } = await deleteWithUndo(app, ids.slice(-5));
  await fill(app, [{ name: 'Newcomer' }]);
  app.billing.lapse();
  await checkEntitlement(app);
  await undo.bringBack();
  expect(await app.db.read(countItems)).toBe(104);
  expect(await namesFor(app, { text: 'newcomer' })).toEqual(['Newcomer']);
  expect(await namesFor(app, { text: 'thing 98' })).toEqual(['Thing 98']);
});

test('Undo follows what changed meanwhile', async () => {
  const { app, ids } = await furnished();
  const named = await idsByName(app);
  const { undo } = await deleteWithUndo(app, ids);
  await deleteGroup(app, 'category', named.Tools, null);
  await saveProperty(app, { id: named['Serial number'], name: 'Serial number', type: 'number' });
  await changeCurrency(app, 'JPY');
  await undo.bringBack();
  const [drill] = await itemsFor(app, { text: 'drill' });
  expect(drill).toMatchObject({
    categoryId: null,
    locationId: named.Garage,
    purchasePriceMinor: 130,
  });
  expect(drill.properties[named.Year]).toBe('2026');
  expect(drill.properties[named['Serial number']]).toBeUndefined();
});

test('past the stated size there is no Undo', async () => {
  const app = await createTestContext();
  const ids = await fill(app, things(LIMITS.undoItems + 2));
  expect(await deleteWithUndo(app, ids.slice(1))).toEqual({
    count: LIMITS.undoItems + 1,
    undo: null,
  });
  expect(await namesFor(app, { text: 'thing' })).toEqual(['Thing 0']);
});

describe('on a full storage', () => {
  async function crammed(hasRoom) {
    const driver = openNodeDriver();
    let full = false;
    const run = async (statement, params) => {
      if (full && !(await hasRoom(made.app))) throw new Error('database or disk is full');
      return driver.run(statement, params);
    };
    const made = await furnished({ driver: { ...driver, run } });
    jest.spyOn(made.app.files.reserve, 'spend');
    made.app.files.freeBytes = 0;
    full = true;
    return made;
  }

  test('the reserve makes room, and files that another item shares stay', async () => {
    const { app, ids } = await crammed(({ files }) => files.reserve.spend.mock.calls.length > 0);
    expect(await deleteWithUndo(app, ids.slice(1))).toEqual({ count: 2, undo: null });
    expect(await app.files.list('stored')).toHaveLength(3);
    expect(await deleteWithUndo(app, ids)).toEqual({ count: 1, undo: null });
    expect(await app.files.list('stored')).toEqual([]);
  });

  test('without a reserve, the item’s own files make room', async () => {
    let isLast = false;
    const { app, ids } = await crammed(
      async ({ files }) => !isLast || (await files.list('stored')).length === 0,
    );
    await deleteWithUndo(app, ids.slice(1));
    isLast = true;
    expect(await deleteWithUndo(app, ids.slice(0, 1))).toEqual({ count: 1, undo: null });
  });

  test('a delete that finds no room at all takes no shared file', async () => {
    const { app, ids } = await crammed(() => false);
    await expect(deleteWithUndo(app, ids.slice(0, 1))).rejects.toThrow('disk is full');
    expect(await app.files.list('stored')).toHaveLength(3);
  });
});
