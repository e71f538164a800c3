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

interface DeleteImpact {
  items: number;
  /** The names of the views whose items change, and of those among them that name the target. */
  views: string[];
  namingViews: string[];
}

/** The items and views that use a category, a location or a property. */
export async function readDeleteImpact(
  sql: Reader,
  { kind, id, parentId }: DeleteTarget,
): Promise<DeleteImpact> {
  const items =
    kind === 'property'
      ? ((await countHolders(sql, { withGone: true }))[id] ?? 0)
      : await countWhere(sql, directlyIn(kind, id));
  const views = await listViews(sql);
  const naming = (...ids: (string | null | undefined)[]): string[] =>
    views
      .filter(({ query }) => ids.some((each) => each && mentions(query, each)))
      .map(({ name }) => name);
  // A view on a location also covers its children.
  return { items, views: naming(id, parentId), namingViews: naming(id) };
}
