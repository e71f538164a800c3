import type { AppContext } from '@/actions/context';
import type { Item } from '@/core/model';
import { queryOf, type ItemQuery } from '@/core/query/query';
import { readCatalog } from '@/repositories/catalog';
import { readItems } from '@/repositories/items';
import { findAllSeqs } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';

/** The items that a query gives today, in its order. */
export function itemsFor(
  { db, clock }: AppContext,
  query: Partial<ItemQuery> = {},
): Promise<Item[]> {
  return db.read(async (sql) =>
    readItems(sql, await findAllSeqs(sql, queryOf(query), await readScope(sql, clock.now()))),
  );
}

export async function namesFor(context: AppContext, query?: Partial<ItemQuery>): Promise<string[]> {
  return (await itemsFor(context, query)).map(({ name }) => name);
}

/** The id of each category, location and property, by name. */
export async function idsByName({ db }: AppContext): Promise<Record<string, string>> {
  const { category, location, properties } = await db.read(readCatalog);
  return Object.fromEntries(
    [...category, ...location, ...properties].map(({ id, name }) => [name, id]),
  );
}
