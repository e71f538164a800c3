/**
 * Runs `job` on each value, a few at a time. After a failure it starts no more, and throws only
 * once those under way have ended, so that the caller can clear up after them.
 */
export async function aFewAtOnce<T>(
  values: readonly T[],
  most: number,
  job: (value: T) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  async function work(): Promise<void> {
    try {
      while (next < values.length && failures.length === 0) await job(values[next++] as T);
    } catch (error) {
      failures.push(error);
    }
  }
  await Promise.all(Array.from({ length: most }, work));
  if (failures.length > 0) throw failures[0];
}
