import type { ItemSummary } from '../model';

/** Set when the rows are not matches for what was typed. */
export type Guess = { kind: 'corrected'; text: string } | { kind: 'close' };

/** Start and end offsets into the text as it is shown. */
export type Span = readonly [number, number];

export interface MarkedText {
  text: string;
  spans: readonly Span[];
}

/** How an item that does not hold a typed name stands to it. */
export type Relation = 'otherName' | 'kind' | 'neighbour';

/** A line in which a card says why it is listed. A relation's text is the typed name. */
export interface Reason extends MarkedText {
  field: 'brand' | 'barcode' | 'notes' | 'property' | Relation;
  /** Set for custom properties. */
  label?: string;
}

export interface MatchMarks {
  name: readonly Span[];
  categoryName: readonly Span[];
  locationPath: readonly Span[];
  lentTo?: readonly Span[];
  /** What the card would not show by itself. */
  others: Reason[];
}

export interface FoundItem extends ItemSummary {
  marks?: MatchMarks;
}

export interface FoundPage {
  rows: FoundItem[];
  guess: Guess | null;
  /** Things of the typed kind and near neighbours, which follow all rows and are never counted. */
  related: FoundItem[];
  hasMore: boolean;
}
