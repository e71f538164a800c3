import { addDays, FIRST_DAY, LAST_DAY, startOfDay } from '@/core/days';
import {
  DEADLINE_FIELDS,
  DEADLINE_KINDS,
  type Day,
  type Group,
  type PropertyDef,
} from '@/core/model';
import { toMinor } from '@/core/money';
import type { Condition, ItemQuery, Comparison } from '@/core/query/query';
import { isSearching } from '@/core/query/query';
import { isBlocked, propertyOf } from '@/core/query/subjects';
import { fragment, joinFragments, listOf, trusted } from '@/db/statements';
import type { Bindable, Fragment, Reader } from '@/db/types';

import { GROUP_COLUMN } from '../groups';
import { comparableForms, propertyKeys } from '../keys';
import { matchCondition } from '../search/matching';
import { EVERY_ITEM } from '../totals';
import type { QueryScope } from './scope';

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

function compareGroup(column: string, groups: readonly Group[], comparison: Comparison): Fragment {
  const holds = (ids: string[]): Fragment => {
    const named = new Set<string | null>(ids);
    const members = groups.filter(({ id, parentId }) => named.has(id) || named.has(parentId));
    return fragment`${trusted(column)} IN ${listOf(members.map(({ id }) => id))}`;
  };
  return compareOptions(comparison, holds, trusted(`${column} IS NULL`));
}

function compareProperty({ id, type }: PropertyDef, comparison: Comparison): Fragment {
  const holding = (where: Fragment): Fragment =>
    fragment`i.seq IN (SELECT itemSeq FROM property_values WHERE propertyId = ${id} AND ${where})`;
  const unset = fragment`NOT EXISTS (SELECT 1 FROM property_values WHERE itemSeq = i.seq AND propertyId = ${id})`;
  const orderKey = (operand: string): Bindable => propertyKeys(type, operand).orderKey;

  if (comparison.op === 'set') return holding(trusted('1'));
  if (comparison.op === 'unset') return unset;
  if (comparison.op === 'range') return holding(rangeOf('orderKey', comparison, orderKey));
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
  return [FIRST_DAY, addDays(today, -1)];
}

function addedBetween([first, last]: [Day, Day]): Fragment {
  const from = fragment`i.createdAt >= ${startOfDay(first).toISOString()}`;
  if (last >= addDays(LAST_DAY, -1)) return from;
  return fragment`${from} AND i.createdAt < ${startOfDay(addDays(last, 1)).toISOString()}`;
}

function conditionToSql(condition: Condition, { today, currency, catalog }: QueryScope): Fragment {
  if (isBlocked(condition, catalog)) return NOTHING;
  const { subject } = condition;
  const having = (owners: string): Fragment =>
    trusted(`i.seq ${condition.op === 'set' ? '' : 'NOT '}IN (${owners})`);
  const compareDay = (column: string): Fragment =>
    between(`i.${column}`, ...daysOf(condition, today));

  switch (subject) {
    case 'category':
    case 'location':
      return compareGroup(`i.${GROUP_COLUMN[subject]}`, catalog[subject], condition);
    case 'brand':
      return compareText('i.brandKey', condition);
    case 'value':
      return condition.op === 'unset'
        ? trusted('i.valueMinor IS NULL')
        : rangeOf('i.valueMinor', condition, (major) => toMinor(major, currency));
    case 'deadline':
      return joinFragments(
        DEADLINE_KINDS.map((kind) => compareDay(DEADLINE_FIELDS[kind])),
        ' OR ',
      );
    case 'warranty':
    case 'expiry':
    case 'contract':
      return compareDay(DEADLINE_FIELDS[subject]);
    case 'purchaseDate':
      return compareDay('purchaseDate');
    case 'added':
      return addedBetween(daysOf(condition, today));
    case 'photo':
      return having('SELECT itemSeq FROM photos');
    case 'invoice':
      return having("SELECT itemSeq FROM attachments WHERE kind = 'invoice'");
    default: {
      const property = propertyOf(subject, catalog);
      return property ? compareProperty(property, condition) : NOTHING;
    }
  }
}

/** The conditions alone, over items aliased `i`. */
export function filterToSql(conditions: readonly Condition[], scope: QueryScope): Fragment {
  return allOf(conditions.map((condition) => conditionToSql(condition, scope)));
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
