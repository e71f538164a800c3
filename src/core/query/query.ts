import type { GroupKind } from '../model';
import type { Period } from './periods';
import type { BuiltInSubject } from './subjects';

export const QUERY_VERSION = 1;

export type PropertySubject = `property:${string}`;

export type Subject = BuiltInSubject | PropertySubject;

/**
 * Operands are stored text: ids, choices, `YYYY-MM-DD` days and plain numbers. Amounts are in
 * major units, so that they keep their meaning when the currency changes.
 */
export type Comparison =
  /** A null value is "not set". Items whose name holds the words `orNamed` pass wherever they are. */
  | { op: 'anyOf' | 'noneOf'; values: (string | null)[]; orNamed?: string }
  | { op: 'equals' | 'contains'; value: string }
  | { op: 'range'; min: string | null; max: string | null }
  | { op: 'nextDays' | 'lastDays'; days: number }
  | ({ op: 'period' } & Period)
  | { op: 'set' | 'unset' | 'past' | 'notPast' };

export type Operator = Comparison['op'];
export type Condition = { subject: Subject } & Comparison;

export const BUILT_IN_SORTS = [
  'name',
  'value',
  'purchasePrice',
  'added',
  'purchaseDate',
  'deadline',
] as const;
export type BuiltInSort = (typeof BUILT_IN_SORTS)[number];

export interface Sort {
  by: BuiltInSort | PropertySubject;
  descending: boolean;
}

/** Any question about the inventory. Conditions combine with AND, one for each subject. */
export interface ItemQuery {
  version: typeof QUERY_VERSION;
  text: string;
  conditions: Condition[];
  /** Null is best match while searching, and newest first otherwise. */
  sort: Sort | null;
  /** The last names, by id, of deleted things that the query still mentions. */
  formerNames?: Record<string, string>;
}

export interface SavedView {
  id: string;
  name: string;
  query: ItemQuery;
}

export const ALL_ITEMS: ItemQuery = {
  version: QUERY_VERSION,
  text: '',
  conditions: [],
  sort: null,
};
export const NEWEST_FIRST: Sort = { by: 'added', descending: true };

// People who sort by these want the greatest or the latest first.
const DESCENDING_AT_FIRST: Sort['by'][] = ['value', 'purchasePrice', 'added', 'purchaseDate'];

export const firstSortBy = (by: Sort['by']): Sort => ({
  by,
  descending: DESCENDING_AT_FIRST.includes(by),
});

export const queryOf = (parts: Partial<ItemQuery>): ItemQuery => ({ ...ALL_ITEMS, ...parts });

export const propertySubject = (id: string): PropertySubject => `property:${id}`;

export function propertyIdOf(subject: string): string | null {
  return subject.startsWith('property:') ? subject.slice('property:'.length) : null;
}

export const isSearching = ({ text }: ItemQuery): boolean => text.trim() !== '';

export function isNarrowed(query: ItemQuery): boolean {
  return isSearching(query) || query.conditions.length > 0;
}

export function conditionOn(query: ItemQuery, subject: Subject): Condition | undefined {
  return query.conditions.find((condition) => condition.subject === subject);
}

/** The words by which items pass a location condition from elsewhere. They are listed first. */
export function nameAskedFor(query: ItemQuery): string | undefined {
  const place = conditionOn(query, 'location');
  return place?.op === 'anyOf' ? place.orNamed : undefined;
}

/** Sets, replaces or (with null) removes the condition on a subject. Others keep their places. */
export function withCondition(
  query: ItemQuery,
  subject: Subject,
  comparison: Comparison | null,
): ItemQuery {
  const replacement = comparison ? [{ ...comparison, subject }] : [];
  const conditions = conditionOn(query, subject)
    ? query.conditions.flatMap((each) => (each.subject === subject ? replacement : each))
    : [...query.conditions, ...replacement];
  return { ...query, conditions };
}

/** Equal for queries that ask the same thing, whatever order they were put together in. */
export function canonicalForm({ text, conditions, sort }: ItemQuery): string {
  const parts = conditions.map((condition) =>
    JSON.stringify(
      'values' in condition ? { ...condition, values: [...condition.values].sort() } : condition,
      Object.keys(condition).sort(),
    ),
  );
  return JSON.stringify([text.trim(), parts.sort(), sort && [sort.by, sort.descending]]);
}

/** With a null id, the items that have no category, or no location. */
export const inGroup = (kind: GroupKind, id: string | null): ItemQuery =>
  withCondition(ALL_ITEMS, kind, { op: 'anyOf', values: [id] });

export function isChanged(view: SavedView, query: ItemQuery): boolean {
  return canonicalForm(view.query) !== canonicalForm(query);
}
