import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day } from '@/core/model';
import { NEWEST_FIRST, propertyIdOf, type Sort } from '@/core/query/query';
import { propertyOf } from '@/core/query/subjects';
import { fragment, joinFragments, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { EVERY_ITEM } from '../totals';
import type { QueryScope } from './scope';

const SORT_COLUMNS: Partial<Record<Sort['by'], string>> = {
  name: 'nameKey',
  value: 'valueMinor',
  added: 'createdAt',
  purchaseDate: 'purchaseDate',
};

// A filter that passes one item in this many fills its page from the head of the order.
const HEAD_FACTOR = 25;

export interface Window {
  offset: number;
  /** Negative for no limit. */
  limit: number;
}

interface Ordering {
  /** Over items aliased `i`; null where the item has no such value. */
  key: Fragment;
  /** Selects each `seq` in order, straight from an index. */
  indexed: Fragment | null;
}

function nextDeadline(today: Day): Fragment {
  // SQLite's min() is null if any part is, so a word that sorts after every day stands in.
  const ahead = DEADLINE_KINDS.map((kind) => {
    const day = trusted(`i.${DEADLINE_FIELDS[kind]}`);
    return fragment`iif(${day} >= ${today}, ${day}, 'none')`;
  });
  return fragment`nullif(min(${joinFragments(ahead, ',')}), 'none')`;
}

function orderingBy(by: Sort['by'], direction: Fragment, today: Day): Ordering {
  const column = SORT_COLUMNS[by];
  if (column) {
    return {
      key: trusted(`i.${column}`),
      indexed: fragment`SELECT seq FROM items ORDER BY ${trusted(column)} ${direction} NULLS LAST, seq ${direction}`,
    };
  }
  const propertyId = propertyIdOf(by);
  if (propertyId === null) return { key: nextDeadline(today), indexed: null };
  return {
    key: fragment`(SELECT orderKey FROM property_values WHERE itemSeq = i.seq AND propertyId = ${propertyId})`,
    indexed: fragment`SELECT itemSeq AS seq FROM property_values WHERE propertyId = ${propertyId}
      ORDER BY orderKey ${direction}, itemSeq ${direction}`,
  };
}

/** Missing values come last either way, and ties go by `seq`, so pages never overlap. */
export async function orderedSeqs(
  sql: Reader,
  where: Fragment,
  sort: Sort | null,
  { today, catalog }: QueryScope,
  { offset, limit }: Window,
): Promise<number[]> {
  const isGone = sort && propertyIdOf(sort.by) !== null && !propertyOf(sort.by, catalog);
  const { by, descending } = sort && !isGone ? sort : NEWEST_FIRST;
  const direction = trusted(descending ? 'DESC' : 'ASC');
  const { key, indexed } = orderingBy(by, direction, today);

  async function pageOf(source: Fragment): Promise<number[]> {
    const query = fragment`SELECT i.seq FROM ${source} WHERE ${where}
      ORDER BY ${key} ${direction} NULLS LAST, i.seq ${direction} LIMIT ${limit} OFFSET ${offset}`;
    return (await sql.all<{ seq: number }>(query.sql, query.params)).map(({ seq }) => seq);
  }

  // SQLite would gather and sort every match of a broad filter, though the first few will do.
  const isPlainWalk = where.sql === EVERY_ITEM.sql && by in SORT_COLUMNS;
  if (indexed && limit > 0 && !isPlainWalk) {
    const head = fragment`(${indexed} LIMIT ${(offset + limit) * HEAD_FACTOR})`;
    const page = await pageOf(fragment`${head} head CROSS JOIN items i ON i.seq = head.seq`);
    if (page.length === limit) return page;
  }
  return pageOf(trusted('items i'));
}
