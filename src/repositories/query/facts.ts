import { dayAt } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type Item } from '@/core/model';
import { propertyIdOf, type ItemQuery, type Subject } from '@/core/query/query';
import type { Reader } from '@/db/types';

import { readItems, seqsOf } from '../items';

/** The stored text of something that a query asks about and a card does not show. */
export interface Fact {
  subject: Subject;
  value: string;
}

const DATED: readonly string[] = ['deadline', ...DEADLINE_KINDS, 'purchaseDate', 'added'];

function valueOf(item: Item, subject: Subject): string | null | undefined {
  if (subject === 'added') return dayAt(item.createdAt);
  if (subject === 'purchaseDate') return item.purchaseDate;
  const kind = DEADLINE_KINDS.find((each) => each === subject);
  return kind ? item[DEADLINE_FIELDS[kind]] : item.properties[propertyIdOf(subject) ?? ''];
}

/** By item id: the dates and properties that a query filters or sorts by. */
export async function readFacts(
  sql: Reader,
  ids: readonly string[],
  { conditions, sort }: ItemQuery,
): Promise<Record<string, Fact[]>> {
  const asked = [sort?.by, ...conditions.map(({ subject }) => subject)]
    .filter(
      (name): name is Subject =>
        name !== undefined && (DATED.includes(name) || propertyIdOf(name) !== null),
    )
    .flatMap((subject): readonly Subject[] =>
      subject === 'deadline' ? DEADLINE_KINDS : [subject],
    );
  if (asked.length === 0) return {};
  const items = await readItems(sql, await seqsOf(sql, ids));
  const factsOf = (item: Item): Fact[] =>
    [...new Set(asked)].flatMap((subject) => {
      const value = valueOf(item, subject);
      return value ? [{ subject, value }] : [];
    });
  return Object.fromEntries(items.map((item) => [item.id, factsOf(item)]));
}
