import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { openNodeDriver } from '@/testing/nodeDriver';
import { scratchFile } from '@/testing/standIns/files';

import { migrate, MIGRATIONS, readVersion } from '../migrations';

const FORMAT_1 = readFileSync('src/actions/backup/__tests__/fixtures/format-1.db');
// Not a whole number of the log's frames, so that most cuts tear one.
const CUT_BYTES = 3000;

async function everythingIn(driver) {
  const schema = await driver.all('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
  const rows = {};
  for (const { type, name } of schema) {
    if (type === 'table') rows[name] = await driver.all(`SELECT * FROM ${name}`);
  }
  return { schema, rows, check: await driver.all('PRAGMA integrity_check') };
}

/** Migrates the fixture, and gives the files as they lay on the disk before each statement. */
async function migrateWatched() {
  const path = scratchFile('inventory.db', FORMAT_1);
  const states = [];
  function look() {
    const file = readFileSync(path);
    const log = existsSync(`${path}-wal`) ? readFileSync(`${path}-wal`) : Buffer.alloc(0);
    const last = states.at(-1);
    if (!last?.file.equals(file) || !last.log.equals(log)) states.push({ file, log });
  }
  const driver = openNodeDriver(path, look);
  const before = await everythingIn(driver);
  await migrate(driver, MIGRATIONS);
  const after = await everythingIn(driver);
  await driver.close();
  return { states, before, after };
}

test('the migrations keep every row of a format 1 database that has an id', async () => {
  const { before, after } = await migrateWatched();
  const idsIn = ({ rows }) =>
    Object.values(rows).flatMap((table) => table.flatMap(({ id }) => id ?? []));
  expect(idsIn(before).length).toBeGreaterThan(15);
  expect(idsIn(after)).toEqual(expect.arrayContaining(idsIn(before)));
  expect(after.check).toEqual([{ integrity_check: 'ok' }]);
});

test('an app that is ended at any step of any migration loses nothing', async () => {
  const { states, after } = await migrateWatched();
  const { file, log } = states.at(-1);
  // Also in the middle of each commit.
  for (let end = 0; end < log.length; end += CUT_BYTES)
    states.push({ file, log: log.subarray(0, end) });

  const versions = new Set();
  for (const state of states) {
    const path = scratchFile('inventory.db', state.file);
    writeFileSync(`${path}-wal`, state.log);
    const driver = openNodeDriver(path);
    versions.add(await readVersion(driver));
    await migrate(driver, MIGRATIONS);
    expect(await everythingIn(driver)).toEqual(after);
    await driver.close();
  }
  expect([...versions]).toEqual(MIGRATIONS.map((_, index) => index + 1));
});
