import { LIMITS } from '@/core/limits';
import { isStorageFull } from '@/core/storageFull';
import type { Writer } from '@/db/types';
import { filePathsOf, filePathsOnlyOf } from '@/repositories/filePaths';
import { deleteItemRows, seqsOf } from '@/repositories/items';
import { unindexItems } from '@/repositories/search/indexing';

import type { AppContext } from '../context';
import { endHold, releaseFiles } from '../files/release';
import { bringBack, readUndoCopy } from './undoCopy';

export interface Deletion {
  count: number;
  /** Null if the items are gone for good. Otherwise call one of the two. */
  undo: { bringBack: () => Promise<void>; letGo: () => Promise<void> } | null;
}

async function deleteRows(sql: Writer, seqs: readonly number[]): Promise<string[]> {
  const paths = await filePathsOf(sql, seqs);
  await unindexItems(sql, seqs);
  await deleteItemRows(sql, seqs);
  return paths;
}

async function deleteAtOnce(context: AppContext, ids: readonly string[]): Promise<number> {
  const { count, paths } = await context.db.write(async (sql) => {
    const seqs = await seqsOf(sql, ids);
    return { count: seqs.length, paths: await deleteRows(sql, seqs) };
  });
  await releaseFiles(context, paths);
  return count;
}

/**
 * Deletes for good, and gives the number deleted. SQLite needs room to journal that, so on a full
 * storage it goes by halves: fewer items need less, and make room for the next.
 */
export async function deleteItems(context: AppContext, ids: readonly string[]): Promise<number> {
  const { db, files } = context;
  try {
    return await deleteAtOnce(context, ids);
  } catch (error) {
    if (!isStorageFull(error)) throw error;
  }
  await files.reserve.spend();
  if (ids.length > 1) {
    const half = ids.length >> 1;
    const first = await deleteItems(context, ids.slice(0, half));
    return first + (await deleteItems(context, ids.slice(half)));
  }
  return deleteAtOnce(context, ids).catch(async (error: unknown) => {
    if (!isStorageFull(error)) throw error;
    // The last room to be had is that of the item's own files.
    const paths = await db.read(async (sql) => filePathsOnlyOf(sql, await seqsOf(sql, ids)));
    for (const path of files.unheld(paths)) await files.remove(path);
    return deleteAtOnce(context, ids);
  });
}

async function deleteKeepingCopy(context: AppContext, ids: readonly string[]): Promise<Deletion> {
  const hold = context.files.hold();
  const letGo = (): Promise<void> => endHold(context, hold);
  try {
    const copy = await context.db.write(async (sql) => {
      const kept = await readUndoCopy(sql, await seqsOf(sql, ids));
      hold.keep(await deleteRows(sql, kept.seqs));
      return kept;
    });
    const undo = { bringBack: () => bringBack(context, copy).then(letGo), letGo };
    return { count: copy.seqs.length, undo };
  } catch (error) {
    await letGo();
    throw error;
  }
}

/** Deletes so that it can be undone, unless the items are too many or their room is needed. */
export async function deleteWithUndo(
  context: AppContext,
  ids: readonly string[],
): Promise<Deletion> {
  const { reserve } = context.files;
  if (ids.length <= LIMITS.undoItems && (await reserve.hasRoomBeside())) {
    try {
      return await deleteKeepingCopy(context, ids);
    } catch (error) {
      if (!isStorageFull(error)) throw error;
    }
  }
  return { count: await deleteItems(context, ids).finally(reserve.keep), undo: null };
}
