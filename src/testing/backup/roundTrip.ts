import { readFileSync } from 'node:fs';

import { createLocalBackup, restoreFromFile } from '@/actions/backup/local';
import type { RestoreControls } from '@/actions/backup/restoring';
import type { Manifest } from '@/core/backup/format';
import { withFilesRenamed } from '@/core/backup/records';
import { pathsOf } from '@/core/files';
import { readCatalog } from '@/repositories/catalog';
import { readItems, seqsWhere } from '@/repositories/items';
import { readSettings } from '@/repositories/settings';
import { EVERY_ITEM } from '@/repositories/totals';
import { listViews } from '@/repositories/views';

import type { TestContext } from '../context';
import { scratchFile } from '../standIns/files';

export async function backUp(context: TestContext): Promise<Buffer> {
  await createLocalBackup(context);
  return readFileSync(context.sharing.shared.at(-1)?.uri ?? '');
}

export function restore(
  context: TestContext,
  backup: Uint8Array,
  controls: Partial<RestoreControls> = {},
): Promise<Manifest | null> {
  context.files.nextPick = scratchFile('renamed.bin', backup);
  return restoreFromFile(context, { approve: async () => true, ...controls });
}

/** All that the owner made, with each file's content in place of its path. */
export async function contentsOf({ db, files }: TestContext) {
  const { items, settings, ...rest } = await db.read(async (sql) => ({
    items: await readItems(
      sql,
      (await seqsWhere(sql, EVERY_ITEM)).sort((a, b) => a - b),
    ),
    settings: await readSettings(sql),
    catalog: await readCatalog(sql),
    views: await listViews(sql),
    reminders: await sql.all('SELECT * FROM reminders ORDER BY id'),
  }));
  const contents = new Map<string, string>();
  for (const path of items.flatMap(pathsOf)) {
    if (await files.uri(path)) contents.set(path, (await files.bytes(path)).toString('base64'));
  }
  const { currency, theme, design, accentColor, layout, alertTime, alertDays } = settings;
  return {
    ...rest,
    settings: { currency, theme, design, accentColor, layout, alertTime, alertDays },
    items: items.map((item) => withFilesRenamed(item, (path) => contents.get(path) ?? 'lost')),
  };
}
