import fc from 'fast-check';

import { openLedgerDatabase } from '../ledger/database';
import { createLedger } from '../ledger/ledger';
import { readServerSettings, type Environment } from '../settings';
import {
  clockAt,
  ESTIMATE,
  listen,
  modelEndpoint,
  newPostgres,
  newSqlite,
  open,
  slowModel,
  withPostgres,
} from './harness';

const deviceId = crypto.randomUUID();
const purchase = { paymentRef: 'test-1' };

async function fiftyAtOnce(storage: Environment, instances: number) {
  const model = await modelEndpoint(ESTIMATE);
  const servers = await Promise.all(
    Array.from({ length: instances }, () => listen({ ...storage, ...model.settings })),
  );
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, call) => servers[call % instances]!.assist({ deviceId })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(10);
  expect(replies.filter(({ status }) => status === 402)).toHaveLength(40);
  expect(model.calls).toHaveLength(10);
  for (const server of servers) expect(await server.remaining({ deviceId })).toBe(0);
}

/** Holds a credit and then goes away, as a crash in mid-call does. */
async function crashInMidCall(storage: Environment, requestId: string) {
  const db = await openLedgerDatabase(readServerSettings(storage));
  const hold = await createLedger(db, clockAt(), 100).hold(
    { deviceId, allowance: 10 },
    { requestId, contentHash: '' },
  );
  expect(hold).toMatchObject({ balance: { remaining: 9 } });
  await db.destroy();
}

function ledgerRules(newStorage: () => Promise<Environment>) {
  it('gives 10 credits a UTC calendar month, and keeps the count over a restart', async () => {
    const storage = await newStorage();
    const clock = clockAt('2027-12-31T23:59:59Z');
    const server = await open(storage, clock);
    for (let left = 9; left >= 0; left -= 1) {
      expect((await server.assist({ deviceId })).body.balance.remaining).toBe(left);
    }
    const restarted = await open(storage, clock);
    expect(await restarted.assist({ deviceId: deviceId.toUpperCase() })).toMatchObject({
      status: 402,
      body: {
        error: 'no_credits',
        balance: { remaining: 0, periodEnd: '2028-01-01T00:00:00.000Z' },
      },
    });
    clock.set('2028-01-01T00:00:00Z');
    expect(await restarted.remaining({ deviceId })).toBe(10);
  });

  it('raises the allowance at once on an upgrade, and never shows less than 0', async () => {
    const server = await open(await newStorage());
    for (let call = 0; call < 10; call += 1) await server.assist({ deviceId });
    expect(await server.remaining({ deviceId, purchase })).toBe(190);
    expect((await server.assist({ deviceId, purchase })).body.balance.remaining).toBe(189);
    expect(await server.remaining({ deviceId })).toBe(0);
  });

  it('charges a requestId once, and asks the model once while it is under way', async () => {
    const model = await slowModel();
    const server = await open({ ...(await newStorage()), ...model.settings });
    const request = { deviceId, requestId: crypto.randomUUID() };
    const first = server.assist(request);
    await model.asked();
    const replies = await Promise.all([1, 2, 3].map(() => server.assist(request)));
    expect(replies[0]?.body).toMatchObject({ error: 'already_charged', underWay: true });
    model.release();
    replies.push(await first);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(model.calls).toHaveLength(1);
    expect(await server.remaining({ deviceId })).toBe(9);
  });

  it('answers exactly 10 of 50 simultaneous calls', async () => fiftyAtOnce(await newStorage(), 1));

  it('gives the credit back after a crash in mid-call, and takes the request again', async () => {
    const storage = await newStorage();
    const clock = clockAt();
    const server = await open(storage, clock);
    const requestId = crypto.randomUUID();
    await crashInMidCall(storage, requestId);
    expect(await server.remaining({ deviceId })).toBe(9);
    clock.advance(20_000);
    expect(await server.remaining({ deviceId })).toBe(10);
    expect((await server.assist({ deviceId, requestId })).body.balance.remaining).toBe(9);
  });

  it('caps the model calls of a day, refunded ones included and refused ones not', async () => {
    const storage = { ...(await newStorage()), MODEL_CALLS_PER_DAY: '2' };
    const clock = clockAt();
    const refusing = await open({ ...storage, STAND_IN: 'refuse' }, clock);
    const garbling = await open({ ...storage, STAND_IN: 'malformed' }, clock);
    const server = await open(storage, clock);
    expect((await refusing.assist()).status).toBe(402);
    expect((await garbling.assist()).status).toBe(502);
    expect((await server.assist()).status).toBe(200);
    expect(await server.assist()).toMatchObject({
      status: 503,
      body: { error: 'daily_cap', balance: { remaining: 10 } },
    });
    clock.set('2027-01-07T00:00:00Z');
    expect((await server.assist()).status).toBe(200);
  });

  it('starts the cap afresh after a clock that was far ahead, but not after one a day ahead', async () => {
    const clock = clockAt('2028-01-06T12:00:00Z');
    const limits = { MODEL_CALLS_PER_DAY: '1', REQUESTS_PER_MINUTE: '1' };
    const server = await open({ ...(await newStorage()), ...limits }, clock);
    expect((await server.assist()).status).toBe(200);
    clock.set('2027-01-07T00:00:01Z');
    expect((await server.assist()).status).toBe(200);
    clock.set('2027-01-06T23:59:00Z');
    expect((await server.assist()).status).toBe(503);
  });

  it('counts exactly the settled charges, however the calls end', async () => {
    const db = await openLedgerDatabase(readServerSettings(await newStorage()));
    const clock = clockAt();
    const ledger = createLedger(db, clock, 10_000);
    const endings = fc.array(fc.constantFrom('settle', 'refund', 'lapse'), { maxLength: 10 });
    const property = fc.asyncProperty(endings, async (ends) => {
      const account = { deviceId: crypto.randomUUID(), allowance: 3 };
      let remaining = 3;
      for (const end of ends) {
        const hold = await ledger.hold(account, {
          requestId: crypto.randomUUID(),
          contentHash: '',
        });
        expect(hold === 'no_credits').toBe(remaining === 0);
        if (typeof hold === 'string') continue;
        if (end === 'lapse') clock.advance(20_000);
        if (end === 'refund') await hold.refund();
        else expect(await hold.settle()).toBe(end === 'settle');
        if (end === 'settle') remaining -= 1;
        expect(await ledger.balance(account)).toMatchObject({ remaining });
      }
    });
    await fc.assert(property, { numRuns: 20 }).finally(() => db.destroy());
  });
}

describe('on SQLite', () => {
  ledgerRules(newSqlite);

  it('frees a held credit as soon as it restarts', async () => {
    const storage = await newSqlite();
    await crashInMidCall(storage, crypto.randomUUID());
    expect(await (await open(storage)).remaining({ deviceId })).toBe(10);
  });
});

withPostgres('on PostgreSQL', () => {
  ledgerRules(newPostgres);

  it('answers exactly 10 of 50 simultaneous calls across two instances', async () =>
    fiftyAtOnce(await newPostgres(), 2));
});
