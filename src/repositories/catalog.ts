import type { Catalog } from '@/core/model';
import type { Reader } from '@/db/types';

import { listGroups } from './groups';
import { listProperties } from './properties';

export async function readCatalog(sql: Reader): Promise<Catalog> {
  return {
    category: await listGroups(sql, 'category'),
    location: await listGroups(sql, 'location'),
    properties: await listProperties(sql),
  };
}
