import type { ItemSummary } from '../model';

/** Set when the rows are not matches for what was typed. */
export type Guess = { kind: 'corrected'; text: string } | { kind: 'close' };

/** Start and end offsets into the text as it is shown. */
export type Span = readonly [number, number];

export interface MarkedText {
  text: string;
  spans: readonly Span[];
}

export interface Reason {
  relation: 'otherName' | 'kind' | 'neighbour';
  /** The typed name, as the lexicon has it. */
  name: string;
}

export interface MatchMarks {
  name: readonly Span[];
  categoryName: readonly Span[];
  locationPath: readonly Span[];
  /** Matches in fields that a card does not show. `label` is set for custom properties. */
  others: (MarkedText & { field: 'brand' | 'barcode' | 'notes' | 'property'; label?: string })[];
  /** Why it is listed, where it does not hold the typed name. */
  reasons?: readonly Reason[];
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
