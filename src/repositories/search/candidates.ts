import { namesStartingWith } from '@/core/search/lexicon/lookup';
import { kindTerm } from '@/core/search/meanings';
import { startingWith } from '@/core/search/ranges';
import { letterBits, ONE_SLIP, slipsBetween } from '@/core/search/spelling';
import { PAIR } from '@/core/search/terms';
import { fragment, JSON_LIST, trusted } from '@/db/statements';
import type { Fragment, Reader } from '@/db/types';

const MOST_CANDIDATES = 16;

/** What a typed word may have been meant as. */
export interface Candidate {
  text: string;
  /** The term that its items hold. */
  term: string;
  slips: number;
}

function nearest(candidates: readonly Candidate[], typed: string): Candidate[] {
  const startsAlike = ({ text }: Candidate): number => Number(text[0] === typed[0]);
  return candidates
    .filter(({ slips }) => slips < Infinity)
    .sort((a, b) => a.slips - b.slips || startsAlike(b) - startsAlike(a))
    .slice(0, MOST_CANDIDATES);
}

/** Clearing the lowest bit once or twice leaves nothing. */
function hasAtMost(count: number, bits: string): Fragment {
  const once = `((${bits}) & ((${bits}) - 1))`;
  return trusted(count < 2 ? `${once} = 0` : `${once} & (${once} - 1) = 0`);
}

async function nearAmong(
  sql: Reader,
  typed: string,
  shortlist: Fragment,
  slipsTo: (word: string) => number,
): Promise<Candidate[]> {
  const query = fragment`SELECT group_concat(word, ' ') AS words
    FROM (SELECT ${letterBits(typed)} AS typed), search_words WHERE ${shortlist}`;
  const row = await sql.first<{ words: string | null }>(query.sql, query.params);
  const candidates = (row?.words?.split(' ') ?? [])
    .map((text) => ({ text, term: text, slips: slipsTo(text) }))
    .filter(({ slips }) => slips >= 1);
  return nearest(candidates, typed);
}

/**
 * Stored words near the typed one, nearest first. SQL shortlists them by length and letters;
 * a word with another first letter must be all but the same otherwise.
 */
export function nearWords(
  sql: Reader,
  typed: string,
  most: number,
  mayGoOn: boolean,
): Promise<Candidate[]> {
  const { length } = typed;
  const shortlist = fragment`${hasAtMost(most, 'typed & ~letters')} AND (
    ${hasAtMost(most, 'letters & ~typed')} AND abs(length(word) - ${length}) <= ${most}
      AND (substr(word, 1, 1) = ${typed.charAt(0)} OR ${hasAtMost(1, '(typed | letters) - (typed & letters)')}
        OR substr(word, 2) = ${typed.slice(1)})
    OR ${Number(mayGoOn)} AND ${hasAtMost(1, 'typed & ~letters')}
      AND substr(word, 1, 1) = ${typed.charAt(0)} AND length(word) > ${length})`;
  return nearAmong(sql, typed, shortlist, (word) =>
    Math.min(
      slipsBetween(typed, word, most, false),
      mayGoOn ? slipsBetween(typed, word, ONE_SLIP, true) : Infinity,
    ),
  );
}

/** Stored words with the same first letter and one slip, which spares reading all the others. */
export function oneSlipFrom(sql: Reader, typed: string): Promise<Candidate[]> {
  const { low, high } = startingWith(typed.charAt(0), 0);
  const shortlist = fragment`word BETWEEN ${low} AND ${high}
    AND ${hasAtMost(1, 'typed & ~letters')} AND ${hasAtMost(1, 'letters & ~typed')}`;
  return nearAmong(sql, typed, shortlist, (word) => slipsBetween(typed, word, ONE_SLIP, false));
}

// Of two that are as near, the owner's own word is the likelier.
const NOT_STORED = 0.1;

/** Names of the lexicon, for an item that is stored under another: frigde for a Refrigerator. */
export function nearNames(typed: string, mayGoOn: boolean): Candidate[] {
  const start = typed.slice(0, 3);
  const end = typed.slice(-2);
  const candidates = namesStartingWith(typed.charAt(0))
    .filter(({ text }) => text.startsWith(start) || text.endsWith(end))
    .flatMap(({ text, things }) => {
      const isBegun = mayGoOn && text.startsWith(typed);
      const slips = (isBegun ? 1 : slipsBetween(typed, text, ONE_SLIP, false)) + NOT_STORED;
      return slips < Infinity
        ? things.map((thing) => ({ text, term: kindTerm(thing), slips }))
        : [];
    });
  return nearest(candidates, typed);
}

/** Two stored words that were typed as one, with a slip in either: lawnmowr for Lawn mower. */
export async function nearPairs(sql: Reader, typed: string): Promise<Candidate[]> {
  const cuts = Array.from({ length: typed.length - 5 }, (_, index) => index + 3);
  if (cuts.length === 0) return [];
  const fronts = cuts.map((cut) => typed.slice(0, cut)).reverse();
  const ends = cuts.map((cut) => typed.slice(cut));
  const rows = await sql.all<{ word: string }>(
    `SELECT word FROM search_words WHERE word IN ${JSON_LIST}`,
    [JSON.stringify([...fronts, ...ends])],
  );
  const isStored = (half: string): boolean => rows.some(({ word }) => word === half);
  async function mend(half: string, pairOf: (word: string) => string): Promise<Candidate[]> {
    const near = await oneSlipFrom(sql, half);
    return near.map(({ text, slips }) => ({
      text: pairOf(text),
      term: PAIR + pairOf(text),
      slips,
    }));
  }
  const [front, end] = [fronts.find(isStored), ends.find(isStored)];
  return [
    ...(front ? await mend(typed.slice(front.length), (word) => `${front} ${word}`) : []),
    ...(end ? await mend(typed.slice(0, -end.length), (word) => `${word} ${end}`) : []),
  ];
}
