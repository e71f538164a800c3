import { locationRecord } from '@/core/backup/records';
import { childrenOf, findMisnested, findNamed, isTopLevel, splitPath } from '@/core/locations';
import type { Group, GroupKind } from '@/core/model';
import { rememberName, replaceGroup } from '@/core/query/rewrite';
import { Refusal } from '@/core/refusal';
import { clipLine } from '@/core/text';
import type { Writer } from '@/db/types';
import { organizeCopy } from '@/i18n/organize';
import { deleteGroupRow, directlyIn, listGroups, writeGroups } from '@/repositories/groups';
import { seqsWhere } from '@/repositories/items';
import { indexItems } from '@/repositories/search/indexing';

import type { AppContext } from './context';
import { regroup } from './items';
import { writeWithQueries, type ViewHandling } from './queryRewrites';
import { nameNotAmong, requireFreeName, requireStorable } from './validation';

export type GroupInput = Pick<Group, 'name'> & Partial<Omit<Group, 'path'>>;

async function reindexGroups(
  sql: Writer,
  kind: GroupKind,
  groups: readonly Group[],
): Promise<void> {
  const where = directlyIn(kind, ...groups.map(({ id }) => id));
  await indexItems(sql, await seqsWhere(sql, where), ['place']);
}

/** Creates a category or location, or changes the one with `input.id`. Gives its id. */
export function saveGroup(
  context: AppContext,
  kind: GroupKind,
  input: GroupInput,
): Promise<string> {
  return context.db.write(async (sql) => {
    const { id = context.newId(), color = null, icon = null, parentId = null } = input;
    const groups = await listGroups(sql, kind);
    const before = groups.find((group) => group.id === id);
    const others = groups.filter((group) => group !== before);
    if (findMisnested([...others, { id, parentId }])) {
      throw new Refusal(organizeCopy.oneLevel, 'parentId');
    }
    const name = requireFreeName(input.name, childrenOf(others, parentId));
    const group = { id, name, color, icon, parentId };
    requireStorable(locationRecord, group);

    await writeGroups(sql, kind, [group]);
    if (before && (before.name !== name || before.parentId !== parentId)) {
      await reindexGroups(sql, kind, [before, ...childrenOf(groups, id)]);
    }
    return id;
  });
}

/** Finds or creates a group by name. A location may be typed with its parent: "House > Garage". */
export async function createGroupAtPath(
  context: AppContext,
  kind: GroupKind,
  path: string | readonly string[],
  color: string | null = null,
  iconOf?: (kind: GroupKind, name: string) => string | null,
): Promise<string> {
  const [top = '', ...inside] =
    kind === 'location' && typeof path === 'string' ? splitPath(path) : [path].flat();
  const names = [top, ...inside].map((name) => requireFreeName(name, []));
  const groups = await context.db.read((sql) => listGroups(sql, kind));
  let id = '';
  for (const name of names) {
    const parentId = id || null;
    const icon = iconOf?.(kind, name);
    const twin = findNamed(groups, parentId, name);
    id = twin?.id ?? (await saveGroup(context, kind, { name, parentId, color, icon }));
  }
  return id;
}

/**
 * Deletes a category or location. Its items go to `successorId`, or are left without one. Its
 * children keep their items, and move inside the successor where that can hold them, or to the top.
 */
export function deleteGroup(
  context: AppContext,
  kind: GroupKind,
  id: string,
  successorId: string | null,
  views: ViewHandling = 'follow',
): Promise<void> {
  return writeWithQueries(context, async (sql, follow) => {
    const groups = await listGroups(sql, kind);
    const doomed = groups.find((group) => group.id === id);
    if (!doomed) return;
    const others = groups.filter((group) => group !== doomed);
    const successor = others.find((group) => group.id === successorId);
    if (successorId !== null && !successor) throw new Refusal(organizeCopy.successorGone);

    const children = childrenOf(others, id);
    const parentId = isTopLevel(successor) ? successorId : null;
    const siblings = childrenOf(others, parentId);
    for (const child of children) {
      // "Garage" from "House" becomes "Garage (House)" where its new siblings have a Garage.
      const name = nameNotAmong(
        child.name,
        siblings,
        (attempt) => ` (${attempt === 1 ? clipLine(doomed.name, 20) : attempt})`,
      );
      const moved = { ...child, parentId, name };
      siblings.push(moved);
      await writeGroups(sql, kind, [moved]);
    }
    await reindexGroups(sql, kind, children);
    await regroup(context, sql, await seqsWhere(sql, directlyIn(kind, id)), kind, successorId);
    await deleteGroupRow(sql, kind, id);

    const heirs = successor && [successor, ...(parentId === null ? children : [])];
    await follow((query) =>
      heirs && views === 'follow'
        ? replaceGroup(
            query,
            kind,
            id,
            heirs.map((heir) => heir.id),
          )
        : rememberName(query, doomed),
    );
  });
}
