import fc from 'fast-check';

import { choiceChanges, choicesFrom } from '../choices';

test.each([
  ['Mint,Good,Used', { Worn: 'Used' }],
  ['New,Fine,Worn', { Mint: 'New', Good: 'Fine' }],
  ['Boxed,Mint,Good,,Used ', { Worn: 'Used' }],
  ['worn,GOOD,Mint', {}],
  ['Mint,Good', { Worn: null }],
  ['Good,Worn,Broken', { Mint: null }],
  ['Mint,Good,Fair,Used', { Worn: null }],
])('from Mint, Good and Worn to %s', (after, changes) => {
  const found = choiceChanges(['Mint', 'Good', 'Worn'], after.split(','));
  expect(Object.fromEntries(found)).toEqual(changes);
});

test('any lines that are changed where they stand are renames', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), (isChanged) => {
      const before = isChanged.map((_, n) => `Old ${n}`);
      const after = before.map((line, n) => (isChanged[n] ? `New ${n}` : line));
      const renames = before.map((line, n) => [line, after[n]]).filter((_, n) => isChanged[n]);
      expect([...choiceChanges(before, after)]).toEqual(renames);
    }),
  );
});

test('the values in use become at most 200 choices, of which the most used stay', () => {
  const rare = Array.from({ length: 250 }, (_, n) => ({ value: `No ${n}`, count: 1 }));
  const choices = choicesFrom([
    ...rare,
    { value: 'x'.repeat(61), count: 9 },
    { value: 'red', count: 2 },
    { value: 'Red', count: 5 },
  ]);
  expect(choices).toEqual([...rare.slice(0, 199).map(({ value }) => value), 'Red']);
});
