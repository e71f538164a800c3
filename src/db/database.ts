import { migrate, MIGRATIONS } from './migrations';
import { createQueue } from './queue';
import { inTransaction } from './transaction';
import type { Bindable, Database, Driver, Reader, Writer } from './types';

const WRITE_TARGET = /\b(INTO|(?<!DO )UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/i;

/** For each table, those whose rows a delete in it can change through foreign keys. */
async function readDependents(driver: Driver): Promise<(table: string) => string[]> {
  const links = await driver.all<{ child: string; parent: string }>(
    `SELECT DISTINCT m.name AS child, f."table" AS parent
     FROM sqlite_schema m, pragma_foreign_key_list(m.name) f
     WHERE m.type = 'table' AND m.name <> f."table"`,
  );
  const dependentsOf = (table: string): string[] =>
    links.flatMap(({ child, parent }) => (parent === table ? [child, ...dependentsOf(child)] : []));
  return dependentsOf;
}

/** Brings the connection's schema up to date and puts it behind one queue. */
export async function openDatabase(driver: Driver, migrations = MIGRATIONS): Promise<Database> {
  try {
    await migrate(driver, migrations);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const dependentsOf = await readDependents(driver);
  const enqueue = createQueue();
  const listeners = new Set<(tables: ReadonlySet<string>) => void>();
  const followers = new Set<(share: number | null) => void>();
  const tellProgress = (share: number | null): void => followers.forEach((tell) => tell(share));

  const readerOver = (all: Reader['all']): Reader => ({
    all,
    first: async <Row>(statement: string, params?: readonly Bindable[]) =>
      (await all<Row>(statement, params))[0] ?? null,
  });
  const reader = readerOver(driver.all);

  function writerNoting(changed: Set<string>): Writer {
    function note(statement: string): void {
      const [, verb, table] = WRITE_TARGET.exec(statement) ?? [];
      if (!verb || !table) return;
      changed.add(table);
      if (/^DELETE/i.test(verb)) dependentsOf(table).forEach((child) => changed.add(child));
    }
    return {
      ...readerOver((statement, params) => {
        // A write with RETURNING comes this way.
        note(statement);
        return driver.all(statement, params);
      }),
      async run(statement, params) {
        const count = await driver.run(statement, params);
        if (count > 0) note(statement);
        return count;
      },
      exec: driver.exec,
      tellProgress,
    };
  }

  return {
    read: (job, options) => enqueue(() => job(reader), options),
    write: (job) =>
      enqueue(async () => {
        const changed = new Set<string>();
        const result = await inTransaction(driver, () => job(writerNoting(changed))).finally(() =>
          tellProgress(null),
        );
        if (changed.size > 0) listeners.forEach((listener) => listener(changed));
        return result;
      }),
    onProgress(listener) {
      followers.add(listener);
      return () => followers.delete(listener);
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(driver.close),
  };
}
