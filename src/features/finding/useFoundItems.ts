import { useLayoutEffect, useMemo } from 'react';

import type { NumberMarks } from '@/core/numbers';
import { ALL_ITEMS } from '@/core/query/query';
import type { TypedQuery } from '@/core/query/reading';
import type { FoundItem } from '@/core/search/results';
import type { Reader } from '@/db/types';
import { useLivePages } from '@/hooks/useLivePages';
import { factWords, type Vocabulary } from '@/i18n/queryWords';
import { readFacts, type Fact } from '@/repositories/query/facts';
import type { QueryScope } from '@/repositories/query/scope';
import { pageOfIds } from '@/repositories/query/selection';
import { findTyped, type TypedPage } from '@/repositories/query/typed';
import type { Loadable } from '@/ui/Loaded';

import { useListState } from './listState';
import { useVocabulary } from './useVocabulary';

/** All the rows read so far, and what they answer, which trails the field by a moment. */
export interface Found extends Omit<TypedPage, 'hasMore'> {
  typedText: string;
  /** The rows are the selected items, whatever is asked. */
  isSelection: boolean;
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

interface Asked extends TypedQuery {
  marks: NumberMarks;
  onlyIds: readonly string[] | null;
}

async function readPageWithFacts(
  sql: Reader,
  asked: Asked,
  scope: QueryScope,
  offset: number,
): Promise<TypedPage & { asked: Asked; facts: Record<string, Fact[]> }> {
  const page = asked.onlyIds
    ? { ...(await pageOfIds(sql, asked.onlyIds, offset)), query: ALL_ITEMS, reading: null }
    : await findTyped(sql, asked, scope, offset);
  const ids = [...page.rows, ...page.related].map(({ id }) => id);
  return { ...page, asked, facts: await readFacts(sql, ids, page.query) };
}

/** The rows for what the list asks, or else `onlyIds`. */
export function useFoundItems(
  onlyIds: Asked['onlyIds'],
): Loadable<Found> & { loadMore: () => void } {
  const { typed, noteReading } = useListState();
  const words = useVocabulary(typed.query);
  const { marks } = words;
  const asked = useMemo(() => ({ ...typed, marks, onlyIds }), [typed, marks, onlyIds]);
  const { data, error, refetch, loadMore } = useLivePages(readPageWithFacts, asked);
  const found = useMemo(() => {
    const first = data?.pages[0];
    if (!first) return undefined;
    const all = (part: 'rows' | 'related'): FoundItem[] =>
      data.pages.flatMap((page) =>
        page[part].map((row) => withFacts(row, page.facts[row.id], words)),
      );
    return {
      ...first,
      rows: all('rows'),
      related: all('related'),
      typedText: first.asked.query.text,
      isSelection: first.asked.onlyIds !== null,
    };
  }, [data, words]);
  const applied = found?.reading?.isApplied ? found.reading.query : null;
  useLayoutEffect(() => noteReading(applied), [applied, noteReading]);
  return { data: found, error, refetch, loadMore };
}
