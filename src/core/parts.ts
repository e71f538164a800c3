/** Cuts a list into parts that weigh at most `limit`, or else hold one value. */
export function partsByWeight<T>(
  values: readonly T[],
  weigh: (value: T) => number,
  limit: number,
): T[][] {
  const parts: T[][] = [];
  let weight = Infinity;
  for (const value of values) {
    const more = weigh(value);
    if (weight + more > limit) {
      parts.push([]);
      weight = 0;
    }
    parts.at(-1)?.push(value);
    weight += more;
  }
  return parts;
}

export function partsOfLength<T>(values: readonly T[], length: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / length) }, (_, index) =>
    values.slice(index * length, (index + 1) * length),
  );
}
