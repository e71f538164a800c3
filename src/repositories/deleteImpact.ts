import type { GroupKind } from '@/core/model';
import { mentions } from '@/core/query/rewrite';
import type { Reader } from '@/db/types';

import { directlyIn } from './groups';
import { countHolders } from './properties';
import { countWhere } from './totals';
import { listViews } from './views';

export interface DeleteTarget {
  kind: GroupKind | 'property';
  id: string;
  name: string;
  parentId?: string | null;
}

/** How many items and views use a category, a location or a property. */
export async function readDeleteImpact(
  sql: Reader,
  { kind, id, parentId }: DeleteTarget,
): Promise<{ items: number; views: number }> {
  const items =
    kind === 'property'
      ? ((await countHolders(sql))[id] ?? 0)
      : await countWhere(sql, directlyIn(kind, id));
  // A view on a location also covers its children.
  const views = (await listViews(sql)).filter(({ query }) =>
    [id, parentId].some((each) => each && mentions(query, each)),
  );
  return { items, views: views.length };
}
