import { COST, countPostings } from '@/core/search/postings';
import { probesForTerms } from '@/core/search/probes';
import { hasMatch, holdingAll, type Holders } from '@/core/search/ranking';
import { allowedSlips, letterBits, ONE_SLIP, slipsBetween } from '@/core/search/spelling';
import type { TypedWord } from '@/core/search/typed';
import { fragment, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

import { lookUp } from './lookup';

const MOST_SUSPECTS = 3;
const MOST_CANDIDATES = 16;

interface Candidate {
  word: string;
  slips: number;
}

/** Clearing the lowest bit once or twice leaves nothing. */
function hasAtMost(count: number, bits: string): Fragment {
  const once = `((${bits}) & ((${bits}) - 1))`;
  return trusted(count < 2 ? `${once} = 0` : `${once} & (${once} - 1) = 0`);
}

/**
 * Stored words near the typed one, nearest first. SQL shortlists them by length and letters;
 * a word with another first letter must be all but the same otherwise.
 */
async function nearWords(
  sql: Reader,
  typed: string,
  most: number,
  mayGoOn: boolean,
): Promise<Candidate[]> {
  const { length } = typed;
  const shortlist = fragment`
    SELECT group_concat(word, ' ') AS words
    FROM (SELECT ${letterBits(typed)} AS typed), search_words
    WHERE ${hasAtMost(most, 'typed & ~letters')} AND (
      ${hasAtMost(most, 'letters & ~typed')} AND abs(length(word) - ${length}) <= ${most}
        AND (substr(word, 1, 1) = ${typed.charAt(0)} OR ${hasAtMost(1, '(typed | letters) - (typed & letters)')}
          OR substr(word, 2) = ${typed.slice(1)})
      OR ${Number(mayGoOn)} AND ${hasAtMost(1, 'typed & ~letters')}
        AND substr(word, 1, 1) = ${typed.charAt(0)} AND length(word) > ${length})`;
  const row = await sql.first<{ words: string | null }>(shortlist.sql, shortlist.params);
  const slipsTo = (word: string): number =>
    Math.min(
      slipsBetween(typed, word, most, false),
      mayGoOn ? slipsBetween(typed, word, ONE_SLIP, true) : Infinity,
    );
  return (row?.words?.split(' ') ?? [])
    .map((word) => ({ word, slips: slipsTo(word) }))
    .filter(({ slips }) => slips >= 1 && slips < Infinity)
    .sort(
      (a, b) =>
        a.slips - b.slips || Number(b.word[0] === typed[0]) - Number(a.word[0] === typed[0]),
    )
    .slice(0, MOST_CANDIDATES);
}

/** The words that nothing holds or else the rarest, since a typo may be a word or part of one. */
function suspectsAmong(words: readonly TypedWord[], holders: readonly Holders[]): number[] {
  const counts = holders.map(countPostings);
  const correctable = words.map((_, index) => index).filter((at) => allowedSlips(words, at) > 0);
  if (counts.includes(0)) {
    return correctable.filter((index) => counts[index] === 0).slice(0, MOST_SUSPECTS);
  }
  const fragments = correctable.filter((at) =>
    holders[at]?.every(({ cost }) => cost >= COST.wordStart),
  );
  // With more words, close matches hold the item without a guess at which whole word is wrong.
  return (fragments.length > 0 || words.length > 2 ? fragments : correctable)
    .sort((a, b) => (counts[a] ?? 0) - (counts[b] ?? 0))
    .slice(0, 1);
}

/** Better words for typed ones: the nearest and commonest that go with the other words. */
export async function findCorrections(
  sql: Reader,
  words: readonly TypedWord[],
  holders: readonly Holders[],
): Promise<Map<string, string>> {
  const suspects = suspectsAmong(words, holders);
  const context = holders.filter((lists, index) => lists.length > 0 && !suspects.includes(index));
  const corrections = new Map<string, string>();
  for (const index of suspects) {
    const typed = words[index]?.text ?? '';
    const isUnknown = holders[index]?.length === 0;
    const mayGoOn = index === words.length - 1 && typed.length >= 4;
    const near = await nearWords(
      sql,
      typed,
      isUnknown ? allowedSlips(words, index) : ONE_SLIP,
      mayGoOn,
    );
    if (near.length === 0) continue;
    const options = (await lookUp(sql, probesForTerms(near.map(({ word }) => word)), near.length))
      .map((lists, at) => ({ ...(near[at] as Candidate), lists }))
      .sort((a, b) => a.slips - b.slips || countPostings(b.lists) - countPostings(a.lists));
    const fitting = options.find(({ lists }) => hasMatch(holdingAll([lists, ...context])));
    const choice = fitting ?? (isUnknown ? options[0] : undefined);
    if (choice) corrections.set(typed, choice.word);
    if (fitting) context.push(fitting.lists);
  }
  return corrections;
}
