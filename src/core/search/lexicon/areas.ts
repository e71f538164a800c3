import { allNames, LANGUAGE, nameByKey } from './lookup';
import { keyOf, linesOf, type Thing } from './source';

/** What a category is often called, and the kinds that belong in it. */
export interface Area {
  names: string[];
  kinds: Thing[];
}

let areas: Area[] | undefined;

export function categoryAreas(): Area[] {
  return (areas ??= linesOf(LANGUAGE.categories).map(([names = '', kinds = '']) => ({
    names: names.split('/'),
    kinds: kinds.split(', ').flatMap((kind) => nameByKey(keyOf(kind))?.things ?? []),
  })));
}

let kindsByUse: Map<string, Thing[]> | undefined;

function gatherUses(): Map<string, Thing[]> {
  const uses = new Map<string, Thing[]>();
  const add = (word: string, kinds: readonly Thing[]): void =>
    void uses.set(word, [...new Set([...(uses.get(word) ?? []), ...kinds])]);
  for (const { names, kinds } of categoryAreas()) names.forEach((name) => add(name, kinds));
  allNames().forEach(({ text, key, things }) => {
    if (text !== key && things[0]?.hasMembers) add(text.slice(0, text.indexOf(' ')), things);
  });
  return uses;
}

/** The kinds that a word names a field of use of: for "garden", garden tools and furniture. */
export function kindsUsedFor(word: string): Thing[] {
  const uses = (kindsByUse ??= gatherUses());
  return [word, `${word}s`, ...LANGUAGE.singularsOf(word)].flatMap((form) => uses.get(form) ?? []);
}

export const isVague = (word: string): boolean =>
  [word, ...LANGUAGE.singularsOf(word)].some((form) => LANGUAGE.vagueHeads.includes(form));
