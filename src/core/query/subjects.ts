import { parseDay } from '../days';
import {
  DEADLINE_KINDS,
  type Catalog,
  type DeadlineKind,
  type PropertyDef,
  type PropertyType,
} from '../model';
import { GONE_REASONS } from '../ownership';
import { NO, YES } from '../properties';
import { propertyIdOf, type Condition, type Operator, type Sort, type Subject } from './query';

export type SubjectType =
  PropertyType | 'group' | 'amount' | 'deadline' | 'itemDate' | 'stamp' | 'file';

/** The one list of what can be asked of each type. The first operator is the default. */
export const OPERATORS: Record<SubjectType, readonly [Operator, ...Operator[]]> = {
  group: ['anyOf', 'noneOf'],
  choice: ['anyOf', 'noneOf'],
  boolean: ['anyOf'],
  text: ['contains', 'equals', 'set', 'unset'],
  number: ['range', 'equals', 'set', 'unset'],
  date: ['range', 'period', 'equals', 'set', 'unset'],
  amount: ['range', 'unset'],
  deadline: ['nextDays', 'notPast', 'past', 'period', 'range', 'unset'],
  itemDate: ['range', 'period', 'lastDays', 'unset'],
  stamp: ['range', 'period', 'lastDays'],
  file: ['set', 'unset'],
};

export const holdsDays = (type: SubjectType | undefined): boolean =>
  type !== undefined && OPERATORS[type].includes('period');

/** The entries of a record over subjects that stand for the kinds of deadline. */
export function perDeadlineKind<T>(entryOf: (kind: DeadlineKind) => T): Record<DeadlineKind, T> {
  const entries = DEADLINE_KINDS.map((kind) => [kind, entryOf(kind)]);
  return Object.fromEntries(entries) as Record<DeadlineKind, T>;
}

/** The one list of what every item can be filtered by, in the order of the filter sheet. */
export const BUILT_IN_SUBJECTS = {
  category: 'group',
  location: 'group',
  value: 'amount',
  deadline: 'deadline',
  ...perDeadlineKind(() => 'deadline' as const),
  lentTo: 'text',
  photo: 'file',
  invoice: 'file',
  brand: 'text',
  purchasePrice: 'amount',
  purchaseDate: 'itemDate',
  added: 'stamp',
  gone: 'choice',
} as const satisfies Record<string, SubjectType>;

export type BuiltInSubject = keyof typeof BUILT_IN_SUBJECTS;

export const MAX_DAYS = 36_500;

export function isBuiltIn(subject: string): subject is BuiltInSubject {
  return Object.hasOwn(BUILT_IN_SUBJECTS, subject);
}

export function propertyOf(subject: string, catalog: Catalog): PropertyDef | undefined {
  const id = propertyIdOf(subject);
  return catalog.properties.find((property) => property.id === id);
}

/** Undefined for a property that is gone. */
export function typeOf(subject: Subject, catalog: Catalog): SubjectType | undefined {
  return isBuiltIn(subject) ? BUILT_IN_SUBJECTS[subject] : propertyOf(subject, catalog)?.type;
}

/** Whether it goes by a property that is gone. */
export function isSortLost(sort: Sort | null, catalog: Catalog): boolean {
  return sort !== null && sort.by !== 'name' && !typeOf(sort.by, catalog);
}

/** The values that "any of" can name: group ids, choices, or yes and no. */
export function optionsOf(subject: Subject, catalog: Catalog): string[] {
  if (subject === 'category' || subject === 'location') return catalog[subject].map(({ id }) => id);
  if (subject === 'gone') return [...GONE_REASONS];
  const property = propertyOf(subject, catalog);
  return property?.type === 'boolean' ? [YES, NO] : (property?.choices ?? []);
}

function operandFits(type: SubjectType, operand: string | null): boolean {
  if (operand === null || type === 'text') return true;
  const isNumeric = type === 'number' || type === 'amount';
  return isNumeric ? /^-?\d{1,16}(\.\d{1,16})?$/.test(operand) : parseDay(operand).ok;
}

export function comparisonFits(condition: Condition, type: SubjectType): boolean {
  if (!OPERATORS[type].includes(condition.op)) return false;
  if ('value' in condition) return operandFits(type, condition.value);
  if ('min' in condition)
    return operandFits(type, condition.min) && operandFits(type, condition.max);
  return true;
}

export type Flaw =
  { kind: 'propertyGone' } | { kind: 'typeChanged' } | { kind: 'optionsGone'; values: string[] };

/** What a condition needs that the catalog no longer has. */
export function flawOf(condition: Condition, catalog: Catalog): Flaw | null {
  const type = typeOf(condition.subject, catalog);
  if (!type) return { kind: 'propertyGone' };
  if (!comparisonFits(condition, type)) return { kind: 'typeChanged' };
  if (!('values' in condition)) return null;
  const options = new Set(optionsOf(condition.subject, catalog));
  const values = condition.values.filter(
    (value): value is string => value !== null && !options.has(value),
  );
  return values.length > 0 ? { kind: 'optionsGone', values } : null;
}

/** A flawed condition must never widen a result, so it matches nothing unless it only narrows. */
export function isBlocked(condition: Condition, catalog: Catalog): boolean {
  const flaw = flawOf(condition, catalog);
  return flaw !== null && !(flaw.kind === 'optionsGone' && condition.op === 'anyOf');
}
