import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Reader } from '@/db/types';
import { watchedReader } from '@/providers/liveReads';

import { useApp } from './useApp';

interface Page {
  rows: readonly unknown[];
  hasMore: boolean;
}

/** A live read in pages. The last key's pages stay until the new key's first one arrives. */
export function useLivePages<P extends Page>(
  key: QueryKey,
  readPage: (sql: Reader, offset: number) => Promise<P>,
): UseInfiniteQueryResult<InfiniteData<P>> & { loadMore: () => void } {
  const { db } = useApp();
  const pages = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal, pageParam }) =>
      db.read((sql) => readPage(watchedReader(sql, queryKey), pageParam), { signal }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.hasMore ? offset + last.rows.length : undefined),
    placeholderData: keepPreviousData,
  });
  // A page added to rows that a write has outdated could skip or repeat one, so that rerun ends first.
  async function loadMore(): Promise<void> {
    const current = pages.isFetching ? await pages.refetch({ cancelRefetch: false }) : pages;
    if (current.data?.pages.at(-1)?.hasMore) await pages.fetchNextPage({ cancelRefetch: false });
  }
  return { ...pages, loadMore: () => void loadMore() };
}
