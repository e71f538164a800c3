import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Reader } from '@/db/types';
import { watchedReader } from '@/providers/liveReads';
import { readKey, type Plain } from '@/providers/readKeys';
import type { Loadable } from '@/ui/Loaded';

import { useApp } from './useApp';

interface LiveOptions {
  enabled?: boolean;
  /** Waits behind other reads, for counts that must not hold up rows. */
  background?: boolean;
  /** Keeps showing the last arguments' data until the new ones' arrives. */
  keepPrevious?: boolean;
}

export interface LiveRead<T> extends Loadable<T> {
  error: Error | null;
  /** The data still belongs to the last arguments. */
  isPlaceholderData: boolean;
}

/**
 * Runs `read(sql, ...args)` now, and again when its arguments or its tables change. Declare `read`
 * outside the component, so that it can use nothing but its arguments.
 */
export function useLiveRead<Args extends unknown[], T>(
  read: (sql: Reader, ...args: Args) => Promise<T>,
  args: NoInfer<Args & Plain<Args>>,
  { enabled, background, keepPrevious }: LiveOptions = {},
): LiveRead<T> {
  const { db } = useApp();
  const client = useQueryClient();
  const key = readKey(read, args);
  const [startsOutdated, setStartsOutdated] = useState(
    () => client.getQueryState(key)?.isInvalidated ?? false,
  );
  const result = useQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal }) =>
      db.read((sql) => read(watchedReader(sql, queryKey), ...(args as Args)), {
        signal,
        background,
      }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  if (!startsOutdated) return result;

  // A form keeps the first data that it is given, so that must not be older than the last write.
  if (!result.isStale) setStartsOutdated(false);
  return {
    data: undefined,
    error: result.error,
    refetch: result.refetch,
    isPlaceholderData: false,
  };
}
