import type { Seed } from './fill';
import { seededRandom } from './random';

const STRANGERS = 'trampoline xylophone aquarium unicycle harmonica periscope'.split(' ');

/**
 * What owners type: one to three words of an item, the end of its code, or a word with two letters
 * swapped. What is not owned has a stranger's word, or the words of different items.
 */
export function sampleQueries(
  seeds: readonly Seed[],
  count: number,
  seed: number,
): { owned: string[]; notOwned: string[] } {
  const { below, chance, pick } = seededRandom(seed);
  const wordsOf = ({ name, brand, location }: Seed): string[] =>
    [name, brand, location]
      .join(' ')
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? [name];
  const anyWord = (): string => pick(wordsOf(pick(seeds)));

  function owned(): string {
    const item = pick(seeds);
    if (item.barcode && chance(0.3)) return item.barcode.slice(-6);
    const words = Array.from({ length: 1 + below(3) }, () => pick(wordsOf(item)));
    const text = [...new Set(words)].join(' ');
    return chance(0.15) ? text.replace(/^(..)(\S)(\S)/, '$1$3$2') : text;
  }
  const notOwned = (): string =>
    pick([
      () => pick(STRANGERS),
      () => `${anyWord()} ${pick(STRANGERS)}`,
      () => `${anyWord()} ${anyWord()} ${anyWord()}`,
    ])();
  return {
    owned: Array.from({ length: count }, owned),
    notOwned: Array.from({ length: count / 2 }, notOwned),
  };
}

/** The field's text after each key. */
export function keystrokesOf(queries: readonly string[]): string[] {
  return queries.flatMap((text) => text.split('').map((_, index) => text.slice(0, index + 1)));
}
