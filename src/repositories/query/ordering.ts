import { DEADLINE_FIELDS, DEADLINE_KINDS } from '@/core/model';
import { NEWEST_FIRST, type Sort } from '@/core/query/query';
import { propertyOf } from '@/core/query/subjects';
import { fragment, joinFragments, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import type { QueryScope } from './scope';

const SORT_COLUMNS: Partial<Record<Sort['by'], string>> = {
  name: 'i.nameKey',
  value: 'i.valueMinor',
  added: 'i.createdAt',
  purchaseDate: 'i.purchaseDate',
};

export interface Window {
  offset: number;
  /** Negative for no limit. */
  limit: number;
}

function sortExpression(by: Sort['by'], { today, catalog }: QueryScope): Fragment {
  const property = propertyOf(by, catalog);
  if (property) {
    return fragment`(SELECT orderKey FROM property_values WHERE itemSeq = i.seq AND propertyId = ${property.id})`;
  }
  if (by === 'deadline') {
    const ahead = DEADLINE_KINDS.map((kind) => {
      const day = trusted(`i.${DEADLINE_FIELDS[kind]}`);
      return fragment`iif(${day} >= ${today}, ${day}, 'none')`;
    });
    return fragment`nullif(min(${joinFragments(ahead, ',')}), 'none')`;
  }
  return trusted(SORT_COLUMNS[by] ?? 'i.createdAt');
}

export async function orderedSeqs(
  sql: Reader,
  where: Fragment,
  sort: Sort | null,
  scope: QueryScope,
  { offset, limit }: Window,
): Promise<number[]> {
  const { by, descending } = sort ?? NEWEST_FIRST;
  const direction = trusted(descending ? 'DESC' : 'ASC');
  const query = fragment`SELECT i.seq FROM items i WHERE ${where}
    ORDER BY ${sortExpression(by, scope)} ${direction} NULLS LAST, i.seq ${direction}
    LIMIT ${limit} OFFSET ${offset}`;
  return (await sql.all<{ seq: number }>(query.sql, query.params)).map(({ seq }) => seq);
}
