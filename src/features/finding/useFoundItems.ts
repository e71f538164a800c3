import { useMemo } from 'react';

import type { ItemQuery } from '@/core/query/query';
import type { FoundItem, Guess } from '@/core/search/results';
import { useBasics } from '@/hooks/useApp';
import { useLivePages } from '@/hooks/useLivePages';
import { findPage } from '@/repositories/query/finding';
import type { Loadable } from '@/ui/Loaded';

import { scopeKey } from './useQueryRead';

export interface Found {
  /** The query that the rows answer, which trails the typed one by a moment. */
  query: ItemQuery;
  rows: FoundItem[];
  guess: Guess | null;
}

export function useFoundItems(query: ItemQuery): Loadable<Found> & { loadMore: () => void } {
  const { scope } = useBasics();
  const { data, error, refetch, loadMore } = useLivePages(
    ['found', query, scopeKey(scope)],
    async (sql, offset) => ({
      ...(await findPage(sql, query, scope, offset)),
      query,
    }),
  );
  const found = useMemo(() => {
    const first = data?.pages[0];
    return (
      first && {
        query: first.query,
        guess: first.guess,
        rows: data.pages.flatMap(({ rows }) => rows),
      }
    );
  }, [data]);
  return { data: found, error, refetch, loadMore };
}
