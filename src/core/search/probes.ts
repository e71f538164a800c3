import { inflectionsOf, spellingsOf } from './forms';
import { COST } from './postings';
import { AMPERSAND, INITIAL, INSIDE, PAIR, SHORTEST_INSIDE, toLetters } from './terms';
import { runsOf, type Run, type TypedWord } from './typed';
import { hasDigit, isUnspaced } from './words';

/** A range of terms whose items hold the typed words from `first` to `last`. */
export interface Probe extends Omit<Run, 'text'> {
  low: string;
  high: string;
  cost: number;
}

type TermRange = Pick<Probe, 'low' | 'high' | 'cost'>;

const LAST_CHARACTER = '\u{10ffff}';

const exactly = (term: string, cost: number): TermRange => ({ low: term, high: term, cost });
const startingWith = (term: string, cost: number): TermRange => ({
  low: term,
  high: term + LAST_CHARACTER,
  cost,
});
const longerThan = (term: string, cost: number): TermRange => ({
  ...startingWith(term, cost),
  low: `${term} `,
});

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
  const ranges = pairRanges(text, isLast && reach !== 'whole');
  if (text === 'and') ranges.push(exactly(AMPERSAND, 0));
  // A short number that another word follows is finished: 50 may be 50gb, but is not 500.
  if (!isLast && reach === 'start' && !/\D/.test(text)) {
    return [
      ...ranges,
      exactly(text, 0),
      { ...startingWith(text, COST.wordStart), low: `${text}a` },
    ];
  }
  for (const spelling of spellings) {
    ranges.push(exactly(spelling, 0));
    // Little is left of 0000042 without its zeros, and that little starts many codes.
    if (reach === 'whole' || spelling.length < Math.min(text.length, 5)) continue;
    ranges.push(
      text.length === 1
        ? exactly(INITIAL + spelling, COST.wordStart)
        : longerThan(spelling, COST.wordStart),
    );
    if (reach === 'inside' && (spelling === text || !hasDigit(text))) {
      ranges.push(startingWith(INSIDE + spelling, COST.inside));
    }
  }
  if (hasDigit(text)) return ranges;
  const { singulars, plurals } = inflectionsOf(text);
  for (const form of [...singulars, ...plurals]) {
    ranges.push(exactly(form, COST.otherForm));
    if (reach === 'inside') ranges.push(exactly(INSIDE + form, COST.inside + COST.otherForm));
  }
  return ranges.concat(singulars.flatMap((form) => pairRanges(form, false)));
}

const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';

function unspacedRanges(text: string, isLast: boolean): TermRange[] {
  const term = toLetters(text);
  const ranges = [
    exactly(term, 0),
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

/** All that the index is asked for the words, each by itself and joined with its neighbours. */
export function probesFor(words: readonly TypedWord[]): Probe[] {
  const probes: Probe[] = [];
  function add(ranges: readonly TermRange[], first: number, last: number): void {
    for (const { low, high, cost } of ranges) probes.push({ low, high, cost, first, last });
  }
  words.forEach((word, index) => {
    const isLast = index === words.length - 1;
    const ranges = isUnspaced(word.text)
      ? word.spellings.flatMap((text) => unspacedRanges(text, isLast))
      : spacedRanges(word, isLast);
    add(ranges, index, index);
  });
  for (const run of runsOf(words)) add(runRanges(run), run.first, run.last);
  return probes;
}

/** One probe for each of some stored words. */
export function probesForTerms(terms: readonly string[]): Probe[] {
  return terms.map((term, index) => ({ ...exactly(term, 0), first: index, last: index }));
}
