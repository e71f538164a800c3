import { inTransaction } from './transaction';
import type { Driver } from './types';

interface Table {
  name: string;
  withoutRowid: number;
}

/** Reads the table's own pages and none of its indexes, which may be what is damaged. */
async function copyTable(driver: Driver, { name, withoutRowid }: Table): Promise<void> {
  const columns = await driver.all<{ name: string }>(
    `SELECT name FROM pragma_table_info(?, 'source')`,
    [name],
  );
  const list = columns.map((column) => `"${column.name}"`).join();
  const ownPages = withoutRowid ? `INDEXED BY sqlite_autoindex_${name}_1` : 'NOT INDEXED';
  await driver.exec(
    `INSERT INTO main.${name} (${list}) SELECT ${list} FROM source.${name} ${ownPages}`,
  );
}

/** Replaces the rows of the wanted tables with those of a file beside this one: all, or none. */
export async function copyTables(
  driver: Driver,
  sourceName: string,
  isWanted: (table: string) => boolean = () => true,
): Promise<void> {
  const tables = await driver.all<Table>(
    `SELECT s.name, t.wr AS withoutRowid FROM sqlite_schema s, pragma_table_list(s.name) t
     WHERE s.type = 'table' AND s.name NOT LIKE 'sqlite%' ORDER BY s.rowid`,
  );
  const wanted = tables.filter(({ name }) => isWanted(name));
  const [own] = await driver.all<{ file: string }>('PRAGMA database_list');
  await driver.run('ATTACH ? AS source', [(own?.file ?? '').replace(/[^/\\]*$/, sourceName)]);
  try {
    // Deferred, since an immediate transaction would also begin to write to the source.
    await inTransaction(
      driver,
      async () => {
        await driver.exec('PRAGMA defer_foreign_keys = ON');
        for (const { name } of wanted) await driver.exec(`DELETE FROM main.${name}`);
        for (const table of wanted) await copyTable(driver, table);
      },
      'DEFERRED',
    );
  } finally {
    // A full storage may have cost the connection, and this must not hide that cause.
    await driver.exec('DETACH source').catch(() => undefined);
  }
}
