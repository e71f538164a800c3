import type { Catalog, Day } from '@/core/model';
import { toMinor, type Money } from '@/core/money';
import { showNumber, type NumberMarks } from '@/core/numbers';
import { GONE_REASONS, type GoneReason } from '@/core/ownership';
import { YES } from '@/core/properties';
import {
  isSearching,
  propertyIdOf,
  type Condition,
  type ItemQuery,
  type Sort,
  type Subject,
} from '@/core/query/query';
import { flawOf, holdsDays, isBlocked, isBuiltIn, propertyOf, typeOf } from '@/core/query/subjects';

import { commonCopy } from './common';
import { filterCopy } from './filters';
import { lendingCopy } from './lending';
import { ownershipCopy } from './ownership';
import { showPropertyValue } from './propertyValues';

/** What it takes to put a query into words. */
export interface Vocabulary {
  catalog: Catalog;
  formerNames?: Record<string, string>;
  money: Money;
  marks: NumberMarks;
  formatDay: (day: Day) => string;
}

const MOST_NAMED = 3;
const { missing } = filterCopy;

export function subjectName(subject: Subject, { catalog, formerNames }: Vocabulary): string {
  if (isBuiltIn(subject)) return filterCopy.subjects[subject];
  const formerName = formerNames?.[propertyIdOf(subject) ?? ''];
  return (
    propertyOf(subject, catalog)?.name ??
    (formerName ? missing.option(formerName) : missing.property)
  );
}

export function optionName(
  subject: Subject,
  value: string | null,
  { catalog, formerNames }: Vocabulary,
): string {
  if (value === null) return subject === 'gone' ? ownershipCopy.owned : commonCopy.notSet;
  if (subject === 'gone')
    return ownershipCopy.reasons[value as GoneReason] ?? missing.option(value);
  if (subject === 'category' || subject === 'location') {
    return (
      catalog[subject].find(({ id }) => id === value)?.path ?? missing.option(formerNames?.[value])
    );
  }
  const property = propertyOf(subject, catalog);
  if (property?.type === 'boolean') return value === YES ? commonCopy.yes : commonCopy.no;
  return property?.choices.includes(value) ? value : missing.option(value);
}

function listWords(
  condition: Condition & { values: (string | null)[] },
  words: Vocabulary,
): string {
  const { subject, op, values } = condition;
  const isGroup = subject === 'category' || subject === 'location';
  const name = subjectName(subject, words);
  const named = values
    .slice(0, MOST_NAMED)
    .map((value) =>
      value === null && isGroup ? `no ${subject}` : optionName(subject, value, words),
    );
  const rest = values.length > MOST_NAMED ? [`${values.length - MOST_NAMED} more`] : [];
  const list = [...named, ...rest].join(' or ');
  if (subject === 'gone') {
    if (op === 'noneOf') return `All but ${list}`;
    const isEveryReason = values.length === GONE_REASONS.length && !values.includes(null);
    return isEveryReason ? name : list;
  }
  if (op === 'noneOf') return `${name} other than ${list}`;
  if (!isGroup) return `${name}: ${list}`;
  return values[0] === null
    ? list.replace('no', 'No')
    : subject === 'location'
      ? `In ${list}`
      : list;
}

