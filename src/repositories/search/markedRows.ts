import type { Mention } from '@/core/search/lexicon/mentions';
import { excerpt, spansOfName, mergeSpans, wordFinder, type WordFinder } from '@/core/search/marks';
import { holdingAmong } from '@/core/search/postings';
import { nameIn, reasonOf, relationTo } from '@/core/search/reasons';
import type { FoundItem, Reason, Span } from '@/core/search/results';
import { mentionsOf } from '@/core/search/typed';
import { JSON_LIST } from '@/db/statements';
import type { Reader } from '@/db/types';

import { readSummaries } from '../summaries';
import { PROPERTY_TEXT } from './indexing';
import type { Outcome } from './outcome';

type Marking = { text: string; spans: Span[] };
type HiddenText = Marking & Pick<Reason, 'field' | 'label'>;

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
  if (spans.length === 0) return false;
  marking.spans = marking.spans.concat(spans);
  return true;
}

const covers = ({ first, last }: Mention, word: number): boolean => first <= word && word <= last;

/** Marks other names for the typed ones that hold an unseen word, and gives those typed ones. */
function markOtherNames(
  typed: readonly Mention[],
  shown: readonly Marking[],
  unseen: readonly number[],
): Mention[] {
  const renamed: Mention[] = [];
  for (const mention of typed) {
    const isWanted = (word: number): boolean =>
      covers(mention, word) && !renamed.some((done) => covers(done, word));
    if (!unseen.some(isWanted)) continue;
    for (const marking of shown) {
      const name = nameIn(marking.text, mention);
      if (!name) continue;
      if (name === mention.name) break;
      marking.spans.push(...spansOfName(marking.text, name.text));
      renamed.push(mention);
      break;
    }
  }
  return renamed;
}

/**
 * List rows, in the order of `seqs`, of which those from `firstRelated` on are related items. Hidden
 * fields are read only for words that no card shows.
 */
export async function readRowsMarking(
  sql: Reader,
  { words, holders, guess }: Outcome,
  seqs: readonly number[],
  firstRelated: number,
): Promise<FoundItem[]> {
  if (seqs.length === 0) return [];
  const find = wordFinder(words);
  const markAll = (texts: readonly Marking[], word: number, loosely: boolean): boolean =>
    texts.filter((text) => mark(find, text, word, loosely)).length > 0;
  const indexes = words.map((_, index) => index);
  const typed = [...mentionsOf(words)].sort((a, b) => Number(a.isInner) - Number(b.isInner));
  // Looking for a word that an item lacks would cost most of all, as every way is tried.
  const firstPartial = guess?.kind === 'close' ? 0 : firstRelated;
  const holding = holders.map((lists) => holdingAmong(lists, seqs.slice(firstPartial)));

  const cards = (await readSummaries(sql, seqs)).map((row, index) => {
    const shown = [row.name, row.categoryName, row.locationPath, row.lentTo].map(
      (text): Marking => ({
        text: text ?? '',
        spans: [],
      }),
    );
    const held =
      index < firstPartial ? indexes : indexes.filter((word) => holding[word]?.has(row.seq));
    const unmarked = held.filter((word) => !markAll(shown, word, false));
    const renamed = unmarked.length > 0 ? markOtherNames(typed, shown, unmarked) : [];
    const reasons =
      index < firstRelated
        ? renamed.map((mention) => reasonOf('otherName', mention))
        : relationTo(typed, row.name);
    const unseen = unmarked.filter((word) => !renamed.some((mention) => covers(mention, word)));
    return { row, shown, unseen, reasons };
  });
  const hiddenTexts = await readHiddenTexts(
    sql,
    cards.filter(({ unseen }) => unseen.length > 0).map(({ row }) => row.seq),
  );

  return cards.map(({ row, shown, unseen, reasons }) => {
    const hidden = hiddenTexts.get(row.seq) ?? [];
    for (const word of unseen) {
      if (hidden.some((text) => mark(find, text, word, false))) continue;
      if (!markAll(shown, word, true)) hidden.some((text) => mark(find, text, word, true));
    }
    const [name = [], categoryName = [], locationPath = [], lentTo = []] = shown.map(({ spans }) =>
      mergeSpans(spans),
    );
    const others = hidden
      .filter(({ spans }) => spans.length > 0)
      .map((each) => ({ ...each, ...excerpt({ text: each.text, spans: mergeSpans(each.spans) }) }));
    return {
      ...row,
      marks: { name, categoryName, locationPath, lentTo, others: [...reasons, ...others] },
    };
  });
}
