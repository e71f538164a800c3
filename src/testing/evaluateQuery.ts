import { dayAt, daysBetween } from '@/core/days';
import { DEADLINE_FIELDS, DEADLINE_KINDS, type Day, type Item } from '@/core/model';
import { minorDigits } from '@/core/money';
import {
  nameAskedFor,
  NEWEST_FIRST,
  propertyIdOf,
  type Condition,
  type ItemQuery,
  type Sort,
  type Subject,
} from '@/core/query/query';
import {
  isBlocked,
  isBuiltIn,
  perDeadlineKind,
  propertyOf,
  typeOf,
  type BuiltInSubject,
} from '@/core/query/subjects';
import { sortKey } from '@/core/sortKey';
import { comparableForms, comparableText } from '@/repositories/keys';
import type { QueryScope } from '@/repositories/query/scope';

type Fact = string | number;

const known = <T>(...facts: (T | null | undefined)[]): T[] =>
  facts.filter((fact): fact is T => fact !== null && fact !== undefined);
const worth = (item: Item): number | null => item.currentValueMinor ?? item.purchasePriceMinor;

/** Everything that an item says about a subject; empty where it is not set. */
function factsAbout(subject: Subject, { catalog }: QueryScope): (item: Item) => Fact[] {
  const parents = new Map(catalog.location.map(({ id, parentId }) => [id, parentId]));
  const propertyId = propertyIdOf(subject) ?? '';
  const isNumber = typeOf(subject, catalog) === 'number';
  const readers: Record<BuiltInSubject, (item: Item) => Fact[]> = {
    category: (item) => known(item.categoryId),
    location: (item) => known(item.locationId, parents.get(item.locationId ?? '')),
    lentTo: (item) => known(item.lentTo),
    brand: (item) => known(item.brand),
    value: (item) => known(worth(item)),
    deadline: (item) => known(...DEADLINE_KINDS.map((kind) => item[DEADLINE_FIELDS[kind]])),
    ...perDeadlineKind((kind) => (item: Item) => known(item[DEADLINE_FIELDS[kind]])),
    purchasePrice: (item) => known(item.purchasePriceMinor),
    purchaseDate: (item) => known(item.purchaseDate),
    added: (item) => [dayAt(item.createdAt)],
    gone: (item) => known(item.goneReason),
    photo: (item) => item.photos.map(({ filePath }) => filePath),
    invoice: (item) =>
      item.attachments.filter(({ kind }) => kind === 'invoice').map(({ filePath }) => filePath),
  };
  if (isBuiltIn(subject)) return readers[subject];
  return (item) =>
    known(item.properties[propertyId]).map((value) => (isNumber ? Number(value) : value));
}

function judge(
  condition: Condition,
  { today, currency, catalog }: QueryScope,
): (facts: Fact[]) => boolean {
  const type = typeOf(condition.subject, catalog);
  const typed = (operand: string): Fact => {
    if (type === 'amount') return Math.round(Number(operand) * 10 ** minorDigits(currency));
    return type === 'number' ? Number(operand) : operand;
  };
  const some = (holds: (fact: Fact) => boolean) => (facts: Fact[]) => facts.some(holds);
  const daysAhead = (fact: Fact): number => daysBetween(today, fact as Day);

  switch (condition.op) {
    case 'set':
    case 'unset':
      return (facts) => facts.length > 0 === (condition.op === 'set');
    case 'anyOf':
    case 'noneOf':
      return (facts) =>
        condition.values.some((value) =>
          value === null ? facts.length === 0 : facts.includes(value),
        ) ===
        (condition.op === 'anyOf');
    case 'equals':
    case 'contains': {
      if (type !== 'text') return some((fact) => fact === typed(condition.value));
      const wanted = comparableForms(condition.value);
      return some((fact) => {
        const text = comparableText(String(fact));
        return wanted.some((form) =>
          condition.op === 'equals' ? text === form : text.includes(form),
        );
      });
    }
    case 'range': {
      const [min, max] = [condition.min, condition.max].map((end) =>
        end === null ? undefined : typed(end),
      );
      return some((fact) => fact >= (min ?? fact) && fact <= (max ?? fact));
    }
    case 'nextDays':
      return some((fact) => daysAhead(fact) >= 0 && daysAhead(fact) <= condition.days);
    case 'lastDays':
      return some((fact) => daysAhead(fact) <= 0 && daysAhead(fact) >= -condition.days);
    case 'past':
      return some((fact) => daysAhead(fact) < 0);
    case 'notPast':
      return some((fact) => daysAhead(fact) >= 0);
    case 'period': {
      const place = (day: Fact): number => {
        const [year = 0, month = 0] = String(day).split('-').map(Number);
        return condition.unit === 'year' ? year : year * 12 + month;
      };
      return some((fact) => place(fact) - place(today) === condition.offset);
    }
  }
}

function sortKeys(by: Sort['by'], scope: QueryScope): (item: Item) => (Fact | undefined)[] {
  if (by === 'name') return (item) => [sortKey(item.name)];
  if (by === 'added') return (item) => [item.createdAt];
  const read = factsAbout(by, scope);
  const property = propertyOf(by, scope.catalog);
  return (item) => {
    const facts = read(item).sort();
    const [fact] = facts;
    if (by === 'deadline') return [facts.find((day) => day >= scope.today), facts.at(-1)];
    if (typeof fact !== 'string' || !property || property.type === 'date') return [fact];
    return [property.type === 'choice' ? property.choices.indexOf(fact) : sortKey(fact)];
  };
}

/**
 * A query's conditions and sort in plain JavaScript, sharing no SQL with the app: the oracle of the
 * property test and the baseline in the benchmark. `items` are in the order in which they were added.
 */
export function evaluateQuery(
  items: readonly Item[],
  query: ItemQuery,
  scope: QueryScope,
): { ids: string[]; count: number; totalMinor: number } {
  const named = nameAskedFor(query);
  const isNamed = (item: Item): boolean =>
    !!named && ` ${sortKey(item.name)} `.includes(` ${sortKey(named)} `);
  const checks = query.conditions.map((condition) => {
    if (isBlocked(condition, scope.catalog)) return () => false;
    const [read, holds] = [factsAbout(condition.subject, scope), judge(condition, scope)];
    return (item: Item) => holds(read(item)) || (condition.subject === 'location' && isNamed(item));
  });
  if (!query.conditions.some(({ subject }) => subject === 'gone')) {
    checks.push((item) => item.goneReason === null);
  }
  const matches = items.filter((item) => checks.every((check) => check(item)));

  const usable = query.sort && (query.sort.by === 'name' || typeOf(query.sort.by, scope.catalog));
  const { by, descending } = (usable && query.sort) || NEWEST_FIRST;
  const keysOf = sortKeys(by, scope);
  const sign = descending ? -1 : 1;
  const sorted = matches
    .map((item, place) => ({
      id: item.id,
      keys: [Number(!query.sort && isNamed(item)), ...keysOf(item), place],
    }))
    .sort((a, b) => {
      const at = a.keys.findIndex((key, index) => key !== b.keys[index]);
      const [ours, theirs] = [a.keys[at], b.keys[at]];
      if (ours === undefined || theirs === undefined) return ours === undefined ? 1 : -1;
      return ours < theirs ? -sign : sign;
    });
  return {
    ids: sorted.map(({ id }) => id),
    count: matches.length,
    totalMinor: matches.reduce((sum, item) => sum + (worth(item) ?? 0) * item.quantity, 0),
  };
}
