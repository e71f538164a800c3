import { openDatabase } from '@/db/database';
import { insertRows } from '@/db/statements';
import type { Database, Driver, Reader } from '@/db/types';

const SCHEMA = `
  CREATE TABLE boxes (id INTEGER PRIMARY KEY, label TEXT UNIQUE, amount INTEGER) STRICT;
  CREATE TABLE things (boxId INTEGER NOT NULL REFERENCES boxes (id) ON DELETE CASCADE) STRICT;`;
const ADD_BOX = 'INSERT INTO boxes (label) VALUES (?)';
const ODD_TEXT = `Ünï 蓝色 🧰 '; -- "%_\\`;

const countBoxes = async (sql: Reader): Promise<number | undefined> =>
  (await sql.first<{ n: number }>('SELECT count(*) AS n FROM boxes'))?.n;
const messageOf = (job: Promise<unknown>): Promise<string> => job.then(() => 'accepted', String);

interface Clause {
  observe: (db: Database) => Promise<unknown>;
  expected: unknown;
}

/** What every driver must do. Jest checks the Node driver and Playwright checks expo-sqlite. */
export const DRIVER_CONTRACT: Record<string, Clause> = {
  'overlapping writes all succeed': {
    async observe(db) {
      const save = (n: number): Promise<void> =>
        db.write(async (sql) => {
          await sql.run(ADD_BOX, [`a${n}`]);
          await sql.run(ADD_BOX, [`b${n}`]);
        });
      await Promise.all(Array.from({ length: 10 }, (_, n) => save(n)));
      return db.read(countBoxes);
    },
    expected: 20,
  },
  'a failed write names its cause, leaves nothing and spares its neighbour': {
    async observe(db) {
      const [message] = await Promise.all([
        messageOf(
          db.write(async (sql) => {
            await sql.run(ADD_BOX, ['twice']);
            await sql.run(ADD_BOX, ['twice']);
          }),
        ),
        db.write((sql) => sql.run(ADD_BOX, ['neighbour'])),
      ]);
      return [/UNIQUE/.test(message), await db.read((sql) => sql.all('SELECT label FROM boxes'))];
    },
    expected: [true, [{ label: 'neighbour' }]],
  },
  'a read never sees half of a write': {
    async observe(db) {
      let seen: Promise<unknown> = Promise.resolve();
      await db.write(async (sql) => {
        await sql.run(ADD_BOX, ['first half']);
        seen = db.read(countBoxes);
        await new Promise((resolve) => setTimeout(resolve, 20));
        await sql.run(ADD_BOX, ['second half']);
      });
      return seen;
    },
    expected: 2,
  },
  'foreign keys hold, cascade and are announced': {
    async observe(db) {
      const orphan = await messageOf(db.write((sql) => sql.run('INSERT INTO things VALUES (9)')));
      await db.write((sql) =>
        sql.exec('INSERT INTO boxes (id) VALUES (1); INSERT INTO things VALUES (1)'),
      );
      const announced: string[] = [];
      db.onChange((tables) => announced.push(...tables));
      const deleted = await db.write((sql) => sql.run('DELETE FROM boxes'));
      const left = await db.read((sql) => sql.all('SELECT * FROM things'));
      return [/FOREIGN KEY/.test(orphan), deleted, left, announced];
    },
    expected: [true, 1, [], ['boxes', 'things']],
  },
  'text, null and large integers come back unchanged': {
    async observe(db) {
      const rows = [
        { label: ODD_TEXT, amount: Number.MAX_SAFE_INTEGER },
        { label: '', amount: 2 ** 31 },
        { label: null, amount: null },
      ];
      await db.write((sql) => insertRows(sql, 'boxes', ['label', 'amount'], rows));
      return db.read((sql) => sql.all('SELECT label, amount FROM boxes ORDER BY id'));
    },
    expected: [
      { label: ODD_TEXT, amount: Number.MAX_SAFE_INTEGER },
      { label: '', amount: 2 ** 31 },
      { label: null, amount: null },
    ],
  },
};

export async function observeClause(name: string, driver: Driver): Promise<unknown> {
  const db = await openDatabase(driver, [SCHEMA]);
  try {
    return await DRIVER_CONTRACT[name]?.observe(db);
  } finally {
    await db.close();
  }
}
