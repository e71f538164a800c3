import type { PropertyType } from '@/core/model';
import type { Reader, Writer } from '@/db/types';

import {
  itemKeys,
  KEY_COLUMNS,
  KEYED_FIELDS,
  propertyKeys,
  rulesVersion,
  type KeyedFields,
} from '../keys';
import { refreshReminderKeys } from '../reminders/rows';
import { clearIndex, indexItems } from './indexing';

const ITEMS_PER_STEP = 1024;

/** Whether the index was built by other rules than today's, or only in part. */
export async function isIndexStale(sql: Reader): Promise<boolean> {
  const stale = await sql.first(
    'SELECT 1 FROM search_state WHERE version <> ? OR rebuiltTo IS NOT NULL',
    [rulesVersion()],
  );
  return stale !== null;
}

/** The last item that is done. An index of another version is emptied first. */
async function resumePoint(sql: Writer): Promise<number | null> {
  const state = await sql.first<{ version: number; rebuiltTo: number | null }>(
    'SELECT version, rebuiltTo FROM search_state',
  );
  if (!state || state.version === rulesVersion()) return state?.rebuiltTo ?? null;
  await clearIndex(sql);
  await refreshReminderKeys(sql);
  return 0;
}

async function refreshValueKeys(sql: Writer, after: number, last: number): Promise<void> {
  const values = await sql.all<{ seq: number; id: string; type: PropertyType; value: string }>(
    `SELECT itemSeq AS seq, id, type, value FROM property_values
     CROSS JOIN property_defs ON id = propertyId WHERE itemSeq > ? AND itemSeq <= ?`,
    [after, last],
  );
  const keyed = values.map(({ type, value, ...row }) => ({ ...row, ...propertyKeys(type, value) }));
  await sql.run(
    `UPDATE property_values
     SET textKey = fresh.value ->> 'textKey', orderKey = fresh.value ->> 'orderKey'
     FROM json_each(?) fresh
     WHERE itemSeq = fresh.value ->> 'seq' AND propertyId = fresh.value ->> 'id'`,
    [JSON.stringify(keyed)],
  );
}

/** Rebuilds the keys and the index of the next items. Gives the share done, which ends at 1. */
export async function rebuildStep(sql: Writer): Promise<number> {
  const after = await resumePoint(sql);
  if (after === null) return 1;
  const items = await sql.all<KeyedFields & { seq: number }>(
    `SELECT seq, ${KEYED_FIELDS.join()} FROM items WHERE seq > ? ORDER BY seq LIMIT ?`,
    [after, ITEMS_PER_STEP],
  );
  const last = items.at(-1)?.seq ?? after;
  await sql.run(
    `UPDATE items SET ${KEY_COLUMNS.map((key) => `${key} = fresh.value ->> '${key}'`).join()}
     FROM json_each(?) fresh WHERE seq = fresh.value ->> 'seq'`,
    [JSON.stringify(items.map((item) => ({ seq: item.seq, ...itemKeys(item) })))],
  );
  await refreshValueKeys(sql, after, last);
  await indexItems(
    sql,
    items.map(({ seq }) => seq),
  );

  const progress = await sql.first<{ share: number | null }>(
    'SELECT total(seq <= ?) / count(*) AS share FROM items',
    [last],
  );
  const share = progress?.share ?? 1;
  await sql.run('UPDATE search_state SET rebuiltTo = ?', [share < 1 ? last : null]);
  return share;
}
