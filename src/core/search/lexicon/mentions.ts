import { fold } from '../fold';
import { keepingLatest } from '../keepingLatest';
import { fallsUnder, LANGUAGE, nameByKey } from './lookup';
import type { Name } from './source';

/** A name of the lexicon, in the words from `first` to `last`. */
export interface Mention {
  name: Name;
  first: number;
  last: number;
  isPlural: boolean;
  /** Part of a longer name, as "coffee" and "table" are of "coffee table". */
  isInner: boolean;
  /** It says what the whole is: "coffee table" and "table" in "Coffee table with drawer". */
  isHead: boolean;
}

export const LONGEST_NAME = 4;
const CLAUSE_MARKS = ',;:(|';
const JOINING_MARKS = '&+';

/** The names that end with the word at `last`, longest first. */
function mentionsEndingAt(words: readonly string[], last: number): Mention[] {
  const word = words[last] as string;
  const forms = [word, ...LANGUAGE.singularsOf(word)];
  const found: Mention[] = [];
  let front = '';
  for (let first = last; first >= 0 && first > last - LONGEST_NAME; first -= 1) {
    if (first < last) front = words[first] + front;
    for (let form = 0; form < forms.length; form += 1) {
      const name = nameByKey(front + forms[form]);
      if (!name) continue;
      found.unshift({ name, first, last, isPlural: form > 0, isInner: true, isHead: false });
      break;
    }
  }
  return found;
}

const followsNumber = (words: readonly string[], index: number): boolean =>
  /^\d/.test(words[index - 1] ?? '');

/** The last noun of the first clause that has one, and those that "and" or "of" join to it. */
function headsAmong(outer: readonly Mention[], words: readonly string[]): Mention[] {
  const heads: Mention[] = [];
  let [noun, quality]: (Mention | undefined)[] = [];
  for (let index = 0, next = 0; index < words.length; index += 1) {
    const [mention, word] = [outer[next], words[index] as string];
    if (mention?.first === index) {
      if (!mention.name.isQuality) noun = mention;
      else if (mention.name.things.some(({ kinds }) => kinds.length > 0)) quality = mention;
      index = mention.last;
      next += 1;
    } else if (LANGUAGE.betweenHeads.includes(word) || JOINING_MARKS.includes(word)) {
      if (noun) heads.push(noun);
    } else if (CLAUSE_MARKS.includes(word)) {
      if (noun) break;
    } else if (index > 0 && LANGUAGE.afterHead.includes(word)) {
      if (noun || !followsNumber(words, index)) break;
    }
  }
  const last = noun ?? quality;
  return last ? [...heads, last] : [];
}

/** The names in some folded words, in order. A rice cooker is not taken for a cooker. */
export function mentionsIn(words: readonly string[]): Mention[] {
  const mentions: Mention[] = [];
  const outer: Mention[] = [];
  for (let last = words.length - 1; last >= 0; last -= 1) {
    const found = mentionsEndingAt(words, last);
    const longest = found[0];
    if (!longest) continue;
    if (LANGUAGE.counters.includes(words[last] as string) && followsNumber(words, last)) continue;
    longest.isInner = last >= (outer[0]?.first ?? Infinity);
    if (!longest.isInner) outer.unshift(longest);
    mentions.unshift(
      ...found.filter((each) => each === longest || fallsUnder(longest.name, each.name)),
    );
  }
  for (const { last } of headsAmong(outer, words)) {
    for (const mention of mentions) mention.isHead ||= mention.last === last;
  }
  return mentions;
}

const WORD_OR_MARK = /[a-z0-9\u00df-\u1fff]+(?:[.,]\d+[a-z]*)?|[,;:(|&+]/g;

/** The names in what an item, a category or a location is called. */
export const mentionsInName = keepingLatest((text): readonly Mention[] => {
  const clauses = fold(text).replace(/ [-–—] /g, ',');
  return mentionsIn(clauses.match(WORD_OR_MARK) ?? []);
});

/** The mention that says best what the whole is. */
export const headOf = (mentions: readonly Mention[]): Mention | undefined =>
  mentions.findLast(({ isHead, isInner }) => isHead && !isInner);
