import { isEverydayWord, LANGUAGE } from './lexicon/lookup';
import type { Phrase } from './ranking';
import { mentionsOf, type TypedWord } from './typed';

/**
 * The head noun is the last word, apart from qualities and what follows "for". A shop's title that
 * holds a model code, or ends in a trade name, has none that could be trusted.
 */
export function readPhrase(words: readonly TypedWord[]): Phrase {
  const mentions = mentionsOf(words).filter(({ isInner }) => !isInner);
  const indexesOf = (meets: (word: TypedWord, index: number) => boolean): number[] =>
    words.flatMap((word, index) => (meets(word, index) ? index : []));
  const among = (listed: readonly string[]): number[] =>
    indexesOf(({ text, share }, index) => index > 0 && share === 1 && listed.includes(text));
  const isQuality = (index: number): boolean =>
    mentions.some(({ name, first, last }) => name.isQuality && first <= index && index <= last);

  const nouns = mentions
    .filter(({ name, isHead }) => isHead || !name.isQuality)
    .map(({ last }) => last);
  const [stop = words.length] = among(LANGUAGE.afterHead);
  const links = among([...LANGUAGE.afterHead, ...LANGUAGE.betweenHeads]);
  const index = indexesOf((_, at) => at < stop && !isQuality(at) && !links.includes(at)).at(-1);
  const hasModel = words.some(({ text, isCode }) => isCode && /^[a-z]/.test(text));
  if (index === undefined || hasModel || words[index]?.isCode) return { nouns, links };

  const others = indexesOf((_, at) => at !== index && !links.includes(at));
  const qualities = others.filter(isQuality);
  if (!nouns.includes(index) && qualities.length < others.length) return { nouns, links };
  // A brand or a rare word may tell as much as the noun does.
  const isPlain = others.every((at) => isEverydayWord(words[at]?.text ?? ''));
  return { nouns, links, head: { index, modifiers: isPlain ? others : qualities } };
}
