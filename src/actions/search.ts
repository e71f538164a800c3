import { LIMITS } from '@/core/limits';
import { fold } from '@/core/search/fold';
import { clipLine } from '@/core/text';
import { isIndexStale, rebuildStep } from '@/repositories/search/rebuilding';
import { listRecentSearches, writeRecentSearches } from '@/repositories/search/recent';

import type { AppContext } from './context';

const KEPT_SEARCHES = 8;

/** Called when a result is opened or the search key is pressed, so half-typed words are not kept. */
export async function rememberSearch({ db }: AppContext, typed: string): Promise<void> {
  const text = clipLine(typed, LIMITS.nameLength);
  if (text === '') return;
  await db.write(async (sql) => {
    const others = (await listRecentSearches(sql)).filter((each) => fold(each) !== fold(text));
    await writeRecentSearches(sql, [text, ...others].slice(0, KEPT_SEARCHES));
  });
}

export function forgetSearch({ db }: AppContext, text: string): Promise<void> {
  return db.write(async (sql) => {
    const others = (await listRecentSearches(sql)).filter((each) => each !== text);
    await writeRecentSearches(sql, others);
  });
}

/** Rebuilds an index of other rules. Each step is committed, so a closed app goes on from there. */
export async function updateSearchIndex(
  { db }: AppContext,
  onProgress: (share: number) => void,
): Promise<void> {
  if (!(await db.read(isIndexStale))) return;
  for (let share = 0; share < 1; share = await db.write(rebuildStep)) onProgress(share);
}
