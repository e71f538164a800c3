import type { ItemInput } from '@/core/model';
import { isSameName } from '@/core/text';
import { presetIconOf } from '@/i18n/presets';
import { listGroups } from '@/repositories/groups';
import { tileColorAt } from '@/ui/theme/palettes';

import type { AppContext } from '../context';
import { deleteGroup, saveGroup } from '../groups';

/** Saves an item in a suggested category, if it has one. That is created only if the item is. */
export async function saveWithNewCategory(
  context: AppContext,
  name: string | undefined,
  item: ItemInput,
  save: (item: ItemInput) => Promise<string>,
): Promise<{ id: string; item: ItemInput }> {
  async function saveIn(categoryId: string | null): Promise<{ id: string; item: ItemInput }> {
    const filed = { ...item, categoryId };
    return { id: await save(filed), item: filed };
  }
  if (!name) return saveIn(item.categoryId);
  const categories = await context.db.read((sql) => listGroups(sql, 'category'));
  const madeMeanwhile = categories.find((category) => isSameName(category.name, name));
  if (madeMeanwhile) return saveIn(madeMeanwhile.id);
  const color = tileColorAt(categories.length);
  const icon = presetIconOf('category', name);
  const categoryId = await saveGroup(context, 'category', { name, color, icon });
  try {
    return await saveIn(categoryId);
  } catch (error) {
    await deleteGroup(context, 'category', categoryId, null);
    throw error;
  }
}
