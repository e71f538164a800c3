import { moneyFor } from '@/core/money';
import { decodeQuery } from '@/core/query/codec';
import { ALL_ITEMS, propertySubject, queryOf } from '@/core/query/query';
import { flawWords } from '@/i18n/queryWords';
import { readCatalog } from '@/repositories/catalog';
import { countMatches, findWiderQueries } from '@/repositories/query/counts';
import { findAllIds, findPage, findTotals } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { listViews } from '@/repositories/views';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName, namesFor } from '@/testing/inventory';

import { deleteGroup, saveGroup } from '../groups';
import { deleteProperty, saveProperty } from '../properties';
import { changeCurrency } from '../settings';
import { addView, deleteView, duplicateView, moveView, renameView, updateView } from '../views';

const STATE = { name: 'State', type: 'choice', choices: ['Mint', 'Worn'] };
const byName = { by: 'name', descending: false };
const anyOf = (subject, ...values) => ({ subject, op: 'anyOf', values });

let context, ids, scope;
beforeEach(async () => {
  context = await createTestContext();
  await fill(
    context,
    [
      {
        name: 'Drill',
        brand: 'Müller',
        category: 'Tools',
        location: 'House › Garage',
        currentValueMinor: 4000,
        values: { Size: '4', State: 'Mint' },
      },
      {
        name: 'Notebook',
        category: 'Laptop',
        location: 'Office',
        expiryDate: '2027-01-20',
        values: { Size: '8', State: 'Worn' },
      },
      {
        name: 'Tower',
        category: 'Desktop',
        location: 'Office',
        expiryDate: '2027-03-01',
        currentValueMinor: 90_000,
        values: { Size: '32' },
      },
      { name: 'Pin', values: { Size: '1' } },
      { name: 'Wheel', values: { Size: '16' } },
    ],
    [{ name: 'Size', type: 'number' }, STATE],
  );
  ids = await idsByName(context);
  scope = await context.db.read((sql) => readScope(sql, context.clock.now()));
});

const listed = (...conditions) => namesFor(context, { conditions, sort: byName });
const save = (...conditions) => addView(context, 'Mine', queryOf({ conditions, sort: byName }));
const stored = async () => (await context.db.read(listViews))[0].query;
const inView = async () => namesFor(context, await stored());
async function loss() {
  const { conditions, formerNames } = await stored();
  const words = {
    catalog: await context.db.read(readCatalog),
    formerNames,
    money: moneyFor('USD', context.locale),
  };
  return flawWords(conditions[0], words);
}

test('a location includes its children, and conditions combine with AND', async () => {
  expect(await listed(anyOf('location', ids.House))).toEqual(['Drill']);
  expect(await listed(anyOf('category', ids.Laptop), anyOf('location', ids.Office))).toEqual([
    'Notebook',
  ]);
});

test('numbers compare as numbers, and text as search folds it', async () => {
  const subject = propertySubject(ids.Size);
  expect(await namesFor(context, { sort: { by: subject, descending: false } })).toEqual([
    'Pin',
    'Drill',
    'Notebook',
    'Wheel',
    'Tower',
  ]);
  expect(await listed({ subject, op: 'range', min: '5', max: '20' })).toEqual([
    'Notebook',
    'Wheel',
  ]);
  expect(await listed({ subject: 'brand', op: 'equals', value: 'MULLER' })).toEqual(['Drill']);
  expect(await listed({ subject: 'brand', op: 'contains', value: 'mueller' })).toEqual(['Drill']);
});

test('names sort naturally', async () => {
  await fill(
    context,
    ['Box 2', 'box 10', 'Ärmel', 'Zebra'].map((name) => ({ name, category: 'Odd' })),
  );
  expect(await listed(anyOf('category', (await idsByName(context)).Odd))).toEqual([
    'Ärmel',
    'Box 2',
    'box 10',
    'Zebra',
  ]);
});

test('a view follows a category that is reassigned', async () => {
  await save(anyOf('category', ids.Tools));
  await deleteGroup(context, 'category', ids.Tools, ids.Laptop);
  expect(await inView()).toEqual(['Drill', 'Notebook']);
  expect(await loss()).toBeNull();
});

