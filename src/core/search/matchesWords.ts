import { foldings } from './fold';
import { spellingsOf } from './forms';
import { parseTyped } from './typed';
import { chunksOf, isUnspaced, wordsOf } from './words';

export const typedSpellings = (typed: string): string[] =>
  parseTyped(typed).flatMap(({ spellings }) => spellings);

export const nameSpellings = (name: string): string[] =>
  chunksOf(foldings(name).join(' '))
    .map(wordsOf)
    .flatMap((words) => [...words, words.join('')].flatMap(spellingsOf));

/** Whether any typed word starts a word of the name. */
export function matchesWords(typed: readonly string[], name: readonly string[]): boolean {
  return typed.some((text) =>
    name.some((word) => word.startsWith(text) || (word.includes(text) && isUnspaced(text))),
  );
}
