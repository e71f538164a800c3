import { readServerSettings } from '../settings';
import { clockAt, JPEG, listen, open, slowModel } from './harness';

const deviceId = crypto.randomUUID();

it.each(['recognize', 'invoice', 'value'])('marks the stand-in’s %s as a sample', async (task) => {
  const { body } = await (await open()).assist({ task, file: JPEG });
  expect(body).toMatchObject({ suggestion: { task }, balance: { remaining: 9 }, sample: true });
});

it.each([
  [{ deviceId: 'me' }, 'deviceId: Invalid UUID'],
  [{ requestId: undefined }, 'requestId'],
  [{ task: 'chat' }, 'task'],
  [{ currency: 'Euros' }, 'currency: Not an ISO 4217 code'],
  [{ text: ' ' }, 'a file or text'],
  [{ text: 'x'.repeat(2001) }, 'text'],
  [{ task: 'invoice' }, 'An invoice needs a file'],
  [{ file: { ...JPEG, data: 'not base64!' } }, 'Not base64'],
  [{ file: { ...JPEG, data: '/9j/=AAA' } }, 'Not base64'],
  [{ file: { ...JPEG, data: '/9j/A===' } }, 'Not base64'],
  [{ file: { ...JPEG, data: '' } }, 'Not base64'],
  [{ file: { ...JPEG, data: 'AAAA' } }, 'Not a JPEG'],
  [{ file: { ...JPEG, mime: 'text/html' } }, 'file.mime'],
  [{ file: { ...JPEG, mime: 'application/pdf' } }, 'Only an invoice'],
])('names the cause of bad request %#, and charges nothing', async (fields, cause) => {
  const server = await open();
  expect(await server.assist({ deviceId, ...fields })).toMatchObject({
    status: 400,
    body: { error: 'bad_request', detail: expect.stringContaining(cause) },
  });
  expect(await server.remaining({ deviceId })).toBe(10);
});

it('refuses a body that is not JSON or is too large', async () => {
  const server = await open();
  expect((await server.post('/v1/assist', '{')).body.detail).toBe('The body is not JSON');
  expect((await server.assist({ text: 'x'.repeat(7_100_000) })).status).toBe(413);
  expect((await server.post('/v1/credits', ' '.repeat(70_000))).status).toBe(413);
});

it('refuses large requests past the bytes in flight uncharged, and still takes small ones', async () => {
  const model = await slowModel();
  const server = await listen({ ...model.settings, MEGABYTES_IN_FLIGHT: '15' });
  const large = { deviceId, file: { ...JPEG, data: '/9j/'.padEnd(6_900_000, 'A') } };
  const first = server.assist(large);
  await model.asked();
  const refused = await server.assist(large);
  expect(refused).toMatchObject({ status: 429, body: { error: 'too_many_requests' } });
  expect(refused.headers.get('retry-after')).toBe('5');
  const small = server.assist({ deviceId, file: JPEG });
  await model.asked();
  model.release();
  expect([(await first).status, (await small).status]).toEqual([200, 200]);
  expect((await server.assist(large)).body.balance.remaining).toBe(7);
});

it('admits listed origins and its own loopback origin only', async () => {
  const server = await open({ ALLOWED_ORIGINS: 'https://App.example/, http://localhost:8081' });
  const from = (origin: string, base = 'http://localhost:8787') =>
    server.post(`${base}/v1/credits`, { deviceId }, { headers: { origin } });

  const listed = await from('https://app.example');
  expect(listed.status).toBe(200);
  expect(listed.headers.get('access-control-allow-origin')).toBe('https://app.example');
  const preflight = await server.send('/v1/assist', {
    method: 'OPTIONS',
    headers: { origin: 'http://localhost:8081', 'access-control-request-headers': 'content-type' },
  });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('content-type');
  expect((await from('http://localhost:8787')).status).toBe(200);
  expect((await from('http://localhost:3000')).status).toBe(403);
  expect((await from('null')).status).toBe(403);
  expect((await from('http://rebound.example:8787', 'http://rebound.example:8787')).status).toBe(
    403,
  );
});

it('takes 120 requests a minute from an address', async () => {
  const clock = clockAt();
  const server = await open({}, clock);
  for (let call = 0; call < 120; call += 1) expect(await server.remaining({ deviceId })).toBe(10);
  clock.advance(45_000);
  const refused = await server.assist();
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '15']);
  expect((await server.send('/v1/health', {})).status).toBe(200);
  clock.advance(15_000);
  expect((await server.assist()).status).toBe(200);
});

it.each([
  ['0', '192.0.2.1', '192.0.2.2', 429],
  ['1', '192.0.2.1', '192.0.2.2', 200],
  ['1', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 429],
  ['1', '2001:db8::1', '2001:db8:0:0:5::2', 429],
  ['1', '2001:db8::1', '2001:db8:0:1::1', 200],
])(
  'behind %s proxies, after "%s", answers "%s" with %i',
  async (proxies, first, second, status) => {
    const server = await listen({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: proxies });
    await server.assist({}, { headers: { 'x-forwarded-for': first } });
    expect((await server.assist({}, { headers: { 'x-forwarded-for': second } })).status).toBe(
      status,
    );
  },
);

it('listens on loopback by default, and names a bad setting but not its value', () => {
  expect(readServerSettings({ HOST: ' ' }).HOST).toBe('127.0.0.1');
  expect(() => readServerSettings({ PORT: 'eighty' })).toThrow(/PORT/);
  expect(() => readServerSettings({ ALLOWED_ORIGINS: '*' })).toThrow(/ALLOWED_ORIGINS/);
  expect(() => readServerSettings({ MODEL_KEY: 'hush' })).toThrow(/both MODEL_URL and MODEL_NAME$/);
  expect(() => readServerSettings({ DATABASE_URL: 'mysql://hush' })).toThrow(/^(?![^]*hush)/);
});
