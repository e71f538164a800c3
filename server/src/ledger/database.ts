import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteDialect,
  type Dialect,
  type Migration,
} from 'kysely';
import { Pool } from 'pg';

import { logFault } from '../log';
import type { ServerSettings } from '../settings';

interface Tables {
  /** One row a credit. `held_until` is set while the model works, and null once it has answered. */
  charges: { request_id: string; device_id: string; month: string; held_until: number | null };
  /** A single row: the model calls of the latest day. */
  model_calls: { day: string; calls: number };
}
export type LedgerDatabase = Kysely<Tables>;

const STALL_MS = 5000;

/** Applied in the order of their names. Released entries never change. */
const MIGRATIONS: Record<string, Migration> = {
  '001-ledger': {
    async up(db: LedgerDatabase): Promise<void> {
      await db.schema
        .createTable('charges')
        .addColumn('request_id', 'text', (column) => column.primaryKey())
        .addColumn('device_id', 'text', (column) => column.notNull())
        .addColumn('month', 'text', (column) => column.notNull())
        .addColumn('held_until', 'bigint')
        .execute();
      await db.schema
        .createIndex('charges_by_device')
        .on('charges')
        .columns(['device_id', 'month', 'held_until'])
        .execute();
      await db.schema
        .createTable('model_calls')
        .addColumn('day', 'text', (column) => column.notNull())
        .addColumn('calls', 'integer', (column) => column.notNull())
        .execute();
      await db.insertInto('model_calls').values({ day: '', calls: 0 }).execute();
    },
  },
};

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
  return new SqliteDialect({ database });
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
