import { conditionOn, isSearching, withCondition, type ItemQuery } from './query';

/** How the text in the field is taken. */
export type ReadAs =
  /** Just typed: as a question, where it is one. */
  | 'question'
  /** As words, by the owner's choice. The reading stays on offer. */
  | 'declined'
  /** As words and nothing else: the text of a view or a link. */
  | 'words'
  /** As this reading, which the owner chose or changed. */
  | ItemQuery;

/** What the owner has set, with the text as it stands in the field. */
export interface TypedQuery {
  query: ItemQuery;
  readAs: ReadAs;
}

/** The query with a reading in place of its text. On the same subject, the reading wins. */
export function withReading(query: ItemQuery, reading: ItemQuery): ItemQuery {
  return reading.conditions.reduce(
    (merged, condition) => withCondition(merged, condition.subject, condition),
    { ...query, text: reading.text, sort: reading.sort ?? query.sort },
  );
}

/**
 * Shares out a change to `withReading(query, reading)` between the two. The field keeps its text, and
 * what came from the text still goes when the text does.
 */
export function afterChange(query: ItemQuery, reading: ItemQuery, changed: ItemQuery): TypedQuery {
  const read = changed.conditions.filter(({ subject }) => conditionOn(reading, subject));
  const own = changed.conditions.filter((condition) => !read.includes(condition));
  const rest = { ...reading, conditions: read, sort: reading.sort && changed.sort };
  const isSpent = !isSearching(rest) && read.length === 0 && !rest.sort;
  if (isSpent || changed.text !== reading.text) return { query: changed, readAs: 'words' };
  const sort = reading.sort ? null : changed.sort;
  return { query: { ...changed, text: query.text, conditions: own, sort }, readAs: rest };
}
