import type { AppContext } from '@/actions/context';
import { createGroupAtPath } from '@/actions/groups';
import { addItems } from '@/actions/items';
import { buyPremium } from '@/actions/premium';
import { saveProperty, type PropertyInput } from '@/actions/properties';
import { BLANK_ITEM } from '@/core/item';
import { LIMITS } from '@/core/limits';
import { type GroupKind, type ItemInput } from '@/core/model';
import { isSameName } from '@/core/text';
import { listProperties } from '@/repositories/properties';
import { countItems } from '@/repositories/totals';
import { tileColorAt } from '@/ui/theme/palettes';

/** An item that names its category, its location ("House › Garage") and its properties. */
export interface Seed extends Partial<ItemInput> {
  name: string;
  category?: string;
  location?: string;
  /** Stored text by property name. Properties that are not defined become text ones. */
  values?: Record<string, string>;
}

const BATCH_SIZE = 2000;

/** Saves seeds through the app's own write path, buying Premium to pass the free limit. */
export async function fill(
  context: AppContext,
  seeds: readonly Seed[],
  definitions: readonly PropertyInput[] = [],
): Promise<string[]> {
  const { db } = context;
  if ((await db.read(countItems)) + seeds.length > LIMITS.freeItems) await buyPremium(context);

  const knownIds = new Map<string, string>();
  async function remembered(key: string, find: () => Promise<string>): Promise<string> {
    const id = knownIds.get(key) ?? (await find());
    knownIds.set(key, id);
    return id;
  }
  const groupId = async (kind: GroupKind, path: string | undefined): Promise<string | null> =>
    path
      ? remembered(`${kind}/${path}`, () =>
          createGroupAtPath(context, kind, path, tileColorAt(knownIds.size)),
        )
      : null;
  const propertyId = (input: PropertyInput): Promise<string> =>
    remembered(`property/${input.name}`, async () => {
      const twin = (await db.read(listProperties)).find(({ name }) => isSameName(name, input.name));
      return twin?.id ?? saveProperty(context, input);
    });

  for (const definition of definitions) await propertyId(definition);
  const ids: string[] = [];
  for (let start = 0; start < seeds.length; start += BATCH_SIZE) {
    const inputs: ItemInput[] = [];
    for (const { category, location, values = {}, ...fields } of seeds.slice(
      start,
      start + BATCH_SIZE,
    )) {
      const properties: Record<string, string> = {};
      for (const [name, value] of Object.entries(values)) {
        properties[await propertyId({ name, type: 'text' })] = value;
      }
      inputs.push({
        ...BLANK_ITEM,
        categoryId: await groupId('category', category),
        locationId: await groupId('location', location),
        valueSource: typeof fields.currentValueMinor === 'number' ? 'manual' : null,
        properties,
        ...fields,
      });
    }
    ids.push(...(await addItems(context, inputs)));
  }
  return ids;
}
