import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day, type PropertyDef } from '@/core/model';
import {
  nameAskedFor,
  NEWEST_FIRST,
  type BuiltInSort,
  type ItemQuery,
  type Sort,
} from '@/core/query/query';
import { isSortLost, propertyOf } from '@/core/query/subjects';
import { fragment, joinFragments, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { OWNED } from '../owned';
import { namedWith } from './conditions';
import type { QueryScope } from './scope';

const SORT_COLUMNS: Partial<Record<Sort['by'], string>> = {
  name: 'nameKey',
  value: 'valueMinor',
  purchasePrice: 'purchasePriceMinor',
  added: 'createdAt',
  purchaseDate: 'purchaseDate',
} satisfies Record<Exclude<BuiltInSort, 'deadline'>, string>;

// A filter that passes one item in this many fills its page from the head of the order.
const HEAD_FACTOR = 25;

export interface Window {
  offset: number;
  /** Negative for no limit. */
  limit: number;
}

interface Ordering {
  /** Over items aliased `i`; each is null where the item has no such value. */
  keys: Fragment[];
  /** Selects each `seq` in order, straight from an index. */
  indexed?: Fragment;
}

/** The next deadline, and for items that have none left, the last that passed. */
function deadlineKeys(today: Day): Fragment[] {
  const days = DEADLINE_KINDS.map((kind) => trusted(`i.${DEADLINE_FIELDS[kind]}`));
  // SQLite's min() and max() are null if any part is, so text that sorts beyond every day stands in.
  const ahead = joinFragments(
    days.map((day) => fragment`iif(${day} >= ${today}, ${day}, 'none')`),
    ',',
  );
  const all = joinFragments(
    days.map((day) => fragment`coalesce(${day}, '')`),
    ',',
  );
  return [fragment`nullif(min(${ahead}), 'none')`, fragment`nullif(max(${all}), '')`];
}

function propertyOrdering({ id, type, choices }: PropertyDef, direction: Fragment): Ordering {
  const held = (key: Fragment): Fragment =>
    fragment`(SELECT ${key} FROM property_values WHERE itemSeq = i.seq AND propertyId = ${id})`;
  if (type === 'choice') {
    const places = choices.map((choice, place) => fragment`WHEN ${choice} THEN ${place}`);
    return { keys: [held(fragment`CASE value ${joinFragments(places, ' ')} END`)] };
  }
  return {
    keys: [held(trusted('orderKey'))],
    indexed: fragment`SELECT itemSeq AS seq FROM property_values WHERE propertyId = ${id}
      ORDER BY orderKey ${direction}, itemSeq ${direction}`,
  };
}

function orderingBy(by: Sort['by'], direction: Fragment, { today, catalog }: QueryScope): Ordering {
  const property = propertyOf(by, catalog);
  if (property) return propertyOrdering(property, direction);
  const column = SORT_COLUMNS[by];
  if (!column) return { keys: deadlineKeys(today) };
  return {
    keys: [trusted(`i.${column}`)],
    indexed: fragment`SELECT seq FROM items ORDER BY ${trusted(column)} ${direction} NULLS LAST, seq ${direction}`,
  };
}

/** Missing values come last either way, and ties go by `seq`, so pages never overlap. */
export async function orderedSeqs(
  sql: Reader,
  where: Fragment,
  asked: ItemQuery,
  scope: QueryScope,
  { offset, limit }: Window,
): Promise<number[]> {
  const { sort } = asked;
  const { by, descending } = sort && !isSortLost(sort, scope.catalog) ? sort : NEWEST_FIRST;
  const direction = trusted(descending ? 'DESC' : 'ASC');
  const { keys, indexed } = orderingBy(by, direction, scope);
  const named = sort ? undefined : nameAskedFor(asked);
  const order = joinFragments(
    [...(named ? [namedWith(named)] : []), ...keys].map(
      (key) => fragment`${key} ${direction} NULLS LAST`,
    ),
    ',',
  );

  async function pageOf(source: Fragment): Promise<number[]> {
    const query = fragment`SELECT i.seq FROM ${source} WHERE ${where}
      ORDER BY ${order}, i.seq ${direction} LIMIT ${limit} OFFSET ${offset}`;
    return (await sql.all<{ seq: number }>(query.sql, query.params)).map(({ seq }) => seq);
  }

  // SQLite would gather and sort every match of a broad filter, though the first few will do.
  const isPlainWalk = where.sql === OWNED.sql && by in SORT_COLUMNS;
  if (indexed && limit > 0 && !isPlainWalk && !named) {
    const head = fragment`(${indexed} LIMIT ${(offset + limit) * HEAD_FACTOR})`;
    const page = await pageOf(fragment`${head} head CROSS JOIN items i ON i.seq = head.seq`);
    if (page.length === limit) return page;
  }
  return pageOf(trusted('items i'));
}
