import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';

import { MIGRATIONS } from '../ledger/migrations';
import { clockAt, onEachLedger, open } from './harness';

// Each fixture was written by the release that brought its format. It holds three answers to one
// device and ten to another, all on 2027-01-07.
const LIGHT_USER = '11111111-1111-4111-8111-111111111111';
const HEAVY_USER = '22222222-2222-4222-8222-222222222222';
const CHARGED = '00000000-0000-4000-8000-000000000001';

async function query({ DATA_DIR, DATABASE_URL }, statement) {
  if (DATABASE_URL) {
    const client = new Client(DATABASE_URL);
    await client.connect();
    return (await client.query(statement).finally(() => client.end())).rows;
  }
  const file = new Sqlite(join(DATA_DIR, 'credits.sqlite'));
  try {
    return file.prepare(statement).all();
  } finally {
    file.close();
  }
}

const rowsOf = async (storage) => [
  await query(storage, 'SELECT * FROM charges ORDER BY request_id'),
  await query(storage, 'SELECT * FROM model_calls'),
];

onEachLedger((newStorage) => {
  async function ledgerOf(format) {
    const fixture = join(__dirname, `fixtures/format-${format}`);
    const storage = await newStorage();
    if (storage.DATABASE_URL) await query(storage, readFileSync(`${fixture}.postgres.sql`, 'utf8'));
    else copyFileSync(`${fixture}.sqlite`, join(storage.DATA_DIR, 'credits.sqlite'));
    return { storage, before: await rowsOf(storage) };
  }

  async function expectWhole({ storage, before }) {
    const clock = clockAt('2027-01-07T12:00:00Z');
    const server = await open({ ...storage, MODEL_CALLS_PER_DAY: '15' }, clock);
    expect(await rowsOf(storage)).toEqual(before);
    expect(await server.remaining({ deviceId: LIGHT_USER })).toBe(7);
    expect((await server.assist({ deviceId: HEAVY_USER })).status).toBe(402);
    expect((await server.assist({ deviceId: LIGHT_USER, requestId: CHARGED })).status).toBe(409);
    const request = { deviceId: LIGHT_USER, requestId: crypto.randomUUID() };
    for (const status of [200, 200, 503]) {
      expect(await server.assist(request)).toMatchObject({
        status,
        body: { balance: { remaining: 6 } },
      });
    }
  }

  it.each([1, 2])('opens a format %i ledger whole', async (format) =>
    expectWhole(await ledgerOf(format)),
  );

  it('loses nothing if the upgrade breaks off, and finishes it at the next start', async () => {
    const ledger = await ledgerOf(1);
    const migration = MIGRATIONS['002-repeats'];
    const { up } = migration;
    jest.spyOn(migration, 'up').mockImplementationOnce(async (db) => {
      await up(db);
      throw new Error('Power cut');
    });
    await expect(open(ledger.storage)).rejects.toThrow('Power cut');
    await expectWhole(ledger);
  });
});
