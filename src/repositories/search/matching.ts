import { loadLexicon } from '@/core/search/lexicon/loading';
import { best, hasMatch, holdingAll, matchesByBlock, type Rule } from '@/core/search/ranking';
import type { FoundPage } from '@/core/search/results';
import { parseTyped } from '@/core/search/typed';
import { fragment, listOf } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { hasGone, OWNED } from '../owned';
import type { Window } from '../query/ordering';
import { countWhere } from '../totals';
import { holdersOf } from './lookup';
import { readRowsMarking } from './markedRows';
import { outcomeOf, type Outcome } from './outcome';
import { readRelatives } from './related';

export interface SearchRequest extends Window {
  text: string;
  /** The filter, over items aliased `i`. Null for all that is owned. */
  where: Fragment | null;
  /** Reads items in the chosen order. Without one, the best match is first. */
  inOrder: ((where: Fragment, window: Window) => Promise<number[]>) | null;
}

const allMatches = (rule: Rule): number[] => ([] as number[]).concat(...matchesByBlock(rule));

const among = (seqs: readonly number[], where?: Fragment | null): Fragment =>
  where ? fragment`i.seq IN ${listOf(seqs)} AND (${where})` : fragment`i.seq IN ${listOf(seqs)}`;

async function ruleOf(sql: Reader, text: string): Promise<Rule> {
  await loadLexicon();
  return holdingAll(await holdersOf(sql, parseTyped(text)));
}

/** The condition, over items aliased `i`, that true matches meet. Guesses never do. */
export async function matchCondition(sql: Reader, text: string): Promise<Fragment> {
  return among(allMatches(await ruleOf(sql, text)));
}

/** How many true matches that are still owned the filter hides. */
export async function countMatchesOutside(
  sql: Reader,
  text: string,
  where: Fragment,
): Promise<number> {
  const seqs = allMatches(await ruleOf(sql, text));
  return countWhere(sql, among(seqs, fragment`${OWNED} AND NOT coalesce(${where}, 0)`));
}

/** Whether any item in the whole inventory is a true match for the text. */
export async function hasTextMatch(sql: Reader, text: string): Promise<boolean> {
  return hasMatch(await ruleOf(sql, text));
}

// How many matches are ranked for each that is wanted under a filter, and again when too few pass.
const SURPLUS = 16;
const MOST_NEIGHBOURS = 5;

/** The `count` best items that meet the filter. Most filters need only the first few sifted. */
async function sift(
  sql: Reader,
  { rule, ranked: known }: { rule: Rule; ranked?: number[] },
  where: Fragment | null,
  count: number,
): Promise<number[]> {
  if (!where) return known ?? best(rule, count);
  const passed: number[] = [];
  for (let sifted = 0, asked = count * SURPLUS; ; sifted = asked, asked *= SURPLUS) {
    const ranked = (sifted === 0 && known) || best(rule, asked);
    if (ranked.length === sifted) return passed;
    const query = fragment`SELECT i.seq
      FROM json_each(${JSON.stringify(ranked.slice(sifted))}) ranked
      CROSS JOIN items i ON i.seq = ranked.value
      WHERE ${where} ORDER BY ranked.key LIMIT ${count - passed.length}`;
    for (const { seq } of await sql.all<{ seq: number }>(query.sql, query.params)) passed.push(seq);
    if (passed.length === count || ranked.length < asked) return passed;
  }
}

/** The related items that follow all of the `rows`, until `end` are listed. */
async function relatedAfter(
  sql: Reader,
  found: Outcome,
  rows: readonly number[],
  { where, inOrder }: SearchRequest,
  end: number,
): Promise<number[]> {
  const { words, holders, guess } = found;
  const { relatives = await readRelatives(sql, words, holders) } = found;
  if (!relatives) return [];
  const listed = new Set(rows);
  async function list(rule: Rule, most: number, order: typeof inOrder = null): Promise<void> {
    const size = Math.min(end, listed.size + most);
    if (listed.size === size) return;
    const seqs = await (order
      ? order(among(allMatches(rule), where), { offset: 0, limit: size })
      : sift(sql, { rule }, where, size));
    for (const seq of seqs) if (listed.size < size) listed.add(seq);
  }
  await list(relatives.ofKind, end, inOrder);
  const dropsModifiers = guess?.kind === 'close' && words.length > 1;
  if (dropsModifiers) await list(relatives.ofHeadKind, end);
  await list(dropsModifiers ? relatives.nearHead : relatives.near, MOST_NEIGHBOURS);
  return [...listed].slice(rows.length);
}

/**
 * One page of what a text finds, where related items go on after the last row. It guesses only
 * where nothing in the whole inventory matches.
 */
export async function searchPage(sql: Reader, request: SearchRequest): Promise<FoundPage> {
  const { text, inOrder, offset, limit } = request;
  const end = offset + limit + 1;
  await loadLexicon();
  const found = await outcomeOf(sql, text, end * (request.where ? SURPLUS : 1));
  // Asked second, so that SQLite looks the words up while the typed key is being painted.
  const where = request.where ?? ((await hasGone(sql)) ? OWNED : null);
  const ranked = await sift(
    sql,
    where === request.where ? found : { rule: found.rule },
    where,
    end,
  );
  const related =
    ranked.length < end ? await relatedAfter(sql, found, ranked, { ...request, where }, end) : [];

  const rowSeqs =
    inOrder && ranked.length > offset && found.guess?.kind !== 'close'
      ? await inOrder(among(allMatches(found.rule), where), { offset, limit: limit + 1 })
      : ranked.slice(offset);
  const seqs = [...rowSeqs, ...related.slice(Math.max(0, offset - ranked.length))];
  const items = await readRowsMarking(sql, found, seqs.slice(0, limit), rowSeqs.length);
  return {
    rows: items.slice(0, rowSeqs.length),
    guess: ranked.length > 0 ? found.guess : null,
    related: items.slice(rowSeqs.length),
    hasMore: seqs.length > limit,
  };
}
