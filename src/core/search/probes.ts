import { inflectionsOf, spellingsOf } from './forms';
import { isEverydayWord } from './lexicon/lookup';
import { nameProbes } from './meaningProbes';
import { COST } from './postings';
import { exactly, longerThan, probesOf, startingWith, type Probe, type TermRange } from './ranges';
import {
  AMPERSAND,
  CODE_END,
  INITIAL,
  INSIDE,
  PAIR,
  PART,
  SHORTEST_INSIDE,
  toLetters,
} from './terms';
import { mentionsOf, runsOf, type Run, type TypedWord } from './typed';
import { hasDigit, hasMark, isUnspaced } from './words';

// Too little of a second word to be evidence: "pens" is not a pen set, nor "dryer" dry erase.
const ENDING = /^(.|e[dnrs]|ers|ing)$/;

/** Every way in which the text may be two stored words. */
function pairRanges(text: string, mayGoOn: boolean): TermRange[] {
  const ranges: TermRange[] = [];
  for (let cut = 1; cut < text.length; cut += 1) {
    const term = `${PAIR}${text.slice(0, cut)} ${text.slice(cut)}`;
    ranges.push(exactly(term, COST.otherForm));
    if (mayGoOn && text.length >= SHORTEST_INSIDE && !ENDING.test(text.slice(cut))) {
      ranges.push(longerThan(term, COST.inside + COST.otherForm));
    }
  }
  return ranges;
}

function spacedRanges({ text, spellings, reach }: TypedWord, isLast: boolean): TermRange[] {
  const ranges = (hasMark(text) ? spellings : [text]).flatMap((spelling) =>
    pairRanges(spelling, isLast && reach !== 'whole'),
  );
  if (text === 'and') ranges.push(exactly(AMPERSAND, COST.word));
  const mayBePart = reach === 'part' || reach === 'inside';
  const mayEndAnyWord = reach === 'inside' || (mayBePart && !isEverydayWord(text));
  for (const spelling of spellings) {
    ranges.push(exactly(spelling, COST.word));
    // Little is left of 0000042 without its zeros, and that little starts many codes.
    if (reach === 'whole' || spelling.length < Math.min(text.length, 5)) continue;
    if (reach === 'unit') ranges.push(startingWith(spelling, COST.wordStart, `${spelling}a`));
    else if (text.length === 1) ranges.push(exactly(INITIAL + spelling, COST.wordStart));
    else ranges.push(longerThan(spelling, COST.wordStart));
    if (!mayBePart || (spelling !== text && hasDigit(text))) continue;
    const isShort = text.length <= CODE_END;
    ranges.push((isShort ? exactly : startingWith)(PART + spelling, COST.inside));
    if (mayEndAnyWord || isShort) {
      ranges.push((reach === 'inside' ? startingWith : exactly)(INSIDE + spelling, COST.inside));
    }
  }
  if (hasDigit(text)) return ranges;
  const { singulars, plurals } = inflectionsOf(text);
  for (const form of [...singulars, ...plurals]) {
    ranges.push(exactly(form, COST.otherForm));
    if (!mayBePart) continue;
    const sign = mayEndAnyWord && text.length > CODE_END && !isEverydayWord(form) ? INSIDE : PART;
    ranges.push(exactly(sign + form, COST.inside + COST.otherForm));
  }
  return ranges.concat(singulars.flatMap((form) => pairRanges(form, false)));
}

const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

function unspacedRanges(text: string, isLast: boolean): TermRange[] {
  const term = toLetters(text);
  const ranges = [
    exactly(term, COST.word),
    longerThan(term, COST.wordStart),
    startingWith(INSIDE + term, COST.inside),
  ];
  // A Korean keyboard hangs the next syllable's first letter on this one until its vowel comes.
  const initial = HANGUL_INITIALS[HANGUL_FINALS.indexOf(term.slice(-1))];
  if (isLast && initial && text.length > 1) {
    ranges.push(startingWith(INSIDE + term.slice(0, -1) + initial, COST.inside + COST.otherForm));
  }
  return ranges;
}

function runRanges({ text }: Run): TermRange[] {
  const isCode = hasDigit(text);
  const forms = isCode ? spellingsOf(text) : [text, ...inflectionsOf(text).singulars];
  return [
    ...forms.map((form) => exactly(form, COST.otherForm)),
    longerThan(text, COST.wordStart + COST.otherForm),
    ...(isCode && text.length >= SHORTEST_INSIDE ? [startingWith(INSIDE + text, COST.inside)] : []),
  ];
}

/** All that the index is asked for the words: each alone, joined with others, and as a name. */
export function probesFor(words: readonly TypedWord[]): Probe[] {
  const last = words.length - 1;
  const rangesOf = (word: TypedWord, isLast: boolean): TermRange[] =>
    isUnspaced(word.text)
      ? word.spellings.flatMap((text) => unspacedRanges(text, isLast))
      : spacedRanges(word, isLast);
  return ([] as Probe[]).concat(
    ...words.map((word, index) => probesOf(rangesOf(word, index === last), index)),
    ...runsOf(words).map((run) => probesOf(runRanges(run), run.first, run.last)),
    ...mentionsOf(words).map((mention) => nameProbes(mention, mention.last === last)),
  );
}

/** One probe for each of some stored terms. */
export function probesForTerms(terms: readonly string[]): Probe[] {
  return terms.flatMap((term, index) => probesOf([exactly(term, 0)], index));
}
