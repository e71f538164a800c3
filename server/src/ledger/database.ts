import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
} from 'kysely';
import { Pool } from 'pg';

import { logFault } from '../log';
import type { ServerSettings } from '../settings';
import { MIGRATIONS, type Tables } from './migrations';

export type LedgerDatabase = Kysely<Tables>;

const STALL_MS = 5000;

/** Kysely would migrate SQLite outside a transaction, where a crash leaves half a migration. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}

function postgres(connectionString: string): Dialect {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: STALL_MS,
    statement_timeout: STALL_MS,
    // An instance that freezes while charging must not hold the lock for the others.
    idle_in_transaction_session_timeout: STALL_MS,
  });
  // Without listeners a dropped connection, idle or in use, would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logFault('PostgreSQL', error)));
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

function sqlite(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'credits.sqlite'));
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = NORMAL');
  return new AtomicSqliteDialect({ database });
}

export async function openLedgerDatabase({
  DATABASE_URL,
  DATA_DIR,
}: ServerSettings): Promise<LedgerDatabase> {
  const db = new Kysely<Tables>({
    dialect: DATABASE_URL ? postgres(DATABASE_URL) : sqlite(DATA_DIR),
  });
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  // SQLite serves one instance, so whatever is held now was cut off by a crash.
  if (!DATABASE_URL) await db.deleteFrom('charges').where('held_until', 'is not', null).execute();
  return db;
}
