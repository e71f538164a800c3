import type { NumberMarks } from '@/core/numbers';
import { isSearching, queryOf, type ItemQuery } from '@/core/query/query';
import { withinFilters, withReading, type TypedQuery } from '@/core/query/reading';
import { loadLexicon } from '@/core/search/lexicon/loading';
import type { FoundPage } from '@/core/search/results';
import { wordsOf } from '@/core/search/words';
import type { Reader } from '@/db/types';

import { comparableText } from '../keys';
import { hasTextMatch } from '../search/matching';
import { countWhere } from '../totals';
import { namedWith } from './conditions';
import { findPage } from './finding';
import type { QueryScope } from './scope';

/** What typed text says beyond its words: conditions, a sort and the words that are left. */
export interface Reading {
  query: ItemQuery;
  /** Otherwise the words are searched for, and the reading is only offered. */
  isApplied: boolean;
}

export interface TypedPage extends FoundPage {
  /** The query that the rows answer. */
  query: ItemQuery;
  reading: Reading | null;
}

/** The brands whose first word is in the text. */
async function brandsIn(sql: Reader, text: string): Promise<string[]> {
  // A space and every mark that may follow a word sort before the digits.
  const rows = await sql.all<{ brand: string }>(
    `SELECT DISTINCT brand FROM json_each(?) word
     CROSS JOIN items ON brandKey >= word.value AND brandKey < word.value || '0'`,
    [JSON.stringify([...new Set(wordsOf(comparableText(text)))])],
  );
  return rows.map(({ brand }) => brand);
}

/** A place's contents and, for its bare name, what is called so. */
async function contentsOf(sql: Reader, query: ItemQuery, placeName?: string): Promise<ItemQuery> {
  if (!placeName || (await countWhere(sql, namedWith(placeName))) === 0) return query;
  return {
    ...query,
    conditions: query.conditions.map((place) => ({ ...place, orNamed: placeName })),
  };
}

async function readTyped(
  sql: Reader,
  { query: own, readAs, marks }: TypedQuery & { marks: NumberMarks },
  scope: QueryScope,
): Promise<Reading | null> {
  if (readAs === 'words') return null;
  if (typeof readAs === 'object') return { query: readAs, isApplied: true };
  const { text } = own;
  const { readQuestion } = await import('@/core/query/questions/question');
  await loadLexicon();
  let question = readQuestion(text, { ...scope, marks });
  if (question && isSearching(question.query)) {
    const brands = await brandsIn(sql, text);
    if (brands.length > 0) question = readQuestion(text, { ...scope, marks, brands });
  }
  if (!question) return null;

  const { isPlace, placeName, sought } = question;
  const query = withinFilters(question.query, own, scope.catalog);
  const mayApply = readAs === 'question';
  if (isPlace) return { query: await contentsOf(sql, query, placeName), isApplied: mayApply };
  const isName = sought && sought !== query.text && (await hasTextMatch(sql, sought));
  return {
    query: isName ? queryOf({ text: sought }) : query,
    isApplied: mayApply && !(await hasTextMatch(sql, text)),
  };
}

/** One page for what stands in the Item List's field, be it words or a question. */
export async function findTyped(
  sql: Reader,
  typed: TypedQuery & { marks: NumberMarks },
  scope: QueryScope,
  offset = 0,
): Promise<TypedPage> {
  const reading = isSearching(typed.query) ? await readTyped(sql, typed, scope) : null;
  const query = reading?.isApplied ? withReading(typed.query, reading.query) : typed.query;
  return { ...(await findPage(sql, query, scope, offset)), query, reading };
}
