import { listGroups } from '@/repositories/groups';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName, itemsFor, namesFor } from '@/testing/inventory';

import { createGroupAtPath, deleteGroup, saveGroup } from '../groups';
import { deleteProperty, saveProperty } from '../properties';

async function stocked(seeds, properties) {
  const context = await createTestContext();
  await fill(context, seeds, properties);
  const paths = async () =>
    (await context.db.read((sql) => listGroups(sql, 'location'))).map(({ path }) => path);
  const values = async (id) =>
    (await itemsFor(context, { sort: { by: 'name', descending: false } })).map(
      (each) => each.properties[id],
    );
  return { context, ids: await idsByName(context), paths, values };
}

test('a name that differs only in case or spaces is the same name', async () => {
  const { context, ids } = await stocked([{ name: 'a', category: 'Tools' }]);
  await expect(saveGroup(context, 'category', { name: 'tools ' })).rejects.toMatchObject({
    field: 'name',
    message: expect.stringContaining('“Tools” already exists'),
  });
  await expect(saveGroup(context, 'category', { id: ids.Tools, name: 'TOOLS' })).resolves.toBe(
    ids.Tools,
  );
});

test('locations nest one level and no further', async () => {
  const { context, ids, paths } = await stocked([
    { name: 'a', location: 'House › Garage' },
    { name: 'b', location: 'Cabin' },
  ]);
  const refused = (input) =>
    expect(saveGroup(context, 'location', input)).rejects.toThrow(/one level/);
  await refused({ name: 'Shelf', parentId: ids.Garage });
  await refused({ id: ids.House, name: 'House', parentId: ids.Cabin });
  await refused({ id: ids.Cabin, name: 'Cabin', parentId: ids.Cabin });
  await createGroupAtPath(context, 'location', 'cabin>Garage');
  expect(await paths()).toEqual(['Cabin', 'Cabin › Garage', 'House', 'House › Garage']);
});

test.each([
  [
    'Cabin',
    ['Cabin', 'Cabin › Attic', 'Cabin › Garage', 'Cabin › Garage (House)'],
    ['a', 'b', 'c', 'd'],
  ],
  [undefined, ['Attic', 'Cabin', 'Cabin › Garage', 'Garage'], ['d']],
])(
  'deleting a location with children (to %s) keeps them and their items',
  async (to, left, inCabin) => {
    const places = { a: 'House', b: 'House › Garage', c: 'House › Attic', d: 'Cabin › Garage' };
    const { context, ids, paths } = await stocked(
      Object.entries(places).map(([name, location]) => ({ name, location })),
    );
    await deleteGroup(context, 'location', ids.House, ids[to] ?? null);
    expect(await paths()).toEqual(left);
    expect(await namesFor(context, { text: 'cabin' })).toEqual(inCabin);
    expect(await namesFor(context)).toHaveLength(4);
  },
);

test('changing a type rewords or drops values only when told to', async () => {
  const { context, ids, values } = await stocked(
    ['1,200.50', 'heavy'].map((Weight, n) => ({ name: `n${n}`, values: { Weight } })),
  );
  const asNumber = { id: ids.Weight, name: 'Weight', type: 'number' };
  await expect(saveProperty(context, asNumber)).rejects.toMatchObject({
    values: [
      { value: '1,200.50', becomes: '1200.5' },
      { value: 'heavy', count: 1 },
    ],
  });
  expect(await values(ids.Weight)).toEqual(['1,200.50', 'heavy']);
  await saveProperty(
    context,
    asNumber,
    new Map([
      ['1,200.50', '1200.5'],
      ['heavy', null],
    ]),
  );
  expect(await values(ids.Weight)).toEqual(['1200.5', undefined]);
});

test('a choice that items hold is reassigned or cleared', async () => {
  const state = { name: 'State', type: 'choice', choices: ['Mint', 'Good', 'Worn'] };
  const { context, ids, values } = await stocked(
    state.choices.map((State, n) => ({ name: `n${n}`, values: { State } })),
    [state],
  );
  const fewer = { ...state, id: ids.State, choices: ['GOOD', ' good', ''] };
  await expect(saveProperty(context, fewer)).rejects.toMatchObject({
    values: [{ value: 'Mint' }, { value: 'Worn' }],
  });
  await saveProperty(
    context,
    fewer,
    new Map([
      ['Mint', 'GOOD'],
      ['Worn', null],
    ]),
  );
  expect(await values(ids.State)).toEqual(['GOOD', 'GOOD', undefined]);
});

test('items take a renamed choice once the owner has agreed', async () => {
  const state = { name: 'State', type: 'choice', choices: ['Mint', 'Worn'] };
  const { context, ids, values } = await stocked(
    [{ name: 'a', values: { State: 'Worn' } }],
    [state],
  );
  const renamed = { ...state, id: ids.State, choices: ['Mint', 'Used'] };
  await expect(saveProperty(context, renamed)).rejects.toMatchObject({
    values: [{ value: 'Worn', becomes: 'Used' }],
  });
  await saveProperty(context, renamed, new Map([['Worn', 'Used']]));
  expect(await values(ids.State)).toEqual(['Used']);
  await saveProperty(context, { ...renamed, choices: ['Mint', 'Lost'] }, new Map([['Used', null]]));
  expect(await values(ids.State)).toEqual([undefined]);
});

test('reassigning a property moves its values, and refuses to overwrite others', async () => {
  const { context, ids, values } = await stocked([
    { name: 'a', values: { SN: '1', Code: 'x' } },
    { name: 'b', values: { Serial: '2' } },
  ]);
  await expect(deleteProperty(context, ids.SN, ids.Code)).rejects.toThrow(
    /different value for Code/,
  );
  await deleteProperty(context, ids.SN, ids.Serial);
  expect(await values(ids.Serial)).toEqual(['1', '2']);
});
