import { addDays, FIRST_DAY, LAST_DAY, startOfDay } from '@/core/days';
import { idsWithChildren } from '@/core/locations';
import { DEADLINE_FIELDS, type Day, type GroupKind, type PropertyDef } from '@/core/model';
import { toMinor } from '@/core/money';
import { asksAboutGone } from '@/core/ownership';
import { daysOfPeriod } from '@/core/query/periods';
import { isSearching, type Comparison, type Condition, type ItemQuery } from '@/core/query/query';
import {
  isBlocked,
  isBuiltIn,
  perDeadlineKind,
  propertyOf,
  type BuiltInSubject,
} from '@/core/query/subjects';
import { sortKey } from '@/core/sortKey';
import { fragment, joinFragments, listOf, trusted } from '@/db/statements';
import type { Bindable, Fragment, Reader } from '@/db/types';

import { GROUP_COLUMN } from '../groups';
import { comparableForms, propertyKeys } from '../keys';
import { OWNED } from '../owned';
import { matchCondition } from '../search/matching';
import { EVERY_ITEM } from '../totals';
import type { QueryScope } from './scope';

/** Turns a comparison into SQL over items aliased `i`. */
type Translator = (comparison: Comparison, scope: QueryScope) => Fragment;

const NOTHING = trusted('0');

const not = (where: Fragment): Fragment => fragment`NOT coalesce(${where}, 0)`;

function allOf(parts: readonly Fragment[]): Fragment {
  return parts.length === 0 ? EVERY_ITEM : fragment`(${joinFragments(parts, ') AND (')})`;
}

function between(column: string, min: Bindable, max: Bindable): Fragment {
  const value = trusted(column);
  return allOf([
    min === null ? fragment`${value} IS NOT NULL` : fragment`${value} >= ${min}`,
    ...(max === null ? [] : [fragment`${value} <= ${max}`]),
  ]);
}

function rangeOf(
  column: string,
  comparison: Comparison,
  convert: (operand: string) => Bindable,
): Fragment {
  if (!('min' in comparison)) return NOTHING;
  const [min = null, max = null] = [comparison.min, comparison.max].map((end) =>
    end === null ? null : convert(end),
  );
  return between(column, min, max);
}

function compareText(column: string, comparison: Comparison): Fragment {
  if (!('value' in comparison))
    return trusted(`${column} IS ${comparison.op === 'set' ? 'NOT ' : ''}NULL`);
  const key = trusted(column);
  const forms = comparableForms(comparison.value).map((form) =>
    comparison.op === 'equals' ? fragment`${key} = ${form}` : fragment`instr(${key}, ${form}) > 0`,
  );
  return fragment`(${joinFragments(forms, ' OR ')})`;
}

/** `holds` matches items with one of the values, and `unset` those with no value at all. */
function compareOptions(
  comparison: Comparison,
  holds: (values: string[]) => Fragment,
  unset: Fragment,
): Fragment {
  if (!('values' in comparison)) return NOTHING;
  const named = comparison.values.filter((value) => value !== null);
  const parts = [
    ...(named.length > 0 ? [holds(named)] : []),
    ...(comparison.values.includes(null) ? [unset] : []),
  ];
  const any = fragment`(${joinFragments(parts, ' OR ')})`;
  return comparison.op === 'anyOf' ? any : not(any);
}

/** Items whose name holds these whole words, one after the other. */
export function namedWith(words: string): Fragment {
  const key = sortKey(words);
  // The first test is the cheaper, and few names pass it.
  return fragment`i.seq IN (SELECT seq FROM items
    WHERE instr(nameKey, ${key}) AND instr(' ' || nameKey || ' ', ${` ${key} `}))`;
}

function byGroup(kind: GroupKind): Translator {
  const column = trusted(`i.${GROUP_COLUMN[kind]}`);
  return (comparison, { catalog }) => {
    const holds = (ids: string[]): Fragment =>
      fragment`${column} IN ${listOf(idsWithChildren(catalog[kind], ids))}`;
    const within = compareOptions(comparison, holds, fragment`${column} IS NULL`);
    return comparison.op === 'anyOf' && comparison.orNamed
      ? fragment`${within} OR ${namedWith(comparison.orNamed)}`
      : within;
  };
}

