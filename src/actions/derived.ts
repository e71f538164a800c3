import type { Writer } from '@/db/types';
import { indexItems } from '@/repositories/search/indexing';

import type { AppContext } from './context';
import { followDeadlines } from './reminders/deadlines';

/** Brings everything that follows from items into step, in the transaction that changed them. */
export async function followItemChanges(
  context: AppContext,
  sql: Writer,
  seqs: readonly number[],
): Promise<void> {
  await indexItems(sql, seqs);
  await followDeadlines(context, sql, seqs);
}