test.each(['anyOf', 'noneOf'])(
  'a view (%s) on a cleared category says so, never widens, and can be mended',
  async (op) => {
    const id = await save({ subject: 'category', op, values: [ids.Tools] });
    await deleteGroup(context, 'category', ids.Tools, null);
    expect(await inView()).toEqual([]);
    expect(await loss()).toMatch('The category “Tools” was deleted.');
    await updateView(context, id, queryOf({ conditions: [anyOf('category', ids.Laptop)] }));
    expect(await inView()).toEqual(['Notebook']);
  },
);

test('a view on a deleted or retyped property says so and never widens', async () => {
  const id = await save({ subject: propertySubject(ids.State), op: 'noneOf', values: ['Mint'] });
  await saveProperty(context, { id: ids.State, name: 'State', type: 'text' });
  expect([await inView(), await loss()]).toEqual([[], expect.stringContaining('another type')]);
  await updateView(
    context,
    id,
    queryOf({ conditions: [{ subject: propertySubject(ids.Size), op: 'unset' }] }),
  );
  await deleteProperty(context, ids.Size, null);
  expect([await inView(), await loss()]).toEqual([
    [],
    expect.stringContaining('The property “Size” was deleted.'),
  ]);
});

test('a view follows a choice that is reassigned', async () => {
  await save(anyOf(propertySubject(ids.State), 'Mint'));
  await saveProperty(
    context,
    { ...STATE, id: ids.State, choices: ['As new', 'Worn'] },
    new Map([['Mint', 'As new']]),
  );
  expect(await inView()).toEqual(['Drill']);
});

test('"within 30 days" counts from the day that it is opened', async () => {
  await save({ subject: 'expiry', op: 'nextDays', days: 30 });
  expect(await inView()).toEqual(['Notebook']);
  context.clock.set('2027-02-06T12:00:00');
  expect(await inView()).toEqual(['Tower']);
});

test('after a rename, search knows only the new name and views still hold', async () => {
  await save(anyOf('location', ids.Garage));
  await saveGroup(context, 'location', { id: ids.Garage, name: 'Workshop', parentId: ids.House });
  expect([
    await namesFor(context, { text: 'workshop' }),
    await namesFor(context, { text: 'garage' }),
    await inView(),
  ]).toEqual([['Drill'], [], ['Drill']]);
});

test('a value range follows a change of currency', async () => {
  await save({ subject: 'value', op: 'range', min: '39.50', max: '50.00' });
  await changeCurrency(context, 'JPY');
  expect(await inView()).toEqual(['Drill']);
});

test('guesses are shown, but enter no count, total or selection', async () => {
  const query = queryOf({ text: 'notebok' });
  await context.db.read(async (sql) => {
    expect(await findPage(sql, query, scope)).toMatchObject({
      guess: { kind: 'corrected' },
      rows: [{ name: 'Notebook' }],
    });
    expect([
      await countMatches(sql, query, scope),
      await findTotals(sql, query, scope),
      await findAllIds(sql, query, scope),
    ]).toEqual([0, { count: 0, totalMinor: 0 }, []]);
  });
});

test('an empty result knows which condition to lift', async () => {
  const query = queryOf({
    conditions: [anyOf('category', ids.Tools), anyOf('location', ids.Office)],
  });
  expect(await context.db.read((sql) => findWiderQueries(sql, query, scope))).toMatchObject([
    { lift: 'category', count: 2 },
    { lift: 'location', count: 1 },
  ]);
});

test('views are renamed, reordered, duplicated and deleted', async () => {
  const [a, b] = [await addView(context, 'A', ALL_ITEMS), await addView(context, 'B', ALL_ITEMS)];
  await expect(renameView(context, b, ' a')).rejects.toThrow(/already exists/);
  await renameView(context, b, 'Bee');
  await moveView(context, b, -1);
  await duplicateView(context, a);
  await duplicateView(context, a);
  await deleteView(context, a);
  expect((await context.db.read(listViews)).map(({ name }) => name)).toEqual([
    'Bee',
    'A copy 2',
    'A copy',
  ]);
});

test.each([
  '{',
  'null',
  { version: 2 },
  { conditions: [{ subject: 'name; DROP TABLE items', op: 'set' }] },
  { conditions: [{ subject: 'value', op: 'range', min: 'abc', max: null }] },
  { conditions: [{ subject: 'category', op: 'past' }] },
  { conditions: [anyOf('category')] },
  { sort: { by: 'constructor', descending: true } },
])('a malformed link is no query: %j', (link) => {
  expect(decodeQuery(typeof link === 'string' ? link : JSON.stringify(queryOf(link)))).toBeNull();
});
