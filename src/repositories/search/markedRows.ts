import { excerpt, mergeSpans, wordFinder, type WordFinder } from '@/core/search/marks';
import type { FoundItem, MatchMarks, Span } from '@/core/search/results';
import type { TypedWord } from '@/core/search/typed';
import { JSON_LIST } from '@/db/statements';
import type { Reader } from '@/db/types';

import { readSummaries } from '../summaries';
import { PROPERTY_TEXT } from './indexing';

type Marking = { text: string; spans: Span[] };
type HiddenText = Marking & Pick<MatchMarks['others'][number], 'field' | 'label'>;

interface HiddenRow {
  seq: number;
  brand: string | null;
  barcode: string | null;
  notes: string | null;
  properties: string;
}

/** The texts that a card does not show, in the order in which they explain a match best. */
async function readHiddenTexts(
  sql: Reader,
  seqs: readonly number[],
): Promise<Map<number, HiddenText[]>> {
  if (seqs.length === 0) return new Map();
  const rows = await sql.all<HiddenRow>(
    `SELECT seq, brand, barcode, notes,
       (SELECT json_group_array(json_array(p.name, ${PROPERTY_TEXT}))
        FROM property_values v CROSS JOIN property_defs p ON p.id = v.propertyId
        WHERE v.itemSeq = seq) AS properties
     FROM items WHERE seq IN ${JSON_LIST}`,
    [JSON.stringify(seqs)],
  );
  return new Map(
    rows.map(({ seq, brand, barcode, notes, properties }) => {
      const texts: HiddenText[] = [];
      function add(field: HiddenText['field'], text: string | null, label?: string): void {
        if (text) texts.push({ field, text, spans: [], ...(label && label !== text && { label }) });
      }
      add('brand', brand);
      for (const [label, text] of JSON.parse(properties) as [string, string | null][]) {
        add('property', text, label);
      }
      add('barcode', barcode);
      add('notes', notes);
      return [seq, texts];
    }),
  );
}

/** Marks a word in one text, and tells whether it was there. */
function mark(find: WordFinder, marking: Marking, word: number, loosely: boolean): boolean {
  const spans = marking.text === '' ? [] : find(marking.text, word, loosely);
  marking.spans.push(...spans);
  return spans.length > 0;
}

/** List rows, in the order of `seqs`. Hidden fields are read only for words that no card shows. */
export async function readRowsMarking(
  sql: Reader,
  words: readonly TypedWord[],
  seqs: readonly number[],
): Promise<FoundItem[]> {
  if (seqs.length === 0) return [];
  const find = wordFinder(words);
  const markAll = (texts: readonly Marking[], word: number, loosely: boolean): boolean =>
    texts.filter((text) => mark(find, text, word, loosely)).length > 0;
  const indexes = words.map((_, index) => index);

  const cards = (await readSummaries(sql, seqs)).map((row) => {
    const shown = [row.name, row.categoryName, row.locationPath].map((text): Marking => ({
      text: text ?? '',
      spans: [],
    }));
    return { row, shown, unseen: indexes.filter((word) => !markAll(shown, word, false)) };
  });
  const hiddenTexts = await readHiddenTexts(
    sql,
    cards.filter(({ unseen }) => unseen.length > 0).map(({ row }) => row.seq),
  );

  return cards.map(({ row, shown, unseen }) => {
    const hidden = hiddenTexts.get(row.seq) ?? [];
    for (const word of unseen) {
      if (hidden.some((text) => mark(find, text, word, false))) continue;
      if (!markAll(shown, word, true)) hidden.some((text) => mark(find, text, word, true));
    }
    const [name = [], categoryName = [], locationPath = []] = shown.map(({ spans }) =>
      mergeSpans(spans),
    );
    const others = hidden
      .filter(({ spans }) => spans.length > 0)
      .map((each) => ({ ...each, ...excerpt({ text: each.text, spans: mergeSpans(each.spans) }) }));
    return { ...row, marks: { name, categoryName, locationPath, others } };
  });
}
