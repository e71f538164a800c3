import { COST, countPostings } from '@/core/search/postings';
import { probesForTerms } from '@/core/search/probes';
import { hasMatch, holdingAll, type Holders } from '@/core/search/ranking';
import { allowedSlips, isDictionaryWord, ONE_SLIP } from '@/core/search/spelling';
import type { TypedWord } from '@/core/search/typed';
import type { Reader } from '@/db/types';

import { nearNames, nearPairs, nearWords, oneSlipFrom, type Candidate } from './candidates';
import { lookUp } from './lookup';

const MOST_SUSPECTS = 3;

type Option = Candidate & { lists: Holders };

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

/** The candidates that some item holds: the nearest first, and then the commonest. */
async function optionsAmong(sql: Reader, candidates: readonly Candidate[]): Promise<Option[]> {
  if (candidates.length === 0) return [];
  const probes = probesForTerms(candidates.map(({ term }) => term));
  return (await lookUp(sql, probes, candidates.length))
    .map((lists, at) => ({ ...(candidates[at] as Candidate), lists }))
    .filter(({ lists }) => lists.length > 0)
    .sort((a, b) => a.slips - b.slips || countPostings(b.lists) - countPostings(a.lists));
}

const firstFitting = (
  options: readonly Option[],
  context: readonly Holders[],
): Option | undefined => options.find(({ lists }) => hasMatch(holdingAll([lists, ...context])));

/** Corrections for a word that has a slip and is also spaced otherwise than the item's. */
async function respace(
  sql: Reader,
  words: readonly TypedWord[],
  holders: readonly Holders[],
  index: number,
): Promise<Map<string, string> | null> {
  const typed = words[index]?.text ?? '';
  const fitting = async (near: readonly Candidate[], beside: number): Promise<Option | undefined> =>
    firstFitting(
      await optionsAmong(sql, near),
      holders.filter((_, at) => at !== index && at !== beside),
    );
  const pair = await fitting(await nearPairs(sql, typed), index);
  if (pair) return new Map([[typed, pair.text]]);
  for (const beside of [index - 1, index + 1]) {
    const other = words[beside]?.text ?? '';
    const isPartOfWord = holders[beside]?.some(({ cost }) => cost >= COST.wordStart);
    if (!isDictionaryWord(other) || !isPartOfWord) continue;
    const joined = beside < index ? other + typed : typed + other;
    const word = await fitting(await oneSlipFrom(sql, joined), beside);
    if (word) return new Map([[other, '']]).set(typed, word.text);
  }
  return null;
}

/**
 * Better text for typed words: the nearest and commonest that go with the other words. It is two
 * words for one that is split, and empty for one that is joined to its neighbour.
 */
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
    const options = await optionsAmong(sql, [
      ...(await nearWords(sql, typed, isUnknown ? allowedSlips(words, index) : ONE_SLIP, mayGoOn)),
      ...(isUnknown && typed.length >= 4 ? nearNames(typed, mayGoOn) : []),
    ]);
    const fitting = firstFitting(options, context);
    const isDoubtful = suspects.length === 1 && (fitting?.slips ?? Infinity) > ONE_SLIP;
    const respaced = isDoubtful && (await respace(sql, words, holders, index));
    if (respaced) return respaced;
    const choice = fitting ?? (isUnknown ? options[0] : undefined);
    if (choice) corrections.set(typed, choice.text);
    if (fitting) context.push(fitting.lists);
  }
  return corrections;
}
