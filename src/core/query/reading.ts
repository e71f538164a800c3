import { idsWithChildren } from '../locations';
import type { Catalog } from '../model';
import { conditionOn, isSearching, withCondition, type Condition, type ItemQuery } from './query';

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

function narrowBy(own: Condition | undefined, read: Condition, catalog: Catalog): Condition {
  if (own?.op === 'range' && read.op === 'range') {
    const [min, max] = [read.min ?? own.min, read.max ?? own.max];
    // Days are no numbers, and compare as text.
    const isEmpty =
      min && max && (Number.isNaN(Number(min)) ? min > max : Number(min) > Number(max));
    return isEmpty ? read : { ...read, min, max };
  }
  if (own?.op !== 'anyOf' || read.op !== 'anyOf' || read.subject !== 'location') return read;
  const allowed = new Set<string | null>(idsWithChildren(catalog.location, own.values));
  const values = read.values.filter((id) => allowed.has(id));
  return values.length > 0 ? { ...read, values } : read;
}

/** Under "In Garage", "box 1" is the garage's; under "100 or more", "under 500" is 100 to 500. */
export function withinFilters(reading: ItemQuery, query: ItemQuery, catalog: Catalog): ItemQuery {
  const conditions = reading.conditions.map((read) =>
    narrowBy(conditionOn(query, read.subject), read, catalog),
  );
  return { ...reading, conditions };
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
  const own = changed.conditions.flatMap((condition) =>
    read.includes(condition) ? (conditionOn(query, condition.subject) ?? []) : condition,
  );
  const rest = { ...reading, conditions: read, sort: reading.sort && changed.sort };
  const isSpent = !isSearching(rest) && read.length === 0 && !rest.sort;
  if (isSpent || changed.text !== reading.text) return { query: changed, readAs: 'words' };
  const sort = rest.sort ? query.sort : changed.sort;
  return { query: { ...changed, text: query.text, conditions: own, sort }, readAs: rest };
}
