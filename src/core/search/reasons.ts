import { isVague } from './lexicon/areas';
import { fallsUnder } from './lexicon/lookup';
import { headOf, mentionsInName, type Mention } from './lexicon/mentions';
import { mainSenseOf, type Name } from './lexicon/source';
import type { Reason, Relation } from './results';

export const reasonOf = (field: Relation, { name }: Mention): Reason => ({
  field,
  text: name.text,
  spans: [],
});

/** The name by which a text calls what was typed: the same one, or else another. */
export function nameIn(text: string, { name: typed }: Mention): Name | undefined {
  if (typed.things.every(({ names }) => names.length === 1)) return undefined;
  const held = mentionsInName(text).map(({ name }) => name);
  if (held.includes(typed)) return typed;
  return held.find((name) => typed.things.some((thing) => thing === mainSenseOf(name)));
}

/** How a related item stands to the typed names. */
export function relationTo(typed: readonly Mention[], itemName: string): Reason[] {
  const heads = mentionsInName(itemName).filter(({ isHead, isInner }) => isHead && !isInner);
  const kind = typed.findLast(
    ({ name, isInner }) => !isInner && heads.some((head) => fallsUnder(head.name, name)),
  );
  const nearest = kind ?? headOf(typed);
  if (!nearest || heads.some(({ name }) => name === nearest.name)) return [];
  if (kind) return [reasonOf('kind', kind)];
  return isVague(nearest.name.text) ? [] : [reasonOf('neighbour', nearest)];
}
