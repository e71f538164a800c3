import { strToU8 } from 'fflate';

import { partPath, type Counts, type Manifest, type RecordKind } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import { settingsRecord } from '@/core/backup/records';
import { pathsOf } from '@/core/files';
import type { Database, Reader } from '@/db/types';
import { requireCountsFit, requirePartFits, requireRecordFits } from '@/formats/backupRefusals';
import type { ZipWriter } from '@/formats/zip/writer';
import {
  BATCH_ROWS,
  eachItemBatch,
  OWNER_TABLES,
  readCounts,
} from '@/repositories/backup/inventory';
import { readCatalog } from '@/repositories/catalog';
import { readItems } from '@/repositories/items';
import { readPortableReminders } from '@/repositories/reminders/portable';
import { readSettings } from '@/repositories/settings';
import { listViews } from '@/repositories/views';

import { startStep } from './meter';

// A part ends at the first record past this length, so that a phone never parses much at once.
const PART_LENGTH = 256 * 1024;

export interface Snapshot {
  counts: Counts;
  parts: Manifest['parts'];
  fileNames: Set<string>;
  dataBytes: number;
  /** Equal for equal data. Files never change under their names, so it covers them too. */
  fingerprint: string;
}

/** Writes all records into the archive, a page at a time. */
export async function writeSnapshot(
  sql: Reader,
  zip: ZipWriter,
  controls: JobControls,
): Promise<Snapshot> {
  const counts = await readCounts(sql);
  requireCountsFit(counts);
  const advance = startStep(controls, 'reading', counts.items);
  const parts: Manifest['parts'] = {};
  const fileNames = new Set<string>();
  let dataBytes = 0;
  let kindBytes = 0;
  let checksum = 0;
  let lines: string[] = [];
  let length = 0;

  async function endPart(recordKind: RecordKind): Promise<void> {
    if (lines.length === 0) return;
    const number = (parts[recordKind] ?? 0) + 1;
    const path = partPath(recordKind, number);
    const bytes = strToU8(`[\n${lines.join(',\n')}\n]\n`);
    kindBytes = (number === 1 ? 0 : kindBytes) + bytes.length;
    requirePartFits(recordKind, bytes.length, kindBytes);
    checksum = (Math.imul(checksum, 31) + (await zip.add(path, (append) => append(bytes)))) >>> 0;
    parts[recordKind] = number;
    dataBytes += bytes.length;
    [lines, length] = [[], 0];
    await advance(0);
  }
  async function add(
    recordKind: RecordKind,
    records: readonly object[],
    isLast = true,
  ): Promise<void> {
    for (const record of records) {
      requireRecordFits(recordKind, record);
      const line = JSON.stringify(record);
      lines.push(line);
      length += line.length;
      if (length > PART_LENGTH) await endPart(recordKind);
    }
    if (isLast) await endPart(recordKind);
    await advance(recordKind === 'items' ? records.length : 0);
  }

  const { category, location, properties } = await readCatalog(sql);
  await add('settings', [settingsRecord.parse(await readSettings(sql))]);
  await add(
    'categories',
    category.map(({ id, name, color, icon }) => ({ id, name, color, icon })),
  );
  await add(
    'locations',
    location.map(({ path: _derived, ...row }) => row),
  );
  await add('properties', properties);
  await add('views', await listViews(sql));

  // In the order of their keys, which breaks ties in every list.
  await eachItemBatch(sql, async (seqs) => {
    const items = await readItems(sql, seqs);
    items.flatMap(pathsOf).forEach((name) => fileNames.add(name));
    await add('items', items, false);
  });
  await endPart('items');
  let after: string | null = null;
  do {
    const { reminders, next } = await readPortableReminders(sql, after, BATCH_ROWS);
    await add('reminders', reminders, next === null);
    after = next;
  } while (after !== null);

  return { counts, parts, fileNames, dataBytes, fingerprint: `${dataBytes}-${checksum}` };
}

/**
 * Runs a long read on one moment of the data. It first tries between the app's other jobs, so that
 * screens keep working. Only if the owner changed something meanwhile does it run again alone.
 */
export async function atOneMoment<T>(db: Database, job: (sql: Reader) => Promise<T>): Promise<T> {
  const background = { background: true };
  let changed = false;
  const stopWatching = db.onChange((tables) => {
    changed ||= tables.has('settings') || OWNER_TABLES.some((table) => tables.has(table));
  });
  const result = await job({
    all: (statement, params) => db.read((sql) => sql.all(statement, params), background),
    first: (statement, params) => db.read((sql) => sql.first(statement, params), background),
  }).finally(stopWatching);
  return changed ? db.read(job) : result;
}
