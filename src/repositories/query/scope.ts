import { dayAt } from '@/core/days';
import type { Catalog, Day } from '@/core/model';
import type { Reader } from '@/db/types';

import { readCatalog } from '../catalog';
import { readSettings } from '../settings';

/** What a query's meaning depends on, besides the items. */
export interface QueryScope {
  today: Day;
  currency: string;
  catalog: Catalog;
}

export async function readScope(sql: Reader, now: number): Promise<QueryScope> {
  const { currency } = await readSettings(sql);
  return { today: dayAt(now), currency, catalog: await readCatalog(sql) };
}
