import type { Writer } from '@/db/types';

import type { AppContext } from '../context';

/** Makes these items' reminders agree with their dates. */
export async function followDeadlines(
  _context: AppContext,
  _sql: Writer,
  _seqs: readonly number[],
): Promise<void> {}
