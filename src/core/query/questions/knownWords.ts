import { mentionsIn } from '../../search/lexicon/mentions';
import * as english from './english';
import type { Token } from './tokens';

let knownWords: Set<string> | undefined;

function isKnown(word: string): boolean {
  knownWords ??= new Set(
    Object.values(english)
      .flatMap((table) => Object.values(table))
      .join()
      .split(/[\s,|?]+/),
  );
  return knownWords.has(word) || /^\p{Sc}/u.test(word);
}

/** Most of what is typed holds no word of the grammar, and is turned away by this alone. */
export const holdsKnownWord = (tokens: readonly Token[]): boolean =>
  tokens.some(({ word }) => isKnown(word));

const DESCRIBING = english.GLUE.describing.split('|');
const ARTICLES = english.GLUE.article.split('|');

/** Without its first word, "go pro" would find a MacBook Pro, and "US adapter" any adapter. */
export function markNames(tokens: readonly Token[]): Token[] {
  const words = tokens.map(({ word }) => word);
  const names = mentionsIn(words).filter(({ first, last }) => first < last);
  return tokens.map((token, at) => {
    const [before, after] = [words[at - 1], words[at + 1]];
    const describes =
      DESCRIBING.includes(token.word) &&
      (!before || ARTICLES.includes(before)) &&
      !(after && isKnown(after));
    const isInName = describes || names.some(({ first, last }) => first <= at && at <= last);
    return { ...token, isInName };
  });
}
