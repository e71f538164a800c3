import { partsByWeight, partsOfLength } from '../parts';
import { postingsOf, type Field } from './postings';
import { piecesOf, termsOf } from './terms';

/** A field of some items of one block, which held one text and now holds another. */
export interface TextChange {
  field: Field;
  before: string;
  after: string;
  seqs: readonly number[];
}

/** Postings by term. */
export interface IndexPatch {
  leaving: Map<string, string>;
  arriving: Map<string, string>;
}

function append(byKey: Map<string, string>, key: string, postings: string): void {
  byKey.set(key, (byKey.get(key) ?? '') + postings);
}

// These bound the time between two pauses.
const CHARACTERS_AT_ONCE = 16_000;
const PIECES_AT_ONCE = 1000;
export const TERMS_AT_ONCE = 5000;

export const charactersIn = ({ before, after }: TextChange): number => before.length + after.length;

async function invert(
  changes: readonly TextChange[],
  side: 'before' | 'after',
  pause: () => Promise<void>,
): Promise<Map<string, string>> {
  const byPiece = new Map<string, string>();
  for (const part of partsByWeight(changes, charactersIn, CHARACTERS_AT_ONCE)) {
    if (byPiece.size > 0) await pause();
    for (const { field, seqs, [side]: text } of part) {
      if (text === '') continue;
      const postings = postingsOf(field, text, seqs);
      for (const piece of new Set(piecesOf(text, field))) append(byPiece, piece, postings);
    }
  }
  const byTerm = new Map<string, string>();
  const merged = new Set<string>();
  for (const pieces of partsOfLength([...byPiece.keys()], PIECES_AT_ONCE)) {
    if (byTerm.size > 0) await pause();
    for (const piece of pieces) {
      const postings = byPiece.get(piece) ?? '';
      for (const term of termsOf(piece)) {
        const earlier = byTerm.get(term);
        if (earlier === postings) continue;
        if (earlier !== undefined) merged.add(term);
        byTerm.set(term, (earlier ?? '') + postings);
      }
    }
  }
  for (const [index, terms] of partsOfLength([...merged], PIECES_AT_ONCE).entries()) {
    if (index > 0) await pause();
    for (const term of terms) byTerm.set(term, [...new Set(byTerm.get(term))].join(''));
  }
  return byTerm;
}

/** Leaves out the terms that a text holds both before and after. A small change never pauses. */
export async function patchFor(
  changes: readonly TextChange[],
  pause: () => Promise<void>,
): Promise<IndexPatch> {
  const leaving = await invert(changes, 'before', pause);
  const arriving = await invert(changes, 'after', pause);
  leaving.forEach((postings, term) => {
    if (arriving.get(term) !== postings) return;
    leaving.delete(term);
    arriving.delete(term);
  });
  return { leaving, arriving };
}

/** No posting is a character that a pattern gives a meaning to. */
export const withoutPostings = (postings: string, leaving: string): string =>
  postings === leaving ? '' : postings.replace(new RegExp(`[${leaving}]`, 'g'), '');
