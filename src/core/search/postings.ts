import { fold } from './fold';
import { piecesOf, termsOf } from './terms';
import { chunksOf, isUnspaced } from './words';

/*
 * A posting says that a field of an item holds a term. It is one character: twelve bits for the
 * item's place in a block of 4096, and four for the field. So a term's postings in a block are one
 * short string, which SQLite appends to and concatenates without a row for each item.
 */
const BLOCK_BITS = 12;
export const BLOCK_SIZE = 1 << BLOCK_BITS;
/** Where blocks are read together, each follows the character of its number plus this. */
export const BLOCK_MARK = 32;

/** In the order of their rank. */
export const FIELDS = ['name', 'codes', 'place', 'notes'] as const;
export type Field = (typeof FIELDS)[number];

/** Names are told apart by their number of words, so that Lamp comes before Desk lamp. */
const NAME_SIZES = [1, 2, 3, 4, 5, 7, 9, 12, Infinity];

// What a match costs; the lowest sum over the words ranks first. Each step outweighs all below it.
export const COST = { otherForm: 256, field: 512, wordStart: 2048, inside: 4096 } as const;

const SLOT_COSTS = Uint16Array.from([
  0,
  ...NAME_SIZES.map((_, index) => 1 + index),
  ...FIELDS.slice(1).map((_, index) => (1 + index) * COST.field),
]);

function slotOf(field: Field, text: string): number {
  if (field !== 'name') return NAME_SIZES.length + FIELDS.indexOf(field);
  let size = 0;
  for (const chunk of chunksOf(fold(text))) size += isUnspaced(chunk) ? chunk.length / 2 : 1;
  return 1 + NAME_SIZES.findIndex((limit) => size <= limit);
}

export const blockOf = (seq: number): number => seq >> BLOCK_BITS;

export interface FieldText {
  seq: number;
  field: Field;
  text: string;
}

export function postingOf({ seq, field, text }: FieldText): string {
  return String.fromCharCode((slotOf(field, text) << BLOCK_BITS) | (seq % BLOCK_SIZE));
}

/** The postings, by term, of texts of one block. */
export function invert(texts: readonly FieldText[]): Map<string, string> {
  const byPiece = new Map<string, string>();
  for (const entry of texts) {
    const posting = postingOf(entry);
    for (const piece of new Set(piecesOf(entry.text, entry.field === 'codes'))) {
      byPiece.set(piece, (byPiece.get(piece) ?? '') + posting);
    }
  }
  const byTerm = new Map<string, string>();
  const merged = new Set<string>();
  byPiece.forEach((postings, piece) => {
    for (const term of termsOf(piece)) {
      const earlier = byTerm.get(term);
      if (earlier === postings) continue;
      if (earlier !== undefined) merged.add(term);
      byTerm.set(term, (earlier ?? '') + postings);
    }
  });
  for (const term of merged) byTerm.set(term, [...new Set(byTerm.get(term))].join(''));
  return byTerm;
}

/** Postings as they were read, and what the way in which they were found costs. */
export interface FoundPostings {
  postings: string;
  cost: number;
}

/** The items that match, and by `seq` what each one's best match costs, or 0 for none. */
export interface Hits {
  seqs: Int32Array;
  costs: Uint16Array | Uint32Array;
}

export function decode(lists: readonly FoundPostings[], size: number): Hits {
  const costs = new Uint16Array(size);
  const most = lists.reduce((sum, { postings }) => sum + postings.length, 0);
  const seqs = new Int32Array(Math.min(size, most));
  let count = 0;
  for (const { postings, cost: base } of lists) {
    const slotCosts = SLOT_COSTS.map((cost) => cost + base);
    let first = 0;
    // The hottest loop of a search: named constants would each cost an interpreter a lookup.
    for (let index = 0, end = postings.length; index < end; index += 1) {
      const code = postings.charCodeAt(index);
      if (code < 0x1000) {
        first = (code - BLOCK_MARK) << BLOCK_BITS;
        continue;
      }
      const seq = first | (code & 0xfff);
      const cost = slotCosts[code >> 12] as number;
      const known = costs[seq] as number;
      if (known === 0) seqs[count++] = seq;
      else if (known <= cost) continue;
      costs[seq] = cost;
    }
  }
  return { seqs: seqs.subarray(0, count), costs };
}
