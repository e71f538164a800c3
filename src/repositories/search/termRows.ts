import { invert, postingOf, type FieldText } from '@/core/search/postings';
import { isDictionaryWord, letterBits } from '@/core/search/spelling';
import { JSON_LIST } from '@/db/statements';
import type { Writer } from '@/db/types';

// Written as text, since Hermes limits how many properties an object may have.
function jsonObject(keys: readonly string[], valueOf: (key: string) => unknown): string {
  const entries = keys.map((key) => `${JSON.stringify(key)}:${JSON.stringify(valueOf(key))}`);
  return `{${entries.join()}}`;
}

function appendPostings(
  sql: Writer,
  block: number,
  byTerm: ReadonlyMap<string, string>,
): Promise<number> {
  return sql.run(
    `INSERT INTO search_terms (term, block, postings)
     SELECT key, ?, value FROM json_each(?) WHERE true ORDER BY key
     ON CONFLICT DO UPDATE SET postings = postings || excluded.postings`,
    [block, jsonObject([...byTerm.keys()], (term) => byTerm.get(term))],
  );
}

export async function addTexts(
  sql: Writer,
  block: number,
  texts: readonly FieldText[],
): Promise<void> {
  if (texts.length === 0) return;
  const byTerm = invert(texts);
  await appendPostings(sql, block, byTerm);
  await sql.run('INSERT OR IGNORE INTO search_words SELECT key, value FROM json_each(?)', [
    jsonObject([...byTerm.keys()].filter(isDictionaryWord), letterBits),
  ]);
}

export async function removeTexts(
  sql: Writer,
  block: number,
  texts: readonly FieldText[],
): Promise<void> {
  if (texts.length === 0) return;
  const terms = [...invert(texts).keys()];
  const leaving = new Set(texts.map(postingOf));
  const rows = await sql.all<{ term: string; postings: string }>(
    `DELETE FROM search_terms WHERE term IN ${JSON_LIST} AND block = ? RETURNING term, postings`,
    [JSON.stringify(terms), block],
  );
  const staying = new Map<string, string>();
  for (const { term, postings } of rows) {
    const rest = postings.split('').filter((posting) => !leaving.has(posting));
    if (rest.length > 0) staying.set(term, rest.join(''));
  }
  await appendPostings(sql, block, staying);
  await sql.run(
    `DELETE FROM search_words WHERE word IN ${JSON_LIST}
     AND NOT EXISTS (SELECT 1 FROM search_terms WHERE term = word)`,
    [JSON.stringify(terms.filter((term) => !staying.has(term) && isDictionaryWord(term)))],
  );
}
