import { openLedgerDatabase } from '../ledger/database';
import { readServerSettings } from '../settings';
import { clockAt, JPEG, onEachLedger, open } from './harness';

const deviceId = crypto.randomUUID();
const request = { deviceId, requestId: crypto.randomUUID(), file: JPEG };

onEachLedger((newStorage) => {
  async function afterLostAnswer(settings = {}) {
    const storage = { ...(await newStorage()), ...settings };
    const clock = clockAt();
    const server = await open(storage, clock);
    expect((await server.assist(request)).status).toBe(200);
    return { storage, clock, server };
  }

  it('answers the same request twice more uncharged, also at 0 credits', async () => {
    const { server } = await afterLostAnswer();
    expect((await server.assist(request)).body.balance.remaining).toBe(9);
    for (let call = 0; call < 9; call += 1) await server.assist({ deviceId });
    expect(await server.assist(request)).toMatchObject({
      status: 200,
      body: { suggestion: { task: 'value' }, balance: { remaining: 0 } },
    });
    const { status, body } = await server.assist(request);
    expect([status, body.error, body.underWay]).toEqual([409, 'already_charged', undefined]);
  });

  it('answers exactly two of many simultaneous repeats, after a restart too', async () => {
    const { storage, clock } = await afterLostAnswer();
    const server = await open(storage, clock);
    const replies = await Promise.all([1, 2, 3, 4].map(() => server.assist(request)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409]);
  });

  it('refuses other content or another device, and takes a purchase made meanwhile', async () => {
    const { server } = await afterLostAnswer();
    for (const other of [
      { text: 'Chair' },
      { task: 'recognize' },
      { currency: 'USD' },
      { file: undefined },
      { file: { ...JPEG, data: '/9j/AAAA' } },
      { deviceId: crypto.randomUUID() },
    ]) {
      expect((await server.assist({ ...request, ...other })).status).toBe(409);
    }
    const { body } = await server.assist({ ...request, purchase: { paymentRef: 'test-1' } });
    expect(body).toMatchObject({ sample: true, balance: { remaining: 199 } });
  });

  it('takes repeats for 10 minutes, and then forgets the hash', async () => {
    const { server, clock, storage } = await afterLostAnswer();
    clock.advance(10 * 60_000 - 1);
    expect((await server.assist(request)).status).toBe(200);
    clock.advance(1);
    expect((await server.assist(request)).status).toBe(409);
    const requestId = crypto.randomUUID();
    await server.assist({ requestId });
    const db = await openLedgerDatabase(readServerSettings(storage));
    const kept = await db.selectFrom('repeats').select('request_id').execute();
    await db.destroy();
    expect(kept).toEqual([{ request_id: requestId }]);
  });

  it('counts repeats towards the daily cap', async () => {
    const { server } = await afterLostAnswer({ MODEL_CALLS_PER_DAY: '2' });
    expect((await server.assist(request)).status).toBe(200);
    expect((await server.assist(request)).status).toBe(503);
    expect((await server.assist()).status).toBe(503);
  });

  it('gives back the try, and not the credit, for a repeat without an answer', async () => {
    const { server, clock, storage } = await afterLostAnswer();
    const garbling = await open({ ...storage, STAND_IN: 'malformed' }, clock);
    for (let call = 0; call < 3; call += 1) {
      expect((await garbling.assist(request)).body).toMatchObject({
        error: 'malformed_answer',
        balance: { remaining: 9 },
      });
    }
    expect((await server.assist(request)).status).toBe(200);
  });
});
