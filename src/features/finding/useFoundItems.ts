import { useMemo } from 'react';

import type { ItemQuery } from '@/core/query/query';
import type { FoundItem, FoundPage, Guess } from '@/core/search/results';
import type { Reader } from '@/db/types';
import { useLivePages } from '@/hooks/useLivePages';
import { factWords, type Vocabulary } from '@/i18n/queryWords';
import { readFacts, type Fact } from '@/repositories/query/facts';
import { findPage } from '@/repositories/query/finding';
import type { QueryScope } from '@/repositories/query/scope';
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

async function readPageWithFacts(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
  offset: number,
): Promise<FoundPage & { query: ItemQuery; facts: Record<string, Fact[]> }> {
  const page = await findPage(sql, query, scope, offset);
  const ids = page.rows.map(({ id }) => id);
  return { ...page, query, facts: await readFacts(sql, ids, query) };
}

export function useFoundItems(query: ItemQuery): Loadable<Found> & { loadMore: () => void } {
  const words = useVocabulary(query);
  const { data, error, refetch, loadMore } = useLivePages(readPageWithFacts, query);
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
