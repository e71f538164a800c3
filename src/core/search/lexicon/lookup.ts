import { ENGLISH } from './en';
import { parseNames, type LexiconSource, type Name, type Thing } from './source';

export const LANGUAGE: LexiconSource = ENGLISH;

interface Lexicon {
  names: Map<string, Name>;
  /** The words of the names that have several. */
  innerWords: Set<string>;
}

let parsed: Lexicon | undefined;

function parse(): Lexicon {
  const names = parseNames(LANGUAGE);
  const phrases = [...names.values()].filter(({ text, key }) => text !== key);
  const words = phrases.map(({ text }) => text).join(' ');
  return { names, innerWords: new Set(words.split(' ')) };
}

/** The lexicon stays unread text until the first search or save. */
const lexicon = (): Lexicon => (parsed ??= parse());

export const allNames = (): ReadonlyMap<string, Name> => lexicon().names;

export const nameByKey = (key: string): Name | undefined => lexicon().names.get(key);

/** Whether a word, just as it is, is a name or a word of one. */
export const isListed = (word: string): boolean =>
  lexicon().names.has(word) || lexicon().innerWords.has(word);

export const isEverydayWord = (word: string): boolean =>
  isListed(word) || LANGUAGE.singularsOf(word).some(isListed);

/** The name that a word is, as written or as a plural. */
export const nameOfWord = (word: string): Name | undefined =>
  nameByKey(word) ?? LANGUAGE.singularsOf(word).map(nameByKey).find(Boolean);

const namesByInitial = new Map<string, Name[]>();

/** The names of one word that start with a letter. */
export function namesStartingWith(letter: string): Name[] {
  if (namesByInitial.size === 0) {
    lexicon().names.forEach((name, key) => {
      if (name.text !== key) return;
      const fellows = namesByInitial.get(key.charAt(0));
      if (fellows) fellows.push(name);
      else namesByInitial.set(key.charAt(0), [name]);
    });
  }
  return namesByInitial.get(letter) ?? [];
}

/** The things and all that they are kinds of, nearest first. */
export function withKinds(things: readonly Thing[]): Thing[] {
  const all = new Set(things);
  all.forEach(({ kinds }) => kinds.forEach((kind) => all.add(kind)));
  return [...all];
}

/** Whether one name means a kind of what the other means, or the same. */
export const fallsUnder = (name: Name, broader: Name): boolean =>
  withKinds(name.things).some((thing) => broader.things.includes(thing));
