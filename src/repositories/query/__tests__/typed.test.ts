import { queryOf, withCondition } from '@/core/query/query';
import { afterChange, withReading } from '@/core/query/reading';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';

import { findTotals } from '../finding';
import { readScope } from '../scope';
import { findTyped } from '../typed';

let context;
beforeAll(async () => {
  context = await createTestContext();
  await fill(context, [
    { name: 'Drill', brand: 'Makita', category: 'Tools', currentValueMinor: 17_900 },
    { name: 'Saw', brand: 'Black & Decker', category: 'Tools', currentValueMinor: 25_000 },
    { name: 'Battery for Makita', currentValueMinor: 3000 },
    { name: 'Over 200 Soups', location: 'Office' },
    { name: 'Office chair', location: 'Bedroom' },
    { name: 'Officer’s cap', location: 'Bedroom' },
    { name: 'Printer', location: 'Office › Shelf' },
    { name: 'Tent', location: 'Garage › Box 1' },
    { name: 'Baubles', location: 'Attic › Box 1' },
    { name: 'Ski boots', location: 'Attic › Box 11' },
    { name: 'Poirot vol. 1', location: 'Attic › Box 2' },
  ]);
});

const ask = (text, readAs = 'question', conditions = []) =>
  context.db.read(async (sql) => {
    const scope = await readScope(sql, context.clock.now());
    const page = await findTyped(
      sql,
      { query: queryOf({ text, conditions }), readAs, marks: context.locale },
      scope,
    );
    const matches = page.guess ? [] : page.rows.map(({ name }) => name);
    expect((await findTotals(sql, page.query, scope)).count).toBe(matches.length);
    return { ...page, matches };
  });

test.each([
  ['where is the drill?', ['Drill']],
  ['do I have a trampoline', []],
  ['tools over 200', ['Saw']],
  ['makita under 200', ['Drill']],
  ['black and decker over 100', ['Saw']],
  ['most expensive tools', ['Saw', 'Drill']],
  ['over 200 soups', ['Over 200 Soups']],
  ['where is over 200 soups', ['Over 200 Soups']],
  ['box 1', ['Baubles', 'Tent']],
  ['office', ['Office chair', 'Printer', 'Over 200 Soups']],
  ['what is in the office', ['Printer', 'Over 200 Soups']],
])('%s', async (text, names) => {
  expect((await ask(text)).matches).toEqual(names);
});

test('text that matches as typed wins, and its reading can be chosen', async () => {
  const { matches, reading } = await ask('over 200');
  expect(matches).toEqual(['Over 200 Soups']);
  expect(reading.isApplied).toBe(false);
  expect((await ask('over 200', reading.query)).matches).toEqual(['Saw']);
});

test('a declined reading stays on offer, and the text of a view has none', async () => {
  expect(await ask('tools over 100', 'declined')).toMatchObject({
    matches: [],
    reading: { isApplied: false },
  });
  expect(await ask('tools over 100', 'words')).toMatchObject({ matches: [], reading: null });
  expect((await ask('box 1', 'words')).matches).toContain('Poirot vol. 1');
});

test.each([
  ['garage', 'box 1', ['Tent']],
  ['garage', 'box 11', ['Ski boots']],
  ['worth over 100', 'worth under 200', ['Drill']],
  ['worth over 100', 'worth under 50', ['Battery for Makita']],
])(
  'under the filter “%s”, “%s” narrows it or else takes its place',
  async (filter, text, names) => {
    const { conditions } = (await ask(filter)).query;
    expect((await ask(text, 'question', conditions)).matches).toEqual(names);
  },
);

test('changing a reading keeps the typed text until nothing of the reading is left', async () => {
  const typed = queryOf({ text: 'tools over 100' });
  const { query: shown, reading } = await ask(typed.text);
  const changed = withCondition(withCondition(shown, 'category', null), 'photo', { op: 'set' });
  const next = afterChange(typed, reading.query, changed);
  expect(next.query).toEqual(withCondition(typed, 'photo', { op: 'set' }));
  expect(withReading(next.query, next.readAs).conditions).toHaveLength(2);

  const emptied = withCondition(changed, 'value', null);
  expect(afterChange(next.query, next.readAs, emptied)).toEqual({
    query: emptied,
    readAs: 'words',
  });
});
