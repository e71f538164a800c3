import { foldings } from './fold';
import { spellingsOf } from './forms';
import { parseTyped } from './typed';
import { chunksOf, isUnspaced, wordsOf } from './words';

/** Whether any typed word starts a word of the name. */
export function matchesWords(typed: string, name: string): boolean {
  const held = chunksOf(foldings(name).join(' '))
    .map(wordsOf)
    .flatMap((words) => [...words, words.join('')].flatMap(spellingsOf));
  return parseTyped(typed)
    .flatMap(({ spellings }) => spellings)
    .some((text) =>
      held.some((word) => (isUnspaced(text) ? word.includes(text) : word.startsWith(text))),
    );
}
