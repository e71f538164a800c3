import type { Hits } from '@/core/search/postings';
import { probesForTerms } from '@/core/search/probes';
import { holdingAll } from '@/core/search/ranking';
import { allowedSlips, letterBits, slipsBetween } from '@/core/search/spelling';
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

/** Stored words near the typed one, nearest first. SQL shortlists them by length and letters. */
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
      OR ${Number(mayGoOn)} AND ${hasAtMost(1, 'typed & ~letters')}
        AND substr(word, 1, 1) = ${typed.charAt(0)} AND length(word) > ${length})`;
  const row = await sql.first<{ words: string | null }>(shortlist.sql, shortlist.params);
  const slipsTo = (word: string): number =>
    Math.min(
      slipsBetween(typed, word, most, false),
      mayGoOn ? slipsBetween(typed, word, 1, true) : Infinity,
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

/** The words that nothing holds or, where there are none, the rarest: a typo may be a word too. */
function suspectsAmong(words: readonly TypedWord[], hits: readonly Hits[]): number[] {
  const holders = (index: number): number => hits[index]?.seqs.length ?? 0;
  const correctable = words
    .map((_, index) => index)
    .filter((index) => allowedSlips(words, index) > 0)
    .sort((a, b) => holders(a) - holders(b));
  if (hits.some(({ seqs }) => seqs.length === 0)) {
    return correctable.filter((index) => holders(index) === 0).slice(0, MOST_SUSPECTS);
  }
  // With more words, close matches hold the item without a guess at which word is wrong.
  return words.length <= 2 ? correctable.slice(0, 1) : [];
}

/** Better words for typed ones. Those that go with the other words come first. */
export async function findCorrections(
  sql: Reader,
  words: readonly TypedWord[],
  hits: readonly Hits[],
): Promise<Map<string, string>> {
  const suspects = suspectsAmong(words, hits);
  const trustedHits = hits.filter(
    ({ seqs }, index) => seqs.length > 0 && !suspects.includes(index),
  );
  let context = trustedHits.length > 0 ? [holdingAll(trustedHits)] : [];
  const corrections = new Map<string, string>();
  for (const index of suspects) {
    const typed = words[index]?.text ?? '';
    const mayGoOn = index === words.length - 1 && typed.length >= 4;
    const isUnknown = hits[index]?.seqs.length === 0;
    const near = await nearWords(sql, typed, isUnknown ? allowedSlips(words, index) : 1, mayGoOn);
    if (near.length === 0) continue;
    const held = await lookUp(sql, probesForTerms(near.map(({ word }) => word)), near.length);
    const options = held.map((alone, at) => ({
      ...(near[at] as Candidate),
      alone,
      together: holdingAll([alone, ...context]),
    }));
    const [fitting] = options
      .filter(({ together }) => together.seqs.length > 0)
      .sort((a, b) => a.slips - b.slips || b.together.seqs.length - a.together.seqs.length);
    const [nearest] = options.sort(
      (a, b) => a.slips - b.slips || b.alone.seqs.length - a.alone.seqs.length,
    );
    const choice = fitting ?? (isUnknown ? nearest : undefined);
    if (choice) corrections.set(typed, choice.word);
    if (fitting) context = [fitting.together];
  }
  return corrections;
}
