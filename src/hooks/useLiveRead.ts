import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '@/db/types';
import { watchedReader } from '@/providers/liveReads';

import { useApp } from './useApp';

interface LiveOptions {
  enabled?: boolean;
  /** Waits behind other reads, for counts that must not hold up rows. */
  background?: boolean;
  /** Keeps showing the last key's data until the new key's arrives. */
  keepPrevious?: boolean;
}

/** Runs `read` now, and again when its tables change. `key` must hold all else that it uses. */
export function useLiveRead<T>(
  key: QueryKey,
  read: (sql: Reader) => Promise<T>,
  { enabled, background, keepPrevious }: LiveOptions = {},
): UseQueryResult<T> {
  const { db } = useApp();
  return useQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal }) =>
      db.read((sql) => read(watchedReader(sql, queryKey)), { signal, background }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
