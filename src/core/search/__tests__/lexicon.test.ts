import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { isA, kindsOf } from '../lexicon';
import { categoryFinder } from '../lexicon/categories';
import { allNames, LANGUAGE, nameByKey, withKinds } from '../lexicon/lookup';
import { LONGEST_NAME } from '../lexicon/mentions';
import { keyOf, linesOf } from '../lexicon/source';
import { INDEX_VERSION } from '../terms';

const lines = LANGUAGE.rooms.flatMap(linesOf);
const entries = [...lines.flat(), LANGUAGE.qualities.trim()].flatMap((part) =>
  part.split(/[,;] |\n/),
);
const names = entries.flatMap((entry) => entry.split('/'));

test('each line is a kind and its members, with short names in plain lower case', () => {
  expect(lines.filter((parts) => parts.length !== 2)).toEqual([]);
  const form = new RegExp(`^[a-z0-9]+( [a-z0-9]+){0,${LONGEST_NAME - 1}}$`);
  expect(names.filter((name) => !form.test(name))).toEqual([]);
});

test('a name is spaced in one way, and a kind has one line', () => {
  expect(names.filter((name) => nameByKey(keyOf(name))?.text !== name)).toEqual([]);
  const kinds = lines.map(([entry]) => entry?.split('/')[0]);
  expect(kinds.filter((kind, index) => kinds.indexOf(kind) !== index)).toEqual([]);
});

test('nothing is a kind of itself', () => {
  const things = [...allNames().values()].flatMap((name) => name.things);
  const circular = things.filter((thing) => withKinds(thing.kinds).includes(thing));
  expect(circular.map(({ id }) => id)).toEqual([]);
});

test('categories name only kinds that exist', () => {
  const kinds = linesOf(LANGUAGE.categories).flatMap(([, members = '']) => members.split(', '));
  expect(kinds.filter((kind) => !nameByKey(keyOf(kind)))).toEqual([]);
});

test('it is at most 50 kB gzipped', () => {
  expect(gzipSync(JSON.stringify(LANGUAGE)).length).toBeLessThanOrEqual(50_000);
});

test('a changed lexicon comes with a raised INDEX_VERSION, since the index holds its meanings', () => {
  const digest = createHash('sha256').update(JSON.stringify(LANGUAGE)).digest('hex').slice(0, 12);
  expect([INDEX_VERSION, digest]).toEqual([2, '32b8b6e0f77f']);
});

test.each([
  ['Bosch fridge KGN39', 'refrigerator'],
  ['Fridge magnets', 'fridge magnet'],
  ['Coffee table with drawer', 'coffee table'],
  ['Chest of drawers', 'chest of drawers'],
  ['Set of 6 knives', 'knife'],
  ['Orange - Sofa, 3 seat', 'sofa'],
  ['Oranges', 'orange'],
  ['3 in 1 printer', 'printer'],
  ['Plug-in heater', 'heater'],
  ['Dresser 6 drawer', 'chest of drawers'],
  ['Zorbo for the sofa', undefined],
])('%s is read by its head noun', (name, thing) => {
  expect(kindsOf(name)[0]).toBe(thing);
});

test('a thing is of its kinds, by any of their names', () => {
  expect(isA('Trek mountain bike', 'pushbike')).toBe(true);
  expect(isA('Exercise bike', 'bicycle')).toBe(false);
});

test.each([
  ['Cordless drill', 'Power tools'],
  ['Hammer', 'Tools'],
  ['Frying pan', 'Kitchen & Dining'],
  ['Tent', 'Camping stuff'],
  ['Gold ring', 'Jewellery'],
  ['Sofa', undefined],
])('%s goes in the narrowest category that fits', (name, category) => {
  const owned = ['Tools', 'Power tools', 'Kitchen & Dining', 'Camping stuff', 'Jewellery', 'Misc'];
  expect(categoryFinder(owned.map((each) => ({ name: each })))(name)?.name).toBe(category);
});
