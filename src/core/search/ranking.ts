import {
  areFew,
  BLOCK_SIZE,
  cheaperThan,
  COST,
  costsAt,
  countPostings,
  decode,
  lowestCost,
  type FoundPostings,
} from './postings';
import type { TypedWord } from './typed';

/** All that the index holds for one typed word. */
export type Holders = readonly FoundPostings[];

export const headsAmong = (lists: Holders): Holders => lists.filter(({ isHead }) => isHead);

interface Demand {
  lists: Holders;
  /** What holding the word adds towards `needed`. */
  share: number;
  /** What the word's cost is multiplied by. */
  weight: number;
}

/** Which items match, and how they rank. */
export interface Rule {
  demands: readonly Demand[];
  needed: number;
}

export function holdingAll(holders: readonly Holders[]): Rule {
  const demands = holders.map((lists) => ({ lists, share: 1, weight: 1 }));
  return { demands, needed: demands.length };
}

/** The items that hold all of `required`. Those that hold more of the others come first. */
export function holdingFirst(required: readonly Holders[], others: readonly Holders[]): Rule {
  const share = others.length + 1;
  const demands = required.map((lists) => ({ lists, share, weight: 1 }));
  return { demands: [...demands, ...holdingAll(others).demands], needed: share * required.length };
}

const MODEL_NUMBER = /^(?=.{5})(?=.*[a-z]).*\d{3}/;
const ROUNDING = 1e-3;

/** What the words of a typed phrase do, by their indexes. */
export interface Phrase {
  /** The last words of the things that it names. */
  nouns: readonly number[];
  /** Words such as "for", which tell nothing. */
  links: readonly number[];
  /** The noun that leads, and the words that count for less than it even together. */
  head?: { index: number; modifiers: readonly number[] };
}

/**
 * The items that hold half of the words, a model number or the head noun, or that are a thing
 * which the phrase names. Rare words count for most.
 */
export function holdingHalf(
  words: readonly TypedWord[],
  holders: readonly Holders[],
  { nouns, links, head }: Phrase = { nouns: [], links: [] },
): Rule {
  const half = words.reduce((sum, { share }, at) => sum + (links.includes(at) ? 0 : share), 0) / 2;
  const size = holders.flat().reduce((top, { block }) => Math.max(top, block + 1), 1) * BLOCK_SIZE;
  const demands = words.map(({ text, share }, index): Demand => {
    const lists = links.includes(index) ? [] : (holders[index] ?? []);
    const heads = countPostings(headsAmong(lists));
    const count = Math.max(heads, countPostings(lists) - heads);
    return {
      lists,
      share: MODEL_NUMBER.test(text) || index === head?.index ? Math.max(share, half) : share,
      weight: lists.length > 0 ? Math.ceil(10 * Math.log(1 + size / (count + 1))) : 1,
    };
  });
  demands.slice().forEach((demand, index) => {
    const leads = index === head?.index;
    const lists = nouns.includes(index) ? headsAmong(demand.lists) : [];
    if (lists.length > 0 && (leads || demand.share < half)) {
      demands.push({ lists, share: half, weight: leads ? Math.ceil(demand.weight / 2) : 1 });
    }
    if (leads) for (const at of head.modifiers) demand.weight += demands[at]?.weight ?? 0;
  });
  return { demands, needed: half - ROUNDING };
}

// So a word found in the worst way still counts for half of one found in the best.
const MISSING = 2 * (COST.inside + COST.wordStart);
const SEQ_LIMIT = 2 ** 24;

const sharesOf = (demands: readonly Demand[]): number =>
  demands.reduce((sum, { lists, share }) => sum + (lists.length > 0 ? share : 0), 0);

