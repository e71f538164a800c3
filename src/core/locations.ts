import type { Group } from './model';
import { sortByName } from './sortKey';
import { cleanLine, isSameName } from './text';

// Locations nest one level. Categories pass through the same functions, as groups without parents.

export const PATH_SEPARATOR = ' › ';

type Nested = Pick<Group, 'id' | 'parentId'>;

export const isTopLevel = (group: Nested | undefined): boolean => group?.parentId === null;

/** With a null id, those at the top. */
export function childrenOf<T extends Nested>(groups: readonly T[], id: string | null): T[] {
  return groups.filter(({ parentId }) => parentId === id);
}

/** One that lies more than a level deep, inside itself, or inside one that is not there. */
export function findMisnested<T extends Nested>(groups: readonly T[]): T | undefined {
  const tops = new Set(groups.filter(isTopLevel).map(({ id }) => id));
  return groups.find(({ parentId }) => parentId !== null && !tops.has(parentId));
}

/** Gives each its path, in natural order, with children straight after their parent. */
export function arrangeGroups(rows: readonly Omit<Group, 'path'>[]): Group[] {
  const sorted = sortByName([...rows], ({ name }) => name);
  const families = new Map<string | null, Group[]>(
    sorted.filter(isTopLevel).map((row) => [row.id, [{ ...row, path: row.name }]]),
  );
  for (const row of sorted) {
    const family = families.get(row.parentId);
    family?.push({ ...row, path: `${family[0]?.name}${PATH_SEPARATOR}${row.name}` });
  }
  return [...families.values()].flat();
}

/** Empty at the top. */
export const parentNameOf = ({ path, name }: Group): string =>
  path.slice(0, -(PATH_SEPARATOR + name).length);

/** Keeps every name within one level: House, Garage, Shelf become House and Garage Shelf. */
export const inOneLevel = ([room, ...rest]: readonly string[]): string[] =>
  [room ?? '', rest.join(' ')].filter(Boolean);

/** The one or two names that a typed path, such as "House > Garage", stands for. */
export const splitPath = (typed: string): string[] =>
  inOneLevel(typed.split(/[>›]/).map(cleanLine).filter(Boolean));

export function findNamed(
  groups: readonly Group[],
  parentId: string | null,
  name: string,
): Group | undefined {
  return childrenOf(groups, parentId).find((group) => isSameName(group.name, name));
}

/**
 * The places, as their names from the top, that a typed path may mean and that do not exist yet.
 * A path that starts at a box goes on in that box's room.
 */
export function newPlacesFor(places: readonly Group[], typed: string): string[][] {
  const [first, rest] = splitPath(typed);
  if (first === undefined) return [];
  if (rest === undefined) return findNamed(places, null, first) ? [] : [[first]];
  const starts = places.filter(({ name }) => isSameName(name, first));
  if (starts.length === 0) return [[first, rest]];
  return starts
    .sort((a, b) => Number(isTopLevel(b)) - Number(isTopLevel(a)))
    .flatMap((start) => {
      const [room, box] = isTopLevel(start)
        ? [start.name, rest]
        : [parentNameOf(start), `${start.name} ${rest}`];
      return findNamed(places, start.parentId ?? start.id, box) ? [] : [[room, box]];
    });
}

/** A location includes its children: these ids, and those of the groups inside them. */
export function idsWithChildren(
  groups: readonly Nested[],
  ids: readonly (string | null)[],
): string[] {
  const named = new Set(ids);
  return groups
    .filter(({ id, parentId }) => named.has(id) || (parentId !== null && named.has(parentId)))
    .map(({ id }) => id);
}

/** Adds each child's count to its parent's. */
export function withChildren(
  counts: Record<string, number>,
  groups: readonly Nested[],
): Record<string, number> {
  const totals = { ...counts };
  for (const { id, parentId } of groups) {
    if (parentId !== null) totals[parentId] = (totals[parentId] ?? 0) + (counts[id] ?? 0);
  }
  return totals;
}
