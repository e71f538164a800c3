import { queryOf, type ItemQuery } from '@/core/query/query';
import type { FoundPage } from '@/core/search/results';
import { findPage, findTotals } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';

import { createTestContext, type TestContext } from './context';
import { fill, type Seed } from './fill';

export async function inventory(seeds: readonly (Seed | string)[]): Promise<TestContext> {
  const context = await createTestContext();
  await fill(
    context,
    seeds.map((seed) => (typeof seed === 'string' ? { name: seed } : seed)),
  );
  return context;
}

/** A page for a text, with the count that the list shows above it. */
export function search(
  { db }: TestContext,
  text: string,
  offset = 0,
  more: Partial<ItemQuery> = {},
): Promise<FoundPage & { count: number; names: string[]; relatedNames: string[] }> {
  return db.read(async (sql) => {
    const query = queryOf({ text, ...more });
    const scope = await readScope(sql, 0);
    const page = await findPage(sql, query, scope, offset);
    const { count } = await findTotals(sql, query, scope);
    const names = page.rows.map(({ name }) => name);
    return { ...page, count, names, relatedNames: page.related.map(({ name }) => name) };
  });
}