/** The places of a block's matches, and at each place how far its cost is below the highest. */
function matchBlock({ demands, needed }: Rule): { places: number[]; gains: Int32Array } {
  const shares = new Float32Array(BLOCK_SIZE);
  const gains = new Int32Array(BLOCK_SIZE);
  let places: number[] = [];
  let remaining = sharesOf(demands);
  const rarestFirst = demands
    .filter(({ lists }) => lists.length > 0)
    .sort((a, b) => countPostings(a.lists) - countPostings(b.lists));
  for (const { lists, share, weight } of rarestFirst) {
    // Once the remaining words are too few to make a match, only items already met are looked at.
    const isOpen = remaining >= needed;
    if (!isOpen && places.length === 0) break;
    const isFew = !isOpen && areFew(places, lists);
    const { places: held, costs } = isFew
      ? { places: [], costs: costsAt(lists, places) }
      : decode(lists);
    if (isOpen) {
      places = places.length === 0 ? held : places.concat(held.filter((place) => !shares[place]));
    }
    remaining -= share;
    const alive: number[] = [];
    for (let index = 0; index < places.length; index += 1) {
      const place = places[index] as number;
      const cost = costs[place] as number;
      let sum = shares[place] as number;
      if (cost > 0) {
        shares[place] = sum += share;
        gains[place] = (gains[place] as number) + weight * (MISSING - cost);
      }
      if (sum + remaining >= needed) alive[alive.length] = place;
    }
    places = alive;
  }
  return { places, gains };
}

/** The rule as it applies to each block that may hold a match, newest first. */
function byBlock({ demands, needed }: Rule): [number, Rule][] {
  const blocks = new Map<number, FoundPostings[][]>();
  demands.forEach(({ lists }, index) => {
    for (const list of lists) {
      const listsByDemand = blocks.get(list.block) ?? demands.map(() => []);
      blocks.set(list.block, listsByDemand);
      listsByDemand[index]?.push(list);
    }
  });
  return [...blocks]
    .map(([block, lists]): [number, Rule] => [
      block,
      { needed, demands: demands.map((each, index) => ({ ...each, lists: lists[index] ?? [] })) },
    ])
    .filter(([, rule]) => sharesOf(rule.demands) >= needed)
    .sort(([a], [b]) => b - a);
}

/** Drops the postings that can be no part of a gain above `toBeat`; null if none can. */
function narrow({ demands, needed }: Rule, toBeat: number): Rule | null {
  const floors = demands.map(({ lists }) => lowestCost(lists, MISSING));
  const slack = demands.reduce(
    (sum, { weight }, index) => sum + weight * (MISSING - (floors[index] ?? 0)),
    -toBeat,
  );
  if (slack <= 0) return null;
  const narrowed = demands.map((demand, index) => ({
    ...demand,
    lists: cheaperThan(demand.lists, (floors[index] ?? 0) + slack / demand.weight),
  }));
  return { needed, demands: narrowed };
}

/**
 * The `count` best matches, newest first among equals. An older item must beat those in hand, so
 * of a word that half of the inventory holds, little more than the newest block is decoded.
 */
export function best(rule: Rule, count: number): number[] {
  // A key is a gain and a seq in one number, negated so that the best sorts first.
  let keys: number[] = [];
  let toBeat = 0;
  const trim = (): number[] => Array.from(Float64Array.from(keys).sort().subarray(0, count));
  for (const [block, whole] of byBlock(rule)) {
    const narrowed = toBeat > 0 ? narrow(whole, toBeat) : whole;
    if (!narrowed) continue;
    const { places, gains } = matchBlock(narrowed);
    const first = block * BLOCK_SIZE;
    for (let index = 0; index < places.length; index += 1) {
      const place = places[index] as number;
      const gain = gains[place] as number;
      if (gain > toBeat) keys[keys.length] = -(gain * SEQ_LIMIT + first + place);
    }
    if (keys.length < count) continue;
    keys = trim();
    toBeat = Math.floor(-(keys.at(-1) ?? 0) / SEQ_LIMIT);
  }
  return trim().map((key) => -key % SEQ_LIMIT);
}

/** Every match, unranked. */
export function* matchesByBlock(rule: Rule): Generator<number[]> {
  for (const [block, blockRule] of byBlock(rule).reverse()) {
    const [only, second] = blockRule.demands;
    const { places } = only && !second ? decode(only.lists) : matchBlock(blockRule);
    const first = block * BLOCK_SIZE;
    // In the table's own order, which SQLite reads fastest.
    if (places.length > 0)
      yield Array.from(Int32Array.from(places).sort(), (place) => first + place);
  }
}

export const hasMatch = (rule: Rule): boolean =>
  byBlock(rule).some(([, blockRule]) => matchBlock(blockRule).places.length > 0);