function compareProperty({ id, type }: PropertyDef, comparison: Comparison, today: Day): Fragment {
  const holding = (where: Fragment): Fragment =>
    fragment`i.seq IN (SELECT itemSeq FROM property_values WHERE propertyId = ${id} AND ${where})`;
  const unset = fragment`NOT EXISTS (SELECT 1 FROM property_values WHERE itemSeq = i.seq AND propertyId = ${id})`;
  const orderKey = (operand: string): Bindable => propertyKeys(type, operand).orderKey;

  if (comparison.op === 'set') return holding(trusted('1'));
  if (comparison.op === 'unset') return unset;
  if (comparison.op === 'range') return holding(rangeOf('orderKey', comparison, orderKey));
  if (comparison.op === 'period') return holding(between('orderKey', ...daysOf(comparison, today)));
  if (!('value' in comparison)) {
    return compareOptions(
      comparison,
      (values) =>
        holding(
          fragment`orderKey IN ${listOf(values.map(orderKey))} AND +value IN ${listOf(values)}`,
        ),
      unset,
    );
  }
  return holding(
    type === 'text'
      ? compareText('textKey', comparison)
      : fragment`orderKey = ${orderKey(comparison.value)}`,
  );
}

/** The first and last day that a comparison admits, counted from today where it is relative. */
function daysOf(comparison: Comparison, today: Day): [Day, Day] {
  if (comparison.op === 'range') return [comparison.min ?? FIRST_DAY, comparison.max ?? LAST_DAY];
  if (comparison.op === 'nextDays') return [today, addDays(today, comparison.days)];
  if (comparison.op === 'lastDays') return [addDays(today, -comparison.days), today];
  if (comparison.op === 'period') return daysOfPeriod(today, comparison.unit, comparison.offset);
  return comparison.op === 'notPast' ? [today, LAST_DAY] : [FIRST_DAY, addDays(today, -1)];
}

function addedBetween([first, last]: [Day, Day]): Fragment {
  const from = fragment`i.createdAt >= ${startOfDay(first).toISOString()}`;
  if (last >= addDays(LAST_DAY, -1)) return from;
  return fragment`${from} AND i.createdAt < ${startOfDay(addDays(last, 1)).toISOString()}`;
}

function byAmount(column: string): Translator {
  return (comparison, { currency }) =>
    comparison.op === 'unset'
      ? trusted(`${column} IS NULL`)
      : rangeOf(column, comparison, (major) => toMinor(major, currency));
}

function byDay(...columns: string[]): Translator {
  return (comparison, { today }) =>
    comparison.op === 'unset'
      ? trusted(columns.map((column) => `${column} IS NULL`).join(' AND '))
      : joinFragments(
          columns.map((column) => between(column, ...daysOf(comparison, today))),
          ' OR ',
        );
}

function byOwning(owners: string): Translator {
  return ({ op }) => trusted(`i.seq ${op === 'set' ? '' : 'NOT '}IN (${owners})`);
}

const SUBJECT_SQL: Record<BuiltInSubject, Translator> = {
  category: byGroup('category'),
  location: byGroup('location'),
  value: byAmount('i.valueMinor'),
  deadline: byDay(...Object.values(DEADLINE_FIELDS).map((field) => `i.${field}`)),
  ...perDeadlineKind((kind) => byDay(`i.${DEADLINE_FIELDS[kind]}`)),
  photo: byOwning('SELECT itemSeq FROM photos'),
  invoice: byOwning("SELECT itemSeq FROM attachments WHERE kind = 'invoice'"),
  lentTo: (comparison) => compareText('i.lentToKey', comparison),
  brand: (comparison) => compareText('i.brandKey', comparison),
  purchasePrice: byAmount('i.purchasePriceMinor'),
  purchaseDate: byDay('i.purchaseDate'),
  added: (comparison, { today }) => addedBetween(daysOf(comparison, today)),
  gone: (comparison) =>
    compareOptions(comparison, (reasons) => fragment`i.goneReason IN ${listOf(reasons)}`, OWNED),
};

function conditionToSql(condition: Condition, scope: QueryScope): Fragment {
  if (isBlocked(condition, scope.catalog)) return NOTHING;
  if (isBuiltIn(condition.subject)) return SUBJECT_SQL[condition.subject](condition, scope);
  const property = propertyOf(condition.subject, scope.catalog);
  return property ? compareProperty(property, condition, scope.today) : NOTHING;
}

/** The conditions alone, over items aliased `i`. */
export function filterToSql(conditions: readonly Condition[], scope: QueryScope): Fragment {
  if (conditions.length === 0) return OWNED;
  const parts = conditions.map((condition) => conditionToSql(condition, scope));
  return allOf(asksAboutGone(conditions) ? parts : [...parts, OWNED]);
}

/** The conditions and the search text, over items aliased `i`. Guesses never meet it. */
export async function queryToSql(
  sql: Reader,
  query: ItemQuery,
  scope: QueryScope,
): Promise<Fragment> {
  const filter = filterToSql(query.conditions, scope);
  return isSearching(query) ? allOf([await matchCondition(sql, query.text), filter]) : filter;
}
