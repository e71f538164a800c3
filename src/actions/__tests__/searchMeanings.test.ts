import fc from 'fast-check';

import type { ItemQuery } from '@/core/query/query';
import { inventory, search } from '@/testing/searching';

test.each([
  ['sofa', 'Grey couch', 'couch'],
  ['tv', 'LG Television 55"', 'Television'],
  ['fridges', 'Refrigerator, 2 door', 'Refrigerator'],
  ['bbq', 'Weber gas grill', 'grill'],
  ['spanner', 'Set of torque wrenches', 'wrenches'],
  ['ps5', 'PlayStation 5', 'PlayStation 5'],
  ['bicycle', 'Mountain bike orange', 'bike'],
  ['torch', 'LED flashlight with batteries', 'flashlight'],
  ['cell phone', 'Smartphone', 'Smartphone'],
  ['television stand', 'TV stand', 'TV stand'],
  ['gray settee', 'Sofa grey', 'Sofa grey'],
])('%s is another name for %s', async (typed, name, marked) => {
  const { rows, guess, count } = await search(await inventory([name, 'Other thing']), typed);
  expect({ guess, count }).toEqual({ guess: null, count: 1 });
  expect(rows[0]?.marks?.name.map((span) => name.slice(...span))).toEqual([marked]);
  expect(rows[0]?.marks?.others[0]?.field).toBe('otherName');
});

test.each([
  ['flashlight', 'Blow torch'],
  ['stove', 'Rice cooker'],
  ['sweater', 'Jumper cables'],
  ['eraser', 'Rubber spatula'],
  ['sofa', 'Cover for couch'],
  ['fridge', 'Refrigerator manual'],
  ['laptop', 'Notebook'],
  ['computer', 'Besteck 24 pc'],
  ['furniture', 'Couch'],
  ['armchair', 'Chair'],
  ['violin', 'Viola'],
])('%s does not count %s as found', async (typed, name) => {
  expect((await search(await inventory([name]), typed)).count).toBe(0);
});

test('what is the typed thing comes first, then the typed word, then other names', async () => {
  const names = ['Big green sofa', 'Sofa cover', 'Couch'];
  expect((await search(await inventory(names), 'sofa')).names).toEqual(names);
});

test('a category or location is found by its other names, and is no kind of anything', async () => {
  const context = await inventory([{ name: 'Zorbo', category: 'Jewelry', location: 'Attic' }]);
  expect((await search(context, 'loft jewellery')).count).toBe(1);
  expect((await search(context, 'necklace')).related).toEqual([]);
});

test.each([
  ['tool', ['Tool belt'], ['Hammer', 'Cordless drill']],
  ['garage tools', [], ['Cordless drill', 'Hammer', 'Tool belt']],
  ['instrument', [], ['Viola']],
  ['violin', [], ['Viola']],
  ['camping stuff', [], ['Tent']],
])('%s lists related items', async (typed, names, relatedNames) => {
  const context = await inventory([
    ...['Tool belt', 'Hammer', 'Viola', 'Guitar case', 'Drill bits'],
    ...['Cordless drill', 'Tent'].map((name) => ({ name, location: 'Garage' })),
  ]);
  expect(await search(context, typed)).toMatchObject({ names, relatedNames, count: names.length });
});

test('pages hold the matches and then the related items, each once', async () => {
  const cheap: ItemQuery['conditions'] = [{ subject: 'value', op: 'range', min: null, max: '1' }];
  const sorts = fc.constantFrom(null, { by: 'name', descending: false } as const);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(70),
      fc.nat(70),
      fc.boolean(),
      sorts,
      async (tools, saws, filters, sort) => {
        const make = (name: string, length: number) =>
          Array.from({ length }, (_, at) => ({
            name: `${name} ${at}`,
            currentValueMinor: at % 3 ? 1 : 999,
          }));
        const listed = (name: string, length: number) => {
          const passing = make(name, length).filter(
            (seed) => !filters || seed.currentValueMinor === 1,
          );
          return (sort ? passing : passing.reverse()).map((seed) => seed.name);
        };
        const context = await inventory([...make('Tool', tools), ...make('Saw', saws)]);
        const [rows, related]: [string[], string[]] = [[], []];
        for (let more = true; more;) {
          const query = { conditions: filters ? cheap : [], sort };
          const page = await search(context, 'tool', rows.length + related.length, query);
          rows.push(...page.names);
          related.push(...page.relatedNames);
          more = page.hasMore;
        }
        expect([rows, related]).toEqual([listed('Tool', tools), listed('Saw', saws)]);
      },
    ),
    { numRuns: 15 },
  );
});

test.each([
  ['green velvet armchair', ['Armchair', 'Green velvet cushion']],
  ['green velvet zabuton', ['Zabuton', 'Green velvet cushion']],
  ['lamp for the green bedroom', ['Lamp', 'The green bedroom key']],
  ['makita dhp482 drill', ['Makita DHP482', 'Drill']],
  ['festool domino joiner', ['Festool Domino']],
])('close matches for %s are ranked by closeness, whatever the sort', async (typed, names) => {
  const context = await inventory([...names, 'Kettle']);
  for (const sort of [null, { by: 'added', descending: true } as const]) {
    expect(await search(context, typed, 0, { sort })).toMatchObject({
      names,
      guess: { kind: 'close' },
    });
  }
});

test('a correction keeps the chosen sort, and an everyday word is never corrected', async () => {
  const context = await inventory(['Drill', 'Big drill', 'Test']);
  const sort = { by: 'name', descending: false } as const;
  expect((await search(context, 'drlil', 0, { sort })).names).toEqual(['Big drill', 'Drill']);
  expect((await search(context, 'tent')).names).toEqual([]);
});

test('a size is found by itself alone, with either decimal mark and any spacing', async () => {
  const size = fc.oneof(
    fc.integer({ min: 1, max: 25 }).map(String),
    fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 5 })).map((parts) => parts.join('.')),
  );
  const style = fc.tuple(fc.constantFrom('.', ','), fc.constantFrom('', ' '));
  const write = (value: string, [mark, gap]: [string, string]) =>
    `${value.replace('.', mark)}${gap}mm bit`;
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(size, { minLength: 12 }),
      style,
      style,
      async (sizes, stored, typed) => {
        const context = await inventory(sizes.map((value) => write(value, stored)));
        for (const value of sizes) {
          expect(await search(context, write(value, typed))).toMatchObject({
            names: [write(value, stored)],
            count: 1,
          });
        }
      },
    ),
    { numRuns: 12 },
  );
});
