import { useMemo } from 'react';

import type { ItemQuery } from '@/core/query/query';
import { propertyOf } from '@/core/query/subjects';
import type { FoundItem, Guess } from '@/core/search/results';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLivePages } from '@/hooks/useLivePages';
import { factWords, type Vocabulary } from '@/i18n/queryWords';
import { filterToSql } from '@/repositories/query/conditions';
import { readFacts, type Fact } from '@/repositories/query/facts';
import { findPage } from '@/repositories/query/finding';
import type { Loadable } from '@/ui/Loaded';

import { useVocabulary } from './useVocabulary';

export interface Found {
  /** The query that the rows answer, which trails the typed one by a moment. */
  query: ItemQuery;
  rows: FoundItem[];
  guess: Guess | null;
}

const NO_MARKS = { name: [], categoryName: [], locationPath: [], others: [] };

/** Adds facts to the lines in which a card says why it is listed. */
function withFacts(
  row: FoundItem,
  facts: readonly Fact[] | undefined,
  words: Vocabulary,
): FoundItem {
  if (!facts) return row;
  const marks = row.marks ?? NO_MARKS;
  const lines = facts
    .map(({ subject, value }) => ({
      field: 'property' as const,
      spans: [],
      ...factWords(subject, value, words),
    }))
    .filter(({ label }) => !marks.others.some((line) => line.label === label));
  return { ...row, marks: { ...marks, others: [...marks.others, ...lines] } };
}

export function useFoundItems(query: ItemQuery): Loadable<Found> & { loadMore: () => void } {
  const { scope } = useOwnerSetup();
  const words = useVocabulary(query);
  // Only as much of the scope as the rows depend on: a new key would drop the pages scrolled through.
  const meaning = [
    filterToSql(query.conditions, scope),
    query.sort && [scope.today, propertyOf(query.sort.by, scope.catalog)],
  ];
  const { data, error, refetch, loadMore } = useLivePages(
    ['found', query, meaning],
    async (sql, offset) => {
      const page = await findPage(sql, query, scope, offset);
      return {
        ...page,
        query,
        facts: await readFacts(
          sql,
          page.rows.map(({ id }) => id),
          query,
        ),
      };
    },
  );
  const found = useMemo(() => {
    const first = data?.pages[0];
    if (!first) return undefined;
    const rows = data.pages.flatMap((page) =>
      page.rows.map((row) => withFacts(row, page.facts[row.id], words)),
    );
    return { query: first.query, guess: first.guess, rows };
  }, [data, words]);
  return { data: found, error, refetch, loadMore };
}
