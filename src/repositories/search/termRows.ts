import { partsOfLength } from '@/core/parts';
import { TERMS_AT_ONCE, withoutPostings, type IndexPatch } from '@/core/search/patches';
import { isDictionaryWord, letterBits } from '@/core/search/spelling';
import { JSON_LIST } from '@/db/statements';
import type { Writer } from '@/db/types';
import { yieldToScreen } from '@/services/pacing';

// Written as text, since Hermes limits how many properties an object may have.
async function jsonObject(
  keys: readonly string[],
  valueOf: (key: string) => unknown,
): Promise<string> {
  const written: string[] = [];
  for (const part of partsOfLength(keys, TERMS_AT_ONCE)) {
    if (written.length > 0) await yieldToScreen();
    written.push(
      part.map((key) => `${JSON.stringify(key)}:${JSON.stringify(valueOf(key))}`).join(),
    );
  }
  return `{${written.join()}}`;
}

async function writePostings(
  sql: Writer,
  block: number,
  byTerm: ReadonlyMap<string, string>,
  way: 'append' | 'replace',
): Promise<number> {
  return sql.run(
    `INSERT INTO search_terms (term, block, postings)
     SELECT key, ?, value FROM json_each(?) WHERE true ORDER BY key
     ON CONFLICT DO UPDATE SET postings = ${way === 'append' ? 'postings || ' : ''}excluded.postings`,
    [block, await jsonObject([...byTerm.keys()], (term) => byTerm.get(term))],
  );
}

async function addPostings(
  sql: Writer,
  block: number,
  arriving: Map<string, string>,
): Promise<void> {
  await writePostings(sql, block, arriving, 'append');
  await sql.run('INSERT OR IGNORE INTO search_words SELECT key, value FROM json_each(?)', [
    await jsonObject([...arriving.keys()].filter(isDictionaryWord), letterBits),
  ]);
}

async function removePostings(
  sql: Writer,
  block: number,
  terms: readonly string[],
  leaving: Map<string, string>,
): Promise<void> {
  const ofTerms = `FROM search_terms WHERE term IN ${JSON_LIST} AND block = ?`;
  const rows = await sql.all<{ term: string; postings: string }>(
    `SELECT term, postings ${ofTerms}`,
    [JSON.stringify(terms), block],
  );
  const staying = new Map<string, string>();
  const emptied: string[] = [];
  for (const { term, postings } of rows) {
    const rest = withoutPostings(postings, leaving.get(term) ?? '');
    if (rest === '') emptied.push(term);
    else staying.set(term, rest);
  }
  // Rows shrink where they lie, so that a delete needs no new pages.
  await sql.run(`DELETE ${ofTerms}`, [JSON.stringify(emptied), block]);
  await writePostings(sql, block, staying, 'replace');
  await sql.run(
    `DELETE FROM search_words WHERE word IN ${JSON_LIST}
     AND NOT EXISTS (SELECT 1 FROM search_terms WHERE term = word)`,
    [JSON.stringify(emptied.filter(isDictionaryWord))],
  );
}

export async function applyPatch(
  sql: Writer,
  block: number,
  { leaving, arriving }: IndexPatch,
): Promise<void> {
  for (const terms of partsOfLength([...leaving.keys()], TERMS_AT_ONCE)) {
    await removePostings(sql, block, terms, leaving);
  }
  if (arriving.size > 0) await addPostings(sql, block, arriving);
}
