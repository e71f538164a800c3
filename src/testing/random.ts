export interface Random {
  /** From 0 up to, but not including, `limit`. */
  below: (limit: number) => number;
  chance: (probability: number) => boolean;
  pick: <T>(options: readonly T[]) => T;
  /** Favours the start of the list, as words and brands are used in life. */
  pickSkewed: <T>(options: readonly T[]) => T;
}

/** A linear congruential generator: the same seed gives the same run everywhere. */
export function seededRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2654435761);
  const next = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const at = <T>(options: readonly T[], share: number): T =>
    options[Math.floor(share * options.length)] as T;
  return {
    below: (limit) => Math.floor(next() * limit),
    chance: (probability) => next() < probability,
    pick: (options) => at(options, next()),
    pickSkewed: (options) => at(options, next() ** 2.5),
  };
}
