import type { Kysely, Migration } from 'kysely';

export interface Tables {
  /** One row a credit. `held_until` is set while the model works, and null once it has answered. */
  charges: { request_id: string; device_id: string; month: string; held_until: number | null };
  /** A single row: the model calls of the latest day. */
  model_calls: { day: string; calls: number };
  /** The recent requests, which may be sent again uncharged in case their answer was lost. */
  repeats: { request_id: string; content_hash: string; tries_left: number; open_until: number };
}

/** Applied in the order of their names. Released entries never change. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-ledger': {
    async up(db: Kysely<Tables>): Promise<void> {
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
  '002-repeats': {
    async up(db: Kysely<Tables>): Promise<void> {
      await db.schema
        .createTable('repeats')
        .addColumn('request_id', 'text', (column) => column.primaryKey())
        .addColumn('content_hash', 'text', (column) => column.notNull())
        .addColumn('tries_left', 'integer', (column) => column.notNull())
        .addColumn('open_until', 'bigint', (column) => column.notNull())
        .execute();
      await db.schema.createIndex('repeats_by_end').on('repeats').column('open_until').execute();
    },
  },
};
