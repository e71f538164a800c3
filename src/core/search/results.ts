import type { ItemSummary } from '../model';

/** Set when the rows are not matches for what was typed. */
export type Guess = { kind: 'corrected'; text: string } | { kind: 'close' };

/** Start and end offsets into the text as it is shown. */
export type Span = readonly [number, number];

export interface MarkedText {
  text: string;
  spans: readonly Span[];
}

export interface MatchMarks {
  name: readonly Span[];
  categoryName: readonly Span[];
  locationPath: readonly Span[];
  /** Matches in fields that a card does not show. `label` is set for custom properties. */
  others: (MarkedText & { field: 'brand' | 'barcode' | 'notes' | 'property'; label?: string })[];
}

export interface FoundItem extends ItemSummary {
  marks?: MatchMarks;
}

export interface FoundPage {
  rows: FoundItem[];
  guess: Guess | null;
  /** Things of the typed kind and near neighbours, on the last page. They are never counted. */
  related: FoundItem[];
  hasMore: boolean;
}
