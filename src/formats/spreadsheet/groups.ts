import { LIMITS } from '@/core/limits';
import { inOneLevel, PATH_SEPARATOR } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { readOthersPath, readOwnPath } from '@/core/spreadsheet/textCells';
import { cleanLine, clipLine, sameNameKey } from '@/core/text';
import { presetIconOf } from '@/i18n/presets';
import { tileColorAt } from '@/ui/theme/palettes';

interface FoundGroup {
  id: string | null;
  /** A name was too long to keep whole. */
  isCut: boolean;
}

export interface GroupFinder {
  /** Each cell holds a name or, for a location, a path. */
  find: (cells: readonly string[]) => FoundGroup;
  /** Those that do not exist yet, parents first. */
  made: Group[];
}

export function groupFinder(
  kind: GroupKind,
  existing: readonly Group[],
  { newId, isOwn }: { newId: () => string; isOwn: boolean },
): GroupFinder {
  const keyFor = (parentId: string | null, name: string): string =>
    `${parentId} ${sameNameKey(name)}`;
  const groups = new Map(existing.map((group) => [keyFor(group.parentId, group.name), group]));
  const found = new Map<string, FoundGroup>();
  const made: Group[] = [];

  function inside(parent: Group | undefined, name: string): Group {
    const parentId = parent?.id ?? null;
    const known = groups.get(keyFor(parentId, name));
    if (known) return known;
    const group = {
      id: newId(),
      name,
      parentId,
      path: parent ? parent.name + PATH_SEPARATOR + name : name,
      color: tileColorAt(groups.size),
      icon: presetIconOf(kind, name),
    };
    groups.set(keyFor(parentId, name), group);
    made.push(group);
    return group;
  }

  function namesIn(cell: string): string[] {
    if (isOwn) return kind === 'location' ? readOwnPath(cell) : [readOwnPath(cell).join(' ')];
    return kind === 'category' || groups.has(keyFor(null, cell)) ? [cell] : readOthersPath(cell);
  }

  function resolve(cells: readonly string[]): FoundGroup {
    const names = inOneLevel(cells.flatMap(namesIn).map(cleanLine).filter(Boolean));
    const labels = names.map((name) => clipLine(name, LIMITS.labelLength));
    const group = labels.reduce<Group | undefined>(inside, undefined);
    return { id: group?.id ?? null, isCut: labels.join() !== names.join() };
  }

  return {
    made,
    find(cells) {
      const key = cells.join('\0');
      const group = found.get(key) ?? resolve(cells);
      found.set(key, group);
      return group;
    },
  };
}
