import type { Group, GroupKind, Totals } from '../model';
import { ALL_ITEMS, withCondition, type ItemQuery } from '../query/query';

export interface GroupTotals extends Totals {
  groupId: string | null;
}

export interface Bar extends Totals {
  /** One category or room, several small ones, or null alone for items that have none. */
  groupIds: (string | null)[];
  /** Lists exactly the items in the bar. */
  query: ItemQuery;
}

const MOST_NAMED_BARS = 7;

export function sumOf(parts: readonly Totals[]): Totals {
  return {
    count: parts.reduce((sum, { count }) => sum + count, 0),
    totalMinor: parts.reduce((sum, { totalMinor }) => sum + totalMinor, 0),
  };
}

/** What lies in a box counts for the box's room. Largest first. */
function topLevelTotals(rows: readonly GroupTotals[], groups: readonly Group[]): GroupTotals[] {
  const parents = new Map(groups.map(({ id, parentId }) => [id, parentId]));
  const tops = new Map<string | null, GroupTotals>();
  for (const row of rows) {
    const groupId = row.groupId && (parents.get(row.groupId) ?? row.groupId);
    const soFar = tops.get(groupId);
    tops.set(groupId, { ...(soFar ? sumOf([soFar, row]) : row), groupId });
  }
  return [...tops.values()].sort((a, b) => b.totalMinor - a.totalMinor || b.count - a.count);
}

/** Every item is in one bar, so the bars add up to the total. */
export function barsOf(
  kind: GroupKind,
  rows: readonly GroupTotals[],
  groups: readonly Group[],
): Bar[] {
  const idsOf = (parts: GroupTotals[]): (string | null)[] => parts.map(({ groupId }) => groupId);
  const bar = (parts: GroupTotals[], op: 'anyOf' | 'noneOf', values = idsOf(parts)): Bar => ({
    ...sumOf(parts),
    groupIds: idsOf(parts),
    query: withCondition(ALL_ITEMS, kind, { op, values }),
  });
  const tops = topLevelTotals(rows, groups);
  const named = tops.filter(({ groupId }) => groupId !== null);
  const small = named.length > MOST_NAMED_BARS ? named.splice(MOST_NAMED_BARS - 1) : [];
  return [
    ...named.map((row) => bar([row], 'anyOf')),
    // By exclusion, which keeps the link short however many there are.
    ...(small.length > 0 ? [bar(small, 'noneOf', [...idsOf(named), null])] : []),
    ...tops.filter(({ groupId }) => groupId === null).map((row) => bar([row], 'anyOf')),
  ];
}
