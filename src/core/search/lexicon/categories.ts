import { fold } from '../fold';
import { categoryAreas, isVague } from './areas';
import { thingsNamed } from './index';
import { LANGUAGE, nameOfWord, withKinds } from './lookup';
import type { Thing } from './source';

const PARTING = new RegExp(`[,&/+]|\\b(?:${LANGUAGE.betweenHeads.join('|')})\\b`);

/** The kinds that a category is called after, and those that usually go in one so called. */
function kindsIn(category: string): { named: Thing[]; usual: Thing[] } {
  const keys = fold(category)
    .split(PARTING)
    .flatMap((part) => {
      const words = part.match(/[a-z0-9]+/g) ?? [];
      return [words.join(''), words.filter((word) => !isVague(word)).join('')];
    });
  const forms = keys.flatMap((key) => [key, `${key}s`]);
  return {
    named: keys.flatMap((key) => nameOfWord(key)?.things ?? []),
    usual: categoryAreas()
      .filter(({ names }) => names.some((name) => forms.includes(name)))
      .flatMap(({ kinds }) => kinds),
  };
}

/** Gives, for an item's name, the narrowest of the categories that it belongs in. */
export function categoryFinder<Category extends { name: string }>(
  categories: readonly Category[],
): (itemName: string) => Category | undefined {
  const byKind = new Map<Thing, Category>();
  const all = categories.map((category) => ({ category, ...kindsIn(category.name) })).reverse();
  for (const way of ['usual', 'named'] as const) {
    for (const each of all) each[way].forEach((kind) => byKind.set(kind, each.category));
  }
  return (itemName) => {
    const kind = withKinds(thingsNamed(itemName)).find((each) => byKind.has(each));
    return kind && byKind.get(kind);
  };
}
