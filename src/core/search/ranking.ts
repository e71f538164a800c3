import { COST, type Hits } from './postings';
import type { TypedWord } from './typed';

export const NO_HITS: Hits = { seqs: new Int32Array(), costs: new Uint16Array() };

/** The items that hold every word, each with the sum of its costs. */
export function holdingAll(hitsByWord: readonly Hits[]): Hits {
  const [rarest = NO_HITS, ...others] = [...hitsByWord].sort(
    (a, b) => a.seqs.length - b.seqs.length,
  );
  return others.reduce(({ seqs: candidates, costs: soFar }, other) => {
    const seqs = new Int32Array(candidates.length);
    const costs = new Uint32Array(soFar.length);
    let count = 0;
    for (let index = 0; index < candidates.length; index += 1) {
      const seq = candidates[index] as number;
      const cost = other.costs[seq];
      if (!cost) continue;
      seqs[count++] = seq;
      costs[seq] = (soFar[seq] as number) + cost;
    }
    return { seqs: seqs.subarray(0, count), costs };
  }, rarest);
}

const WORST_CLOSE_COST = 2 ** 26;
// A word found in the worst way still counts for half of one found in the best.
const WORTHLESS_COST = 2 * (COST.inside + COST.wordStart);

const MODEL_NUMBER = /^(?=.{5})(?=.*[a-z]).*\d{3}/;

/** The items that hold half of the words, or a typed model number. Rare words count for most. */
export function holdingHalf(words: readonly TypedWord[], hitsByWord: readonly Hits[]): Hits {
  const size = hitsByWord[0]?.costs.length ?? 0;
  const needed = words.reduce((sum, { share }) => sum + share, 0) / 2 - 1e-3;
  const shares = new Float64Array(size);
  const costs = new Uint32Array(size).fill(WORST_CLOSE_COST);
  const seqs = new Int32Array(size);
  let count = 0;
  hitsByWord.forEach(({ seqs: holders, costs: wordCosts }, word) => {
    const { text, share: ownShare } = words[word] as TypedWord;
    const share = MODEL_NUMBER.test(text) ? Math.max(ownShare, needed) : ownShare;
    const rarity = Math.ceil(10 * Math.log(1 + size / (holders.length + 1)));
    for (let index = 0; index < holders.length; index += 1) {
      const seq = holders[index] as number;
      const before = shares[seq] as number;
      if (before < needed && before + share >= needed) seqs[count++] = seq;
      shares[seq] = before + share;
      costs[seq] = (costs[seq] as number) - rarity * (WORTHLESS_COST - (wordCosts[seq] as number));
    }
  });
  return { seqs: seqs.subarray(0, count), costs };
}

const SEQ_LIMIT = 2 ** 24;

/** The `count` best items, newest first among equals. The others are never sorted. */
export function best({ seqs, costs }: Hits, count: number): number[] {
  const keys = new Float64Array(Math.min(seqs.length, count * 4));
  let kept = 0;
  let cutoff = Infinity;
  let highestCost = Infinity;
  // Backwards, since newer items tend to come later, and meeting them first lowers the cutoff.
  for (let index = seqs.length - 1; index >= 0; index -= 1) {
    const seq = seqs[index] as number;
    const cost = costs[seq] as number;
    if (cost > highestCost) continue;
    const key = cost * SEQ_LIMIT - seq;
    if (key > cutoff) continue;
    if (kept === keys.length) {
      cutoff = keys.sort()[count - 1] as number;
      highestCost = Math.ceil(cutoff / SEQ_LIMIT);
      kept = count;
    }
    keys[kept++] = key;
  }
  const sorted = keys.subarray(0, kept).sort().subarray(0, count);
  return Array.from(sorted, (key) => Math.ceil(key / SEQ_LIMIT) * SEQ_LIMIT - key);
}
