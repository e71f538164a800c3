import type { ItemQuery } from '@/core/query/query';
import type { Writer } from '@/db/types';
import { rewriteViews } from '@/repositories/views';

import type { AppContext } from './context';

export type QueryRewrite = (query: ItemQuery) => ItemQuery;
export type FollowInQueries = (rewrite: QueryRewrite) => Promise<void>;
/** Whether queries that name something go with its reassignment, or stay and say what they lost. */
export type ViewHandling = 'follow' | 'stay';

const listeners = new Set<(rewrite: QueryRewrite) => void>();

/** For a query that is open but not saved, which must follow as views do. Returns the way to stop. */
export function onQueryRewrite(listener: (rewrite: QueryRewrite) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A write that reassigns or deletes something that queries may name. */
export async function writeWithQueries<T>(
  { db }: AppContext,
  job: (sql: Writer, follow: FollowInQueries) => Promise<T>,
): Promise<T> {
  const rewrites: QueryRewrite[] = [];
  const result = await db.write((sql) =>
    job(sql, (rewrite) => {
      rewrites.push(rewrite);
      return rewriteViews(sql, rewrite);
    }),
  );
  for (const rewrite of rewrites) listeners.forEach((listener) => listener(rewrite));
  return result;
}