export function conditionWords(condition: Condition, words: Vocabulary): string {
  const name = subjectName(condition.subject, words);
  const type = typeOf(condition.subject, words.catalog);
  const flaw = flawOf(condition, words.catalog);
  if (flaw && flaw.kind !== 'optionsGone') return name;
  if (condition.subject === 'lentTo' && (condition.op === 'set' || condition.op === 'unset')) {
    return lendingCopy.conditions[condition.op];
  }

  const isDay = holdsDays(type);
  function operand(value: string): string {
    if (type === 'amount') return words.money.format(toMinor(value, words.money.currency));
    if (type === 'number') return showNumber(value, words.marks);
    return isDay ? words.formatDay(value) : `“${value}”`;
  }

  switch (condition.op) {
    case 'anyOf':
    case 'noneOf':
      return (
        listWords(condition, words) + (condition.orNamed ? `, or named “${condition.orNamed}”` : '')
      );
    case 'equals':
      return `${name} is ${operand(condition.value)}`;
    case 'contains':
      return `${name} contains ${operand(condition.value)}`;
    case 'range': {
      const [min, max] = [condition.min, condition.max].map((end) => end && operand(end));
      if (min && max) return `${name} ${min} to ${max}`;
      if (min) return `${name} ${min} or ${isDay ? 'later' : 'more'}`;
      return max ? `${name} ${max} or ${isDay ? 'earlier' : 'less'}` : `${name} is set`;
    }
    case 'nextDays':
      return condition.days === 0
        ? `${name} today`
        : `${name} within ${filterCopy.dayCount(condition.days)}`;
    case 'lastDays':
      return condition.days === 0
        ? `${name} today`
        : `${name} in the last ${filterCopy.dayCount(condition.days)}`;
    case 'period':
      return filterCopy.part(name, filterCopy.period(condition));
    case 'notPast':
      return `${name} not yet ended`;
    case 'past':
      return `${name} already past`;
    case 'set':
      return type === 'file' ? `Has ${name.toLowerCase()}` : `${name} is set`;
    case 'unset':
      return type === 'file' || type === 'amount' ? `No ${name.toLowerCase()}` : `${name} not set`;
  }
}

/** What a condition has lost, in sentences. Null where it is whole. */
export function flawWords(condition: Condition, words: Vocabulary): string | null {
  const { subject } = condition;
  const flaw = flawOf(condition, words.catalog);
  if (!flaw) return null;
  const lost = {
    propertyGone: () => [
      missing.thing('property', words.formerNames?.[propertyIdOf(subject) ?? '']),
    ],
    typeChanged: () => [missing.typeChanged(subjectName(subject, words))],
    optionsGone: () =>
      ('values' in flaw ? flaw.values : []).map((value) =>
        isBuiltIn(subject)
          ? missing.thing(subject, words.formerNames?.[value])
          : missing.thing('choice', value),
      ),
  }[flaw.kind]();
  return [...new Set(lost), ...(isBlocked(condition, words.catalog) ? [missing.blocked] : [])].join(
    ' ',
  );
}

export function sortName(by: Sort['by'], words: Vocabulary): string {
  if (by === 'name') return filterCopy.sort.name;
  return by === 'deadline' ? filterCopy.sort.nextDeadline : subjectName(by, words);
}

/** Ascending, then descending. */
export function directionNames(by: Sort['by'], catalog: Catalog): string[] {
  const type = by === 'name' ? 'text' : typeOf(by, catalog);
  if (type === 'amount' || type === 'number') return filterCopy.sort.numbers;
  if (type === 'choice') return filterCopy.sort.choices;
  if (type === 'boolean') return filterCopy.sort.booleans;
  return holdsDays(type) ? filterCopy.sort.dates : filterCopy.sort.words;
}

export function sortWords(query: ItemQuery, words: Vocabulary): string {
  const { sort } = query;
  if (!sort) return isSearching(query) ? filterCopy.sort.bestMatch : filterCopy.sort.newest;
  return `${sortName(sort.by, words)}: ${directionNames(sort.by, words.catalog)[Number(sort.descending)]}`;
}

/** A whole query on one line. */
export function queryWords(query: ItemQuery, words: Vocabulary): string {
  return [
    ...(isSearching(query) ? [`“${query.text.trim()}”`] : []),
    ...query.conditions.map((condition) => conditionWords(condition, words)),
    ...(query.sort ? [sortWords(query, words)] : []),
  ].join(' · ');
}

/** One of an item's dates, prices or property values, as a card shows it. */
export function factWords(
  subject: Subject,
  value: string,
  words: Vocabulary,
): { label: string; text: string } {
  const property = propertyOf(subject, words.catalog);
  const label = subjectName(subject, words);
  if (property)
    return { label, text: showPropertyValue(property, value, words.marks, words.formatDay) };
  const type = typeOf(subject, words.catalog);
  if (type === 'amount') return { label, text: words.money.format(Number(value)) };
  return { label, text: holdsDays(type) ? words.formatDay(value) : value };
}
