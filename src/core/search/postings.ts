import { fold } from './fold';
import { chunksOf, isUnspaced } from './words';

/*
 * A posting says that a field of an item holds a term. It is one character: twelve bits for the
 * item's place in a block of 4096, and four for the field. So a term's postings in a block are one
 * short string, which SQLite appends to and concatenates without a row for each item.
 */
const BLOCK_BITS = 12;
export const BLOCK_SIZE = 1 << BLOCK_BITS;

/** In the order of their rank. */
export const FIELDS = ['name', 'codes', 'place', 'notes'] as const;
export type Field = (typeof FIELDS)[number];

/** Names are told apart by their number of words, so that Lamp comes before Desk lamp. */
const NAME_SIZES = [1, 2, 3, 4, 5, 7, 9, 12, Infinity];

// What a match costs; the lowest sum over the words ranks first. Each step outweighs all below it.
export const COST = {
  /** A whole word, where it is not the head noun of a name. */
  word: 32,
  otherForm: 128,
  otherName: 256,
  field: 512,
  wordStart: 2048,
  inside: 4096,
} as const;

const SLOT_COSTS = Uint16Array.from([
  0,
  ...NAME_SIZES.map((_, index) => 1 + index),
  ...FIELDS.slice(1).map((_, index) => (1 + index) * COST.field),
]);

function slotOf(field: Field, text: string): number {
  if (field !== 'name') return NAME_SIZES.length + FIELDS.indexOf(field);
  let size = 0;
  for (const chunk of chunksOf(fold(text))) size += isUnspaced(chunk) ? chunk.length / 2 : 1;
  return 1 + NAME_SIZES.findIndex((limit) => size <= limit);
}

export const blockOf = (seq: number): number => seq >> BLOCK_BITS;

/** The postings of items of one block whose field holds this text. */
export function postingsOf(field: Field, text: string, seqs: readonly number[]): string {
  const slot = slotOf(field, text) << BLOCK_BITS;
  return String.fromCharCode(...seqs.map((seq) => slot | (seq % BLOCK_SIZE)));
}

/** Postings of one block as they were read, and what the way in which they were found costs. */
export interface FoundPostings {
  block: number;
  postings: string;
  cost: number;
  isHead?: boolean;
}

export const countPostings = (lists: readonly FoundPostings[]): number =>
  lists.reduce((sum, { postings }) => sum + postings.length, 0);

/** The items of a block by their places in it, and at each place the lowest cost, or 0 for none. */
export function decode(lists: readonly FoundPostings[]): { places: number[]; costs: Uint16Array } {
  const costs = new Uint16Array(BLOCK_SIZE);
  const places: number[] = [];
  const slotCosts = SLOT_COSTS;
  for (const { postings, cost: base } of lists) {
    // The hottest loop of a search: named constants would each cost an interpreter a lookup.
    for (let index = 0, end = postings.length; index < end; index += 1) {
      const code = postings.charCodeAt(index);
      const place = code & 0xfff;
      const cost = base + (slotCosts[code >> 12] as number);
      const known = costs[place] as number;
      if (known === 0) places[places.length] = place;
      else if (known <= cost) continue;
      costs[place] = cost;
    }
  }
  return { places, costs };
}

// The functions below leave the reading of postings to the engine's own string search, which is
// many times faster than a loop.

/** For each slot, the postings of earlier and so cheaper slots. */
const BEFORE_SLOT = Array.from(
  SLOT_COSTS,
  (_, slot) => new RegExp(`[\\0-${String.fromCharCode(Math.max(1, slot << BLOCK_BITS) - 1)}]`, 'g'),
);

function lowestSlot(postings: string): number {
  let slot = SLOT_COSTS.length;
  for (let at = 0; at < postings.length;) {
    slot = postings.charCodeAt(at) >> BLOCK_BITS;
    const cheaper = BEFORE_SLOT[slot] as RegExp;
    cheaper.lastIndex = at;
    at = cheaper.exec(postings)?.index ?? Infinity;
  }
  return slot;
}

export function lowestCost(lists: readonly FoundPostings[], ceiling: number): number {
  let lowest = ceiling;
  for (const { postings, cost } of lists) {
    if (cost < lowest) lowest = Math.min(lowest, cost + (SLOT_COSTS[lowestSlot(postings)] ?? 0));
  }
  return lowest;
}

export function cheaperThan(lists: readonly FoundPostings[], limit: number): FoundPostings[] {
  return lists.flatMap((list) => {
    const cheaper = BEFORE_SLOT[SLOT_COSTS.findIndex((cost) => list.cost + cost >= limit)];
    if (!cheaper) return [list];
    const postings = list.cost < limit && list.postings.match(cheaper)?.join('');
    return postings ? [{ ...list, postings }] : [];
  });
}

/** How many postings are decoded in the time that it takes to look for one item among them. */
const POSTINGS_PER_LOOK = 12;

export const areFew = (places: readonly number[], lists: readonly FoundPostings[]): boolean =>
  places.length * lists.length * POSTINGS_PER_LOOK < countPostings(lists);

/** What `decode` gives as costs, for a few places only. */
export function costsAt(lists: readonly FoundPostings[], places: readonly number[]): Uint16Array {
  const costs = new Uint16Array(BLOCK_SIZE);
  for (const { postings, cost: base } of lists) {
    const first = lowestSlot(postings);
    for (const place of places) {
      for (let slot = first; slot < SLOT_COSTS.length; slot += 1) {
        if (!postings.includes(String.fromCharCode((slot << BLOCK_BITS) | place))) continue;
        costs[place] = Math.min(costs[place] || Infinity, base + (SLOT_COSTS[slot] as number));
        break;
      }
    }
  }
  return costs;
}

/** Those of a few items that are in the lists. */
export function holdingAmong(
  lists: readonly FoundPostings[],
  seqs: readonly number[],
): Set<number> {
  const holding = new Set<number>();
  for (const block of new Set(seqs.map(blockOf))) {
    const inBlock = lists.filter((list) => list.block === block);
    const places = seqs.filter((seq) => blockOf(seq) === block).map((seq) => seq % BLOCK_SIZE);
    const costs = areFew(places, inBlock) ? costsAt(inBlock, places) : decode(inBlock).costs;
    for (const place of places) if (costs[place]) holding.add(block * BLOCK_SIZE + place);
  }
  return holding;
}
