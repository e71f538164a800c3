import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DRIVER_CONTRACT, observeClause } from '@/testing/driverContract';
import { openNodeDriver } from '@/testing/nodeDriver';

import { openDatabase } from '../database';
import { NewerDatabaseError } from '../migrations';

test.each(Object.entries(DRIVER_CONTRACT))('Node driver: %s', async (name, { expected }) => {
  expect(await observeClause(name, openNodeDriver())).toEqual(expected);
});

describe('migrations', () => {
  const FIRST = 'CREATE TABLE a (n INTEGER); INSERT INTO a VALUES (1);';
  let folder, path;
  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'inventory-'));
    path = join(folder, 'test.db');
    await (await openDatabase(openNodeDriver(path), [FIRST])).close();
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test('a newer database is refused and left byte for byte as it was', async () => {
    const before = readFileSync(path);
    await expect(openDatabase(openNodeDriver(path), [])).rejects.toThrow(NewerDatabaseError);
    expect(readFileSync(path).equals(before)).toBe(true);
  });

  test('a migration that fails midway leaves the version before it', async () => {
    const broken = 'UPDATE a SET n = 9; UPDATE missing SET n = 1;';
    await expect(openDatabase(openNodeDriver(path), [FIRST, broken])).rejects.toMatchObject({
      message: 'no such table: missing',
    });
    const db = await openDatabase(openNodeDriver(path), [FIRST, 'UPDATE a SET n = n + 1;']);
    expect(await db.read((sql) => sql.all('SELECT n FROM a'))).toEqual([{ n: 2 }]);
    await db.close();
  });
});

test('background reads wait for the others, and aborted reads never run', async () => {
  const db = await openDatabase(openNodeDriver(), []);
  const order = [];
  const note = (name) => async () => order.push(name);
  const stale = new AbortController();
  const reads = [
    db.read(note('running')),
    db.read(note('count'), { background: true }),
    db.read(note('stale'), { signal: stale.signal }),
    db.read(note('rows')),
  ];
  stale.abort();
  await Promise.allSettled(reads);
  expect(order).toEqual(['running', 'rows', 'count']);
});

test('once counts are slow, they wait for a pause in the other reads', async () => {
  jest.useFakeTimers();
  const db = await openDatabase(openNodeDriver(), []);
  const count = jest.fn(async () => jest.advanceTimersByTime(80));
  await db.read(count, { background: true });
  for (let key = 0; key < 3; key += 1) {
    await db.read(async () => 'rows');
    if (key === 0) void db.read(count, { background: true });
    await jest.advanceTimersByTimeAsync(200);
  }
  expect(count).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(200);
  expect(count).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});
