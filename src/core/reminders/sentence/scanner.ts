import { MONTH, PART_OF_DAY, WEEKDAY } from './words';

/** Stands in for each character that has been understood. */
export const TAKEN = '\uFFFC';

const LETTER = '[\\w\\u00C0-\\u024F]';
const LINKING_WORDS = `at on in from to for by and or with about around before after until till til
  through during between except but if so re then please only every each starting beginning next
  this today tomorrow tonight noon midday midnight daily weekly monthly yearly annually`;

export const AT_END = `(?= ?(?:$|[,.;:!?()–—${TAKEN}](?!\\d))| -)`;
/** No noun follows, as one does in "the Sunday paper" or "at 7 Elm Street". */
export const NO_NOUN = `(?:${AT_END}|(?= (?:[\\d@]|(?:${LINKING_WORDS.replace(/\s+/g, '|')}|${MONTH}|(?:${WEEKDAY}|${PART_OF_DAY}|weekday|weekend)s?)\\b)))`;
export const NO_ARTICLE = '(?<!\\b(?:the|an?|my|our|your|his|her|their|some) )';

/** A pattern for whole words, in any letter case. */
export const phrase = (source: string): RegExp =>
  new RegExp(`(?<!${LETTER}[-/.:'’]?|[#$€£])(?:${source})(?!${LETTER}|['’]s|[/:.]\\d|%)`, 'i');

type Groups = (string | undefined)[];

export interface Scanner {
  sentence: string;
  has: (pattern: RegExp) => boolean;
  /** Takes the words of the first pattern that matches out of the sentence, and gives its groups. */
  take: (...patterns: RegExp[]) => Groups | null;
  /** The words that have been taken, and those that are left. */
  split: () => { taken: string; left: string };
}

const RUN = new RegExp(`${TAKEN}(?:[ ,]*(?:and |then )?${TAKEN})*`, 'g');
const RUN_WITH_MARKS = new RegExp(`[ ,;:–—-]*(?:\\(${TAKEN}\\)|${TAKEN})[ .,;:–—-]*`, 'g');
const QUOTED = /"[^"]*"|“[^”]*”/g;

/** `plain` is the sentence with its digits in ASCII, character for character. */
export function scan(sentence: string, plain: string): Scanner {
  let rest = plain.replace(QUOTED, (quoted) => '_'.repeat(quoted.length));
  return {
    sentence,
    has: (pattern) => pattern.test(rest),
    take(...patterns) {
      for (const pattern of patterns) {
        const match = pattern.exec(rest);
        if (!match) continue;
        rest = rest.replace(pattern, TAKEN.repeat(match[0].length));
        return match.slice(1);
      }
      return null;
    },
    split() {
      const taken: string[] = [];
      let [left, from] = ['', 0];
      for (const { index, 0: run } of rest.matchAll(RUN)) {
        left += sentence.slice(from, index) + TAKEN;
        from = index + run.length;
        taken.push(sentence.slice(index, from));
      }
      left = (left + sentence.slice(from)).replace(RUN_WITH_MARKS, ' ');
      return { taken: taken.join(' '), left: left.replace(/ (?=[.!?)](?: |$))/g, '').trim() };
    },
  };
}
