import { BLOCK_MARK, decode, type FoundPostings, type Hits } from '@/core/search/postings';
import type { Probe } from '@/core/search/probes';
import type { Reader } from '@/db/types';

interface ProbeRow {
  probe: number;
  postings: string;
  size: number;
}

/** Asks the index everything in one statement. Gives the hits of each of `count` words. */
export async function lookUp(
  sql: Reader,
  probes: readonly Probe[],
  count: number,
): Promise<Hits[]> {
  const rows = await sql.all<ProbeRow>(
    `WITH found AS MATERIALIZED (
       SELECT probe.key AS probe,
         (SELECT group_concat(char(block + ${BLOCK_MARK}) || postings, '') FROM search_terms
          WHERE term BETWEEN probe.value ->> 0 AND probe.value ->> 1) AS postings
       FROM json_each(?) probe)
     SELECT probe, postings, (SELECT max(seq) + 1 FROM search_texts) AS size
     FROM found WHERE postings IS NOT NULL`,
    [JSON.stringify(probes.map(({ low, high }) => [low, high]))],
  );
  const lists = Array.from({ length: count }, (): FoundPostings[] => []);
  for (const { probe, postings } of rows) {
    const { first, last, cost } = probes[probe] as Probe;
    for (const list of lists.slice(first, last + 1)) list.push({ postings, cost });
  }
  return lists.map((list) => decode(list, rows[0]?.size ?? 0));
}
