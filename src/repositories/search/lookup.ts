import type { FoundPostings } from '@/core/search/postings';
import { probesFor } from '@/core/search/probes';
import type { Probe } from '@/core/search/ranges';
import type { Holders } from '@/core/search/ranking';
import type { TypedWord } from '@/core/search/typed';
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
    [JSON.stringify(probes.map(({ range }) => [range.low, range.high]))],
  );
  const holders = Array.from({ length: count }, (): FoundPostings[] => []);
  for (const { probe, block, postings } of rows) {
    const { first, last, range } = probes[probe] as Probe;
    const list = { block, postings, cost: range.cost, isHead: range.isHead };
    for (let word = first; word <= last; word += 1) holders[word]?.push(list);
  }
  return holders;
}

export const holdersOf = (sql: Reader, words: readonly TypedWord[]): Promise<Holders[]> =>
  lookUp(sql, probesFor(words), words.length);
