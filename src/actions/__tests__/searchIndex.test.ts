import fc from 'fast-check';

import { deleteItems } from '@/actions/deleting/deleteItems';
import { Refusal } from '@/core/refusal';
import { listGroups } from '@/repositories/groups';
import { readItem } from '@/repositories/items';
import { listProperties } from '@/repositories/properties';
import { rebuildStep } from '@/repositories/search/rebuilding';
import { createTestContext, type TestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { fillGenerated } from '@/testing/generate';
import { namesFor } from '@/testing/inventory';

import { deleteGroup, saveGroup } from '../groups';
import { duplicateItem, editItem, moveItems } from '../items';
import { deleteProperty, saveProperty } from '../properties';
import { updateSearchIndex } from '../search';

const snapshot = ({ db }: TestContext) =>
  db.read(async (sql) => ({
    terms: (await sql.all<{ postings: string }>('SELECT * FROM search_terms')).map((row) => ({
      ...row,
      postings: [...row.postings].sort().join(''),
    })),
    words: await sql.all('SELECT * FROM search_words'),
    keys: await sql.all('SELECT nameKey, brandKey FROM items ORDER BY seq'),
    values: await sql.all('SELECT * FROM property_values'),
  }));

const outdate = ({ db }: TestContext) =>
  db.write((sql) =>
    sql.exec(`UPDATE search_state SET version = 0; UPDATE items SET nameKey = '', brandKey = '';
      UPDATE property_values SET textKey = '', orderKey = ''`),
  );

const label = fc
  .array(fc.constantFrom('saw', 'Sawmill', 'Tür', 'usb-c', '0012345678', '水壶', 'K7-2291', '🎸'), {
    minLength: 1,
    maxLength: 3,
  })
  .map((words) => words.join(' '));

const write = fc.record({
  verb: fc.constantFrom(
    ...(['add', 'add', 'edit', 'copy', 'delete', 'move', 'rename', 'dissolve'] as const),
    ...(['renameProperty', 'dropProperty'] as const),
  ),
  kind: fc.constantFrom('category' as const, 'location' as const),
  a: label,
  b: label,
  n: fc.nat(20),
});

async function apply(
  context: TestContext,
  { verb, kind, a, b, n }: typeof write extends fc.Arbitrary<infer Write> ? Write : never,
) {
  const { db } = context;
  const nth = <T>(all: T[], shift = 0) => all[(n + shift) % all.length];
  const id = nth(await db.read((sql) => sql.all<{ id: string }>('SELECT id FROM items')))?.id ?? '';
  const item = await db.read((sql) => readItem(sql, id));
  const groups = await db.read((sql) => listGroups(sql, kind));
  const [group, other = null] = [nth(groups), n % 2 ? nth(groups, 1)?.id : null];
  const property = nth(await db.read(listProperties));
  const seed = { name: a, brand: b, category: b, location: `${a} › ${b}`, notes: a };
  const verbs = {
    add: () => fill(context, [{ ...seed, values: { [`Code ${n % 2}`]: b } }]),
    edit: () => item && editItem(context, id, { ...item, name: a, notes: n % 2 ? b : null }),
    copy: () => duplicateItem(context, id),
    delete: () => deleteItems(context, [id]),
    move: () => moveItems(context, [id], kind, other),
    rename: () => group && saveGroup(context, kind, { ...group, name: a, parentId: null }),
    dissolve: () => group && deleteGroup(context, kind, group.id, other),
    renameProperty: () => property && saveProperty(context, { ...property, name: a }),
    dropProperty: () => property && deleteProperty(context, property.id, null),
  };
  await verbs[verb]()?.catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
}

test('after any writes, the index equals a rebuilt one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 8, maxLength: 25 }), async (writes) => {
      const context = await createTestContext();
      for (const each of writes) await apply(context, each);
      const kept = await snapshot(context);
      await outdate(context);
      await updateSearchIndex(context, () => undefined);
      expect(await snapshot(context)).toEqual(kept);
    }),
    { numRuns: 40 },
  );
});

test('a rebuild reports progress, goes on where it stopped, and runs once', async () => {
  const context = await createTestContext();
  await fillGenerated(context, 2100);
  const before = JSON.stringify(await snapshot(context));
  await outdate(context);
  await context.db.write(rebuildStep);

  const shares: number[] = [];
  await updateSearchIndex(context, (share) => shares.push(share));
  await updateSearchIndex(context, (share) => shares.push(share));
  expect(shares).toEqual([0, 2048 / 2100]);
  expect(JSON.stringify(await snapshot(context)) === before).toBe(true);
});

test('an edit writes only the terms that changed', async () => {
  const context = await createTestContext();
  const notes = Array.from({ length: 900 }, (_, n) => `word${n}`).join(' ');
  const [id] = await fill(context, [{ name: 'Diary', notes }]);
  const item = await context.db.read((sql) => readItem(sql, id));
  const changes = async () =>
    (await context.db.read((sql) => sql.first('SELECT total_changes() AS n'))).n;
  const before = await changes();
  await editItem(context, id, { ...item, notes: `${notes} walnut` });
  expect((await changes()) - before).toBeLessThan(20);
  expect(await namesFor(context, { text: 'walnut word7' })).toEqual(['Diary']);
});

test('long notes are indexed a few at a time, with progress', async () => {
  const context = await createTestContext();
  const shares = [];
  context.db.onProgress((share) => shares.push(share));
  await fill(
    context,
    Array.from({ length: 90 }, (_, n) => ({
      name: 'Diary',
      notes: ` ${n}`.padStart(10_000, 'Wednesday '),
    })),
  );
  expect(shares).toEqual([0.5, 1, null]);
});
