const LONGEST_STRETCH_MS = 24;

/** A function that rests only once work has gone on for a while, and so may be called often. */
export function afterEachStretch(rest: () => Promise<void>): () => Promise<void> {
  let restedAt = 0;
  return async () => {
    if (performance.now() - restedAt < LONGEST_STRETCH_MS) return;
    await rest();
    restedAt = performance.now();
  };
}
