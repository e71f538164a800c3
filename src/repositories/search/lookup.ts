import type { FoundPostings } from '@/core/search/postings';
import type { Probe } from '@/core/search/probes';
import type { Holders } from '@/core/search/ranking';
import type { Reader } from '@/db/types';

/** Asks the index everything in one statement. Gives the holders of each of `count` words. */
export async function lookUp(
  sql: Reader,
  probes: readonly Probe[],
  count: number,
): Promise<Holders[]> {
  const rows = await sql.all<{ probe: number; block: number; postings: string }>(
    `SELECT probe.key AS probe, block, group_concat(postings, '') AS postings
     FROM json_each(?) probe
     CROSS JOIN search_terms ON term BETWEEN probe.value ->> 0 AND probe.value ->> 1
     GROUP BY probe.key, block`,
    [JSON.stringify(probes.map(({ low, high }) => [low, high]))],
  );
  const holders = Array.from({ length: count }, (): FoundPostings[] => []);
  for (const { probe, block, postings } of rows) {
    const { first, last, cost } = probes[probe] as Probe;
    for (let word = first; word <= last; word += 1) holders[word]?.push({ block, postings, cost });
  }
  return holders;
}
