/** Terms from `low` to `high`, and what a match through them costs. */
export interface TermRange {
  low: string;
  high: string;
  cost: number;
  /** Its items are what was typed, and do not merely mention it. */
  isHead?: boolean;
}

/** A range of terms whose items hold the typed words from `first` to `last`. */
export interface Probe {
  range: TermRange;
  first: number;
  last: number;
}

const LAST_CHARACTER = '\u{10ffff}';

export const exactly = (term: string, cost: number): TermRange => ({ low: term, high: term, cost });

export const startingWith = (term: string, cost: number, low = term): TermRange => ({
  low,
  high: term + LAST_CHARACTER,
  cost,
});

export const longerThan = (term: string, cost: number): TermRange =>
  startingWith(term, cost, `${term} `);

export const probesOf = (ranges: readonly TermRange[], first: number, last = first): Probe[] =>
  ranges.map((range) => ({ range, first, last }));
