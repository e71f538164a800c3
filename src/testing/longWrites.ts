import type { AppContext } from '@/actions/context';
import { deleteItems } from '@/actions/deleting/deleteItems';
import { createGroupAtPath, saveGroup } from '@/actions/groups';
import { editItem, moveItems } from '@/actions/items';
import { updateSearchIndex } from '@/actions/search';
import { listGroups } from '@/repositories/groups';
import { readItems } from '@/repositories/items';

/** Leaves the index as an earlier release would have: of another version, and of no use. */
export const outdateIndex = ({ db }: AppContext): Promise<void> =>
  db.write((sql) => sql.exec('UPDATE search_state SET version = 0; DELETE FROM search_terms'));

async function everyId({ db }: AppContext): Promise<string[]> {
  const rows = await db.read((sql) => sql.all<{ id: string }>('SELECT id FROM items'));
  return rows.map(({ id }) => id);
}

/** The writes that grow with an inventory or its texts. In this order they leave it empty. */
export const LONG_WRITES = {
  async 'Edit a note'(context) {
    for (const item of await context.db.read((sql) => readItems(sql, [1]))) {
      await editItem(context, item.id, { ...item, notes: `Oak ${item.notes ?? ''}` });
    }
  },
  async 'Rename a parent location'(context) {
    const locations = await context.db.read((sql) => listGroups(sql, 'location'));
    const house = locations.find(({ path }) => path === 'House');
    await saveGroup(context, 'location', { ...house, name: 'Town villa' });
  },
  async 'Move all'(context) {
    const target = await createGroupAtPath(context, 'location', 'New flat');
    await moveItems(context, await everyId(context), 'location', target);
  },
  async 'Rebuild the index'(context) {
    await outdateIndex(context);
    await updateSearchIndex(context, () => undefined);
  },
  async 'Delete all'(context) {
    await deleteItems(context, await everyId(context));
  },
} satisfies Record<string, (context: AppContext) => Promise<void>>;
