import type { UseQueryResult } from '@tanstack/react-query';

import type { ItemQuery } from '@/core/query/query';
import type { Reader } from '@/db/types';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import type { QueryScope } from '@/repositories/query/scope';

const scopeNumbers = new WeakMap<QueryScope, number>();
let scopesSeen = 0;

/** Stands for a scope in a read's key, which is hashed at every draw; a catalog can be large. */
export function scopeKey(scope: QueryScope): number {
  const number = scopeNumbers.get(scope) ?? (scopesSeen += 1);
  scopeNumbers.set(scope, number);
  return number;
}

/** A live count about a query. It waits behind rows, and keeps its last answer meanwhile. */
export function useQueryRead<T>(
  name: string,
  query: ItemQuery,
  read: (sql: Reader, query: ItemQuery, scope: QueryScope) => Promise<T>,
): UseQueryResult<T> {
  const { scope } = useOwnerSetup();
  return useLiveRead(
    [name, query.text, query.conditions, scopeKey(scope)],
    (sql) => read(sql, query, scope),
    {
      background: true,
      keepPrevious: true,
    },
  );
}
