import type { Mention } from './lexicon/mentions';
import { mainSenseOf, type Name, type Thing } from './lexicon/source';
import { headTerm, kindTerm, mentionTerm } from './meanings';
import { COST } from './postings';
import { exactly, probesOf, type Probe, type TermRange } from './ranges';

const calledBy = (name: Name, cost: number): TermRange => ({
  low: headTerm(name, false),
  high: headTerm(name, true),
  cost,
  isHead: true,
});

/** An item called Notebook is not taken for a laptop. */
const sureNamesOf = (thing: Thing): Name[] =>
  thing.names.filter((name) => mainSenseOf(name) === thing);

/**
 * The typed name at the head of an item's, and its other names. Those must be at the head too, so
 * that an eraser is no rubber glove, unless they describe what follows: bike lock, Bicycle lock.
 */
export function nameProbes(mention: Mention, isLast: boolean): Probe[] {
  const { name, isPlural, isHead, first, last } = mention;
  const ranges: TermRange[] = [];
  if (isHead) {
    ranges.push(
      { ...exactly(headTerm(name, isPlural), 0), isHead },
      { ...exactly(headTerm(name, !isPlural), COST.word / 2), isHead },
    );
  }
  for (const thing of name.things.filter(({ names }) => names.length > 1)) {
    const others = isHead ? sureNamesOf(thing).filter((other) => other !== name) : [];
    ranges.push(...others.map((other) => calledBy(other, COST.otherName)));
    if (!isLast || !isHead) {
      ranges.push(exactly(mentionTerm(thing), COST.otherName + COST.word));
    }
  }
  return probesOf(ranges, first, last);
}

/** The items of some kinds, the everyday ones first. */
export function kindRanges(kinds: readonly Thing[]): TermRange[] {
  return kinds.flatMap((kind) => [
    exactly(kindTerm(kind), 0),
    exactly(kindTerm(kind, true), COST.word),
  ]);
}

/** What a thing is directly a kind of, then its near neighbours, then what only mentions it. */
export function neighbourRanges({ things }: Name): TermRange[] {
  return things.flatMap((thing) => [
    ...thing.kinds.flatMap(sureNamesOf).map((name) => calledBy(name, 0)),
    ...[...new Set(thing.groups.flat())]
      .filter((neighbour) => neighbour !== thing)
      .flatMap((neighbour) => [
        ...neighbour.names.map((name) => calledBy(name, 0)),
        exactly(kindTerm(neighbour), COST.word),
      ]),
    exactly(mentionTerm(thing), COST.otherName),
  ]);
}
