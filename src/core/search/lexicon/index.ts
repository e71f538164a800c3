import { nameByKey, withKinds } from './lookup';
import { mentionsInName } from './mentions';
import { keyOf, mainSenseOf, type Thing } from './source';

/** What a name denotes by its head nouns. Where it may mean several things, its main sense. */
export function thingsNamed(name: string): Thing[] {
  return mentionsInName(name)
    .filter(({ isHead, isInner }) => isHead && !isInner)
    .reverse()
    .flatMap((head) => mainSenseOf(head.name) ?? []);
}

/** What an item of this name is, then its kinds, nearest first. "Bosch fridge" is a refrigerator. */
export function kindsOf(itemName: string): string[] {
  return withKinds(thingsNamed(itemName)).map(({ id }) => id);
}

/** Whether an item of this name is the thing, or of the kind, that the lexicon calls `kind`. */
export function isA(itemName: string, kind: string): boolean {
  const kinds = kindsOf(itemName);
  return nameByKey(keyOf(kind))?.things.some(({ id }) => kinds.includes(id)) ?? false;
}
