import { queryOf, type ItemQuery } from '@/core/query/query';
import type { Reader } from '@/db/types';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead, type LiveRead } from '@/hooks/useLiveRead';
import type { QueryScope } from '@/repositories/query/scope';

/** A count waits behind rows, and keeps its last answer meanwhile. */
export const COUNTING = { background: true, keepPrevious: true };

/** A live count about a query, whatever its sort. */
export function useQueryRead<T>(
  read: (sql: Reader, query: ItemQuery, scope: QueryScope) => Promise<T>,
  { text, conditions }: ItemQuery,
): LiveRead<T> {
  return useLiveRead(read, [queryOf({ text, conditions }), useOwnerSetup().scope], COUNTING);
}
