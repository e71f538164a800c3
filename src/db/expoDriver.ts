import {
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import { CONNECTION_SETTINGS } from './connectionSettings';
import type { Bindable, Driver } from './types';

const KEPT_STATEMENTS = 100;

export async function openExpoDriver(fileName: string): Promise<Driver> {
  // A connection of its own, so that closing it cannot pull one from under another caller.
  const connect = (): Promise<SQLiteDatabase> =>
    openDatabaseAsync(fileName, { useNewConnection: true });
  let connection = await connect();
  // Preparing and finalizing each cost a trip to another thread. Oldest use first.
  const statements = new Map<string, SQLiteStatement>();

  async function discard(text: string): Promise<void> {
    const statement = statements.get(text);
    statements.delete(text);
    // Finalizing repeats the statement's last error in vaguer words.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  /**
   * A browser's full quota throws straight through SQLite, and any further use of that connection,
   * closing included, can damage the file. A new one rolls the journal back, as after a crash.
   */
  async function abandonIfCutShort(error: unknown): Promise<void> {
    if (!String(error).includes('QuotaExceededError')) return;
    statements.clear();
    connection = await connect();
    await connection.execAsync(CONNECTION_SETTINGS);
  }

  async function execute<Row, Result>(
    text: string,
    params: readonly Bindable[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = statements.get(text) ?? (await connection.prepareAsync(text));
    statements.delete(text);
    statements.set(text, statement);
    const [oldest = text] = statements.keys();
    if (statements.size > KEPT_STATEMENTS) await discard(oldest);
    try {
      return await collect(await statement.executeAsync<Row>([...params]));
    } catch (error) {
      await abandonIfCutShort(error);
      await discard(text);
      throw error;
    }
  }

  return {
    all: <Row>(text: string, params: readonly Bindable[] = []) =>
      execute<Row, Row[]>(text, params, (result) => result.getAllAsync()),
    run: (text, params = []) =>
      execute(text, params, async (result) => {
        // A statement that returns rows stays open until they are read.
        await result.getAllAsync();
        return result.changes;
      }),
    exec: (script) =>
      connection.execAsync(script).catch(async (error: unknown) => {
        await abandonIfCutShort(error);
        throw error;
      }),
    async close() {
      for (const text of [...statements.keys()]) await discard(text);
      await connection.closeAsync();
    },
  };
}
