import { dayAt } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type Item } from '@/core/model';
import { propertyIdOf, type ItemQuery, type Subject } from '@/core/query/query';
import { isBuiltIn, perDeadlineKind, type BuiltInSubject } from '@/core/query/subjects';
import type { Reader } from '@/db/types';

import { readItems, seqsOf } from '../items';

/** The stored text of something that a query asks about and a card does not show. */
export interface Fact {
  subject: Subject;
  value: string;
}

type FactReader = (item: Item) => string | null | undefined;

/** Null for what a card shows anyway, or what the condition's own chip says in full. */
const FACT_READERS: Record<Exclude<BuiltInSubject, 'deadline'>, FactReader | null> = {
  category: null,
  location: null,
  value: null,
  ...perDeadlineKind((kind) => (item: Item) => item[DEADLINE_FIELDS[kind]]),
  gone: null,
  photo: null,
  invoice: null,
  lentTo: null,
  brand: null,
  purchasePrice: (item) => item.purchasePriceMinor?.toString(),
  purchaseDate: (item) => item.purchaseDate,
  added: (item) => dayAt(item.createdAt),
};

function readersOf(subject: Subject): [Subject, FactReader][] {
  if (subject === 'deadline') return DEADLINE_KINDS.flatMap(readersOf);
  const read = isBuiltIn(subject)
    ? FACT_READERS[subject]
    : (item: Item) => item.properties[propertyIdOf(subject) ?? ''];
  return read ? [[subject, read]] : [];
}

/** By item id: the dates, prices and properties that a query filters or sorts by. */
export async function readFacts(
  sql: Reader,
  ids: readonly string[],
  { conditions, sort }: ItemQuery,
): Promise<Record<string, Fact[]>> {
  const sortedBy = sort && sort.by !== 'name' ? [sort.by] : [];
  const asked = new Map(
    [...sortedBy, ...conditions.map(({ subject }) => subject)].flatMap(readersOf),
  );
  if (asked.size === 0) return {};
  const items = await readItems(sql, await seqsOf(sql, ids));
  const factsOf = (item: Item): Fact[] =>
    [...asked].flatMap(([subject, read]) => {
      const value = read(item);
      return value ? [{ subject, value }] : [];
    });
  return Object.fromEntries(items.map((item) => [item.id, factsOf(item)]));
}
