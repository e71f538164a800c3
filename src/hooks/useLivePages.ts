import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Reader } from '@/db/types';
import { watchedReader } from '@/providers/liveReads';
import type { Loadable } from '@/ui/Loaded';

import { useApp } from './useApp';

interface Page {
  rows: readonly unknown[];
  hasMore: boolean;
}

/** A live read in pages. The last key's pages stay until the new key's first one arrives. */
export function useLivePages<P extends Page>(
  key: QueryKey,
  readPage: (sql: Reader, offset: number) => Promise<P>,
): Loadable<InfiniteData<P>> & { loadMore: () => void } {
  const { db } = useApp();
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal, pageParam }) =>
      db.read((sql) => readPage(watchedReader(sql, queryKey), pageParam), { signal }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.hasMore ? offset + last.rows.length : undefined),
    placeholderData: keepPreviousData,
    // Coming back to a key starts from its first page, not from all that were once scrolled through.
    gcTime: 0,
  });

  // Cancelling a rerun would add a page to outdated rows, so it is joined and then asked again.
  const loadMore = useCallback(() => {
    const before = data?.pages.length;
    void fetchNextPage({ cancelRefetch: false }).then((result) => {
      if (result.hasNextPage && result.data?.pages.length === before)
        void fetchNextPage({ cancelRefetch: false });
    });
  }, [data, fetchNextPage]);
  return { data, error, refetch, loadMore };
}
