import type { GroupKind } from '../model';
import { conditionOn, propertySubject, type ItemQuery, type Sort, type Subject } from './query';

function mapValues(
  query: ItemQuery,
  subject: Subject,
  replace: (value: string) => string[],
): ItemQuery {
  const conditions = query.conditions.map((condition) => {
    if (condition.subject !== subject || !('values' in condition)) return condition;
    const values = condition.values.flatMap((value) => (value === null ? null : replace(value)));
    return { ...condition, values: [...new Set(values)] };
  });
  return { ...query, conditions };
}

export function replaceGroup(
  query: ItemQuery,
  kind: GroupKind,
  id: string,
  heirs: string[],
): ItemQuery {
  return mapValues(query, kind, (value) => (value === id ? heirs : [value]));
}

export function replaceChoices(
  query: ItemQuery,
  propertyId: string,
  replacements: ReadonlyMap<string, string>,
): ItemQuery {
  return mapValues(query, propertySubject(propertyId), (value) => [
    replacements.get(value) ?? value,
  ]);
}

export function replaceProperty(query: ItemQuery, id: string, successorId: string): ItemQuery {
  const [from, to] = [propertySubject(id), propertySubject(successorId)];
  // Two conditions cannot merge into one; the one left behind shows as missing.
  const conditions = conditionOn(query, to)
    ? query.conditions
    : query.conditions.map((each) => (each.subject === from ? { ...each, subject: to } : each));
  const sort = query.sort?.by === from ? { ...query.sort, by: to } : query.sort;
  return { ...query, conditions, sort };
}

export function withoutSortBy(query: ItemQuery, by: Sort['by']): ItemQuery {
  return query.sort?.by === by ? { ...query, sort: null } : query;
}

/** Whether the query needs the category, location or property with this id. */
export function mentions({ conditions, sort }: ItemQuery, id: string): boolean {
  const subject = propertySubject(id);
  return (
    sort?.by === subject ||
    conditions.some(
      (each) => each.subject === subject || ('values' in each && each.values.includes(id)),
    )
  );
}

/** Lets a query say what it has lost. */
export function rememberName(
  query: ItemQuery,
  { id, name }: { id: string; name: string },
): ItemQuery {
  return mentions(query, id)
    ? { ...query, formerNames: { ...query.formerNames, [id]: name } }
    : query;
}
