import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import type { Reader } from '@/db/types';
import { readAgain, watchedReader } from '@/providers/liveReads';
import { readKey, type Plain } from '@/providers/readKeys';
import type { QueryScope } from '@/repositories/query/scope';
import type { Loadable } from '@/ui/Loaded';

import { useApp, useOwnerSetup } from './useApp';

interface Page {
  rows: readonly unknown[];
  /** Listed after the last row, and paged with them. */
  related?: readonly unknown[];
  hasMore: boolean;
}

/**
 * A live read in pages, which also follows today, the currency and the catalog. The last pages stay
 * until the first one arrives for what is newly asked.
 */
export function useLivePages<Asked, P extends Page>(
  readPage: (sql: Reader, asked: Asked, scope: QueryScope, offset: number) => Promise<P>,
  asked: NoInfer<Asked & Plain<Asked>>,
): Loadable<InfiniteData<P>> & { loadMore: () => void } {
  const { db } = useApp();
  const { scope } = useOwnerSetup();
  const client = useQueryClient();
  const key = readKey(readPage, [asked]);
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal, pageParam }) =>
      db.read((sql) => readPage(watchedReader(sql, queryKey), asked, scope, pageParam), { signal }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) =>
      last.hasMore ? offset + last.rows.length + (last.related?.length ?? 0) : undefined,
    placeholderData: keepPreviousData,
    // Coming back to a key starts from its first page, not from all that were once scrolled through.
    gcTime: 0,
  });

  // The scope is no part of the key, since a new key would drop the pages scrolled through.
  const readWith = useRef(scope);
  useEffect(() => {
    if (readWith.current !== scope) readAgain(client, { queryKey: key, exact: true });
    readWith.current = scope;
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
