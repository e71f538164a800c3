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

function invert(changes: readonly TextChange[], side: 'before' | 'after'): Map<string, string> {
  const byPiece = new Map<string, string>();
  for (const { field, seqs, [side]: text } of changes) {
    if (text === '') continue;
    const postings = postingsOf(field, text, seqs);
    for (const piece of new Set(piecesOf(text, field))) append(byPiece, piece, postings);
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

/** Leaves out the terms that a text holds both before and after. */
export function patchFor(changes: readonly TextChange[]): IndexPatch {
  const leaving = invert(changes, 'before');
  const arriving = invert(changes, 'after');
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
