import { fold, NOT_ASCII } from './fold';
import { inflectionsOf } from './forms';
import { keepingLatest } from './keepingLatest';
import { keyOf } from './lexicon/source';
import type { MarkedText, Span } from './results';
import { runsOf, type TypedWord } from './typed';
import { blankSeparators, hasDigit, isUnspaced } from './words';

/** Folded text, and where each of its characters came from if folding moved them. */
interface Folded {
  text: string;
  origins: Span[] | null;
}

const LETTER_WITH_MARKS = /[^][\p{M}\uff9e\uff9f]*/gu;

const foldInPlace = keepingLatest((text): Folded => {
  const whole = fold(text);
  if (whole.length === text.length && !(NOT_ASCII.test(text) && /[ßæœþ…]/i.test(text))) {
    return { text: blankSeparators(whole), origins: null };
  }
  const origins: Span[] = [];
  const known = new Map<string, string>();
  const folded = text.replace(LETTER_WITH_MARKS, (letter: string, start: number) => {
    const plain = known.get(letter) ?? fold(letter);
    known.set(letter, plain);
    for (let left = plain.length; left > 0; left -= 1) origins.push([start, start + letter.length]);
    return plain;
  });
  return { text: blankSeparators(folded), origins };
});

const compiled = keepingLatest((source) => new RegExp(source, 'g'));

const anyOf = (forms: readonly string[]): string =>
  `(?:${[...forms].sort((a, b) => b.length - a.length).join('|')})`;

/** Finds a word as it was typed, or its singular or plural. Group 1 is what precedes the match. */
function plainPattern({ text, spellings, reach }: TypedWord): RegExp {
  const { singulars, plurals } = inflectionsOf(text);
  const others = hasDigit(text) ? [] : [...singulars, ...plurals];
  const written = spellings.map((spelling) => spelling.replaceAll('.', '\\.'));
  const whole = `${anyOf([...written, ...others])}(?![^ ])`;
  const unfinished = anyOf(written) + (reach === 'unit' ? '(?![\\d./])' : '');
  const word = reach === 'whole' ? whole : `${whole}|${unfinished}`;
  return compiled(`(${reach === 'inside' ? '' : '^| '})(?:${word})`);
}

/** Finds a word however it is spaced, punctuated or spelled, or as a part of joined words. */
function loosePattern(words: readonly TypedWord[], index: number): RegExp {
  const own = words[index]?.spellings ?? [];
  const runs = runsOf(words).filter(({ first, last }) => first <= index && index <= last);
  const forms = [...own, ...runs.map(({ text }) => text)]
    .flatMap((form) => [form, ...inflectionsOf(form).singulars])
    .map((form) => {
      const pattern = [...form.replace(/([aou])e|(a)a/g, '$1$2')]
        .map((letter) => letter.replace(/[aou]/, '$&[ae]?').replace('.', '\\.'))
        .join('[ ./]*')
        // The last Hangul syllable may still be under composition.
        .replace(/\*[\u1100-\u11ff\uac00-\ud7a3]$/, '*[가-힣]');
      return hasDigit(form) || isUnspaced(form) || own.includes(form)
        ? pattern
        : `(?<![^ ])${pattern}`;
    });
  return compiled(`()${anyOf(forms)}`);
}

const MOST_SPANS = 20;

function spansIn({ text, origins }: Folded, pattern: RegExp): Span[] {
  const spans: Span[] = [];
  pattern.lastIndex = 0;
  for (let match; spans.length < MOST_SPANS && (match = pattern.exec(text));) {
    const start = match.index + (match[1]?.length ?? 0);
    const end = match.index + match[0].length;
    spans.push([origins?.[start]?.[0] ?? start, origins?.[end - 1]?.[1] ?? end]);
  }
  return spans;
}

/** Finds the word at `index` in a text; loosely only where it is plainly nowhere in the item. */
export type WordFinder = (text: string, index: number, loosely: boolean) => Span[];

export function wordFinder(words: readonly TypedWord[]): WordFinder {
  const plain = words.map(plainPattern);
  const loose: RegExp[] = [];
  return (text, index, loosely) => {
    const pattern = loosely ? (loose[index] ??= loosePattern(words, index)) : plain[index];
    return pattern ? spansIn(foldInPlace(text), pattern) : [];
  };
}

const namePattern = keepingLatest((name) => {
  const key = keyOf(name);
  const forms = [key, `${key}s`, ...inflectionsOf(key).plurals];
  return compiled(`(^| )${anyOf(forms.map((form) => [...form].join(' *')))}(?![^ ])`);
});

/** Finds a name of the lexicon, however it is spaced, and in the plural too. */
export const spansOfName = (text: string, name: string): Span[] =>
  spansIn(foldInPlace(text), namePattern(name));

/** In order, with neighbours made one. */
export function mergeSpans(spans: readonly Span[]): readonly Span[] {
  if (spans.length < 2) return spans;
  const merged: [number, number][] = [];
  for (const [start, end] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && start <= last[1] + 1) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

const LEAD = 14;
const EXCERPT_LENGTH = 80;

/** One line of a text, begun so near its first match that a narrow card shows it. */
export function excerpt({ text, spans }: MarkedText): MarkedText {
  const [first = 0, firstEnd = 0] = spans[0] ?? [];
  let start = firstEnd <= 2 * LEAD ? 0 : Math.max(0, first - LEAD);
  if (start > 0) start += text.slice(start, first).search(/\s/) + 1;
  const isInsidePair = (at: number): boolean => /[\udc00-\udfff]/.test(text.charAt(at));
  if (isInsidePair(start)) start += 1;
  const end = start + EXCERPT_LENGTH + Number(isInsidePair(start + EXCERPT_LENGTH));
  const lead = start > 0 ? '…' : '';
  const shift = lead.length - start;
  return {
    text: lead + text.slice(start, end).replace(/\s/g, ' ') + (end < text.length ? '…' : ''),
    spans: spans
      .filter(([from]) => from < end)
      .map(([from, to]) => [from + shift, Math.min(to, end) + shift]),
  };
}
