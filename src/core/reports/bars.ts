import type { Totals } from '../model';
import { ALL_ITEMS, withCondition, type ItemQuery } from '../query/query';

export interface CategoryTotals extends Totals {
  categoryId: string | null;
}

export interface Bar extends Totals {
  /** One category, several small ones, or null alone for items that have none. */
  categoryIds: (string | null)[];
  /** Lists exactly the items in the bar. */
  query: ItemQuery;
}

const MOST_CATEGORY_BARS = 7;

export function sumOf(parts: readonly Totals[]): Totals {
  return {
    count: parts.reduce((sum, { count }) => sum + count, 0),
    totalMinor: parts.reduce((sum, { totalMinor }) => sum + totalMinor, 0),
  };
}

/** Every item is in one bar, so the bars add up to the total. `rows` come largest first. */
export function barsOf(rows: readonly CategoryTotals[]): Bar[] {
  const idsOf = (parts: CategoryTotals[]): (string | null)[] =>
    parts.map(({ categoryId }) => categoryId);
  const bar = (parts: CategoryTotals[], op: 'anyOf' | 'noneOf', values = idsOf(parts)): Bar => ({
    ...sumOf(parts),
    categoryIds: idsOf(parts),
    query: withCondition(ALL_ITEMS, 'category', { op, values }),
  });
  const named = rows.filter(({ categoryId }) => categoryId !== null);
  const small = named.length > MOST_CATEGORY_BARS ? named.splice(MOST_CATEGORY_BARS - 1) : [];
  return [
    ...named.map((row) => bar([row], 'anyOf')),
    // By exclusion, which keeps the link short however many there are.
    ...(small.length > 0 ? [bar(small, 'noneOf', [...idsOf(named), null])] : []),
    ...rows.filter(({ categoryId }) => categoryId === null).map((row) => bar([row], 'anyOf')),
  ];
}
