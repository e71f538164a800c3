import fc from 'fast-check';

import { BLOCK_SIZE, COST, decode } from '../postings';
import { best, holdingAll, holdingHalf, matchesByBlock } from '../ranking';
import { typedWord } from '../typed';

const posting = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.nat(15))
  .map(([slot, place]) => String.fromCharCode(slot * BLOCK_SIZE + place));
const list = fc.record({
  block: fc.nat(3),
  cost: fc.constantFrom(0, COST.otherForm, COST.wordStart, COST.inside),
  postings: fc
    .array(posting, { minLength: 1, maxLength: 60, size: 'max' })
    .map((all) => all.join('')),
});
const holdersOfWords = fc.array(fc.array(list, { maxLength: 6 }), { minLength: 1, maxLength: 4 });

test('the best few are those that costing every item would give', () => {
  fc.assert(
    fc.property(holdersOfWords, fc.integer({ min: 1, max: 12 }), (holders, count) => {
      const items = [0, 1, 2, 3].flatMap((block) => {
        const decoded = holders.map((lists) =>
          decode(lists.filter((each) => each.block === block)),
        );
        return Array.from({ length: 16 }, (_, place) => {
          const costs = decoded.map(({ costs }) => costs[place] ?? 0);
          const sum = costs.reduce((a, b) => a + b);
          return { seq: block * BLOCK_SIZE + place, held: costs.filter(Boolean).length, sum };
        });
      });
      const expected = items
        .filter(({ held }) => held === holders.length)
        .sort((a, b) => a.sum - b.sum || b.seq - a.seq)
        .map(({ seq }) => seq);
      expect(best(holdingAll(holders), count)).toEqual(expected.slice(0, count));

      const words = holders.map(() => typedWord('word'));
      const close = holdingHalf(words, holders);
      expect(best(close, count)).toEqual(best(close, Infinity).slice(0, count));
      expect([...matchesByBlock(close)].flat()).toEqual(
        items.filter(({ held }) => held * 2 >= holders.length).map(({ seq }) => seq),
      );
    }),
    { numRuns: 300 },
  );
});
