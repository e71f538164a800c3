import { CONNECTION_SETTINGS } from './connectionSettings';
import { ASSISTANT_TABLES } from './schema/assistant';
import { BACKUP_TABLES } from './schema/backup';
import { COUNTED_ALERTS } from './schema/countedAlerts';
import { DEADLINE_TERMS } from './schema/deadlineTerms';
import { GONE_ITEMS } from './schema/goneItems';
import { INVENTORY_TABLES } from './schema/inventory';
import { LOANS } from './schema/loans';
import { PRICE_AND_BRAND_INDEXES } from './schema/questions';
import { RECOVERY_TABLES } from './schema/recovery';
import { REMINDER_RULES } from './schema/reminderRules';
import { REMINDER_TABLES } from './schema/reminders';
import { SEARCH_TABLES } from './schema/search';
import { SETTINGS_TABLES } from './schema/settings';
import { inTransaction } from './transaction';
import type { Driver } from './types';

/** Entry n takes a database from version n to n + 1. Released entries never change. */
export const MIGRATIONS: readonly string[] = [
  [
    INVENTORY_TABLES,
    SETTINGS_TABLES,
    SEARCH_TABLES,
    REMINDER_TABLES,
    BACKUP_TABLES,
    ASSISTANT_TABLES,
  ].join('\n'),
  REMINDER_RULES,
  RECOVERY_TABLES,
  DEADLINE_TERMS,
  COUNTED_ALERTS,
  PRICE_AND_BRAND_INDEXES,
  GONE_ITEMS,
  LOANS,
];

export class NewerDatabaseError extends Error {}

export async function readVersion(driver: Driver): Promise<number> {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

export async function migrate(driver: Driver, migrations: readonly string[]): Promise<void> {
  const version = await readVersion(driver);
  // Checked before any pragma, since changing the journal mode writes to the file.
  if (version > migrations.length) {
    throw new NewerDatabaseError(`Database version ${version} is newer than ${migrations.length}.`);
  }
  await driver.exec(CONNECTION_SETTINGS);
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(driver, () =>
      driver.exec(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
